import { router, usePathname } from 'expo-router';

import { useSession } from '@/contexts/session';
import type { PushData } from '@/domain/notification';

import { getNotificationPath } from './getNotificationPath';

/** A push would stack a second copy of the tabs, and `dismissTo` does not switch between them. */
function showLibrary(): void {
  if (router.canDismiss()) router.dismissTo('/library');
  else router.navigate('/library');
}

/** Returns the function that marks a notification as read and shows its screen. */
export function useNotificationOpener(): (data: PushData) => void {
  const { writeQueue } = useSession();
  const currentPath = usePathname();

  return (data) => {
    writeQueue.enqueue({ type: 'markNotificationsRead', notificationIds: [data.notificationId] });
    const path = getNotificationPath(data);
    if (path === currentPath) return;
    if (path === '/library') showLibrary();
    else router.push(path);
  };
}
