import { usePushMessages } from '@/hooks/notifications/usePushMessages';

/** A component of its own, so that a notification does not re-render the navigator. */
export function PushMessageHandler() {
  usePushMessages();
  return null;
}
