import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/contexts/session';
import {
  getOtherRole,
  getUnreadCountAfterRead,
  type Inquiry,
  type InquiryRole,
  type Message,
  unreadFields,
} from '@/domain/inquiry';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** While the screen is visible, marks the messages up to `newestMessage` as read. */
export function useMarkInquiryRead(
  inquiry: Inquiry | null,
  role: InquiryRole,
  newestMessage: Message | undefined,
): void {
  const { writeQueue } = useSession();
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const seenCount = newestMessage?.sentCounts[getOtherRole(role)] ?? 0;

  useEffect(() => {
    if (!inquiry || !isFocused || appState === 'background') return;
    if (getUnreadCountAfterRead(inquiry, role, seenCount) === inquiry[unreadFields[role]]) return;
    writeQueue.enqueue({ type: 'markInquiryRead', inquiryId: inquiry.id, seenCount });
  }, [writeQueue, inquiry, role, seenCount, isFocused, appState]);
}
