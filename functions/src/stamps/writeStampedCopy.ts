import pLimit from 'p-limit';

import type { StampedCopy } from './stampedCopies';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';

/** An instance has 1 GiB and one CPU, and a file of the maximum size needs about 150 MB. */
const MAX_RUNNING_COUNT = 2;
/** A longer queue of the largest files would outlast the request's timeout. */
const MAX_QUEUED_COUNT = 16;

type CopyTarget = Pick<StampedCopy, 'buyerId' | 'orderId' | 'objectKey'>;

const limitConcurrency = pLimit(MAX_RUNNING_COUNT);

async function getStampContent({ firestore }: ServerContext, { buyerId, orderId }: CopyTarget) {
  const { orders, users } = getCollections(firestore);
  const [order, buyer] = await Promise.all([orders.doc(orderId).get(), users.doc(buyerId).get()]);
  const [buyerName, language] = [order.data()?.buyerName, buyer.data()?.language];
  if (buyerName === undefined || language === undefined) {
    throw new Error(`Order ${orderId} or user ${buyerId} does not exist.`);
  }
  return { buyerName, orderId, language };
}

/** Stamps `originalKey` into the object of `copy`. Returns its size, or `null` if unstampable. */
export async function writeStampedCopy(
  context: ServerContext,
  originalKey: string,
  copy: CopyTarget,
): Promise<number | null> {
  const { objectStore } = context;
  const stampContent = await getStampContent(context, copy);
  // All functions share one bundle, so a static import would slow every cold start.
  const { stampPdf } = await import('./stampPdf');

  if (limitConcurrency.pendingCount >= MAX_QUEUED_COUNT) {
    throw new Error(`${originalKey} was not queued: ${MAX_QUEUED_COUNT} files are waiting.`);
  }
  return limitConcurrency(async () => {
    const content = await stampPdf(await objectStore.readObject(originalKey), stampContent);
    if (!content) return null;
    await objectStore.putObject(copy.objectKey, content);
    return content.length;
  });
}
