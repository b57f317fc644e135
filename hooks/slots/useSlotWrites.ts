import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import type { SlotChanges, SlotDraft } from '@/domain/slot';
import { toast } from '@/services/toast';

export function useSlotWrites(productId: string) {
  const { translate } = useTranslation();
  const { writeQueue } = useSession();

  function changeSlots(changes: SlotChanges) {
    writeQueue.enqueue({ type: 'changeSlots', productId, changes });
  }

  function addSlots(drafts: SlotDraft[]) {
    changeSlots(Object.fromEntries(drafts.map((draft) => [randomUUID(), draft])));
    void notificationAsync(NotificationFeedbackType.Success);
    toast.success(translate('slots.added', { count: drafts.length }));
  }

  return { addSlots, changeSlots };
}
