import { promisify } from 'node:util';
import { inflate } from 'node:zlib';

import { BYTES_PER_MEGABYTE } from '@/domain/limits';

/** A parsed object needs many times the memory of its text. */
const MAX_INFLATED_BYTES = 16 * BYTES_PER_MEGABYTE;

const inflateAsync = promisify(inflate);

/** Returns 0 for data that is not deflated, whose size the file's own size limits. */
async function getInflatedBytes(data: Buffer): Promise<number> {
  try {
    return (await inflateAsync(data, { maxOutputLength: MAX_INFLATED_BYTES })).length;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE' ? Infinity : 0;
  }
}

/** The PDF library inflates every object stream of `pdf` without a limit. */
export async function assertObjectStreamsFit(pdf: Uint8Array): Promise<void> {
  const content = Buffer.from(pdf.buffer, pdf.byteOffset, pdf.byteLength);
  let inflatedBytes = 0;
  let typeIndex = content.indexOf('/ObjStm');
  while (typeIndex !== -1) {
    const keywordIndex = content.indexOf('stream', typeIndex);
    const lineEndIndex = keywordIndex === -1 ? -1 : content.indexOf('\n', keywordIndex);
    if (lineEndIndex === -1) return;

    // `inflate` ignores everything after the end of the compressed data.
    inflatedBytes += await getInflatedBytes(content.subarray(lineEndIndex + 1));
    if (inflatedBytes > MAX_INFLATED_BYTES) {
      throw new Error(`The object streams inflate to more than ${MAX_INFLATED_BYTES} bytes.`);
    }
    typeIndex = content.indexOf('/ObjStm', lineEndIndex);
  }
}
