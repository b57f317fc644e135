import type { ViewerEvent } from '@/domain/viewerMessages';

import { decodeBase64 } from './decodeBase64';

const MAX_MESSAGE_BYTES = 1024 ** 2;
const READ_AHEAD_BYTES = 64 * 1024;

/** Reads the viewer's file through the app, so that it never has to fit in a message. */
export class AppFile {
  readonly totalBytes: number;
  readonly #postEvent: (event: ViewerEvent) => void;
  #resolvePendingRequest: ((bytes: Uint8Array) => void) | null = null;
  #readQueue: Promise<unknown> = Promise.resolve();
  #lastBlock = { begin: 0, end: 0, bytes: new Uint8Array() };

  constructor(totalBytes: number, postEvent: (event: ViewerEvent) => void) {
    this.totalBytes = totalBytes;
    this.#postEvent = postEvent;
  }

  /** `end` is exclusive, and is limited to the file's length. */
  readRange(begin: number, end: number): Promise<Uint8Array<ArrayBuffer>> {
    const read = this.#readQueue.then(() => this.#readCached(begin, end));
    this.#readQueue = read.catch(() => undefined);
    return read;
  }

  /** Answers the last `range-requested` event. Only one request is pending at a time. */
  provideRange(base64: string): void {
    this.#resolvePendingRequest?.(decodeBase64(base64));
  }

  /** A read that continues the previous one reads ahead, which saves a message for each small read. */
  async #readCached(begin: number, end: number): Promise<Uint8Array<ArrayBuffer>> {
    if (begin < this.#lastBlock.begin || end > this.#lastBlock.end) {
      const isSequential = begin === this.#lastBlock.end;
      const blockEnd = isSequential ? Math.max(end, begin + READ_AHEAD_BYTES) : end;
      const bytes = await this.#requestBlock(begin, Math.min(blockEnd, this.totalBytes));
      this.#lastBlock = { begin, end: begin + bytes.length, bytes };
    }
    return this.#lastBlock.bytes.slice(begin - this.#lastBlock.begin, end - this.#lastBlock.begin);
  }

  async #requestBlock(begin: number, end: number): Promise<Uint8Array<ArrayBuffer>> {
    const block = new Uint8Array(end - begin);
    for (let offset = begin; offset < end; offset += MAX_MESSAGE_BYTES) {
      const bytes = await new Promise<Uint8Array>((resolve) => {
        this.#resolvePendingRequest = resolve;
        const length = Math.min(MAX_MESSAGE_BYTES, end - offset);
        this.#postEvent({ type: 'range-requested', offset, length });
      });
      block.set(bytes, offset - begin);
    }
    return block;
  }
}
