import { screen, waitFor } from '@testing-library/react-native';

import { getAccountDirectory } from '@/services/FileStorage';

import type { TestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';
import {
  createSeller,
  expectStoredProduct,
  findProductRow,
  launchNewProductForm,
  launchProductForm,
  launchProductList,
} from '../support/app/productScreens';

async function launchWithDraftAndApproved() {
  const seller = await createSeller();
  await server.createProduct(seller, { title: 'Spring Etudes', status: 'approved' });
  await server.createProduct(seller, { title: 'Autumn Waltz', status: 'draft' });
  await launchProductList(seller);
}

async function saveDraftOffline() {
  const { seller, phone } = await launchNewProductForm();
  phone.setOnline(false);
  await fillField('Title', 'Written on the train');
  await pressControl('Save draft');
  await findProductRow('Written on the train');
  return { seller, phone };
}

/** The cache file is written at most once a second. */
async function waitForStoredList({ fileStorage }: TestPhone, userId: string) {
  const path = `${getAccountDirectory(userId)}/cache.json`;
  await waitFor(async () =>
    expect(await fileStorage.readText(path)).toContain('["products","list",null]'),
  );
}

test('a row shows the type, status, title, price and sales count', async () => {
  await launchWithDraftAndApproved();

  expect(await findProductRow('Spring Etudes')).toHaveTextContent(
    /PDF.*Approved.*Spring Etudes.*₩20,000.*0 sold/,
  );
});

test('a status chip lists only the products with that status', async () => {
  await launchWithDraftAndApproved();

  await pressControl('Draft', 'tab');

  expect(await screen.findByText('Autumn Waltz')).toBeOnTheScreen();
  expect(screen.queryByText('Spring Etudes')).not.toBeOnTheScreen();
});

test('a status without products says so', async () => {
  await launchWithDraftAndApproved();

  await pressControl('Hidden', 'tab');

  expect(await screen.findByText('No products with this status')).toBeOnTheScreen();
});

test('a draft saved offline is listed as Unsent', async () => {
  await saveDraftOffline();

  expect(await findProductRow('Written on the train')).toHaveTextContent(/Unsent.*Draft/);
});

test('a draft saved offline can be reopened after a restart', async () => {
  const { seller, phone } = await saveDraftOffline();
  await waitForStoredList(phone, seller.userId);

  await phone.launchApp({ url: '/products' });
  await pressControl(/Written on the train/);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Written on the train');
});

test('a draft saved offline is sent when the connection returns', async () => {
  const { seller, phone } = await saveDraftOffline();

  phone.setOnline(true);

  await expectStoredProduct(seller, { title: 'Written on the train', status: 'draft' });
});

test('a new price saved offline lists an approved product as in review', async () => {
  const { phone } = await launchProductForm({ status: 'approved' });
  phone.setOnline(false);

  await fillField('Price', '25000');
  await pressControl('Save changes');

  expect(await findProductRow('Spring Etudes')).toHaveTextContent(/Unsent.*In review.*₩25,000/);
});

test('the products after the first 30 load at the end of the list', async () => {
  const seller = await createSeller();
  await server.createProduct(seller, { title: 'Oldest', status: 'draft' });
  const newer = await server.createProduct(seller, { title: 'Newer', status: 'draft' });
  const copyIds = Array.from({ length: 30 }, (_, index) => `${newer.id}-${index}`);
  await Promise.all(copyIds.map((id) => server.collections.products.doc(id).set({ ...newer, id })));

  await launchProductList(seller);

  expect(await screen.findByText('Oldest')).toBeOnTheScreen();
});

test('a membership with a revision says that its approved version is on sale', async () => {
  const seller = await createSeller();
  const product = await server.createProduct(seller, { type: 'membership' });
  await server.editProduct(product, { priceKrw: 9_900 });

  await launchProductList(seller);

  expect(await findProductRow(product.title)).toHaveTextContent(/In review.*₩9,900 \/ month/);
  expect(screen.getByText('The approved version is still on sale')).toBeOnTheScreen();
});

describe('the menu', () => {
  async function launchMenu({ isSold = false } = {}) {
    const seller = await createSeller();
    const { id } = await server.createProduct(seller);
    if (isSold) await server.collections.products.doc(id).update({ salesCount: 1 });
    await launchProductList(seller);
    await pressControl('More actions');
    return seller;
  }

  test('hides a product', async () => {
    const seller = await launchMenu();

    await pressControl('Hide');

    await expectStoredProduct(seller, { status: 'hidden' });
  });

  test('opens the copy of a duplicated product', async () => {
    await launchMenu();

    await pressControl('Duplicate');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(/Spring Etudes/);
  });

  test('deletes a product after a confirmation', async () => {
    await launchMenu();
    await pressControl('Delete');

    await pressControl('Delete product');

    expect(await screen.findByText('Nothing for sale yet')).toBeOnTheScreen();
  });

  test('explains why a sold product cannot be deleted', async () => {
    await launchMenu({ isSold: true });

    expect(screen.getByRole('button', { name: /has been sold can't be deleted/ })).toBeDisabled();
  });

  test('deletes a draft that was never sent, without a connection', async () => {
    await saveDraftOffline();
    await pressControl('More actions');
    await pressControl('Delete');

    await pressControl('Delete product');

    expect(await screen.findByText('Nothing for sale yet')).toBeOnTheScreen();
  });
});
