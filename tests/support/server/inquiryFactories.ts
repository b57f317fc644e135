import { randomUUID } from 'node:crypto';

import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import type { ActionInput } from '@/domain/actions';
import { getInquiryId } from '@/domain/inquiry';
import type { Caller } from '@/functions/src/actions/runAction';
import type { ServerContext } from '@/functions/src/context';
import { getInquiryCollection, getMessageCollection } from '@/functions/src/inquiries/collections';

import { callAction } from './callAction';
import { createProduct } from './productFactories';
import { createSeller, createUser, type TestSeller } from './userFactories';

const BATCH_SIZE = 500;

export interface Listing {
  seller: TestSeller;
  productId: string;
}

export async function createListing(context: ServerContext): Promise<Listing> {
  const seller = await createSeller(context);
  const { id: productId } = await createProduct(context, seller, { title: 'Autumn waltz' });
  return { seller, productId };
}

/** Creates a buyer, without an order or a message. Tests share a `listing` to save time. */
export async function createVisitor(context: ServerContext, { seller, productId }: Listing) {
  const buyer = await createUser(context, { displayName: 'Jiwoo' });
  const inquiryId = getInquiryId({ buyerId: buyer.userId, sellerId: seller.userId, productId });
  return { seller, buyer, productId, inquiryId };
}

/** Creates the parties and the product of a thread that has no message yet. */
export async function createInquiryParties(context: ServerContext, { isPurchased = true } = {}) {
  const parties = await createVisitor(context, await createListing(context));
  const { buyer, productId } = parties;
  if (isPurchased) await purchaseProduct(context, { buyerId: buyer.userId, productId });
  return parties;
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

/** Fills an empty thread quickly: it sends one message, and stores copies of it. */
export async function sendMessages(
  context: ServerContext,
  buyer: Caller,
  inquiryId: string,
  messageCount: number,
): Promise<void> {
  const { firestore } = context;
  await sendMessage(context, buyer, inquiryId);
  const [message] = await listMessages(context, inquiryId);
  if (!message) throw new Error(`Inquiry ${inquiryId} has no message.`);

  for (let start = 1; start < messageCount; start += BATCH_SIZE) {
    const batch = firestore.batch();
    for (let index = start; index < Math.min(start + BATCH_SIZE, messageCount); index++) {
      batch.create(getMessageCollection(firestore, inquiryId).doc(`message-${index}`), {
        ...message,
        id: `message-${index}`,
        sentCounts: { buyer: index + 1, seller: 0 },
        sentAt: new Date(message.sentAt.getTime() + index),
      });
    }
    await batch.commit();
  }
  const sentCounts = { buyer: messageCount, seller: 0 };
  await getInquiryCollection(firestore).doc(inquiryId).update({ sentCounts });
}
