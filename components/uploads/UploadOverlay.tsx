import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { useUpload } from '@/hooks/media/useUpload';
import { tones } from '@/theme/tokens';

import { useUploadAppearance } from './useUploadAppearance';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { ScalePressable } from '../ui/ScalePressable';

/** A narrower image has room only for an icon. */
const MIN_TEXT_WIDTH = 200;

/** Covers its parent, an image with hidden overflow, until the upload of `storageKey` completes. */
export function UploadOverlay({ storageKey }: { storageKey: string }) {
  const { translate } = useTranslation();
  const { uploadQueue } = useSession();
  const appearance = useUploadAppearance(useUpload(storageKey));
  const [hasText, setHasText] = useState(false);
  if (!appearance) return null;

  const { icon, tone, statusText, fraction, canRetry } = appearance;
  const color = tones[tone].foreground;
  const retry = () => uploadQueue.retry(storageKey);
  const badge = (
    <View className="size-7 items-center justify-center rounded-full bg-card">
      <Icon name={canRetry ? 'refresh' : icon} color={color} size={16} />
    </View>
  );

  return (
    <View
      pointerEvents="box-none"
      onLayout={({ nativeEvent }) => setHasText(nativeEvent.layout.width >= MIN_TEXT_WIDTH)}
      className="absolute inset-0 items-center justify-center bg-scrim"
    >
      {hasText && (
        <View className="absolute inset-x-3 bottom-3 gap-2 rounded-tile bg-card px-3 py-2">
          <View className="flex-row items-center gap-2">
            <Icon name={icon} color={color} size={18} />
            <AppText variant="detail" className="flex-1">
              {statusText}
            </AppText>
            {canRetry && (
              <Button
                isCompact
                variant="secondary"
                label={translate('common.retry')}
                onPress={retry}
              />
            )}
          </View>
          {fraction !== undefined && (
            <ProgressBar fraction={fraction} label={translate('uploads.uploadingImage')} />
          )}
        </View>
      )}
      {!hasText && canRetry && (
        <ScalePressable
          aria-label={translate('common.retry')}
          accessibilityHint={statusText}
          hitSlop={2}
          onPress={retry}
          className="size-full items-center justify-center"
        >
          {badge}
        </ScalePressable>
      )}
      {!hasText && !canRetry && (
        <View accessible role="img" aria-label={statusText}>
          {badge}
        </View>
      )}
    </View>
  );
}
