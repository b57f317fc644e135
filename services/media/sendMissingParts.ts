import { ActionError } from '@/domain/errors';

import type { DispatchAction } from '../DispatchAction';
import type { FileStorage, TransferProgress } from '../FileStorage';
import type { UploadSource } from '../MediaStore';

/** Expo's `fetch` has no timeout, so a stalled connection would otherwise block the upload. */
const PART_TIMEOUT_MS = 10 * 60_000;
/** Two parts keep the connection busy while a third is read. `fetch` copies each in memory. */
const PARALLEL_PART_COUNT = 3;

export interface UploadServices {
  dispatchAction: DispatchAction;
  fileStorage: Pick<FileStorage, 'readBytes'>;
}

export interface Upload {
  file: UploadSource;
  onProgress: (progress: TransferProgress) => void;
  transferredBytes: number;
}

async function readPart(
  { fileStorage }: UploadServices,
  uri: string,
  offset: number,
  bytes: number,
) {
  const content = await fileStorage.readBytes(uri, offset, bytes).catch((cause: unknown) => {
    throw new ActionError('file-unreadable', `Cannot read ${uri} at offset ${offset}.`, { cause });
  });
  if (content.length !== bytes) {
    const message = `Read ${content.length} bytes of ${uri} at offset ${offset}; expected ${bytes}.`;
    throw new ActionError('file-unreadable', message);
  }
  return content;
}

/** Every failure is `unreachable`, an expired URL too, because the next attempt signs new URLs. */
async function putPart(url: string, body: Uint8Array<ArrayBuffer>, signal: AbortSignal) {
  const response = await fetch(url, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/octet-stream' },
    body,
    // Following a redirect would need a further copy of the body.
    redirect: 'error',
    signal: AbortSignal.any([signal, AbortSignal.timeout(PART_TIMEOUT_MS)]),
  }).catch((cause: unknown) => {
    throw new ActionError('unreachable', 'The PUT of a part received no response.', { cause });
  });
  if (!response.ok) {
    throw new ActionError('unreachable', `The PUT of a part returned status ${response.status}.`);
  }
}

/** After a failure no further part starts, and the ones in flight finish, so none is sent twice. */
export async function sendMissingParts(
  services: UploadServices,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  const { uploadId, uri, bytes: totalBytes } = upload.file;

  function reportProgress(transferredBytes: number) {
    upload.transferredBytes = transferredBytes;
    upload.onProgress({ transferredBytes, totalBytes });
  }

  const { parts } = await services.dispatchAction('signMissingParts', { uploadId });
  reportProgress(totalBytes - parts.reduce((sum, part) => sum + part.bytes, 0));
  const errors: unknown[] = [];

  async function sendParts() {
    while (errors.length === 0) {
      const part = parts.shift();
      if (!part) return;
      await putPart(part.url, await readPart(services, uri, part.offset, part.bytes), signal);
      reportProgress(upload.transferredBytes + part.bytes);
    }
  }

  await Promise.all(
    Array.from({ length: PARALLEL_PART_COUNT }, () =>
      sendParts().catch((error: unknown) => errors.push(error)),
    ),
  );
  if (errors.length > 0) throw errors[0];
}
