import { randomUUID } from 'expo-crypto';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import type { Block } from '@/domain/block';
import { getMovePositions, getNextBlockPosition } from '@/domain/blockOrder';
import { limits } from '@/domain/limits';
import { usePageWrites } from '@/hooks/editor/usePageWrites';
import { toast } from '@/services/toast';

import { useUndoToast } from '../ui/useUndoToast';

export type BlockContent =
  | { kind: 'link'; label: string; url: string }
  | { kind: 'product'; productId: string; cardSize: 'compact' }
  | { kind: 'text'; body: string }
  | { kind: 'divider' };

/** The changes to the list of blocks, each with its haptics and message. */
export function useBlockActions() {
  const { translate } = useTranslation();
  const { userId } = useSession();
  const { getBlocks, saveBlock, updateBlock, deleteBlock } = usePageWrites();
  const showUndoToast = useUndoToast();

  /** Returns whether the page has room for another block, and shows the limit if it has not. */
  function checkBlockLimit(): boolean {
    const hasRoom = getBlocks().length < limits.maxBlockCount;
    if (!hasRoom) toast.error(translate('editor.tooManyBlocks'));
    return hasRoom;
  }

  /** Returns the id of the new block. */
  function appendBlock(content: BlockContent): string {
    const id = randomUUID();
    const position = getNextBlockPosition(getBlocks());
    const schedule = { startsAt: null, endsAt: null };
    saveBlock({ id, pageId: userId, position, visible: true, ...schedule, ...content });
    void notificationAsync(NotificationFeedbackType.Success);
    return id;
  }

  function moveBlock(fromIndex: number, toIndex: number): void {
    const blocks = getBlocks();
    for (const { id, position } of getMovePositions(blocks, fromIndex, toIndex)) {
      updateBlock(id, { position });
    }
    void impactAsync(ImpactFeedbackStyle.Light);
    AccessibilityInfo.announceForAccessibility(
      translate('editor.moved', { position: toIndex + 1, total: blocks.length }),
    );
  }

  /** Undo saves the block under its id and position, so it also works after the delete is sent. */
  function deleteWithUndo(block: Block): void {
    deleteBlock(block.id);
    showUndoToast(translate('editor.deleted'), () => {
      if (checkBlockLimit()) saveBlock(block);
    });
  }

  return { checkBlockLimit, appendBlock, moveBlock, deleteWithUndo };
}
