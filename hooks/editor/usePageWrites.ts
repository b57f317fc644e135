import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useSession } from '@/contexts/session';
import type { Block } from '@/domain/block';
import type { PageProfile } from '@/domain/page';

const AUTOSAVE_DELAY_MS = 1_000;

export function usePageWrites() {
  const { writeQueue } = useSession();

  return {
    updateProfile: (changes: Partial<PageProfile>) =>
      writeQueue.enqueue({ type: 'updatePage', changes }, AUTOSAVE_DELAY_MS),
    saveBlock: (block: Block) =>
      writeQueue.enqueue({ type: 'saveBlock', block }, AUTOSAVE_DELAY_MS),
    deleteBlock: (blockId: string) =>
      writeQueue.enqueue({ type: 'deleteBlock', blockId }, AUTOSAVE_DELAY_MS),
  };
}

/** Sends the writes that are waiting for the autosave delay when the screen loses focus. */
export function useFlushOnBlur(): void {
  const { writeQueue } = useSession();
  useFocusEffect(useCallback(() => () => writeQueue.flush(), [writeQueue]));
}
