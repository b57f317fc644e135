const MIN_SWIPE_DISTANCE = 40;
/** A tap in this part of the width, from the left edge, turns back. */
const BACK_ZONE_FRACTION = 1 / 3;

/** A page-turn pedal is a keyboard that sends one of these pairs. */
const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowDown: 1,
  PageUp: -1,
  PageDown: 1,
};

export function isPageTurnMode(scroller: HTMLElement): boolean {
  return scroller.dataset.mode === 'page-turn';
}

/** In page-turn mode, calls `onTurn` with 1 or -1 for each tap, horizontal swipe or arrow key. */
export function listenForPageTurns(scroller: HTMLElement, onTurn: (step: number) => void): void {
  let start: PointerEvent | null = null;

  // A second finger cancels the gesture, so that an attempt to pinch turns no page.
  scroller.addEventListener('pointerdown', (event) => (start = event.isPrimary ? event : null));
  scroller.addEventListener('pointerup', ({ clientX, clientY }) => {
    if (!start || !isPageTurnMode(scroller)) return;
    const distanceX = clientX - start.clientX;
    const distanceY = clientY - start.clientY;
    if (Math.hypot(distanceX, distanceY) < MIN_SWIPE_DISTANCE)
      onTurn(clientX < scroller.clientWidth * BACK_ZONE_FRACTION ? -1 : 1);
    else if (Math.abs(distanceX) > Math.abs(distanceY)) onTurn(-Math.sign(distanceX));
  });
  addEventListener('keydown', ({ key, repeat }) => {
    const step = KEY_STEPS[key];
    if (step && !repeat && isPageTurnMode(scroller)) onTurn(step);
  });
}
