import { useTranslation } from '@/contexts/language';
import { usePage } from '@/hooks/page/usePage';

import { SettingsLink } from './SettingsLink';
import { SettingsSection } from './SettingsSection';
import { Card, CardDivider } from '../ui/Card';

/** Renders only for an account that has a page. */
export function CreatorSettings() {
  const { translate } = useTranslation();
  const page = usePage().data;
  if (!page) return null;

  return (
    <SettingsSection title={translate('settings.selling')}>
      <Card className="gap-3">
        <SettingsLink
          href="/change-handle"
          icon="at"
          tone="accent"
          title={translate('handle.change')}
          detail={`@${page.handle}`}
        />
        <CardDivider />
        <SettingsLink
          href="/seller-details"
          icon="business-outline"
          tone="info"
          title={translate('settings.sellerDetails')}
          detail={translate('settings.sellerDetailsSummary')}
        />
      </Card>
    </SettingsSection>
  );
}
