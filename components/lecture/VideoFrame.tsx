import { Children, type PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import type { VideoPlayback } from '@/services/playback/VideoPlayback';

import { PlaybackFailureOverlay } from './PlaybackFailureOverlay';
import { VIDEO_BACKGROUND_STYLE } from './VideoOverlay';

interface VideoFrameProps extends PropsWithChildren {
  playback: VideoPlayback;
  /** Gives the size. */
  className: string;
}

/** The picture, with its loading and failed states. `children` cover it before and after playback. */
export function VideoFrame({ playback, className, children }: VideoFrameProps) {
  const { colors } = useAppearance();
  const { translate } = useTranslation();
  const { player, phase, failure, isBuffering } = useStore(playback.store);
  const isLoading = phase === 'locating' || phase === 'loading';
  const isCovered = isLoading || phase === 'failed' || Children.toArray(children).length > 0;

  return (
    <View className={`overflow-hidden ${className}`} style={VIDEO_BACKGROUND_STYLE}>
      <View className="absolute inset-0" aria-hidden={isCovered}>
        {player?.view}
      </View>
      {(isLoading || (phase === 'ready' && isBuffering)) && (
        <View
          className="absolute inset-0 items-center justify-center"
          style={isLoading ? VIDEO_BACKGROUND_STYLE : { pointerEvents: 'none' }}
        >
          <ActivityIndicator
            size="large"
            aria-label={translate('lecture.loadingVideo')}
            color={colors['on-headline']}
          />
        </View>
      )}
      {phase === 'failed' && failure && (
        <PlaybackFailureOverlay failure={failure} onRetry={() => playback.retry()} />
      )}
      {children}
    </View>
  );
}
