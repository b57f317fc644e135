import type { PushData } from '@/domain/notification';

/** The tap that launches the app precedes its listener, so the last tap is held until then. */
export function createPressEmitter() {
  let listener: ((data: PushData) => void) | null = null;
  let heldPress: PushData | null = null;

  return {
    emitPress: (data: PushData): void => {
      if (listener) listener(data);
      else heldPress = data;
    },

    subscribe: (newListener: (data: PushData) => void): (() => void) => {
      listener = newListener;
      if (heldPress) listener(heldPress);
      heldPress = null;
      return () => {
        listener = null;
      };
    },
  };
}
