import type { PageView } from './PageView';

/** During a pinch the canvases stretch. They are redrawn once the width is stable for this long. */
const RESIZE_DEBOUNCE_MS = 150;

interface RenderOptions {
  scroller: HTMLElement;
  views: PageView[];
  onNearPagesChange: () => void;
  /** A page that cannot be drawn is marked, and the other pages stay readable. */
  onPageError: (error: unknown) => void;
}

/** Keeps only the pages within half a viewport of the visible area drawn, and returns their live set. */
export function renderNearPages(options: RenderOptions): ReadonlySet<PageView> {
  const { scroller, views, onNearPagesChange, onPageError } = options;
  const viewsByElement = new Map<Element, PageView>(views.map((view) => [view.element, view]));
  const nearViews = new Set<PageView>();
  let resizeTimer: number | undefined;

  function renderViews() {
    for (const view of nearViews) {
      view.render().catch((error: unknown) => {
        if (view.element.classList.contains('failed')) return;
        view.element.classList.add('failed');
        onPageError(error);
      });
    }
  }

  const resizeObserver = new ResizeObserver(() => {
    clearTimeout(resizeTimer);
    resizeTimer = setTimeout(renderViews, RESIZE_DEBOUNCE_MS);
  });

  function updateNearViews(entries: IntersectionObserverEntry[]) {
    for (const { target, isIntersecting } of entries) {
      const view = viewsByElement.get(target);
      if (view && isIntersecting) {
        nearViews.add(view);
        resizeObserver.observe(target);
      } else if (view && nearViews.delete(view)) {
        resizeObserver.unobserve(target);
        view.release();
      }
    }
    renderViews();
    onNearPagesChange();
  }

  const observer = new IntersectionObserver(updateNearViews, {
    root: scroller,
    rootMargin: '50% 0px',
  });
  for (const { element } of views) observer.observe(element);
  return nearViews;
}
