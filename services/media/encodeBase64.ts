/** Keeps the argument count of `String.fromCharCode` far below the engine's limit. */
const CHUNK_BYTES = 8_192;

/** Hermes has `btoa`, but neither `Buffer` nor `Uint8Array.prototype.toBase64`. */
export function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTES)));
  }
  return btoa(chunks.join(''));
}
