import { ActionError } from '@/domain/errors';

import type { DispatchAction } from '../DispatchAction';
import type { LocalFile } from '../FilePicker';
import type { FileStorage, TransferProgress } from '../FileStorage';

/** Expo's `fetch` has no timeout, so a stalled connection would otherwise block the upload. */
const PART_TIMEOUT_MS = 5 * 60_000;

export interface UploadServices {
  dispatchAction: DispatchAction;
  fileStorage: FileStorage;
}

export interface Upload {
  uploadId: string;
  file: LocalFile;
  onProgress: (progress: TransferProgress) => void;
  /** Aborts when the user cancels. */
  abortController: AbortController;
  transferredBytes: number;
}

async function readPart(fileStorage: FileStorage, uri: string, offset: number, bytes: number) {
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
    signal: AbortSignal.any([signal, AbortSignal.timeout(PART_TIMEOUT_MS)]),
  }).catch((cause: unknown) => {
    throw new ActionError('unreachable', 'The PUT of a part received no response.', { cause });
  });
  if (!response.ok) {
    throw new ActionError('unreachable', `The PUT of a part returned status ${response.status}.`);
  }
}

/** Sends the parts one after another, so that only one is in memory. */
export async function sendMissingParts(services: UploadServices, upload: Upload): Promise<void> {
  const { uploadId, file, abortController } = upload;

  function reportProgress(transferredBytes: number) {
    upload.transferredBytes = transferredBytes;
    upload.onProgress({ transferredBytes, totalBytes: file.bytes });
  }

  const { parts } = await services.dispatchAction('signMissingParts', { uploadId });
  reportProgress(file.bytes - parts.reduce((sum, part) => sum + part.bytes, 0));

  for (const { url, offset, bytes } of parts) {
    const content = await readPart(services.fileStorage, file.uri, offset, bytes);
    await putPart(url, content, abortController.signal);
    reportProgress(upload.transferredBytes + bytes);
  }
}
