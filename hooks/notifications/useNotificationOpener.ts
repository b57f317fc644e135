import { router, usePathname } from 'expo-router';

import { useSession } from '@/contexts/session';
import type { PushData } from '@/domain/notification';

import { getNotificationPath } from './getNotificationPath';

/** Returns the function that marks a notification as read and shows its screen. */
export function useNotificationOpener(): (data: PushData) => void {
  const { writeQueue } = useSession();
  const currentPath = usePathname();

  return (data) => {
    writeQueue.enqueue({ type: 'markNotificationsRead', notificationIds: [data.notificationId] });
    const path = getNotificationPath(data);
    if (path === currentPath) return;
    // A push would stack a second copy of the tabs.
    if (path === '/library') router.dismissTo(path);
    else router.push(path);
  };
}
