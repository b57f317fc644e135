import type { FileStorage } from '@/services/FileStorage';

const URI_PREFIX = 'memory://';
const FREE_BYTES = 64 * 1024 ** 3;

export interface MemoryFileStorage extends FileStorage {
  /** Stores a file where a picker would, outside every account's directory. Returns its uri. */
  addFile(name: string, bytes: Uint8Array): string;
  listPaths(): string[];
}

export function createMemoryFileStorage(): MemoryFileStorage {
  const files = new Map<string, Buffer>();
  let pickCount = 0;

  return {
    addFile(name, bytes) {
      pickCount += 1;
      const path = `picked/${pickCount}/${name}`;
      files.set(path, Buffer.from(bytes));
      return URI_PREFIX + path;
    },

    listPaths: () => [...files.keys()],

    readText: (path) => Promise.resolve(files.get(path)?.toString() ?? null),

    writeText(path, text) {
      files.set(path, Buffer.from(text));
      return Promise.resolve();
    },

    async downloadFile(url, path, { expectedBytes, onProgress }) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`GET ${url} returned ${response.status}.`);
      const content = Buffer.from(await response.arrayBuffer());
      onProgress(content.length);
      if (content.length !== expectedBytes) {
        throw new Error(`${path} has ${content.length} bytes; expected ${expectedBytes}.`);
      }
      files.set(path, content);
    },

    getFileUri: (path) => Promise.resolve(files.has(path) ? URI_PREFIX + path : null),

    listFiles: (directory) =>
      Promise.resolve(
        [...files]
          .filter(([path]) => path.startsWith(`${directory}/`))
          .map(([path, { length }]) => ({
            path: path.slice(directory.length + 1),
            uri: URI_PREFIX + path,
            bytes: length,
          })),
      ),

    getFreeBytes: () => Promise.resolve(FREE_BYTES),

    readBytes(uri, offset, length) {
      const content = files.get(uri.slice(URI_PREFIX.length));
      if (!content) return Promise.reject(new Error(`No file has the uri ${uri}.`));
      return Promise.resolve(new Uint8Array(content.subarray(offset, offset + length)));
    },

    moveFile(uri, path) {
      const content = files.get(uri.slice(URI_PREFIX.length));
      if (!content) return Promise.reject(new Error(`No file has the uri ${uri}.`));
      files.delete(uri.slice(URI_PREFIX.length));
      files.set(path, content);
      return Promise.resolve(URI_PREFIX + path);
    },

    removeFile: (uri) => Promise.resolve(void files.delete(uri.slice(URI_PREFIX.length))),

    removeDirectory(directory) {
      for (const path of files.keys()) {
        if (path.startsWith(`${directory}/`)) files.delete(path);
      }
      return Promise.resolve();
    },
  };
}
