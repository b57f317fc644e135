import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/services/account/queryKeys';

interface PlaybackSettings {
  rate: number;
  /** Starts the next lesson when one ends. */
  isAutoplayOn: boolean;
}

const DEFAULT_SETTINGS: PlaybackSettings = { rate: 1, isAutoplayOn: true };

/** Stored with the account's cache, so on this phone only. */
export function usePlaybackSettings() {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.playbackSettings;
  const { data } = useQuery<Partial<PlaybackSettings>>({ queryKey, queryFn: skipToken });

  function updateSettings(changes: Partial<PlaybackSettings>) {
    queryClient.setQueryData<Partial<PlaybackSettings>>(queryKey, (stored) => ({
      ...stored,
      ...changes,
    }));
  }

  return { ...DEFAULT_SETTINGS, ...data, updateSettings };
}
