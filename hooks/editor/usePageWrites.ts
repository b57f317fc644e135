import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { useSession } from '@/contexts/session';
import type { Block, BlockChanges } from '@/domain/block';
import type { PageProfile } from '@/domain/page';
import { isBlockEmpty } from '@/domain/pageText';
import { queryKeys } from '@/services/account/queryKeys';
import { applyBlockWrite } from '@/services/write-queue/applyWrites';
import type { QueuedWrite } from '@/services/write-queue/queuedWrites';

const AUTOSAVE_DELAY_MS = 1_000;

/** The functions keep their identity, and the caller does not re-render when the page changes. */
export function usePageWrites() {
  const { writeQueue, queryClient } = useSession();

  return useMemo(() => {
    const enqueue = (write: QueuedWrite) => writeQueue.enqueue(write, AUTOSAVE_DELAY_MS);
    const deleteBlock = (blockId: string) => enqueue({ type: 'deleteBlock', blockId });

    /** Returns the blocks as the screen shows them, with the queued writes applied. */
    function getBlocks(): Block[] {
      const writes = writeQueue.store.getState().entries.map(({ write }) => write);
      const storedBlocks = queryClient.getQueryData<Block[]>(queryKeys.blocks) ?? [];
      return writes.reduce(applyBlockWrite, storedBlocks);
    }

    return {
      getBlocks,
      updateProfile: (changes: Partial<PageProfile>) => enqueue({ type: 'updatePage', changes }),
      saveBlock: (block: Block) => enqueue({ type: 'saveBlock', block }),
      updateBlock: (blockId: string, changes: BlockChanges) =>
        enqueue({ type: 'updateBlock', blockId, changes }),
      deleteBlock,
      deleteBlockIfEmpty: (blockId: string) => {
        const block = getBlocks().find(({ id }) => id === blockId);
        if (block && isBlockEmpty(block)) deleteBlock(blockId);
      },
    };
  }, [writeQueue, queryClient]);
}

/** Sends the writes that are waiting for the autosave delay when the screen loses focus. */
export function useFlushOnBlur(): void {
  const { writeQueue } = useSession();
  useFocusEffect(useCallback(() => () => writeQueue.flush(), [writeQueue]));
}
