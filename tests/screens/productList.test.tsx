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
