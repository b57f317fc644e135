import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useIsDownloaded } from '@/hooks/library/useIsDownloaded';

import { Icon } from '../ui/Icon';
import { StatusBadge } from '../ui/StatusBadge';

/** For the end of a row that downloads and opens its files when it is pressed. */
export function DownloadStatus({ storageKeys }: { storageKeys: string[] }) {
  const { translate } = useTranslation();

  if (useIsDownloaded(storageKeys)) {
    return (
      <StatusBadge tone="accent" icon="checkmark-circle" label={translate('library.downloaded')} />
    );
  }
  return (
    <View
      aria-label={translate('library.notDownloaded')}
      className="size-10 items-center justify-center rounded-tile bg-control"
    >
      <Icon name="cloud-download-outline" />
    </View>
  );
}
