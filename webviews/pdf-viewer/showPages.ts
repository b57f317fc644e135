import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { PdfViewMode } from '@/domain/pdfViewerMessages';

import { isPageTurnMode, listenForPageTurns } from './pageTurnMode';
import { PageView } from './PageView';
import { listVisibleViews, renderNearPages } from './renderNearPages';

interface ShowPagesOptions {
  pdf: PDFDocumentProxy;
  scroller: HTMLElement;
  pageList: HTMLElement;
  onPageChange: (pageNumber: number) => void;
  onPageError: (error: unknown) => void;
}

export interface PageNavigator {
  /** A number outside the document selects its first or last page. */
  goToPage(pageNumber: number): void;
  setMode(mode: PdfViewMode): void;
}

/** Returns the first page with the largest visible height, or the last page at the end. */
function findVisiblePageNumber(
  scroller: HTMLElement,
  views: Iterable<PageView>,
): number | undefined {
  const { scrollTop, clientHeight, scrollHeight } = scroller;
  const pageNumbers = listVisibleViews(views).map(({ pageNumber }) => pageNumber);
  const isAtEnd = scrollTop > 0 && scrollTop + clientHeight >= scrollHeight - 1;
  return isAtEnd && pageNumbers.length > 0 ? Math.max(...pageNumbers) : pageNumbers[0];
}

/** Lays out every page, and tracks the current one. */
export async function showPages(options: ShowPagesOptions): Promise<PageNavigator> {
  const { pdf, scroller, pageList, onPageChange, onPageError } = options;
  // Reading every page's size would read the whole file, so page 1 gives the initial size of all.
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  pageList.style.setProperty('--page-aspect-ratio', String(width / height));
  const views = Array.from({ length: pdf.numPages }, (_, index) => new PageView(pdf, index + 1));
  for (const { element } of views) pageList.append(element);

  let currentNumber = 1;
  /** The layout after the last jump, whose page stays current until the user scrolls or zooms. */
  let jump: Pick<Element, 'scrollTop' | 'scrollWidth' | 'scrollHeight'> | null = null;

  function revealCurrentPage() {
    for (const { element, pageNumber } of views) {
      element.classList.toggle('current', pageNumber === currentNumber);
      element.classList.toggle('adjacent', Math.abs(pageNumber - currentNumber) === 1);
    }
    if (isPageTurnMode(scroller)) scroller.scrollTo(0, 0);
    else
      scroller.scrollTop =
        currentNumber > 1 ? (views[currentNumber - 1]?.element.offsetTop ?? 0) : 0;
    const { scrollTop, scrollWidth, scrollHeight } = scroller;
    jump = { scrollTop, scrollWidth, scrollHeight };
  }

  function goToPage(pageNumber: number) {
    currentNumber = Math.min(Math.max(Math.round(pageNumber), 1), views.length);
    revealCurrentPage();
    onPageChange(currentNumber);
  }

  function trackScrolledPage() {
    if (isPageTurnMode(scroller)) return;
    if (jump?.scrollWidth === scroller.scrollWidth) {
      // A page near the target has turned out to have another size than page 1.
      if (jump.scrollHeight !== scroller.scrollHeight) revealCurrentPage();
      if (jump.scrollTop === scroller.scrollTop) return;
    }
    jump = null;
    const pageNumber = findVisiblePageNumber(scroller, nearViews);
    if (pageNumber === undefined || pageNumber === currentNumber) return;
    currentNumber = pageNumber;
    onPageChange(pageNumber);
  }

  const onNearPagesChange = trackScrolledPage;
  const nearViews = renderNearPages({ scroller, views, onNearPagesChange, onPageError });
  scroller.addEventListener('scroll', trackScrolledPage, { passive: true });
  listenForPageTurns(scroller, (step) => goToPage(currentNumber + step));
  new ResizeObserver(trackScrolledPage).observe(pageList);

  return {
    goToPage,
    setMode(mode) {
      scroller.dataset.mode = mode;
      revealCurrentPage();
    },
  };
}
