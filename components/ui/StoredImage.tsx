import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useServices } from '@/contexts/services';
import { getImageUrl, type ImageWidth } from '@/domain/storefrontUrls';

/** Covers its parent, whose own content shows until the image has loaded. Cached on disk. */
export function StoredImage({ storageKey, width }: { storageKey: string; width: ImageWidth }) {
  const { storefrontUrl } = useServices();

  return (
    <Image
      source={getImageUrl(storefrontUrl, storageKey, width)}
      recyclingKey={storageKey}
      transition={120}
      style={StyleSheet.absoluteFill}
    />
  );
}
