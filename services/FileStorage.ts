export interface TransferProgress {
  transferredBytes: number;
  totalBytes: number;
}

export interface DownloadOptions {
  /** A response of any other length is a failure. */
  expectedBytes: number;
  onProgress: (transferredBytes: number) => void;
  signal: AbortSignal;
}

export interface ListedFile {
  /** Relative to the listed directory. */
  path: string;
  uri: string;
  bytes: number;
}

/**
 * The app's private files. A `path` is relative and uses `/`; parent directories are created. A
 * write to a full disk rejects with the code `storage-full`.
 */
export interface FileStorage {
  /** Returns `null` if the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Replaces the file atomically. Writes to one path complete in the order of the calls. */
  writeText(path: string, text: string): Promise<void>;
  /** The file appears at `path` only once it is complete. */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<void>;
  /** Returns `null` if the file does not exist. */
  getFileUri(path: string): Promise<string | null>;
  /** Includes subdirectories, and the partial files of interrupted downloads. */
  listFiles(directoryPath: string): Promise<ListedFile[]>;
  getFreeBytes(): Promise<number>;
  /** Reads from a `uri` that `getFileUri` or a picker returned. */
  readBytes(uri: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Takes over a file that a picker returned, and returns its new uri. */
  moveFile(uri: string, path: string): Promise<string>;
  /** Deletes the app's copy at `uri`, if there is one. Never deletes the user's original. */
  removeFile(uri: string): Promise<void>;
  /** Does nothing if the directory does not exist. */
  removeDirectory(path: string): Promise<void>;
}

export const ACCOUNTS_DIRECTORY = 'accounts';

/** Everything stored for an account is under this directory, which sign-out removes. */
export function getAccountDirectory(userId: string): string {
  return `${ACCOUNTS_DIRECTORY}/${userId}`;
}
