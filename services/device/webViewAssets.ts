/* eslint import/no-unresolved: ["error", { "ignore": ["/dist/"] }] -- Absent before the first build. */
import epubViewerAsset from '@/webviews/dist/epub-viewer.html';
import pdfViewerAsset from '@/webviews/dist/pdf-viewer.html';
import richTextEditorAsset from '@/webviews/dist/rich-text-editor.html';

import type { WebViewHostProps } from '../WebViewHost';

export const webViewAssets: Record<WebViewHostProps['document'], number> = {
  'pdf-viewer': pdfViewerAsset,
  'epub-viewer': epubViewerAsset,
  'rich-text-editor': richTextEditorAsset,
};
