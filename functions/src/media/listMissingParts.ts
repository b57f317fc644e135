import { BYTES_PER_MEGABYTE } from '@/domain/limits';

import type { UploadedPart } from '../adapters/ObjectStore';

/** S3 requires at least 5 MiB for every part but the last. */
const PART_BYTES = 8 * BYTES_PER_MEGABYTE;

/** Lists the parts of a file of `totalBytes` that are absent or have the wrong size. */
export function listMissingParts(totalBytes: number, uploadedParts: UploadedPart[]) {
  const expectedParts = Array.from({ length: Math.ceil(totalBytes / PART_BYTES) }, (_, index) => {
    const offset = index * PART_BYTES;
    return { partNumber: index + 1, offset, bytes: Math.min(PART_BYTES, totalBytes - offset) };
  });
  return expectedParts.filter(
    ({ partNumber, bytes }) =>
      !uploadedParts.some((part) => part.partNumber === partNumber && part.bytes === bytes),
  );
}
