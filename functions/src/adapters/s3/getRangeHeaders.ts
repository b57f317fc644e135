import type { ObjectRange } from '../ObjectStore';

export function getRangeHeaders(range: ObjectRange | undefined): Record<string, string> {
  return range ? { Range: `bytes=${range.offset}-${range.offset + range.bytes - 1}` } : {};
}
