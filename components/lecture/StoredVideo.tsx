import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StoredFile } from '@/domain/files';
import { useVideoPlayback } from '@/hooks/lecture/useVideoPlayback';

import { PlaybackActions } from './PlaybackActions';
import { VideoFrame } from './VideoFrame';

/** Fills the screen below its header, and plays `file` from the beginning. */
export function StoredVideo({ file: { storageKey } }: { file: StoredFile }) {
  const playback = useVideoPlayback();
  const insets = useSafeAreaInsets();

  useEffect(() => playback.open(storageKey), [playback, storageKey]);

  return (
    <View className="flex-1 bg-card" style={{ paddingBottom: insets.bottom }}>
      <VideoFrame playback={playback} className="flex-1" />
      <View className="px-5 py-3">
        <PlaybackActions playback={playback} />
      </View>
    </View>
  );
}
