import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useEvidenceImage } from '@/hooks/moderation/useReports';

import { FailureNotice } from '../ui/FailureNotice';

export function EvidenceImage({ reportId, imageKey }: { reportId: string; imageKey: string }) {
  const { translate } = useTranslation();
  const { data, error, refetch } = useEvidenceImage(reportId, imageKey);
  if (!data && error) return <FailureNotice error={error} onRetry={() => void refetch()} />;

  return (
    <View className="aspect-square w-full overflow-hidden rounded-input bg-control">
      <Image
        accessible
        accessibilityLabel={translate('staff.evidenceImage')}
        source={data?.url}
        contentFit="contain"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
