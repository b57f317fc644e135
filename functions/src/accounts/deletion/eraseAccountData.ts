import type { DeletionContext } from './DeletionContext';
import { closeThreads } from './steps/closeThreads';
import { deletePage } from './steps/deletePage';
import { deletePersonalData } from './steps/deletePersonalData';
import { deleteUploads } from './steps/deleteUploads';
import { endMemberships } from './steps/endMemberships';
import { withdrawProducts } from './steps/withdrawProducts';
import { deletePromotions } from '../../promotions/deletePromotions';
import { deleteBuyerStampedCopies } from '../../stamps/deleteStampedCopies';

/**
 * Each step is idempotent. A membership ends before its entitlement is deleted, and uploads go
 * last, because the other steps remove the references to them.
 */
export const ERASURE_STEPS = [
  deletePage,
  deletePromotions,
  endMemberships,
  withdrawProducts,
  closeThreads,
  deletePersonalData,
  deleteBuyerStampedCopies,
  deleteUploads,
];

/** Call it only for an account with `erasedAt`. Safe to repeat and to run concurrently. */
export async function eraseAccountData(context: DeletionContext): Promise<void> {
  for (const runStep of ERASURE_STEPS) await runStep(context);
}
