import type { DownloadOptions, FileStorage } from '@/services/FileStorage';

// Text is in localStorage, whose writes are synchronous. Downloads are in Cache Storage.
const TEXT_KEY_PREFIX = 'madang-files/';
const CACHE_NAME = 'madang-files';

function getCacheUrl(path: string): string {
  return `${location.origin}/${path}`;
}

async function downloadFile(url: string, path: string, { onProgress, signal }: DownloadOptions) {
  const response = await fetch(url, { signal });
  if (!response.ok || !response.body) throw new Error(`GET ${url} returned ${response.status}.`);

  const totalBytes = Number(response.headers.get('Content-Length'));
  let transferredBytes = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      transferredBytes += chunk.length;
      onProgress({ transferredBytes, totalBytes });
      controller.enqueue(chunk);
    },
  });
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheUrl(path), new Response(response.body.pipeThrough(progressStream)));
}

export const previewFileStorage: FileStorage = {
  readText: (path) => Promise.resolve(localStorage.getItem(TEXT_KEY_PREFIX + path)),

  writeText(path, text) {
    localStorage.setItem(TEXT_KEY_PREFIX + path, text);
    return Promise.resolve();
  },

  downloadFile,

  async getFileUri(path) {
    const uri = getCacheUrl(path);
    return (await caches.match(uri)) ? uri : null;
  },

  async readBytes(uri, offset, length) {
    const response = uri.startsWith('blob:') ? await fetch(uri) : await caches.match(uri);
    if (!response) throw new Error(`No file has the uri ${uri}.`);
    const blob = await response.blob();
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },

  async removeDirectory(path) {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(`${TEXT_KEY_PREFIX}${path}/`)) localStorage.removeItem(key);
    }
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      if (request.url.startsWith(getCacheUrl(`${path}/`))) await cache.delete(request);
    }
  },
};
