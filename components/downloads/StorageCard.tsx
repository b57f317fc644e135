import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { formatFileSize } from '@/domain/files';
import { queryKeys } from '@/services/account/queryKeys';
import { type Download, sumStoredBytes } from '@/services/downloads/Download';

import { AppText } from '../ui/AppText';
import { HeadlineCard } from '../ui/HeadlineCard';

export function StorageCard({ downloads }: { downloads: Download[] }) {
  const { translate } = useTranslation();
  const { fileStorage } = useServices();
  const count = downloads.filter(({ status }) => status === 'complete').length;
  const { data: freeBytes } = useQuery({
    queryKey: queryKeys.freeBytes(count),
    queryFn: () => fileStorage.getFreeBytes(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const details = [translate('library.fileCount', { count })];
  if (freeBytes !== undefined)
    details.push(translate('downloads.free', { size: formatFileSize(freeBytes) }));

  return (
    <HeadlineCard>
      <View>
        <AppText variant="label" color="on-headline-secondary">
          {translate('downloads.used')}
        </AppText>
        <AppText variant="display" color="on-headline" style={{ fontVariant: ['tabular-nums'] }}>
          {formatFileSize(sumStoredBytes(downloads))}
        </AppText>
        <AppText variant="detail" color="on-headline-secondary">
          {details.join(' · ')}
        </AppText>
      </View>
    </HeadlineCard>
  );
}
