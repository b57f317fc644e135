import type { Page } from 'playwright-core';

/** APIs of Chromium that Safari 16.4 lacks, or that need a secure context. */
const RECENT_APIS = [
  'AbortSignal.any',
  'Array.fromAsync',
  'ArrayBuffer.prototype.transfer',
  'ArrayBuffer.prototype.transferToFixedLength',
  'Blob.prototype.bytes',
  'Crypto.prototype.randomUUID',
  'Crypto.prototype.subtle',
  'Float16Array',
  'ImageDecoder',
  'Iterator',
  'Map.groupBy',
  'Map.prototype.getOrInsert',
  'Map.prototype.getOrInsertComputed',
  'Math.sumPrecise',
  'Object.groupBy',
  'Promise.try',
  'Promise.withResolvers',
  'ReadableStream.prototype[Symbol.asyncIterator]',
  'Response.prototype.bytes',
  'Set.prototype.intersection',
  'URL.canParse',
  'URL.parse',
  'Uint8Array.fromBase64',
  'Uint8Array.prototype.toBase64',
  'Uint8Array.prototype.toHex',
  'WeakMap.prototype.getOrInsertComputed',
  'requestIdleCallback',
];

const REMOVAL_SCRIPT = RECENT_APIS.map((api) => `delete globalThis.${api};`).join('');

/** A worker has its own globals, so the removal is prepended to each script `Blob`. */
const INIT_SCRIPT = `${REMOVAL_SCRIPT}
  globalThis.Blob = new Proxy(Blob, {
    construct: (NativeBlob, [parts = [], options]) => new NativeBlob(
      options?.type === 'text/javascript' ? [${JSON.stringify(REMOVAL_SCRIPT)}, ...parts] : parts,
      options,
    ),
  });`;

/** Removes `RECENT_APIS` from the documents that `page` opens, and from their workers. */
export async function removeRecentApis(page: Page): Promise<void> {
  await page.addInitScript(INIT_SCRIPT);
}
