import { randomUUID } from 'node:crypto';

import { getInquiryId } from '@/domain/inquiry';
import type { Product } from '@/domain/product';
import type { TakedownTarget } from '@/domain/takedown';
import type { Caller } from '@/functions/src/actions/runAction';
import type { ServerContext } from '@/functions/src/context';
import { getModerationCollections } from '@/functions/src/moderation/collections';

import { callAction } from './callAction';
import { createStaff } from './userFactories';

export function getProductTarget({ ownerId, id }: Product): TakedownTarget {
  return { ownerId, productId: id };
}

export function getPageTarget({ ownerId }: Product): TakedownTarget {
  return { ownerId, productId: null };
}

/** Each kind of takedown that covers a product, for `describe.each`. */
export const TAKEDOWN_KINDS = [
  ['product', getProductTarget],
  ['page', getPageTarget],
] as const;

/** Takes `target` down as a new staff member. */
export async function takeDownContent(
  context: ServerContext,
  target: TakedownTarget,
  reason = 'Copied score',
) {
  const input = { target, reason, reportId: null };
  await callAction(context, await createStaff(context), 'takeDownContent', input);
}

export async function restoreContent(context: ServerContext, target: TakedownTarget) {
  await callAction(context, await createStaff(context), 'restoreContent', { target });
}

/** Sends a message of `buyer` about `product`, and returns the id of its thread. */
export async function askQuestion(
  context: ServerContext,
  buyer: Caller,
  product: Product,
  { text = 'Is it in C major?', imageKey = null }: { text?: string; imageKey?: string | null } = {},
): Promise<string> {
  const inquiryId = getInquiryId({
    buyerId: buyer.userId,
    sellerId: product.ownerId,
    productId: product.id,
  });
  await callAction(context, buyer, 'sendMessage', {
    inquiryId,
    messageId: randomUUID(),
    text,
    imageKey,
  });
  return inquiryId;
}

/** Returns the id of the report. */
export async function reportInquiry(
  context: ServerContext,
  reporter: Caller,
  inquiryId: string,
  { reportId = randomUUID(), details = '' }: { reportId?: string; details?: string } = {},
): Promise<string> {
  await callAction(context, reporter, 'reportInquiry', {
    reportId,
    inquiryId,
    category: 'fraud',
    details,
  });
  return reportId;
}

export async function listReports({ firestore }: ServerContext, reportedUserId: string) {
  const { reports } = getModerationCollections(firestore);
  const { docs } = await reports.where('reportedUserId', '==', reportedUserId).get();
  return docs.map((snapshot) => snapshot.data());
}
