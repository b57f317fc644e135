import { callAction } from '@/tests/support/server/callAction';
import { askQuestion } from '@/tests/support/server/moderationFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { createSeller, createUser } from '@/tests/support/server/userFactories';

import { createSceneContext } from '../sceneAccounts';

export const REASON = 'The score is a copy of a published arrangement, sold without permission.';

/** A new seller whose buyer was asked to pay outside Madang. */
export async function createCase() {
  const context = createSceneContext();
  const seller = await createSeller(context, { displayName: 'Leo Music' });
  const buyer = await createUser(context, { displayName: 'Jiwoo Han' });
  const product = await createProduct(context, seller, { title: 'Film themes for piano' });
  const inquiryId = await askQuestion(context, buyer, product, {
    text: 'Is there an easier version?',
  });
  const text = 'Yes. Send ₩15,000 to my own account and I will email it to you.';
  await callAction(context, seller, 'sendMessage', {
    inquiryId,
    messageId: 'reply',
    text,
    imageKey: null,
  });
  return { context, seller, buyer, product, inquiryId };
}
