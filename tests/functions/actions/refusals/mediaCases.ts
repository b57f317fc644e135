import type { mediaActions } from '@/domain/actions/mediaActions';
import type { ServerContext } from '@/functions/src/context';
import {
  PDF_CONTENT,
  putPart,
  startUpload,
  uploadFile,
} from '@/tests/support/server/uploadFactories';

import type { ActionCases, Refusal } from './ActionCase';
import type { Parties } from './createParties';

export async function createMediaCases(
  context: ServerContext,
  { seller, stranger, buyer, notSeller }: Parties,
): Promise<ActionCases<keyof typeof mediaActions>> {
  const [{ uploadId, parts }, file, removedFile] = await Promise.all([
    startUpload(context, seller),
    uploadFile(context, seller),
    uploadFile(context, seller),
  ]);
  await Promise.all(parts.map((part) => putPart(part, PDF_CONTENT)));
  // An `uploadId` is scoped to its owner.
  const notUploader: Refusal = { ...notSeller, code: 'not-found' };

  return {
    createUpload: {
      caller: seller,
      input: { uploadId: 'upload', purpose: 'file', fileName: 'score.pdf', bytes: 900 },
    },
    signMissingParts: { caller: seller, input: { uploadId }, wrongUsers: notUploader },
    completeUpload: { caller: seller, input: { uploadId }, wrongUsers: notUploader },
    removeUpload: {
      caller: seller,
      input: { storageKey: removedFile.storageKey },
      wrongUsers: notSeller,
    },
    signDownloadUrl: {
      caller: seller,
      input: { storageKey: file.storageKey },
      wrongUsers: { callers: { stranger, buyer }, code: 'forbidden' },
    },
  };
}
