import * as logger from 'firebase-functions/logger';
import type * as z from 'zod';

import { settlementEntrySchema } from '@/domain/settlement';
import { getFirstOpenPeriod } from '@/domain/settlementPeriods';

import { closeSettlement } from './closeSettlement';
import type { ServerContext } from '../context';
import { getParsedCollection } from '../firestore/getParsedCollection';

/** A position in the index of entries by period and seller. */
const cursorSchema = settlementEntrySchema.pick({ period: true, sellerId: true });
type Cursor = z.infer<typeof cursorSchema>;

/** Yields each period and seller after `cursor` that can be closed. Each costs one read. */
async function* listClosablePeriods({ firestore, clock }: ServerContext, cursor?: Cursor) {
  const firstEntryQuery = getParsedCollection(firestore, 'settlementEntries', cursorSchema)
    .where('period', '<', getFirstOpenPeriod(clock.getCurrentTime()))
    .orderBy('period')
    .orderBy('sellerId')
    .limit(1);

  async function findNext(previous?: Cursor): Promise<Cursor | undefined> {
    const query = previous
      ? firstEntryQuery.startAfter(previous.period, previous.sellerId)
      : firstEntryQuery;
    return (await query.get()).docs[0]?.data();
  }

  for (let next = await findNext(cursor); next; next = await findNext(next)) yield next;
}

/**
 * Closes every month that ended at least an hour ago, oldest first. A failure skips only that
 * seller, and holds the stored cursor, so that the next run repeats it.
 */
export async function closeSettlements(context: ServerContext): Promise<void> {
  const jobs = getParsedCollection(context.firestore, 'jobs', cursorSchema);
  const cursorReference = jobs.doc('closeSettlements');
  const storedCursor = (await cursorReference.get()).data();
  const errorsBySellerId = new Map<string, Error>();

  for await (const { period, sellerId } of listClosablePeriods(context, storedCursor)) {
    // The app treats every period up to a seller's latest settlement as closed.
    if (errorsBySellerId.has(sellerId)) continue;
    await closeSettlement(context, { period, sellerId }).catch((cause: unknown) => {
      const message = `Closing period ${period} of seller ${sellerId} failed.`;
      logger.error(message, cause);
      errorsBySellerId.set(sellerId, new Error(message, { cause }));
    });
    if (errorsBySellerId.size === 0) await cursorReference.set({ period, sellerId });
  }

  if (errorsBySellerId.size > 0) {
    const message = `The settlements of ${errorsBySellerId.size} sellers were not closed.`;
    throw new AggregateError(errorsBySellerId.values(), message);
  }
}
