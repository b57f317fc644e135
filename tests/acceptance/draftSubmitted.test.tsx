import { waitFor } from '@testing-library/react-native';

import { pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';
import { findProductRow, launchProductForm } from '../support/app/productScreens';

/** Changes the page and waits for that change, so that the result is not an older publication. */
async function fetchRepublishedPage({ userId, handle }: { userId: string; handle: string }) {
  const bio = 'Written after the submission';
  await server.collections.pages.doc(userId).update({ bio });
  await waitFor(async () => expect(await server.fetchPublicPage(handle)).toContain(bio), {
    interval: 500,
  });
  return server.fetchPublicPage(handle);
}

test('check 3: a submitted draft is in review and absent from the public page', async () => {
  const draft = { status: 'draft', title: 'Spring Etudes', priceKrw: 15_000 } as const;
  const { seller, product } = await launchProductForm(draft);

  await pressControl('Submit for review');

  const row = await findProductRow('Spring Etudes');
  await waitFor(() => expect(row).toHaveTextContent(/In review.*₩15,000/));
  expect(await server.getProduct(product.id)).toMatchObject({ status: 'in_review' });
  expect(await server.listBlocks(seller.userId)).toMatchObject([{ productId: product.id }]);
  expect(await fetchRepublishedPage(seller)).not.toContain('Spring Etudes');
});
