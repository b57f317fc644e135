import { useBadgeListeners } from '@/hooks/notifications/useBadgeListeners';
import { useIconBadge } from '@/hooks/notifications/useIconBadge';
import { usePushMessages } from '@/hooks/notifications/usePushMessages';
import { useTokenRegistration } from '@/hooks/notifications/useTokenRegistration';

/** A component of its own, so that a notification does not re-render the navigator. */
export function PushMessageHandler() {
  useTokenRegistration();
  usePushMessages();
  useBadgeListeners();
  useIconBadge();
  return null;
}
