import { Image } from 'expo-image';
import { openURL } from 'expo-linking';
import { useState } from 'react';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import type { Product } from '@/domain/product';
import { getImageUrl } from '@/domain/storefrontUrls';
import { radii } from '@/theme/tokens';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { SectionTitle } from '../ui/SectionTitle';

/** Uncropped, at the width of the screen. */
function PreviewImage({ storageKey, label }: { storageKey: string; label: string }) {
  const { storefrontUrl } = useServices();
  const { colors } = useAppearance();
  const [aspectRatio, setAspectRatio] = useState(1);

  return (
    <Image
      accessible
      role="img"
      accessibilityLabel={label}
      source={getImageUrl(storefrontUrl, storageKey, 1200)}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={{
        aspectRatio,
        backgroundColor: colors.control,
        borderColor: colors.border,
        borderRadius: radii.tile,
        borderWidth: 1,
      }}
    />
  );
}

/** What a visitor can see of the content before buying. */
export function PreviewSection({ product: { previewKeys, videoUrl } }: { product: Product }) {
  const { translate } = useTranslation();

  return (
    <>
      {videoUrl && (
        <Card isDense onPress={() => void openURL(videoUrl)}>
          <IconRow
            icon="videocam-outline"
            tone="info"
            title={translate('review.videoLink')}
            detail={videoUrl}
          >
            <Icon name="open-outline" size={18} color="secondary" />
          </IconRow>
        </Card>
      )}
      {previewKeys.length > 0 && <SectionTitle title={translate('review.previews')} />}
      {previewKeys.map((storageKey, index) => (
        <PreviewImage
          key={storageKey}
          storageKey={storageKey}
          label={translate('review.preview', { number: index + 1 })}
        />
      ))}
    </>
  );
}
