import { ActionError } from '@/domain/errors';
import type { DownloadOptions, FileStorage, ListedFile } from '@/services/FileStorage';

// Text is in localStorage, whose writes are synchronous. Other files are in Cache Storage.
const TEXT_KEY_PREFIX = 'madang-files/';
const CACHE_NAME = 'madang-files';

/** By cache URL. Only a `blob:` URL can be the source of an image or a video. */
const blobUrls = new Map<string, string>();

function getCacheUrl(path: string): string {
  return `${location.origin}/${path}`;
}

async function downloadFile(url: string, path: string, options: DownloadOptions) {
  const { expectedBytes, onProgress, signal } = options;
  const response = await fetch(url, { signal });
  if (!response.ok || !response.body) throw new Error(`GET ${url} returned ${response.status}.`);

  let transferredBytes = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      transferredBytes += chunk.length;
      onProgress(transferredBytes);
      controller.enqueue(chunk);
    },
    flush() {
      if (transferredBytes === expectedBytes) return;
      throw new Error(`${path} has ${transferredBytes} bytes; expected ${expectedBytes}.`);
    },
  });
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheUrl(path), new Response(response.body.pipeThrough(progressStream)));
}

async function getFileUri(path: string): Promise<string | null> {
  const cacheUrl = getCacheUrl(path);
  const response = await caches.match(cacheUrl);
  if (!response) return null;
  const blobUrl = blobUrls.get(cacheUrl) ?? URL.createObjectURL(await response.blob());
  blobUrls.set(cacheUrl, blobUrl);
  return blobUrl;
}

async function listFiles(directoryPath: string): Promise<ListedFile[]> {
  const directoryUrl = getCacheUrl(`${directoryPath}/`);
  const cache = await caches.open(CACHE_NAME);
  const files: ListedFile[] = [];
  for (const { url } of await cache.keys()) {
    if (!url.startsWith(directoryUrl)) continue;
    const path = url.slice(directoryUrl.length);
    const uri = await getFileUri(`${directoryPath}/${path}`);
    if (uri !== null) files.push({ path, uri, bytes: (await (await fetch(uri)).blob()).size });
  }
  return files;
}

async function deleteCachedFile(cacheUrl: string): Promise<void> {
  blobUrls.delete(cacheUrl);
  await (await caches.open(CACHE_NAME)).delete(cacheUrl);
}

export const previewFileStorage: FileStorage = {
  readText: (path) => Promise.resolve(localStorage.getItem(TEXT_KEY_PREFIX + path)),

  writeText(path, text) {
    localStorage.setItem(TEXT_KEY_PREFIX + path, text);
    return Promise.resolve();
  },

  downloadFile,

  getFileUri,

  listFiles,

  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async readBytes(uri, offset, length) {
    const response = await fetch(uri, {
      headers: { Range: `bytes=${offset}-${offset + length - 1}` },
    });
    return new Uint8Array(await response.arrayBuffer());
  },

  async moveFile(uri, path) {
    const cache = await caches.open(CACHE_NAME);
    const blob = await (await fetch(uri)).blob();
    await cache.put(getCacheUrl(path), new Response(blob)).catch((cause: unknown) => {
      throw new ActionError('storage-full', `Cannot store ${blob.size} bytes.`, { cause });
    });
    blobUrls.set(getCacheUrl(path), uri);
    return uri;
  },

  async removeFile(uri) {
    for (const [cacheUrl, blobUrl] of blobUrls) {
      if (blobUrl === uri) await deleteCachedFile(cacheUrl);
    }
  },

  async removeDirectory(path) {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(`${TEXT_KEY_PREFIX}${path}/`)) localStorage.removeItem(key);
    }
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      if (request.url.startsWith(getCacheUrl(`${path}/`))) await deleteCachedFile(request.url);
    }
  },
};
