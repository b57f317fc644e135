import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import {
  usePushPermission,
  usePushPermissionRequest,
} from '@/hooks/notifications/usePushPermission';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Renders only while the system does not allow alerts. */
export function PermissionBanner() {
  const { translate } = useTranslation();
  const { crashReporter, pushService } = useServices();
  const permission = usePushPermission().data;
  const requestPermission = usePushPermissionRequest();
  if (permission === undefined || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  const openSystemSettings = () =>
    void pushService.openSystemSettings().catch(crashReporter.reportError);

  return (
    <Notice
      tone={isDenied ? 'warning' : 'info'}
      icon="notifications-off"
      message={translate(`notifications.${permission}Message`)}
    >
      <Button
        isCompact
        variant="on-tint"
        className="mb-1 mr-1 w-full shrink"
        label={translate(`notifications.${permission}Action`)}
        onPress={isDenied ? openSystemSettings : requestPermission}
      />
    </Notice>
  );
}
