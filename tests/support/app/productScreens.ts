import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import type { Product } from '@/domain/product';

import { createTestPhone, type TestPhone } from './createTestPhone';
import { pressControl } from './interactions';
import { server } from './nodeBridge';

type Seller = Awaited<ReturnType<typeof server.createSeller>>;
type SellerOverrides = Parameters<typeof server.createSeller>[0];
type ProductOverrides = Parameters<typeof server.createProduct>[1];

const sellerIds: string[] = [];

// Products left in review would push those of later tests off the queue's first page.
afterEach(async () => {
  const products = await Promise.all(sellerIds.splice(0).map(listStoredProducts));
  await Promise.all(products.flat().map(({ id }) => server.collections.products.doc(id).delete()));
});

async function listStoredProducts(ownerId: string): Promise<Product[]> {
  const { docs } = await server.collections.products.where('ownerId', '==', ownerId).get();
  return docs.map((snapshot) => snapshot.data());
}

export async function createSeller(overrides?: SellerOverrides) {
  const seller = await server.createSeller(overrides);
  sellerIds.push(seller.userId);
  return seller;
}

/** Creates a product with a unique title on the first page of the review queue. */
export async function createPendingProduct(seller: Seller, submittedAtMs = 0): Promise<Product> {
  const title = `Etudes ${randomUUID().slice(0, 8)}`;
  const product = await server.createProduct(seller, { title, status: 'in_review' });
  await server.moveToReviewQueueFront(product.id, submittedAtMs);
  return product;
}

export async function launchProductList(seller: Seller): Promise<TestPhone> {
  const phone = createTestPhone();
  await phone.launchApp({ user: seller, url: '/products' });
  return phone;
}

/** Opens the details step of a new product. `typeName` is its label in the type picker. */
export async function launchNewProductForm(typeName = 'PDF', overrides?: SellerOverrides) {
  const seller = await createSeller(overrides);
  const phone = await launchProductList(seller);
  await pressControl('Create product');
  await pressControl(new RegExp(`^${typeName}$`));
  await screen.findByLabelText('Title');
  return { seller, phone };
}

export async function launchProductForm(overrides: ProductOverrides) {
  const seller = await createSeller();
  const product = await server.createProduct(seller, overrides);
  const phone = await launchProductList(seller);
  await pressControl(new RegExp(product.title));
  await screen.findByLabelText('Title');
  return { seller, product, phone };
}

export function findProductRow(title: string) {
  return screen.findByRole('button', { name: new RegExp(title) });
}

export async function pickPdf({ filePicker }: TestPhone, fileName = 'score.pdf'): Promise<void> {
  filePicker.queueFiles({ fileName, content: server.PDF_CONTENT });
  await pressControl('Add a file');
}

/** Waits until the seller's only product matches `expected`. */
export async function expectStoredProduct({ userId }: Seller, expected: object): Promise<void> {
  await waitFor(async () => expect(await listStoredProducts(userId)).toMatchObject([expected]));
}
