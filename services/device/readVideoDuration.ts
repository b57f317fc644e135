import { createVideoPlayer } from 'expo-video';

const METADATA_TIMEOUT_MS = 10_000;

/** Returns whole seconds, or `null` if the device cannot load the video. */
export async function readVideoDuration(uri: string): Promise<number | null> {
  const player = createVideoPlayer(null);
  let timer: ReturnType<typeof setTimeout> | undefined;
  const seconds = await new Promise<number>((resolve) => {
    timer = setTimeout(() => resolve(0), METADATA_TIMEOUT_MS);
    player.addListener('sourceLoad', ({ duration }) => resolve(duration));
    player.addListener('statusChange', ({ status }) => status === 'error' && resolve(0));
    player.replaceAsync(uri).catch(() => resolve(0));
  });
  clearTimeout(timer);
  player.release();
  return seconds > 0 ? Math.round(seconds) : null;
}
