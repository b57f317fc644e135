import type { PdfViewerCommand, PdfViewerEvent } from '@/domain/pdfViewerMessages';

import { AppRangeTransport } from './AppRangeTransport';
import { createPasswordPrompt } from './createPasswordPrompt';
import { createZoomController } from './createZoomController';
import { decodeBase64 } from './embeddedFiles';
import { loadPdf } from './loadPdf';
import { showPages } from './showPages';
import { createAppBridge } from '../shared/appBridge';

const { postEvent, listenForCommands } = createAppBridge<PdfViewerCommand, PdfViewerEvent>();

const scroller = document.body.appendChild(document.createElement('main'));
const pageList = scroller.appendChild(document.createElement('div'));
const zoomController = createZoomController(scroller, pageList);
const passwordPrompt = createPasswordPrompt((isRetry) =>
  postEvent({ type: 'password-requested', isRetry }),
);

let transport: AppRangeTransport | undefined;

function reportFailure(error: unknown): void {
  postEvent({ type: 'failed', reason: String(error) });
}

async function openPdf(totalBytes: number, initialPageNumber: number): Promise<void> {
  transport = new AppRangeTransport(totalBytes, (offset, length) =>
    postEvent({ type: 'range-requested', offset, length }),
  );
  const loadingTask = loadPdf(transport, reportFailure);
  loadingTask.onPassword = passwordPrompt.onPassword;
  const pdf = await loadingTask.promise;

  await showPages({
    pdf,
    scroller,
    pageList,
    initialPageNumber,
    onPageChange: (pageNumber) =>
      postEvent({ type: 'page-changed', pageNumber, pageCount: pdf.numPages }),
    onPageError: (error) => postEvent({ type: 'page-failed', reason: String(error) }),
  });
}

listenForCommands((command) => {
  switch (command.type) {
    case 'open':
      openPdf(command.totalBytes, command.pageNumber).catch(reportFailure);
      break;
    case 'provide-range':
      transport?.provideRange(decodeBase64(command.base64));
      break;
    case 'submit-password':
      passwordPrompt.submitPassword(command.password);
      break;
    case 'zoom':
      zoomController.stepZoom(command.direction);
      break;
  }
});
