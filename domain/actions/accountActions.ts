import * as z from 'zod';

import { type ActionTable, noOutput } from './actionContract';
import { displayNameSchema, pushPlatformSchema } from '../account';
import { deletionPreviewSchema } from '../accountDeletion';
import { languageSchema } from '../language';

const pushTokenInput = z.object({ token: z.string().regex(/^[\w:.-]{1,1024}$/) });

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
  /** `idToken` and `appleCode`, Apple's authorization code, come from a new sign-in. */
  deleteAccount: {
    access: 'user',
    input: z.object({ idToken: z.string().min(1), appleCode: z.string().min(1).nullable() }),
    output: noOutput,
  },
} as const satisfies ActionTable;
