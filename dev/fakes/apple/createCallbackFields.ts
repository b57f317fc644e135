import { randomUUID } from 'node:crypto';

import * as z from 'zod';

import type { AppleUser } from './appleTestUser';
import { createIdentityToken } from './createIdentityToken';

/** The parameters that Apple requires of a request for a name, an email and an identity token. */
export const authorizationRequestSchema = z.object({
  client_id: z.string().min(1),
  redirect_uri: z.url({ protocol: /^https?$/ }),
  response_type: z.literal('code id_token'),
  response_mode: z.literal('form_post'),
  scope: z.literal('name email'),
  state: z.string(),
  nonce: z.string(),
});
type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

export const appleDecisionSchema = z.enum(['authorize', 'cancel', 'invalid-token']);
export type AppleDecision = z.infer<typeof appleDecisionSchema>;

/**
 * Returns the form that Apple posts to `redirect_uri`.
 * A user without a name represents a later authorization, which has no `user` field.
 */
export function createCallbackFields(
  { client_id, state, nonce }: AuthorizationRequest,
  { sub, email, firstName, lastName }: AppleUser,
  decision: AppleDecision,
): Record<string, string> {
  if (decision === 'cancel') return { state, error: 'user_cancelled_authorize' };
  if (decision === 'invalid-token') return { state, code: randomUUID(), id_token: 'invalid' };
  const user = JSON.stringify({ name: { firstName, lastName }, email });
  return {
    state,
    code: randomUUID(),
    id_token: createIdentityToken({ sub, email }, { clientId: client_id, nonce }),
    ...((firstName || lastName) && { user }),
  };
}
