import { useEffect } from 'react';

import { useServices } from '@/contexts/services';

import { useBadge } from './useBadge';

/** Keeps the app icon's badge at the number of unread notifications. */
export function useIconBadge(): void {
  const { crashReporter, pushService } = useServices();
  const unreadCount = useBadge('all').count;

  useEffect(() => {
    if (unreadCount === undefined) return;
    pushService.setBadgeCount(unreadCount).catch(crashReporter.reportError);
  }, [crashReporter, pushService, unreadCount]);
}
