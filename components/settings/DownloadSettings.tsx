import { useTranslation } from '@/contexts/language';
import { formatFileSize } from '@/domain/files';
import { useAllDownloads } from '@/hooks/downloads/useDownload';
import { sumStoredBytes } from '@/services/downloads/Download';

import { SettingsLink } from './SettingsLink';
import { Card } from '../ui/Card';

export function DownloadSettings() {
  const { translate } = useTranslation();
  const size = formatFileSize(sumStoredBytes(useAllDownloads()));

  return (
    <Card>
      <SettingsLink
        href="/downloads"
        icon="download-outline"
        tone="accent"
        title={translate('downloads.title')}
        detail={translate('settings.downloadsSummary', { size })}
      />
    </Card>
  );
}
