import { resolveReference } from './bookMarkup';
import type { Archive } from './openArchive';

const MAX_RESOURCE_BYTES = 32 * 1024 ** 2;
const MAX_TOTAL_BYTES = 256 * 1024 ** 2;

/** The images and fonts of one chapter, as `blob:` URLs that last until `release`. */
export class ChapterResources {
  readonly #archive: Archive;
  readonly #urls = new Map<string, Promise<string | null>>();
  #totalBytes = 0;

  constructor(archive: Archive) {
    this.#archive = archive;
  }

  /** Returns `null` for a resource that is remote, absent, damaged or past a limit. */
  async getUrl(href: string, basePath: string): Promise<string | null> {
    if (href.startsWith('data:')) return href;
    const path = resolveReference(href, basePath)?.path;
    if (path === undefined) return null;
    const url = this.#urls.get(path) ?? this.#createUrl(path).catch(() => null);
    this.#urls.set(path, url);
    return url;
  }

  release(): void {
    for (const pendingUrl of this.#urls.values())
      void pendingUrl.then((url) => url && URL.revokeObjectURL(url));
  }

  async #createUrl(path: string): Promise<string> {
    const maxBytes = Math.min(MAX_RESOURCE_BYTES, MAX_TOTAL_BYTES - this.#totalBytes);
    const size = this.#archive.getSize(path);
    if (size <= maxBytes) this.#totalBytes += size;
    const bytes = await this.#archive.readBytes(path, maxBytes);
    // The browser detects every other format from its content.
    const type = path.endsWith('.svg') ? 'image/svg+xml' : '';
    return URL.createObjectURL(new Blob([bytes], { type }));
  }
}
