import { useState } from 'react';

import {
  type PdfViewerCommand,
  type PdfViewerEvent,
  pdfViewerEventSchema,
  type PdfViewMode,
} from '@/domain/pdfViewerMessages';

import { type ReadingPositionProps, useReadingPosition } from './useReadingPosition';
import { useViewerDocument } from './useViewerDocument';
import { useWebViewChannel } from './useWebViewChannel';

type PdfViewerState =
  | { status: 'opening' }
  | { status: 'locked'; isPasswordWrong: boolean }
  | { status: 'open'; pageNumber: number; pageCount: number };

/** Drives the PDF viewer document, which shows the file at `uri`. */
export function usePdfViewer(uri: string, totalBytes: number, positionProps: ReadingPositionProps) {
  const [state, setState] = useState<PdfViewerState>({ status: 'opening' });
  const [mode, setMode] = useState<PdfViewMode>('scroll');
  const [hasPassword, setHasPassword] = useState(false);
  const { hasFailed, handleEvent } = useViewerDocument(uri);
  const { ref, postCommand, parseEvent } = useWebViewChannel<PdfViewerCommand, PdfViewerEvent>(
    pdfViewerEventSchema,
  );
  const goToPage = (pageNumber: number) => postCommand({ type: 'go-to-page', pageNumber });
  const { startRestore, trackPosition } = useReadingPosition(positionProps, goToPage);

  function openDocument() {
    postCommand({ type: 'open', totalBytes, pageNumber: Math.max(startRestore(), 1), mode });
  }

  function onMessage(message: string) {
    const event = parseEvent(message);
    switch (event.type) {
      case 'password-requested':
        setHasPassword(true);
        setState({ status: 'locked', isPasswordWrong: event.isRetry });
        break;
      case 'page-changed':
        setState({ status: 'open', pageNumber: event.pageNumber, pageCount: event.pageCount });
        trackPosition(event.pageNumber);
        break;
      case 'ready':
      case 'range-requested':
      case 'page-failed':
      case 'failed':
        handleEvent(event, postCommand, openDocument);
    }
  }

  return {
    state,
    mode,
    hasFailed,
    hasPassword,
    hostProps: { ref, onMessage },
    goToPage,
    stepZoom: (direction: 'in' | 'out') => postCommand({ type: 'zoom', direction }),
    submitPassword: (password: string) => postCommand({ type: 'submit-password', password }),
    changeMode: (nextMode: PdfViewMode) => {
      setMode(nextMode);
      postCommand({ type: 'set-mode', mode: nextMode });
    },
  };
}
