import { getCheckoutCollection } from '@/functions/src/checkout/collections';
import { completeCheckout } from '@/functions/src/checkout/completeCheckout';
import { callAction } from '@/tests/support/server/callAction';
import {
  getProductTarget,
  restoreContent,
  TAKEDOWN_KINDS,
  takeDownContent,
} from '@/tests/support/server/moderationFactories';
import { savePost } from '@/tests/support/server/productFactories';

import { createSale, NO_SALE } from '../checkout/createSale';
import { createMember } from '../memberships/createMember';

describe.each(TAKEDOWN_KINDS)('the takedown of a %s', (_kind, getTarget) => {
  test('fails an open checkout without a charge', async () => {
    const { context, product, startCheckout, countRecords } = await createSale();
    const checkoutId = await startCheckout('approve');
    await takeDownContent(context, getTarget(product));

    expect(await completeCheckout(context, checkoutId)).toMatchObject({ failure: 'not-for-sale' });
    expect(await countRecords()).toEqual(NO_SALE);
  });

  test('fails a checkout that was reserved before it', async () => {
    const { context, product, startCheckout, countRecords } = await createSale();
    const checkoutId = await startCheckout('approve');
    await getCheckoutCollection(context.firestore).doc(checkoutId).update({ status: 'reserved' });
    await takeDownContent(context, getTarget(product));

    expect(await completeCheckout(context, checkoutId)).toMatchObject({ failure: 'not-for-sale' });
    expect(await countRecords()).toEqual(NO_SALE);
  });

  test('ends a membership instead of renewing it', async () => {
    const { context, product, runJobOn, capturedAmounts, listBuyerNotifications } =
      await createMember();
    await takeDownContent(context, getTarget(product));

    await runJobOn('2027-02-28');

    expect(capturedAmounts.size).toBe(1);
    expect(await listBuyerNotifications()).toMatchObject([{ kind: 'membership-ended' }]);
  });

  test('refuses a post to the members', async () => {
    const { context, product } = await createSale({ type: 'membership' });
    await takeDownContent(context, getTarget(product));

    await expect(savePost(context, product)).rejects.toMatchObject({ code: 'product-taken-down' });
  });

  test('leaves a buyer access to the files', async () => {
    const { context, buyer, product, startCheckout } = await createSale();
    await completeCheckout(context, await startCheckout('approve'));
    await takeDownContent(context, getTarget(product));

    const { url } = await callAction(context, buyer, 'signDownloadUrl', {
      storageKey: product.assetKeys[0]!,
    });

    expect((await fetch(url)).status).toBe(200);
  });
});

test('a membership renews if it is restored before the renewal day', async () => {
  const { context, product, runJobOn, capturedAmounts } = await createMember();
  await takeDownContent(context, getProductTarget(product));
  await restoreContent(context, getProductTarget(product));

  await runJobOn('2027-02-28');

  expect(capturedAmounts.size).toBe(2);
});
