import * as z from 'zod';

import { type ActionTable, noOutput } from './actionContract';
import { displayNameSchema, pushPlatformSchema } from '../account';
import { deletionPreviewSchema } from '../accountDeletion';
import { languageSchema } from '../language';

const pushTokenInput = z.object({ token: z.string().regex(/^[\w:.-]{1,1024}$/) });
/** An ID token has about 1 KB, and at most 1,000 bytes more for custom claims. */
const credentialSchema = z.string().min(1).max(16_384);

export const accountActions = {
  /** Idempotent. Without `displayName`, the name comes from the Firebase account. */
  createUserProfile: {
    access: 'signed-in',
    input: z.object({ displayName: displayNameSchema.nullable(), language: languageSchema }),
    output: noOutput,
  },
  registerPushToken: {
    access: 'user',
    input: pushTokenInput.extend({ platform: pushPlatformSchema }),
    output: noOutput,
  },
  unregisterPushToken: { access: 'user', input: pushTokenInput, output: noOutput },
  previewAccountDeletion: { access: 'user', input: z.object({}), output: deletionPreviewSchema },
  /** Ends every membership that the caller sells with its paid month. Idempotent. */
  stopMemberRenewals: { access: 'user', input: z.object({}), output: noOutput },
  /** `idToken` and `appleCode`, Apple's authorization code, come from a new sign-in. */
  deleteAccount: {
    access: 'user',
    input: z.object({ idToken: credentialSchema, appleCode: credentialSchema.nullable() }),
    output: noOutput,
  },
} as const satisfies ActionTable;
