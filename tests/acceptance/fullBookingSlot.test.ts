import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';

import { createProductStorefront } from '../storefront/createProductStorefront';
import { readText } from '../storefront/readHtml';
import { listSlots } from '../support/server/storedDocuments';

test('check 11: a full booking slot is shown as unavailable', async () => {
  const { context, buyer, product, client, productPath } = await createProductStorefront({
    type: 'booking',
    slots: [{ startsAt: new Date('2027-01-16T09:00:00+09:00'), capacity: 1 }],
  });
  const slotId = (await listSlots(context, product.id))[0]!.id;
  await purchaseProduct(context, { buyerId: buyer.userId, productId: product.id, slotId });

  const { html } = await client.get(productPath);

  expect(readText(html)).toContain('Saturday 16 January 09:00 Unavailable');
  expect(html).toMatch(
    new RegExp(`<input type="radio" name="slot" value="${slotId}[^>]* disabled`),
  );
});
