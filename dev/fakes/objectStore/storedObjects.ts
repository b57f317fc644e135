import { createReadStream, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

// An object of one part is a file. A larger one is the directory of its parts, so that completing
// an upload copies nothing, as in S3.

/** Both offsets are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

interface Segment {
  filePath: string;
  size: number;
}

/** Turns the listed parts of `uploadDirectory` into the object, and deletes the directory. */
export function createObject(objectPath: string, uploadDirectory: string, partNumbers: number[]) {
  const partNames = partNumbers.map(String);
  for (const name of readdirSync(uploadDirectory)) {
    if (!partNames.includes(name)) rmSync(path.join(uploadDirectory, name));
  }
  const sourcePath =
    partNames.length === 1 ? path.join(uploadDirectory, ...partNames) : uploadDirectory;
  rmSync(objectPath, { recursive: true, force: true });
  renameSync(sourcePath, objectPath);
  rmSync(uploadDirectory, { recursive: true, force: true });
}

/** Returns the files of an object in order, or `null` if it does not exist. */
export function listSegments(objectPath: string): Segment[] | null {
  const stats = statSync(objectPath, { throwIfNoEntry: false });
  if (!stats) return null;
  if (stats.isFile()) return [{ filePath: objectPath, size: stats.size }];
  return readdirSync(objectPath)
    .sort((left, right) => Number(left) - Number(right))
    .map((name) => path.join(objectPath, name))
    .map((filePath) => ({ filePath, size: statSync(filePath).size }));
}

export async function* readSegments(segments: Segment[], range: ByteRange): AsyncIterable<Buffer> {
  let offset = 0;
  for (const { filePath, size } of segments) {
    const start = Math.max(range.start - offset, 0);
    const end = Math.min(range.end - offset, size - 1);
    if (start <= end) yield* createReadStream(filePath, { start, end });
    offset += size;
  }
}
