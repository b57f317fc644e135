import { useEffect } from 'react';

import { useServices } from '@/contexts/services';

import { useUnreadNotificationQuery } from './useNotificationState';

/** Keeps the app icon's badge at the number of unread notifications. */
export function useIconBadge(): void {
  const { crashReporter, pushService } = useServices();
  const unreadCount = useUnreadNotificationQuery().data?.length;

  useEffect(() => {
    if (unreadCount === undefined) return;
    pushService.setBadgeCount(unreadCount).catch(crashReporter.reportError);
  }, [crashReporter, pushService, unreadCount]);
}
