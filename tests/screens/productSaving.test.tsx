import { act, screen } from '@testing-library/react-native';

import { getAccountDirectory } from '@/services/FileStorage';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';
import {
  createSeller,
  expectStoredProduct,
  findProductRow,
  launchProductForm,
} from '../support/app/productScreens';

const NEWER_FIELDS = ['previewKeys', 'videoUrl', 'questions', 'noticeMinutes', 'meetingDetails'];

/** Edits a draft offline, and reconnects after another device has called `actionName`. */
async function editOfflineDuring(actionName: 'submitProduct' | 'deleteProduct') {
  const { seller, product, phone } = await launchProductForm({ status: 'draft' });
  phone.setOnline(false);
  await fillField('Title', 'Half a ti');
  await pressControl('Back');
  await server.callAction(server.context, seller, actionName, { productId: product.id });
  phone.setOnline(true);
  return seller;
}

/** Stores a draft with only the fields that version 0.1.0 had. */
async function createReleasedDraft(seller: Awaited<ReturnType<typeof createSeller>>) {
  const product = await server.createProduct(seller, { status: 'draft' });
  const { id: productId, assets } = product;
  const { id, kind, position, storageKey, fileName, bytes } = assets[0]!;
  const file = { storageKey, fileName, bytes };
  await server.context.firestore.doc(`products/${productId}`).set({
    ...Object.fromEntries(Object.entries(product).filter(([name]) => !NEWER_FIELDS.includes(name))),
    assets: [{ ...file, id, kind, position }],
  });
  return { productId, file };
}

describe('an offline edit of a draft', () => {
  test('does not change the product that another device has submitted', async () => {
    const seller = await editOfflineDuring('submitProduct');

    await screen.findByText(/submitted before these edits were sent/);

    await expectStoredProduct(seller, { status: 'in_review', title: 'Spring Etudes' });
  });

  test('recreates the product that another device has deleted with Restore as draft', async () => {
    const seller = await editOfflineDuring('deleteProduct');

    await pressControl('Restore as draft');

    await expectStoredProduct(seller, { status: 'draft', title: 'Half a ti' });
  });
});

test('an edit stops a submission whose save is still being sent', async () => {
  const { seller, phone } = await launchProductForm({ status: 'draft' });
  const resumeRequests = phone.stallRequests();
  await fillField('Title', 'Summer Etudes');
  await pressControl('Submit for review');

  await fillField('Title', 'Half a ti');
  resumeRequests();

  await screen.findByRole('button', { name: 'Submit for review', busy: false });
  await expectStoredProduct(seller, { title: 'Half a ti', status: 'draft' });
});

test('a description that the server rewrites leaves no unsaved edits in a draft', async () => {
  const { seller, product, phone } = await launchProductForm({ status: 'draft' });
  phone.webView.sendMessage('rich-text-editor', { type: 'html-changed', html: '<p>A<br>B</p>' });
  await expectStoredProduct(seller, { descriptionHtml: '<p>A<br />B</p>' });
  // The new price shows when the form has received the server's copy.
  await act(() => server.editProduct(product, { priceKrw: 7_000 }));
  await screen.findByDisplayValue('7,000');

  await pressControl('Back');

  expect(await findProductRow('Spring Etudes')).not.toHaveTextContent(/Unsaved edits/);
});

test('Undo is withdrawn when the form closes', async () => {
  await launchProductForm({ status: 'draft' });
  await pressControl('Files', 'tab');
  await pressControl('Remove score.pdf');
  await screen.findByText('Undo');

  await pressControl('Back');

  await findProductRow('Spring Etudes');
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('a product and an unsent write of version 0.1.0 are edited and saved whole', async () => {
  const seller = await createSeller();
  const { productId, file } = await createReleasedDraft(seller);
  const content = { type: 'pdf', descriptionHtml: '', priceKrw: 15_000, coverKey: null };
  const draft = { ...content, title: 'Typed before the update', assets: [file] };
  const write = { type: 'saveProduct', productId, draft };
  const phone = createTestPhone();
  await phone.fileStorage.writeText(
    `${getAccountDirectory(seller.userId)}/write-queue.json`,
    JSON.stringify({ version: 1, entries: [{ id: 'entry', write, errorCode: 'unexpected' }] }),
  );
  await phone.launchApp({ user: seller, url: `/products/${productId}` });

  await fillField('Price', '16000');

  await expectStoredProduct(seller, { ...draft, priceKrw: 16_000 });
});
