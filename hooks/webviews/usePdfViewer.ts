import { useRef, useState } from 'react';

import { useServices } from '@/contexts/services';
import {
  type PdfViewerCommand,
  type PdfViewerEvent,
  pdfViewerEventSchema,
} from '@/domain/pdfViewerMessages';
import { encodeBase64 } from '@/services/media/encodeBase64';

import { useWebViewChannel } from './useWebViewChannel';

type PdfViewerState =
  | { status: 'opening' | 'failed' }
  | { status: 'locked'; isPasswordWrong: boolean }
  | { status: 'open'; pageNumber: number; pageCount: number };

const RESTART_WINDOW_MS = 60_000;
const MAX_OPEN_COUNT = 3;

/** Drives the PDF viewer document, and answers its reads from the file at `uri`. */
export function usePdfViewer(uri: string, totalBytes: number) {
  const { crashReporter, fileStorage } = useServices();
  const [state, setState] = useState<PdfViewerState>({ status: 'opening' });
  const openTimesRef = useRef<number[]>([]);

  function reportFailure(error: unknown) {
    crashReporter.reportError(error);
    setState({ status: 'failed' });
  }

  /** Runs again each time the system terminates the document's process, as it does without memory. */
  function openDocument(reply: (command: PdfViewerCommand) => void) {
    const recentTimes = openTimesRef.current.filter(
      (time) => Date.now() - time < RESTART_WINDOW_MS,
    );
    if (recentTimes.length >= MAX_OPEN_COUNT) {
      reportFailure(new Error(`The PDF viewer was terminated ${recentTimes.length} times.`));
      return;
    }
    openTimesRef.current = [...recentTimes, Date.now()];
    reply({ type: 'open', totalBytes, pageNumber: state.status === 'open' ? state.pageNumber : 1 });
  }

  function reopenDocument() {
    openTimesRef.current = [];
    setState({ status: 'opening' });
  }

  const { postCommand, hostProps } = useWebViewChannel<PdfViewerCommand, PdfViewerEvent>(
    pdfViewerEventSchema,
    (event, reply) => {
      switch (event.type) {
        case 'ready':
          openDocument(reply);
          break;
        case 'range-requested':
          fileStorage
            .readBytes(uri, event.offset, event.length)
            .then(
              (bytes) => reply({ type: 'provide-range', base64: encodeBase64(bytes) }),
              reportFailure,
            );
          break;
        case 'password-requested':
          setState({ status: 'locked', isPasswordWrong: event.isRetry });
          break;
        case 'page-changed':
          setState({ status: 'open', pageNumber: event.pageNumber, pageCount: event.pageCount });
          break;
        case 'page-failed':
          crashReporter.reportError(new Error(`A PDF page failed to render: ${event.reason}`));
          break;
        case 'failed':
          reportFailure(new Error(`The PDF viewer failed: ${event.reason}`));
          break;
      }
    },
  );

  return {
    state,
    hostProps,
    stepZoom: (direction: 'in' | 'out') => postCommand({ type: 'zoom', direction }),
    submitPassword: (password: string) => postCommand({ type: 'submit-password', password }),
    reopenDocument,
  };
}
