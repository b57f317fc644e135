import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useTranslation } from '@/contexts/language';
import type { VideoPlayback } from '@/services/playback/VideoPlayback';

import { PictureInPictureButton } from './PictureInPictureButton';
import { formatRate, PlaybackSettingsSheet } from './PlaybackSettingsSheet';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';

interface PlaybackActionsProps extends PropsWithChildren {
  playback: VideoPlayback;
  /** Shown below the speed in the sheet. */
  extraSettings?: ReactNode;
}

/** What the platforms' controls do not all offer. `children` go at the end of the row. */
export function PlaybackActions({ playback, extraSettings, children }: PlaybackActionsProps) {
  const { translate } = useTranslation();
  const { player, phase, rate } = useStore(playback.store);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <ScalePressable
        aria-label={translate('lecture.speedButton', { rate: formatRate(rate) })}
        hitSlop={2}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-10 flex-row items-center gap-1.5 rounded-tile bg-control px-3"
      >
        <Icon name="speedometer-outline" size={17} />
        <AppText variant="label">{formatRate(rate)}</AppText>
      </ScalePressable>
      {phase === 'ready' && player && <PictureInPictureButton player={player} />}
      {children}
      {isSheetOpen && (
        <PlaybackSettingsSheet
          rate={rate}
          onRateChange={(newRate) => playback.setRate(newRate)}
          onClose={() => setIsSheetOpen(false)}
        >
          {extraSettings}
        </PlaybackSettingsSheet>
      )}
    </View>
  );
}
