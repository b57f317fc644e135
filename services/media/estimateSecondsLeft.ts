import type { TransferProgress } from '../FileStorage';

/** A shorter sample is dominated by connection setup. */
const MIN_SAMPLE_MS = 1_000;

/** Extrapolates the average speed so far. Returns `null` until there is one. */
export function estimateSecondsLeft(progress: TransferProgress, elapsedMs: number): number | null {
  const { transferredBytes, totalBytes } = progress;
  if (transferredBytes <= 0 || elapsedMs < MIN_SAMPLE_MS) return null;
  return Math.ceil(((totalBytes - transferredBytes) / transferredBytes) * (elapsedMs / 1_000));
}
