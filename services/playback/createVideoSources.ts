import type { VideoSources } from './SourceLoader';
import type { MediaStore } from '../MediaStore';

const PROBE_TIMEOUT_MS = 10_000;

/** `findDownloadedUri` returns `null` for a video that is not on the device. */
export function createVideoSources(
  mediaStore: Pick<MediaStore, 'getDownloadUrl'>,
  findDownloadedUri: (storageKey: string) => string | null,
): VideoSources {
  return {
    getUri: async (storageKey) =>
      findDownloadedUri(storageKey) ?? (await mediaStore.getDownloadUrl(storageKey)),

    async isReadable(uri) {
      if (!uri.startsWith('http')) return true;
      const signal = AbortSignal.timeout(PROBE_TIMEOUT_MS);
      return fetch(uri, { headers: { Range: 'bytes=0-0' }, signal }).then(
        ({ ok }) => ok,
        () => false,
      );
    },
  };
}
