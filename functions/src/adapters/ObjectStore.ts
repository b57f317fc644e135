export interface MultipartUpload {
  storageKey: string;
  multipartId: string;
}

export interface UploadedPart {
  /** Starts at 1. */
  partNumber: number;
  bytes: number;
  etag: string;
}

export interface ObjectRange {
  offset: number;
  bytes: number;
}

export interface DownloadOptions {
  fileName: string;
  contentType: string;
  expiresInSeconds: number;
}

/** Private storage for uploaded files, modelled on the S3 multipart protocol. */
export interface ObjectStore {
  createMultipartUpload(storageKey: string): Promise<MultipartUpload>;
  /** Returns a URL that accepts one PUT of exactly `bytes` bytes. */
  signPartUrl(
    upload: MultipartUpload,
    part: { partNumber: number; bytes: number; expiresInSeconds: number },
  ): Promise<string>;
  /** Returns each stored part once, in ascending order. An aborted upload has none. */
  listParts(upload: MultipartUpload): Promise<UploadedPart[]>;
  /** Afterwards the URLs of the parts no longer change the object. */
  completeMultipartUpload(upload: MultipartUpload, parts: UploadedPart[]): Promise<void>;
  /** Succeeds if the upload is already completed or aborted, and then changes nothing. */
  abortMultipartUpload(upload: MultipartUpload): Promise<void>;
  /** Creates or replaces the object atomically. */
  putObject(storageKey: string, content: Uint8Array): Promise<void>;
  /** Returns `null` if the object does not exist. */
  getObjectSize(storageKey: string): Promise<number | null>;
  /** Returns the whole object, or as much of `range` as the object has. */
  readObject(storageKey: string, range?: ObjectRange): Promise<Uint8Array>;
  /** Returns a URL that serves the object as an attachment and supports range requests. */
  signDownloadUrl(storageKey: string, options: DownloadOptions): Promise<string>;
  /** Succeeds if the object does not exist. */
  deleteObject(storageKey: string): Promise<void>;
}
