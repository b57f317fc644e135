import type { PdfViewerCommand, PdfViewerEvent } from '@/domain/pdfViewerMessages';

import { AppRangeTransport } from './AppRangeTransport';
import { createPasswordPrompt } from './createPasswordPrompt';
import { createZoomController } from './createZoomController';
import { loadPdf } from './loadPdf';
import { type PageNavigator, showPages } from './showPages';
import { createAppBridge } from '../shared/appBridge';
import { AppFile } from '../shared/AppFile';

const { postEvent, listenForCommands } = createAppBridge<PdfViewerCommand, PdfViewerEvent>();

const scroller = document.body.appendChild(document.createElement('main'));
const pageList = scroller.appendChild(document.createElement('div'));
const zoomController = createZoomController(scroller, pageList);
const passwordPrompt = createPasswordPrompt((isRetry) =>
  postEvent({ type: 'password-requested', isRetry }),
);

let file: AppFile | undefined;
let pageNavigator: PageNavigator | undefined;

function reportFailure(error: unknown): void {
  postEvent({ type: 'failed', reason: String(error) });
}

async function openPdf(command: Extract<PdfViewerCommand, { type: 'open' }>): Promise<void> {
  file = new AppFile(command.totalBytes, postEvent);
  const loadingTask = loadPdf(new AppRangeTransport(file, reportFailure), reportFailure);
  loadingTask.onPassword = passwordPrompt.onPassword;
  const pdf = await loadingTask.promise;

  pageNavigator = await showPages({
    pdf,
    scroller,
    pageList,
    onPageChange: (pageNumber) =>
      postEvent({ type: 'page-changed', pageNumber, pageCount: pdf.numPages }),
    onPageError: (error) => postEvent({ type: 'page-failed', reason: String(error) }),
  });
  pageNavigator.setMode(command.mode);
  pageNavigator.goToPage(command.pageNumber);
}

listenForCommands((command) => {
  switch (command.type) {
    case 'open':
      openPdf(command).catch(reportFailure);
      break;
    case 'provide-range':
      file?.provideRange(command.base64);
      break;
    case 'submit-password':
      passwordPrompt.submitPassword(command.password);
      break;
    case 'zoom':
      zoomController.stepZoom(command.direction);
      break;
    case 'go-to-page':
      pageNavigator?.goToPage(command.pageNumber);
      break;
    case 'set-mode':
      pageNavigator?.setMode(command.mode);
      break;
  }
});
