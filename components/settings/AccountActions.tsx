import { useTranslation } from '@/contexts/language';

import { SettingsLink } from './SettingsLink';
import { SettingsSection } from './SettingsSection';
import { SignOutButton } from './SignOutButton';
import { Card } from '../ui/Card';

export function AccountActions() {
  const { translate } = useTranslation();

  return (
    <SettingsSection title={translate('settings.account')}>
      <SignOutButton />
      <Card className="mt-1">
        <SettingsLink
          href="/settings/delete-account"
          icon="trash-outline"
          tone="danger"
          title={translate('settings.deleteAccount')}
          detail={translate('settings.deleteAccountSummary')}
        />
      </Card>
    </SettingsSection>
  );
}
