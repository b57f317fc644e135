import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { PageView } from './PageView';

/** During a pinch the canvases stretch. They are redrawn once the width is stable for this long. */
const RESIZE_DEBOUNCE_MS = 150;

interface ShowPagesOptions {
  pdf: PDFDocumentProxy;
  scroller: HTMLElement;
  pageList: HTMLElement;
  initialPageNumber: number;
  onPageChange: (pageNumber: number) => void;
  /** A page that cannot be drawn is marked, and the other pages stay readable. */
  onPageError: (error: unknown) => void;
}

/** Returns the first page with the largest visible height, or the last page at the end. */
function findCurrentPageNumber(scroller: HTMLElement, views: PageView[]): number | undefined {
  const { scrollTop, clientHeight, scrollHeight } = scroller;
  const getVisibleHeight = ({ element }: PageView) => {
    const { top, bottom } = element.getBoundingClientRect();
    return Math.round(Math.min(bottom, clientHeight) - Math.max(top, 0));
  };
  views.sort((left, right) => left.pageNumber - right.pageNumber);
  if (scrollTop > 0 && scrollTop + clientHeight >= scrollHeight - 1)
    return views.at(-1)?.pageNumber;
  views.sort((left, right) => getVisibleHeight(right) - getVisibleHeight(left));
  return views[0]?.pageNumber;
}

/** Lays out every page, and renders only those within half a viewport of the visible area. */
export async function showPages(options: ShowPagesOptions): Promise<void> {
  const { pdf, scroller, pageList, initialPageNumber, onPageChange, onPageError } = options;
  // Reading every page's size would read the whole file, so page 1 gives the initial size of all.
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  pageList.style.setProperty('--page-aspect-ratio', `${width} / ${height}`);

  const views = Array.from({ length: pdf.numPages }, (_, index) => new PageView(pdf, index + 1));
  const viewsByElement = new Map<Element, PageView>(views.map((view) => [view.element, view]));
  const nearViews = new Set<PageView>();
  let reportedPageNumber: number | undefined;
  let resizeTimer: number | undefined;

  function renderNearPages() {
    for (const view of nearViews) {
      view.render().catch((error: unknown) => {
        view.element.classList.add('failed');
        onPageError(error);
      });
    }
  }

  function reportCurrentPage() {
    const pageNumber = findCurrentPageNumber(scroller, [...nearViews]);
    if (pageNumber === undefined || pageNumber === reportedPageNumber) return;
    reportedPageNumber = pageNumber;
    onPageChange(pageNumber);
  }

  function updateNearPages(entries: IntersectionObserverEntry[]) {
    for (const { target, isIntersecting } of entries) {
      const view = viewsByElement.get(target);
      if (view && isIntersecting) nearViews.add(view);
      else if (view && nearViews.delete(view)) view.release();
    }
    renderNearPages();
    reportCurrentPage();
  }

  const observer = new IntersectionObserver(updateNearPages, {
    root: scroller,
    rootMargin: '50% 0px',
  });
  for (const { element } of views) {
    pageList.append(element);
    observer.observe(element);
  }
  if (initialPageNumber > 1)
    scroller.scrollTop = views[initialPageNumber - 1]?.element.offsetTop ?? 0;

  scroller.addEventListener('scroll', reportCurrentPage, { passive: true });
  new ResizeObserver(() => {
    clearTimeout(resizeTimer);
    resizeTimer = setTimeout(renderNearPages, RESIZE_DEBOUNCE_MS);
  }).observe(pageList);
}
