import { ActionError } from '@/domain/errors';
import { limits } from '@/domain/limits';
import { formatCsvHeader, formatCsvRows, type GetCsvLabel } from '@/domain/settlementCsv';

import type { SharedFile } from './FileSharer';
import type { SettlementsRepository } from './firebase/settlementsRepository';

interface SettlementFileOptions {
  sellerId: string;
  period: string;
  getLabel: GetCsvLabel;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Returns the CSV file of every entry of `period`, or `null` if `signal` aborts first. */
export async function createSettlementFile(
  repository: Pick<SettlementsRepository, 'countEntries' | 'readAllEntries'>,
  { sellerId, period, getLabel, onProgress, signal }: SettlementFileOptions,
): Promise<SharedFile | null> {
  const rowCount = await repository.countEntries(sellerId, period);
  if (rowCount > limits.maxExportRowCount) {
    throw new ActionError(
      'export-too-large',
      `Period ${period} has ${rowCount} entries; expected at most ${limits.maxExportRowCount}.`,
    );
  }

  const chunks = [formatCsvHeader(getLabel)];
  let readCount = 0;
  await repository.readAllEntries(sellerId, period, {
    signal,
    onPage(entries) {
      chunks.push(formatCsvRows(entries, getLabel));
      readCount += entries.length;
      onProgress(readCount < rowCount ? readCount / rowCount : 1);
    },
  });
  if (signal.aborted) return null;

  return {
    fileName: `madang-settlement-${period}.csv`,
    contentType: 'text/csv',
    content: new TextEncoder().encode(chunks.join('')),
  };
}
