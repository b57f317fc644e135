import { isPageTurnMode } from './pageTurnMode';

const MIN_ZOOM = 1;
const MAX_ZOOM = 4;
const ZOOM_STEP = 1.5;
const DOUBLE_TAP_ZOOM = 2.25;

interface Point {
  x: number;
  y: number;
}

function measurePinch({ touches }: TouchEvent): { distance: number; center: Point } | null {
  const [first, second] = [touches.item(0), touches.item(1)];
  if (!first || !second) return null;
  return {
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    center: { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 },
  };
}

/** Zooms by changing the width of `pageList`. At zoom 1, a page fits the width of `scroller`. */
export function createZoomController(scroller: HTMLElement, pageList: HTMLElement) {
  let zoom = MIN_ZOOM;
  let pinchDistance: number | null = null;

  /** Keeps the content under `origin`, a point of the viewport, at the same position. */
  function setZoom(requestedZoom: number, origin: Point) {
    if (isPageTurnMode(scroller)) return;
    const before = pageList.getBoundingClientRect();
    zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, requestedZoom));
    pageList.style.width = `${zoom * 100}%`;
    const after = pageList.getBoundingClientRect();
    scroller.scrollTo(
      ((origin.x - before.left) * after.width) / before.width - origin.x,
      ((origin.y - before.top) * after.height) / before.height - origin.y,
    );
  }

  function handleTouch(event: TouchEvent) {
    const pinch = measurePinch(event);
    if (pinch && event.cancelable) event.preventDefault();
    if (pinch && pinchDistance) setZoom((zoom * pinch.distance) / pinchDistance, pinch.center);
    pinchDistance = pinch?.distance ?? null;
  }

  for (const type of ['touchstart', 'touchmove', 'touchend', 'touchcancel'] as const) {
    scroller.addEventListener(type, handleTouch, { passive: false });
  }
  scroller.addEventListener('dblclick', ({ clientX, clientY }) => {
    setZoom(zoom > MIN_ZOOM ? MIN_ZOOM : DOUBLE_TAP_ZOOM, { x: clientX, y: clientY });
  });

  return {
    stepZoom(direction: 'in' | 'out') {
      const center = { x: scroller.clientWidth / 2, y: scroller.clientHeight / 2 };
      setZoom(direction === 'in' ? zoom * ZOOM_STEP : zoom / ZOOM_STEP, center);
    },
  };
}
