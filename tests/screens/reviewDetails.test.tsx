import { screen, waitFor } from '@testing-library/react-native';

import type { Product } from '@/domain/product';

import { createTestPhone } from '../support/app/createTestPhone';
import { pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';
import { createSeller } from '../support/app/productScreens';

async function launchReview({ id }: Product): Promise<void> {
  await createTestPhone().launchApp({ user: await server.createStaff(), url: `/review/${id}` });
}

test('a revision shows its price beside the approved one', async () => {
  const product = await server.createProduct(await createSeller());
  await server.editProduct(product, { priceKrw: 25_000 });

  await launchReview(product);

  expect(await screen.findByLabelText('Price: was ₩20,000, now ₩25,000')).toBeOnTheScreen();
});

test("the seller's identity is shown without the payout account", async () => {
  await launchReview(await server.createProduct(await createSeller(), { status: 'in_review' }));

  expect(await screen.findByText('010-0000-0000')).toBeOnTheScreen();
  expect(screen.queryByText(/110000000000/)).not.toBeOnTheScreen();
});

test.each([
  ['lecture', /12:34/],
  ['booking', /0 of 1 booked/],
  ['commission', 'Which song?'],
] as const)('a %s shows what its buyer gets', async (type, expectedText) => {
  const seller = await createSeller();

  await launchReview(await server.createProduct(seller, { type, status: 'in_review' }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a long list renders ten rows, and the rest on request', async () => {
  const seller = await createSeller();
  const slots = Array.from({ length: 12 }, () => ({}));
  await launchReview(
    await server.createProduct(seller, { type: 'booking', status: 'in_review', slots }),
  );

  await pressControl('Show more (2 left)');

  await waitFor(() => expect(screen.getAllByText(/0 of 1 booked/)).toHaveLength(12));
});

test("a post's attachment opens the asset screen with the post's id", async () => {
  const seller = await createSeller();
  const product = await server.createProduct(seller, { type: 'membership', status: 'in_review' });
  const file = await server.uploadFile(seller);
  const postId = await server.savePost(product, { attachments: [file] });
  await launchReview(product);

  await pressControl(/score\.pdf/);

  const assetId = file.storageKey.split('/').at(-1);
  expect(screen).toHavePathnameWithParams(`/review/${product.id}/${assetId}?postId=${postId}`);
});

describe("a post's Markdown", () => {
  async function launchPost(bodyMarkdown: string): Promise<void> {
    const seller = await createSeller();
    const product = await server.createProduct(seller, { type: 'membership', status: 'in_review' });
    const postId = await server.savePost(product);
    const bodies = server.collections.products.doc(product.id).collection('postBodies');
    await bodies.doc(postId).update({ bodyMarkdown });
    await launchReview(product);
  }

  test('shows a remote image as a link', async () => {
    await launchPost('![Tracker](https://example.com/pixel.png)');

    expect(await screen.findByRole('link', { name: 'Tracker' })).toBeOnTheScreen();
  });

  test('does not open a link into an app', async () => {
    await launchPost('[Settings](madang://settings)');

    await pressControl('Settings', 'link');

    expect(await screen.findByText("This link can't be opened.")).toBeOnTheScreen();
  });
});
