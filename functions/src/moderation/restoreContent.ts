import { FieldValue } from 'firebase-admin/firestore';

import type { ActionInput } from '@/domain/actions';

import { assertImpartial } from './assertImpartial';
import { getTakedownReference } from './collections';
import { readTarget } from './readTarget';
import { releaseImages } from './takedownImages';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';
import { writeVisibility } from '../products/setProductVisibility';

export async function restoreContent(
  context: UserContext,
  { target }: ActionInput<'restoreContent'>,
): Promise<void> {
  const { firestore } = context;
  assertImpartial(context, target.ownerId);
  // First, so that a failure leaves the takedown in the list, where staff can restore it again.
  await releaseImages(firestore, target);
  const takedownReference = getTakedownReference(firestore, target);
  await firestore.runTransaction(async (transaction) => {
    // A client that lost the response repeats the call.
    if (!(await transaction.get(takedownReference)).exists) return;
    const { page, product } = await readTarget(firestore, transaction, target);

    transaction.delete(takedownReference);
    if (product) {
      writeVisibility(context, transaction, product, { type: 'restore' });
    } else {
      transaction.update(getCollections(firestore).pages.doc(page.id), {
        takedownReason: null,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}
