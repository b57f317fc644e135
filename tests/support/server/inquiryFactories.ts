import { randomUUID } from 'node:crypto';

import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import type { ActionInput } from '@/domain/actions';
import { getInquiryId } from '@/domain/inquiry';
import type { Caller } from '@/functions/src/actions/runAction';
import type { ServerContext } from '@/functions/src/context';
import { getInquiryCollection, getMessageCollection } from '@/functions/src/inquiries/collections';

import { callAction } from './callAction';
import { createProduct } from './productFactories';
import { createSeller, createUser } from './userFactories';

/** Creates the parties and the product of a thread that has no message yet. */
export async function createInquiryParties(context: ServerContext, { isPurchased = true } = {}) {
  const [seller, buyer] = await Promise.all([
    createSeller(context),
    createUser(context, { displayName: 'Jiwoo' }),
  ]);
  const { id: productId } = await createProduct(context, seller, { title: 'Autumn waltz' });
  const key = { buyerId: buyer.userId, sellerId: seller.userId, productId };
  if (isPurchased) await purchaseProduct(context, { buyerId: buyer.userId, productId });
  return { seller, buyer, productId, inquiryId: getInquiryId(key) };
}

export function sendMessage(
  context: ServerContext,
  sender: Caller,
  inquiryId: string,
  overrides: Partial<ActionInput<'sendMessage'>> = {},
) {
  const input = { inquiryId, messageId: randomUUID(), text: 'Hello', imageKey: null };
  return callAction(context, sender, 'sendMessage', { ...input, ...overrides });
}

export async function getInquiry({ firestore }: ServerContext, inquiryId: string) {
  return (await getInquiryCollection(firestore).doc(inquiryId).get()).data();
}

/** Oldest first. */
export async function listMessages({ firestore }: ServerContext, inquiryId: string) {
  const { docs } = await getMessageCollection(firestore, inquiryId).orderBy('sentAt').get();
  return docs.map((snapshot) => snapshot.data());
}
