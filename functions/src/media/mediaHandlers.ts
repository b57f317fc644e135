import { completeUpload } from './completeUpload';
import { createUpload } from './createUpload';
import { removeUpload } from './removeUpload';
import { signDownloadUrl } from './signDownloadUrl';
import { signMissingParts } from './signMissingParts';

export const mediaHandlers = {
  completeUpload,
  createUpload,
  removeUpload,
  signDownloadUrl,
  signMissingParts,
};
