import { createHash, randomUUID } from 'node:crypto';

import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import * as z from 'zod';

import { type Answer, answerSchema } from '@/domain/brief';
import { timestampSchema } from '@/domain/documents';

import type { Checkout } from '../../../checkout/Checkout';
import { getParsedCollection } from '../../../firestore/getParsedCollection';
import { getCookieOptions } from '../../accounts/sessions';
import type { RequestContext } from '../../StorefrontEnv';

const TOKEN_COOKIE_NAME = 'madang_brief';
const DRAFT_LIFETIME_SECONDS = 24 * 60 * 60;

/**
 * `briefDrafts/{id}`: the answers of one browser for one product, until they are paid for. A draft
 * belongs to a cookie, not an account, so it outlasts a sign-in and checkout's "Change account".
 */
const briefDraftSchema = z.object({
  answers: z.array(answerSchema),
  savedAt: timestampSchema,
  expiresAt: timestampSchema,
});

function getDraftReference(c: RequestContext, token: string, productId: string) {
  const draftId = createHash('sha256').update(`${productId}:${token}`).digest('hex');
  return getParsedCollection(c.var.server.firestore, 'briefDrafts', briefDraftSchema).doc(draftId);
}

export async function findBriefDraft(c: RequestContext, productId: string) {
  const token = getCookie(c, TOKEN_COOKIE_NAME);
  if (!token) return undefined;
  const reference = getDraftReference(c, token, productId);
  const draft = (await reference.get()).data();
  // The TTL policy can take a day to delete an expired document.
  const isCurrent = draft && draft.expiresAt > c.var.server.clock.getCurrentTime();
  return isCurrent ? { ...draft, reference } : undefined;
}

export async function saveBriefDraft(c: RequestContext, productId: string, answers: Answer[]) {
  const token = getCookie(c, TOKEN_COOKIE_NAME) || randomUUID();
  const savedAt = c.var.server.clock.getCurrentTime();
  const expiresAt = new Date(savedAt.getTime() + DRAFT_LIFETIME_SECONDS * 1000);
  await getDraftReference(c, token, productId).set({ answers, savedAt, expiresAt });
  setCookie(c, TOKEN_COOKIE_NAME, token, {
    ...getCookieOptions(c),
    maxAge: DRAFT_LIFETIME_SECONDS,
  });
}

/** Makes every draft of this browser unreachable. The TTL policy deletes the documents. */
export function discardBriefDrafts(c: RequestContext): void {
  deleteCookie(c, TOKEN_COOKIE_NAME, getCookieOptions(c));
}

/**
 * Deletes the draft that a paid `checkout` was made from. After a failed one, gives its answers to
 * a browser without a draft, because a bank's app can return the buyer to another browser.
 */
export async function syncBriefDraft(c: RequestContext, checkout: Checkout): Promise<void> {
  const draft = await findBriefDraft(c, checkout.productId);
  if (checkout.paidAt && draft && draft.savedAt <= checkout.createdAt) {
    await draft.reference.delete();
  }
  if (checkout.failure && !draft) await saveBriefDraft(c, checkout.productId, checkout.answers);
}
