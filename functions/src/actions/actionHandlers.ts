import type { ActionInput, ActionName, ActionOutput } from '@/domain/actions';

import { createUserProfile } from '../accounts/createUserProfile';
import type { UserContext } from '../context';
import { completeUpload } from '../media/completeUpload';
import { createUpload } from '../media/createUpload';
import { removeUpload } from '../media/removeUpload';
import { signDownloadUrl } from '../media/signDownloadUrl';
import { signMissingParts } from '../media/signMissingParts';
import { registerPushToken, unregisterPushToken } from '../notifications/pushTokens';
import { claimHandle } from '../pages/claimHandle';
import { approveProduct, rejectProduct } from '../products/reviewProduct';
import { saveProduct } from '../products/saveProduct';
import { setProductVisibility } from '../products/setProductVisibility';
import { submitProduct } from '../products/submitProduct';

type ActionHandler<Name extends ActionName> = (
  context: UserContext,
  input: ActionInput<Name>,
) => ActionOutput<Name> extends null ? Promise<void> : Promise<ActionOutput<Name>>;

export const actionHandlers: { [Name in ActionName]: ActionHandler<Name> } = {
  createUserProfile,
  registerPushToken,
  unregisterPushToken,
  claimHandle,
  saveProduct,
  submitProduct,
  setProductVisibility,
  approveProduct,
  rejectProduct,
  createUpload,
  signMissingParts,
  completeUpload,
  removeUpload,
  signDownloadUrl,
};
