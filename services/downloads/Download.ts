import { getErrorCode } from '@/domain/errors';
import { fileExtensions, getUploadPurpose, type StoredFile } from '@/domain/files';
import type { StampedCopyInfo } from '@/domain/stamp';

import { getAccountDirectory, type TransferProgress } from '../FileStorage';

/** A lesson has a title. */
export type DownloadFile = StoredFile & { title?: string };

export interface DownloadState extends TransferProgress {
  secondsLeft: number | null;
}

/** The part of a download that is stored in the index. */
export interface DownloadEntry {
  file: DownloadFile;
  /** The purchased product that has the file, or `null` if none is known. */
  productId: string | null;
  /** A copy that no purchase has, such as a file under review. The next launch deletes it. */
  isTemporary: boolean;
  /** The file that has superseded this one. This one is deleted once that is complete. */
  replacement: DownloadFile | null;
  /** Set if the device has received the buyer's stamped copy instead of the original. */
  stampedCopy: StampedCopyInfo | null;
}

export interface Download extends DownloadEntry {
  status: 'queued' | 'active' | 'failed' | 'complete';
  /** Set only while the status is `complete`. */
  uri: string | null;
  progress: DownloadState | null;
  error: Error | null;
}

/** By storage key, in the order of their requests. */
export type Downloads = Record<string, Download>;

export interface DownloadsState {
  downloads: Downloads;
  /** By product id: the storage keys of the approved version that was last seen. */
  versions: Record<string, string[]>;
}

export const QUEUED_STATE = { status: 'queued', uri: null, progress: null, error: null } as const;

export function getDownloadDirectory(userId: string): string {
  return `${getAccountDirectory(userId)}/downloads`;
}

/** A storage key never names different content, so a stored file never needs revalidation. */
export function getDownloadPath(userId: string, { storageKey, contentType }: StoredFile): string {
  // AVFoundation takes the format of a local video from its extension.
  const extension = getUploadPurpose(storageKey) === 'video' ? fileExtensions[contentType][0] : '';
  return `${getDownloadDirectory(userId)}/${storageKey}${extension}`;
}

export function getLatestFile({ file, replacement }: DownloadEntry): DownloadFile {
  return replacement ?? file;
}

export function getDownloadTitle({ title = '', fileName }: DownloadFile): string {
  return title || fileName;
}

/** Offline, a transfer that lacked a connection counts as waiting, because it restarts by itself. */
export function needsRetry({ error }: Download, isOnline: boolean): boolean {
  return error !== null && (isOnline || getErrorCode(error) !== 'unreachable');
}

/** Returns the size of the complete file on the device. */
export function getCopyBytes({
  file,
  stampedCopy,
}: Pick<DownloadEntry, 'file' | 'stampedCopy'>): number {
  return (stampedCopy ?? file).bytes;
}

/** During a transfer, only its progress has the size of a stamped copy. */
export function getTotalBytes(download: Download): number {
  return download.progress?.totalBytes ?? getCopyBytes(download);
}

/** Returns the bytes that are on the device. */
export function getStoredBytes(download: Download): number {
  const { status, progress } = download;
  return status === 'complete' ? getCopyBytes(download) : (progress?.transferredBytes ?? 0);
}

export function sumStoredBytes(downloads: Download[]): number {
  return downloads.reduce((sum, download) => sum + getStoredBytes(download), 0);
}

export function sumFileBytes(files: StoredFile[]): number {
  return files.reduce((sum, { bytes }) => sum + bytes, 0);
}
