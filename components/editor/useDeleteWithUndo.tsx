import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { toast } from 'sonner-native';

import { useTranslation } from '@/contexts/language';
import type { Block } from '@/domain/page';
import { usePageWrites } from '@/hooks/editor/usePageWrites';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

/** By default the action is below the title. */
const SINGLE_ROW_STYLES = {
  toast: { paddingVertical: 10, paddingRight: 10 },
  textContainer: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  buttons: { marginTop: 0 },
} as const;

/** Undo saves the block again under its id and position, so it works after the delete is sent. */
export function useDeleteWithUndo(): (block: Block) => void {
  const { translate } = useTranslation();
  const { saveBlock, deleteBlock } = usePageWrites();

  return (block) => {
    function undoDelete() {
      saveBlock(block);
      toast.dismiss(toastId);
    }

    deleteBlock(block.id);
    void impactAsync(ImpactFeedbackStyle.Medium);
    const toastId = toast(translate('editor.deleted'), {
      icon: <Icon name="trash-outline" color="secondary" />,
      action: <Button isCompact label={translate('common.undo')} onPress={undoDelete} />,
      styles: SINGLE_ROW_STYLES,
    });
  };
}
