import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useServices } from '@/contexts/services';
import { getImageUrl, type ImageWidth } from '@/domain/storefrontUrls';
import { useUpload } from '@/hooks/media/useUpload';

/**
 * Covers its parent, whose own content shows until the image has loaded. Cached on disk. During the
 * upload it shows the local copy, which the unchanged `recyclingKey` keeps until the URL has loaded.
 */
export function StoredImage({ storageKey, width }: { storageKey: string; width: ImageWidth }) {
  const { storefrontUrl } = useServices();
  const localUri = useUpload(storageKey)?.uri;

  return (
    <Image
      source={localUri ?? getImageUrl(storefrontUrl, storageKey, width)}
      recyclingKey={storageKey}
      transition={120}
      style={StyleSheet.absoluteFill}
    />
  );
}
