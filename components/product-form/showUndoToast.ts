import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { toast } from 'sonner-native';

import type { Translate } from '@/i18n/createTranslator';

export function showUndoToast(translate: Translate, message: string, onUndo: () => void): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
  const toastId = toast(message, {
    action: {
      label: translate('common.undo'),
      onClick: () => {
        onUndo();
        toast.dismiss(toastId);
      },
    },
  });
}
