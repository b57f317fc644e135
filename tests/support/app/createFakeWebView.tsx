import { act } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { EpubViewerCommand, EpubViewerEvent } from '@/domain/epubViewerMessages';
import type { PdfViewerCommand, PdfViewerEvent } from '@/domain/pdfViewerMessages';
import type { RichTextCommand, RichTextEvent } from '@/domain/richTextMessages';
import type { WebViewHostProps } from '@/services/WebViewHost';

type DocumentName = WebViewHostProps['document'];
type Command = PdfViewerCommand | EpubViewerCommand | RichTextCommand;

/** A host whose document only reports `ready`. The test sends the document's other messages. */
export function createFakeWebView() {
  const postedMessages: Record<DocumentName, Command[]> = {
    'pdf-viewer': [],
    'epub-viewer': [],
    'rich-text-editor': [],
  };
  const listeners = new Map<DocumentName, (message: string) => void>();

  function WebViewHost({ ref, document, accessibilityLabel, onMessage }: WebViewHostProps) {
    const forwardMessage = useEffectEvent(onMessage);

    useImperativeHandle(ref, () => ({
      postMessage: (message) => postedMessages[document].push(JSON.parse(message)),
    }));

    useEffect(() => {
      listeners.set(document, (message) => forwardMessage(message));
      // A real document loads after the commit, when the parent's effects have run.
      const timer = setTimeout(() => forwardMessage(JSON.stringify({ type: 'ready' })));
      return () => clearTimeout(timer);
    }, [document]);

    return <View accessible accessibilityLabel={accessibilityLabel} />;
  }

  return {
    WebViewHost,

    /** Returns what the app has posted to `document`, oldest first. */
    getPostedMessages: (document: DocumentName) => [...postedMessages[document]],

    /** Sends `event` to the app from the most recently mounted instance of `document`. */
    sendMessage(document: DocumentName, event: PdfViewerEvent | EpubViewerEvent | RichTextEvent) {
      const listener = listeners.get(document);
      if (!listener) throw new Error(`No WebView has mounted the document ${document}.`);
      act(() => listener(JSON.stringify(event)));
    },
  };
}
