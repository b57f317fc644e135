import type { ActionInput, ActionOutput } from '@/domain/actions';
import { ActionError, getErrorCode } from '@/domain/errors';
import { parseStorefrontAddress } from '@/domain/storefrontAddress';

import { readTarget } from './readTarget';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';
import { getDocument } from '../firestore/getDocument';

/** A former handle counts while its claim exists, so that an older link still finds the page. */
export async function findTakedownSubject(
  { firestore, storefront }: UserContext,
  input: ActionInput<'findTakedownSubject'>,
): Promise<ActionOutput<'findTakedownSubject'>> {
  const address = parseStorefrontAddress(storefront.baseUrl, input.address);
  if (!address) throw new ActionError('address-unknown', 'address names no page or product.');

  const claimReference = getCollections(firestore).handles.doc(address.handle);
  try {
    const { page, product, subject } = await firestore.runTransaction(
      async (transaction) => {
        const { ownerId } = await getDocument(transaction, claimReference);
        return readTarget(firestore, transaction, { ownerId, productId: address.productId });
      },
      { readOnly: true },
    );
    return { ...subject, isTakenDown: (product ?? page).takedownReason !== null };
  } catch (cause) {
    if (getErrorCode(cause) !== 'not-found') throw cause;
    throw new ActionError('address-unknown', 'Nothing exists at address.', { cause });
  }
}
