import {
  type FileEntry,
  Reader,
  Uint8ArrayWriter,
  ZipReader,
} from '@zip.js/zip.js/lib/zip-core-custom.js';

import type { AppFile } from '../shared/AppFile';

/** Chapters, stylesheets and package files, whose DOM takes many times their size. */
const MAX_TEXT_BYTES = 8 * 1024 ** 2;
const MAX_ENTRY_COUNT = 50_000;

export class BookRefusedError extends Error {
  override readonly cause: 'protected' | 'too-large';

  constructor(cause: BookRefusedError['cause'], message: string) {
    super(message);
    this.cause = cause;
  }
}

class AppFileReader extends Reader<AppFile> {
  readonly #file: AppFile;

  constructor(file: AppFile) {
    super(file);
    this.#file = file;
    this.size = file.totalBytes;
  }

  override readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    return this.#file.readRange(offset, offset + length);
  }
}

/** Books that were made on Windows or a Mac often differ from their links in case or in NFD. */
export function normalizePath(path: string): string {
  return path.normalize('NFC').toLowerCase();
}

/** The format allows UTF-8 and UTF-16, but older Korean books declare EUC-KR. */
function decodeText(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return new TextDecoder('utf-16le').decode(bytes);
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return new TextDecoder('utf-16be').decode(bytes);
  const prolog = new TextDecoder().decode(bytes.subarray(0, 100));
  const isEucKr = /^<\?xml[^>]+encoding=["']euc-kr["']/i.test(prolog);
  return new TextDecoder(isEucKr ? 'euc-kr' : 'utf-8').decode(bytes);
}

export type Archive = Awaited<ReturnType<typeof openArchive>>;

/** Reads only the zip's directory. Each `path` must come from `normalizePath`. */
export async function openArchive(file: AppFile) {
  const reader = new ZipReader(new AppFileReader(file), {
    useWebWorkers: false,
    filenameEncoding: 'utf-8',
  });
  const entries = new Map<string, FileEntry>();
  for await (const entry of reader.getEntriesGenerator()) {
    if (entry.encrypted) throw new BookRefusedError('protected', `${entry.filename} is encrypted.`);
    if (entries.size === MAX_ENTRY_COUNT)
      throw new BookRefusedError('too-large', `The zip has more than ${MAX_ENTRY_COUNT} entries.`);
    if (!entry.directory) entries.set(normalizePath(entry.filename), entry);
  }

  /** zip.js stops an entry that inflates past its declared size, so `maxBytes` bounds the memory. */
  async function readBytes(path: string, maxBytes: number): Promise<Uint8Array<ArrayBuffer>> {
    const entry = entries.get(path);
    if (!entry) throw new Error(`The zip has no entry ${path}.`);
    if (entry.uncompressedSize > maxBytes) {
      const message = `${path} has ${entry.uncompressedSize} bytes; the maximum is ${maxBytes}.`;
      throw new BookRefusedError('too-large', message);
    }
    return entry.getData(new Uint8ArrayWriter());
  }

  return {
    /** Returns 0 for an absent entry. */
    getSize: (path: string) => entries.get(path)?.uncompressedSize ?? 0,
    readBytes,
    readText: async (path: string) => decodeText(await readBytes(path, MAX_TEXT_BYTES)),
  };
}
