import { useTranslation } from '@/contexts/language';
import { formatFileSize } from '@/domain/files';
import { useUnsentChanges } from '@/hooks/account/useUnsentChanges';
import { useAllDownloads } from '@/hooks/downloads/useDownload';
import { sumStoredBytes } from '@/services/downloads/Download';

import { SettingsLink } from './SettingsLink';
import { SettingsSection } from './SettingsSection';
import { Card, CardDivider } from '../ui/Card';

export function StorageSettings() {
  const { translate } = useTranslation();
  const size = formatFileSize(sumStoredBytes(useAllDownloads()));
  const count = useUnsentChanges().length;

  return (
    <SettingsSection title={translate('settings.storage')}>
      <Card className="gap-3">
        <SettingsLink
          href="/downloads"
          icon="download-outline"
          tone="accent"
          title={translate('downloads.title')}
          detail={translate('settings.downloadsSummary', { size })}
        />
        <CardDivider />
        <SettingsLink
          href="/settings/unsent"
          icon={count > 0 ? 'cloud-offline-outline' : 'cloud-done-outline'}
          tone={count > 0 ? 'warning' : 'accent'}
          title={translate('settings.unsentTitle')}
          detail={translate(count > 0 ? 'settings.unsentCount' : 'settings.allSent', { count })}
        />
      </Card>
    </SettingsSection>
  );
}
