import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { toast } from 'sonner-native';

import { useTranslation } from '@/contexts/language';
import type { Block } from '@/domain/page';

import { usePageWrites } from './usePageWrites';

/** Undo saves the block again under its id and position, so it works after the delete is sent. */
export function useDeleteWithUndo(): (block: Block) => void {
  const { translate } = useTranslation();
  const { saveBlock, deleteBlock } = usePageWrites();

  return (block) => {
    deleteBlock(block.id);
    void impactAsync(ImpactFeedbackStyle.Medium);
    const toastId = toast(translate('editor.deleted'), {
      action: {
        label: translate('common.undo'),
        onClick: () => {
          saveBlock(block);
          toast.dismiss(toastId);
        },
      },
    });
  };
}
