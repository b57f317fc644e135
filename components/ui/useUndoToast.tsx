import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useTranslation } from '@/contexts/language';
import { toast } from '@/services/toast';

import { Button } from './Button';
import { Icon } from './Icon';

/** By default the action is below the title. */
const SINGLE_ROW_STYLES = {
  toast: { paddingVertical: 10, paddingRight: 10 },
  textContainer: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  buttons: { marginTop: 0 },
} as const;

/** The returned function confirms a removal with haptics and an Undo toast, and returns its id. */
export function useUndoToast(): (message: string, onUndo: () => void) => string | number {
  const { translate } = useTranslation();

  return (message, onUndo) => {
    function undoRemoval() {
      onUndo();
      toast.dismiss(toastId);
    }

    void impactAsync(ImpactFeedbackStyle.Medium);
    const toastId = toast.show(message, {
      icon: <Icon name="trash-outline" color="secondary" />,
      action: <Button isCompact label={translate('common.undo')} onPress={undoRemoval} />,
      styles: SINGLE_ROW_STYLES,
    });
    return toastId;
  };
}
