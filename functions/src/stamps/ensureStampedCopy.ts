import { setTimeout } from 'node:timers/promises';

import { type DocumentSnapshot, GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { getUploadId } from '@/domain/files';
import type { Entitlement } from '@/domain/order';

import { getStampedCopyCollection, type StampedCopy } from './stampedCopies';
import { writeStampedCopy } from './writeStampedCopy';
import type { ServerContext } from '../context';

/** The timeout of the functions, after which the request that holds a lease has ended. */
const LEASE_MS = 60_000;
/** A file that crashes or stalls this many requests in a row is delivered unstamped. */
const MAX_EXPIRED_LEASE_COUNT = 3;
const POLL_INTERVAL_MS = 250;
/** The wait ends before the app's timeout of 30 s. */
const MAX_POLL_COUNT = 100;

type CopySnapshot = DocumentSnapshot<StampedCopy, StampedCopy>;

function isLeased(copy: StampedCopy | undefined, now: Date): boolean {
  return copy?.status === 'stamping' && now.getTime() - copy.requestedAt.getTime() < LEASE_MS;
}

/** Returns `false` if another request has written the document since `snapshot`. */
async function acquireLease({ ref, updateTime }: CopySnapshot, lease: StampedCopy) {
  try {
    await (updateTime ? ref.update(lease, { lastUpdateTime: updateTime }) : ref.create(lease));
    return true;
  } catch (error) {
    // Reading `GrpcStatus` loads gRPC, so a module-level constant would slow every cold start.
    const conflictCodes = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];
    if (conflictCodes.includes((error as { code: GrpcStatus }).code)) return false;
    throw error;
  }
}

/**
 * Returns the order's copy of `originalKey`, or `null` if that file cannot be stamped. The first
 * request creates the copy, and concurrent requests on any instance wait for it.
 */
export async function ensureStampedCopy(
  context: ServerContext,
  { buyerId, orderId }: Entitlement,
  originalKey: string,
): Promise<{ objectKey: string; bytes: number } | null> {
  const { clock, firestore, objectStore } = context;
  const uploadId = getUploadId(originalKey);
  const objectKey = `stamped/${orderId}/${uploadId}`;
  const reference = getStampedCopyCollection(firestore).doc(`${orderId}:${uploadId}`);

  function createRecord(status: StampedCopy['status'], expiredLeaseCount = 0): StampedCopy {
    const requestedAt = clock.getCurrentTime();
    return { status, buyerId, orderId, objectKey, requestedAt, expiredLeaseCount };
  }

  async function createCopy(lease: StampedCopy) {
    if (lease.expiredLeaseCount >= MAX_EXPIRED_LEASE_COUNT) {
      logger.error(`${objectKey} is not stamped: ${lease.expiredLeaseCount} leases have expired.`);
      await reference.set(createRecord('unstampable'));
      return null;
    }
    try {
      const bytes = await writeStampedCopy(context, originalKey, lease);
      await reference.set(createRecord(bytes === null ? 'unstampable' : 'ready'));
      return bytes === null ? null : { objectKey, bytes };
    } catch (error) {
      await reference.set(createRecord('failed'));
      throw error;
    }
  }

  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const snapshot = await reference.get();
    const copy = snapshot.data();
    if (copy?.status === 'unstampable') return null;

    // An interrupted deletion leaves a `ready` document without its object.
    const bytes = copy?.status === 'ready' ? await objectStore.getObjectSize(objectKey) : null;
    if (bytes !== null) {
      await reference.set(createRecord('ready'));
      return { objectKey, bytes };
    }

    const expiredLeaseCount = copy?.status === 'stamping' ? copy.expiredLeaseCount + 1 : 0;
    const lease = createRecord('stamping', expiredLeaseCount);
    if (!isLeased(copy, lease.requestedAt) && (await acquireLease(snapshot, lease))) {
      return createCopy(lease);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Another request still stamps ${objectKey} after ${MAX_POLL_COUNT} polls.`);
}
