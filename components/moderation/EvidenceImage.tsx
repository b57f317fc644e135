import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useEvidenceImage } from '@/hooks/moderation/useReports';

import { FailureNotice } from '../ui/FailureNotice';

/** A taller image is scaled down to fit. */
const MIN_ASPECT_RATIO = 0.4;

export function EvidenceImage({ reportId, imageKey }: { reportId: string; imageKey: string }) {
  const { translate } = useTranslation();
  const { data, error, refetch } = useEvidenceImage(reportId, imageKey);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  if (!data && error) return <FailureNotice error={error} onRetry={() => void refetch()} />;

  return (
    <View className="w-full overflow-hidden rounded-input bg-control" style={{ aspectRatio }}>
      <Image
        accessible
        accessibilityLabel={translate('staff.evidenceImage')}
        source={data?.url}
        contentFit="contain"
        cachePolicy="memory"
        onLoad={({ source }) =>
          setAspectRatio(Math.max(MIN_ASPECT_RATIO, source.width / source.height))
        }
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
