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

/** Returns the pages in the viewport, by descending visible height and then by page number. */
export function listVisibleViews(views: Iterable<PageView>): PageView[] {
  const getVisibleHeight = ({ element }: PageView) => {
    const { top, bottom } = element.getBoundingClientRect();
    return Math.round(Math.min(bottom, innerHeight) - Math.max(top, 0));
  };
  return [...views]
    .filter((view) => getVisibleHeight(view) > 0)
    .sort(
      (left, right) =>
        getVisibleHeight(right) - getVisibleHeight(left) || left.pageNumber - right.pageNumber,
    );
}

/** Keeps only the pages within half a viewport of the visible area drawn, and returns their live set. */
export function renderNearPages(options: RenderOptions): ReadonlySet<PageView> {
  const { scroller, views, onNearPagesChange, onPageError } = options;
  const viewsByElement = new Map<Element, PageView>(views.map((view) => [view.element, view]));
  const nearViews = new Set<PageView>();
  let resizeTimer: number | undefined;

  async function renderView(view: PageView) {
    try {
      await view.render();
    } catch (error) {
      if (!view.element.classList.contains('failed')) onPageError(error);
      view.element.classList.add('failed');
    }
  }

  /** The most visible page comes first, so that the others' reads do not delay it. */
  async function renderViews() {
    const [firstView] = listVisibleViews(nearViews);
    if (firstView) await renderView(firstView);
    await Promise.all([...nearViews].map(renderView));
  }

  const resizeObserver = new ResizeObserver(() => {
    clearTimeout(resizeTimer);
    resizeTimer = setTimeout(() => void renderViews(), RESIZE_DEBOUNCE_MS);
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
    void renderViews();
    onNearPagesChange();
  }

  const observer = new IntersectionObserver(updateNearViews, {
    root: scroller,
    rootMargin: '50% 0px',
  });
  for (const { element } of views) observer.observe(element);
  return nearViews;
}
