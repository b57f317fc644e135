import type { ViewerEvent } from '@/domain/viewerMessages';

import { decodeBase64 } from './decodeBase64';

const MAX_MESSAGE_BYTES = 1024 ** 2;
const READ_AHEAD_BYTES = 64 * 1024;

/** Reads the viewer's file through the app, so that it never has to fit in a message. */
export class AppFile {
  readonly totalBytes: number;
  readonly #postEvent: (event: ViewerEvent) => void;
  readonly #pendingResolvers: ((bytes: Uint8Array) => void)[] = [];
  #lastBlock = { begin: 0, end: 0, bytes: new Uint8Array() };

  constructor(totalBytes: number, postEvent: (event: ViewerEvent) => void) {
    this.totalBytes = totalBytes;
    this.#postEvent = postEvent;
  }

  /**
   * `end` is exclusive, and is limited to the file's length. Reads run concurrently, because pdf.js
   * starts one for each page. A read that continues the previous one reads ahead.
   */
  async readRange(begin: number, end: number): Promise<Uint8Array<ArrayBuffer>> {
    let block = this.#lastBlock;
    if (begin < block.begin || end > block.end) {
      const blockEnd = begin === block.end ? Math.max(end, begin + READ_AHEAD_BYTES) : end;
      const bytes = await this.#requestBlock(begin, Math.min(blockEnd, this.totalBytes));
      block = { begin, end: begin + bytes.length, bytes };
      this.#lastBlock = block;
    }
    return block.bytes.slice(begin - block.begin, end - block.begin);
  }

  /** Answers the oldest pending `range-requested` event. */
  provideRange(base64: string): void {
    this.#pendingResolvers.shift()?.(decodeBase64(base64));
  }

  async #requestBlock(begin: number, end: number): Promise<Uint8Array<ArrayBuffer>> {
    const block = new Uint8Array(end - begin);
    for (let offset = begin; offset < end; offset += MAX_MESSAGE_BYTES) {
      const bytes = await new Promise<Uint8Array>((resolve) => {
        this.#pendingResolvers.push(resolve);
        const length = Math.min(MAX_MESSAGE_BYTES, end - offset);
        this.#postEvent({ type: 'range-requested', offset, length });
      });
      block.set(bytes, offset - begin);
    }
    return block;
  }
}
