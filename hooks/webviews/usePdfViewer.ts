import { useState } from 'react';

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

/** Drives the PDF viewer document, and answers its reads from the file at `uri`. */
export function usePdfViewer(uri: string, totalBytes: number) {
  const { crashReporter, fileStorage } = useServices();
  const [state, setState] = useState<PdfViewerState>({ status: 'opening' });

  function reportFailure(error: unknown) {
    crashReporter.reportError(error);
    setState({ status: 'failed' });
  }

  const { postCommand, hostProps } = useWebViewChannel<PdfViewerCommand, PdfViewerEvent>(
    pdfViewerEventSchema,
    (event, reply) => {
      switch (event.type) {
        case 'ready':
          // The document is ready again after the system has terminated its process.
          reply({
            type: 'open',
            totalBytes,
            pageNumber: state.status === 'open' ? state.pageNumber : 1,
          });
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
        case 'failed':
          reportFailure(new Error(`The PDF viewer failed: ${event.reason}`));
          break;
      }
    },
  );

  return {
    state,
    hostProps,
    zoom: (direction: 'in' | 'out') => postCommand({ type: 'zoom', direction }),
    submitPassword: (password: string) => postCommand({ type: 'submit-password', password }),
    reopen: () => setState({ status: 'opening' }),
  };
}
