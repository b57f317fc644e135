import { Fragment } from 'react';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import {
  isToggleOn,
  NOTIFICATION_TOGGLES,
  type NotificationToggle,
} from '@/domain/notificationCategories';
import { useNotificationPrefs } from '@/hooks/notifications/useNotificationPrefs';
import { usePushPermissionRequest } from '@/hooks/notifications/usePushPermission';

import { PermissionBanner } from './PermissionBanner';
import { SettingsSection } from './SettingsSection';
import { AppText } from '../ui/AppText';
import { Card, CardDivider } from '../ui/Card';
import { InlineQueryContent } from '../ui/InlineQueryContent';
import { RefusedWriteNotice } from '../ui/RefusedWriteNotice';
import { SwitchRow } from '../ui/SwitchRow';

export function NotificationSettings() {
  const { translate } = useTranslation();
  const { writeQueue } = useSession();
  const requestPermission = usePushPermissionRequest();

  function setToggle(toggle: NotificationToggle, isOn: boolean) {
    writeQueue.enqueue({ type: 'updateNotificationPrefs', changes: { [toggle]: isOn } });
    if (isOn) requestPermission();
  }

  return (
    <SettingsSection title={translate('notifications.title')}>
      <PermissionBanner />
      <Card className="gap-3">
        <InlineQueryContent query={useNotificationPrefs()}>
          {(prefs) =>
            NOTIFICATION_TOGGLES.map((toggle, index) => (
              <Fragment key={toggle}>
                {index > 0 && <CardDivider />}
                <SwitchRow
                  label={translate(`notifications.${toggle}Toggle`)}
                  detail={translate(`notifications.${toggle}Detail`)}
                  isOn={isToggleOn(prefs, toggle)}
                  onChange={(isOn) => setToggle(toggle, isOn)}
                />
              </Fragment>
            ))
          }
        </InlineQueryContent>
        <RefusedWriteNotice resource="notification-prefs" />
      </Card>
      <AppText variant="caption" color="secondary" className="px-1">
        {translate('notifications.togglesHint')}
      </AppText>
    </SettingsSection>
  );
}
