import dayjs from 'dayjs';
import * as logger from 'firebase-functions/logger';

import { isSubscribedPlan, type SubscribedPlan } from './planUpdates';
import { verifyPlan } from './verifyPlan';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';

const ORDER_TIMEOUT_MS = 3_000;
/** Concurrent sales of a lapsed seller would otherwise each ask the store and write the plan. */
const LAPSE_CACHE_SECONDS = 60;

function needsVerification({ renewsAt, subscription }: SubscribedPlan, now: Date): boolean {
  const { verifiedAt, nextCheckAt } = subscription;
  if (now < renewsAt || nextCheckAt === null) return false;
  return verifiedAt < renewsAt || dayjs(now).diff(verifiedAt, 'second') >= LAPSE_CACHE_SECONDS;
}

/** Runs before a sale, and asks the store about a plan past `renewsAt`. An outage never fails it. */
export async function refreshPlan(context: ServerContext, userId: string): Promise<void> {
  const plan = (await getCollections(context.firestore).plans.doc(userId).get()).data();
  if (!isSubscribedPlan(plan) || !needsVerification(plan, context.clock.getCurrentTime())) return;
  await verifyPlan(context, plan, ORDER_TIMEOUT_MS).catch((error: unknown) =>
    logger.warn(`The plan of user ${userId} was not verified before a sale.`, error),
  );
}
