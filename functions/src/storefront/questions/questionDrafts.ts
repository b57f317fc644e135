import { findBriefDraft, saveBriefDraft } from '../purchases/briefs/briefDrafts';
import type { RequestContext } from '../StorefrontEnv';

// A question that waits for a sign-in is stored as a brief with one answer, and expires like one.

function getDraftKey(productId: string): string {
  return `question:${productId}`;
}

export function saveQuestionDraft(c: RequestContext, productId: string, text: string) {
  return saveBriefDraft(c, getDraftKey(productId), [{ questionId: 'question', prompt: '', text }]);
}

/** Returns the empty string if this browser has no draft. */
export async function readQuestionDraft(c: RequestContext, productId: string): Promise<string> {
  const draft = await findBriefDraft(c, getDraftKey(productId));
  return draft?.answers[0]?.text ?? '';
}

export async function deleteQuestionDraft(c: RequestContext, productId: string): Promise<void> {
  const draft = await findBriefDraft(c, getDraftKey(productId));
  await draft?.reference.delete();
}
