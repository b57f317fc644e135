import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** A position is a page number in a PDF, and a fraction from 0 to 1 in an EPUB. */
export interface ReadingPositionProps {
  /** The viewer follows a change of it, such as another device's, until the user moves. */
  initialPosition?: number;
  /** Not called for a restored position. */
  onPositionChange?: (position: number) => void;
}

/** Separates the positions that a viewer document restores from those that the user moves to. */
export function useReadingPosition(
  { initialPosition = 0, onPositionChange }: ReadingPositionProps,
  goToPosition: (position: number) => void,
) {
  const [isRestored, setIsRestored] = useState(false);
  const requestedPositionRef = useRef(initialPosition);
  /** `null` while the document's next report is its answer to a restore. */
  const shownPositionRef = useRef<number>(null);
  const userPositionRef = useRef<number>(null);

  /** Returns the position to request from the document. */
  function startRestore(): number {
    shownPositionRef.current = null;
    requestedPositionRef.current = userPositionRef.current ?? initialPosition;
    return requestedPositionRef.current;
  }

  function trackPosition(position: number) {
    const previousPosition = shownPositionRef.current;
    shownPositionRef.current = position;
    setIsRestored(true);
    if (previousPosition === null || previousPosition === position) return;
    userPositionRef.current = position;
    onPositionChange?.(position);
  }

  const followInitialPosition = useEffectEvent(() => {
    if (userPositionRef.current === null && initialPosition !== requestedPositionRef.current)
      goToPosition(startRestore());
  });
  useEffect(() => {
    if (isRestored) followInitialPosition();
  }, [isRestored, initialPosition]);

  return { startRestore, trackPosition };
}
