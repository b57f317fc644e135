import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { createVideoSources } from '@/services/playback/createVideoSources';
import { VideoPlayback } from '@/services/playback/VideoPlayback';

import { usePlaybackSettings } from './usePlaybackSettings';

/** Returns a playback that lasts as long as the component, and pauses when its screen is covered. */
export function useVideoPlayback(): VideoPlayback {
  const { createVideoPlayer, mediaStore, crashReporter } = useServices();
  const { downloadManager } = useSession();
  const { rate, updateSettings } = usePlaybackSettings();
  const isOnline = useIsOnline();
  const [playback] = useState(() => {
    const sources = createVideoSources(
      mediaStore,
      (storageKey) => downloadManager.store.getState().downloads[storageKey]?.uri ?? null,
    );
    const { reportError } = crashReporter;
    const newPlayback = new VideoPlayback({ createVideoPlayer, sources, reportError });
    newPlayback.setRate(rate);
    return newPlayback;
  });

  useEffect(() => playback.start(), [playback]);

  // The platform's controls can change the rate too.
  const storeRate = useEffectEvent((newRate: number) => updateSettings({ rate: newRate }));
  useEffect(
    () =>
      playback.store.subscribe((state, previousState) => {
        if (state.rate !== previousState.rate) storeRate(state.rate);
      }),
    [playback],
  );

  useEffect(() => {
    if (isOnline) playback.handleReconnection();
  }, [playback, isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') playback.handleBackground();
    });
    return () => subscription.remove();
  }, [playback]);

  useFocusEffect(useCallback(() => () => playback.pause(), [playback]));

  return playback;
}
