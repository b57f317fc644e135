import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestPhone, type TestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';
import { createSeller } from '../support/app/productScreens';

async function launchPosts({ hasPost = false } = {}) {
  const seller = await createSeller();
  const product = await server.createProduct(seller, { type: 'membership', status: 'draft' });
  if (hasPost) await server.savePost(product, { title: 'Welcome' });
  const url = `/products/${product.id}/posts`;
  const phone = createTestPhone();
  await phone.launchApp({ user: seller, url });
  await screen.findByText(hasPost ? 'Welcome' : 'No posts yet');
  return { phone, product, url };
}

async function typeBody({ webView }: TestPhone, html: string): Promise<void> {
  await screen.findByLabelText('Post');
  webView.sendMessage('rich-text-editor', { type: 'html-changed', html });
}

async function expectOpenedBody({ webView }: TestPhone, html: string): Promise<void> {
  await waitFor(() =>
    expect(webView.getPostedMessages('rich-text-editor').at(-1)).toMatchObject({ html }),
  );
}

async function expectStoredBodies(productId: string, expectedBodies: object[]): Promise<void> {
  const bodies = server.collections.products.doc(productId).collection('postBodies');
  await waitFor(async () =>
    expect((await bodies.get()).docs.map((body) => body.data())).toMatchObject(expectedBodies),
  );
}

describe('a post', () => {
  test('written offline is Unsent, and is sent with its private picture later', async () => {
    const { phone, product } = await launchPosts();
    phone.setOnline(false);
    phone.imagePicker.queueImage({ content: await server.createImageContent() });
    await pressControl('Write a post');
    await fillField('Title', 'January');
    await pressControl('Picture');
    await screen.findByText('picture.jpg');
    await pressControl('Publish');
    expect(await screen.findByRole('button', { name: /January/ })).toHaveTextContent(/Unsent/);

    phone.setOnline(true);

    await expectStoredBodies(product.id, [{ assetKeys: [expect.stringMatching(/^file\//)] }]);
  });

  test('without text or attachments is not published', async () => {
    await launchPosts();
    await pressControl('Write a post');
    await fillField('Title', 'January');

    await pressControl('Publish');

    expect(await screen.findByText('Write something or attach a file.')).toBeOnTheScreen();
  });

  test('that is unpublished is offered again after a crash', async () => {
    const { phone, url } = await launchPosts();
    await pressControl('Write a post');
    await fillField('Title', 'Half written');
    await typeBody(phone, '<p>Dear members</p>');

    await phone.launchApp({ url });
    await pressControl('Continue writing');

    await expectOpenedBody(phone, '<p>Dear members</p>');
  });

  test('reopens with its edited text, offline too', async () => {
    const { phone, product } = await launchPosts({ hasPost: true });
    await pressControl(/Welcome/);
    await typeBody(phone, '<p>Edited.</p>');
    await pressControl('Save changes');
    await expectStoredBodies(product.id, [{ bodyHtml: '<p>Edited.</p>' }]);
    phone.setOnline(false);

    await pressControl(/Welcome/);

    await expectOpenedBody(phone, '<p>Edited.</p>');
  });

  test('that the server refuses stays listed with the reason', async () => {
    const { phone } = await launchPosts();
    await pressControl('Write a post');
    await fillField('Title', 'Nested');
    await typeBody(phone, `${'<blockquote>'.repeat(21)}Deep`);

    await pressControl('Publish');

    expect(await screen.findByText(/Not saved.*20 levels/)).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    const { product } = await launchPosts({ hasPost: true });
    await pressControl(/Welcome/);
    await pressControl('Delete');

    await pressControl('Delete post');

    await screen.findByText('No posts yet');
    await expectStoredBodies(product.id, []);
  });
});

describe('seller details', () => {
  async function launchSellerDetails(overrides?: Parameters<typeof createSeller>[0]) {
    const seller = await createSeller(overrides);
    const phone = createTestPhone();
    await phone.launchApp({ user: seller, url: '/settings' });
    await pressControl(/Seller details/);
    await screen.findByLabelText('Legal name');
    return { seller, phone };
  }

  test('are saved as digits, and the screen closes', async () => {
    const { seller } = await launchSellerDetails({ sellerDetails: null });
    await fillField('Legal name', 'Yuri Choi');
    await fillField('Phone number', '010 1234 5678');
    await pressControl('Choose a bank');
    await pressControl('Toss Bank');
    await fillField('Account number', '1000-1234-5678');
    await fillField('Account holder', 'Yuri Choi');

    await pressControl('Save');

    await screen.findByRole('heading', { name: 'Settings' });
    const details = await server.context.firestore.doc(`sellerDetails/${seller.userId}`).get();
    expect(details.data()).toMatchObject({
      identity: { kind: 'individual', phoneNumber: '01012345678' },
      payoutAccount: { bankName: 'Toss Bank', accountNumber: '100012345678' },
    });
  });

  test("name the fault of a business's registration number", async () => {
    await launchSellerDetails();
    await userEvent.press(screen.getByRole('radio', { name: 'Business' }));
    await fillField('Business registration number', '123-45');

    await pressControl('Save');

    expect(await screen.findByText('Enter the 10 digits, like 123-45-67890.')).toBeOnTheScreen();
  });

  test('of an individual are saved despite invalid business fields', async () => {
    await launchSellerDetails();
    await userEvent.press(screen.getByRole('radio', { name: 'Business' }));
    await pressControl('Save');
    await screen.findByText('Check the fields marked above.');
    await userEvent.press(screen.getByRole('radio', { name: 'Individual' }));

    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('are not left unsaved without a question', async () => {
    await launchSellerDetails();
    await fillField('Account holder', 'Someone else');

    await pressControl('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  test("never put the account number in the phone's files", async () => {
    const { phone } = await launchSellerDetails();
    expect(screen.getByLabelText('Account number')).toHaveDisplayValue('110000000000');
    await fillField('Account holder', 'Someone else');

    await pressControl('Save');

    await phone.waitUntilCached('{"kind":"individual"}');
    const { fileStorage } = phone;
    const texts = await Promise.all(
      fileStorage.listPaths().map((path) => fileStorage.readText(path)),
    );
    expect(texts.join()).not.toContain('110000000000');
  });
});
