import type { ComponentType, Ref } from 'react';

export interface WebViewHandle {
  postMessage(message: string): void;
}

export interface WebViewHostProps {
  ref: Ref<WebViewHandle>;
  document: 'pdf-viewer' | 'epub-viewer' | 'rich-text-editor';
  accessibilityLabel: string;
  /** On Android, gives drags to the document instead of an enclosing scroll view. */
  capturesScroll?: boolean;
  onMessage: (message: string) => void;
}

/** Fills its parent with one of the bundled HTML documents of `webviews/`. */
export type WebViewHost = ComponentType<WebViewHostProps>;
