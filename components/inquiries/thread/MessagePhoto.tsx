import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import { useMessageImage } from '@/hooks/inquiries/useMessageImage';

import { PhotoDialog } from './PhotoDialog';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ScalePressable } from '../../ui/ScalePressable';

interface MessagePhotoProps {
  storageKey: string;
  bytes: number;
  /** For the composer's attachment. */
  isCompact?: boolean;
}

/** Has a fixed size, so that the list does not move when the image loads. */
export function MessagePhoto({ storageKey, bytes, isCompact = false }: MessagePhotoProps) {
  const { translate } = useTranslation();
  const { colors } = useAppearance();
  const { uri, thumbnailUri, hasFailed, retry } = useMessageImage(storageKey, bytes);
  const [isOpen, setIsOpen] = useState(false);
  const sizeClass = isCompact ? 'size-16 rounded-tile' : 'h-[168px] w-56 rounded-card px-5';

  function openPhoto() {
    void KeyboardController.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ScalePressable
        aria-label={translate(hasFailed ? 'inquiries.reloadPhoto' : 'inquiries.openPhoto')}
        disabled={!hasFailed && uri === null}
        onPress={hasFailed ? retry : openPhoto}
        className={`items-center justify-center gap-2 overflow-hidden border border-border bg-control ${sizeClass}`}
      >
        {hasFailed ? (
          <Icon name="image-outline" size={26} color="secondary" />
        ) : (
          <>
            {thumbnailUri === null && <ActivityIndicator color={colors.secondary} aria-hidden />}
            <Image
              source={thumbnailUri}
              cachePolicy="memory"
              transition={120}
              style={StyleSheet.absoluteFill}
            />
          </>
        )}
        {hasFailed && !isCompact && (
          <AppText variant="caption" color="secondary" className="text-center">
            {translate('inquiries.reloadPhoto')}
          </AppText>
        )}
      </ScalePressable>
      {isOpen && thumbnailUri && (
        <PhotoDialog uri={thumbnailUri} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
