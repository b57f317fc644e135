import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';

import { toast } from '@/services/toast';

/**
 * Shows `message` and calls `leaveScreen` once `isSaved` is true. It does so in an effect, so that
 * `LeaveConfirmation` has rendered as no longer required.
 */
export function useLeaveAfterSave(isSaved: boolean, message: string, leaveScreen: () => void) {
  const confirmAndLeave = useEffectEvent(() => {
    void notificationAsync(NotificationFeedbackType.Success);
    toast.success(message);
    leaveScreen();
  });
  useEffect(() => {
    if (isSaved) confirmAndLeave();
  }, [isSaved]);
}
