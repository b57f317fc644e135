import { randomUUID } from 'node:crypto';

import type * as z from 'zod';

import type { PostDraft } from '@/domain/post';
import type { Product, ProductStatus, ProductType } from '@/domain/product';
import { type ProductDraft, productDraftSchema } from '@/domain/productDraft';
import type { SlotDraft } from '@/domain/slot';
import type { Caller } from '@/functions/src/actions/runAction';
import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';

import { callAction } from './callAction';
import { EPUB_CONTENT, uploadFile, uploadVideo } from './uploadFactories';
import { createStaff } from './userFactories';

const MILLISECONDS_PER_HOUR = 60 * 60_000;

export type DraftOverrides = Partial<z.input<typeof productDraftSchema>>;
type ProductIdentity = Pick<Product, 'id' | 'ownerId'>;

const draftsByType: Partial<Record<ProductType, DraftOverrides>> = {
  booking: { meetingDetails: 'https://meet.example.com/mira' },
  commission: {
    questions: [
      { id: 'song', prompt: 'Which song?', required: true },
      { id: 'notes', prompt: 'Anything else?', required: false },
    ],
  },
};

/** Returns a draft that lacks only its assets and slots. */
export function createDraft(overrides: DraftOverrides = {}): ProductDraft {
  return productDraftSchema.parse({
    type: 'pdf',
    title: 'Spring Etudes',
    descriptionHtml: '<p>Twelve short pieces for piano.</p>',
    priceKrw: 20_000,
    coverKey: null,
    assets: [],
    ...draftsByType[overrides.type ?? 'pdf'],
    ...overrides,
  });
}

/** The slot starts `hoursAhead` hours after the next full hour of the context's clock. */
export function createSlotDraft(
  { clock }: ServerContext,
  { hoursAhead = 48, ...overrides }: Partial<SlotDraft> & { hoursAhead?: number } = {},
): SlotDraft {
  const nextHour = Math.ceil(clock.getCurrentTime().getTime() / MILLISECONDS_PER_HOUR);
  // A screen test's `Date` is from another realm, and would fail the schema's `instanceof`.
  const startsAt = new Date(overrides.startsAt ?? (nextHour + hoursAhead) * MILLISECONDS_PER_HOUR);
  return { minutes: 60, capacity: 1, ...overrides, startsAt };
}
export type SlotOverrides = Parameters<typeof createSlotDraft>[1];

export async function getProduct({ firestore }: ServerContext, productId: string) {
  return (await getCollections(firestore).products.doc(productId).get()).data()!;
}

export function getOwner({ ownerId }: ProductIdentity): Caller {
  return { userId: ownerId, isStaff: false };
}

/** Saves `changes` as the product's owner, and returns the stored product. */
export async function editProduct(
  context: ServerContext,
  product: ProductIdentity,
  changes: DraftOverrides,
): Promise<Product> {
  const draft = createDraft({ ...(await getProduct(context, product.id)), ...changes });
  await callAction(context, getOwner(product), 'saveProduct', { productId: product.id, draft });
  return getProduct(context, product.id);
}

/** Adds a slot for each entry of `slots`, an hour apart by default, and returns their ids. */
export async function addSlots(
  context: ServerContext,
  product: ProductIdentity,
  slots: SlotOverrides[],
): Promise<string[]> {
  const changes = Object.fromEntries(
    slots.map((overrides, index) => [
      randomUUID(),
      createSlotDraft(context, { hoursAhead: 48 + index, ...overrides }),
    ]),
  );
  await callAction(context, getOwner(product), 'changeSlots', { productId: product.id, changes });
  return Object.keys(changes);
}

/** Creates a post, or edits the one with `postId`, and returns its id. */
export async function savePost(
  context: ServerContext,
  product: ProductIdentity,
  { postId = randomUUID(), ...overrides }: Partial<PostDraft> & { postId?: string } = {},
): Promise<string> {
  const draft = { title: 'Welcome', bodyHtml: '<p>Hello.</p>', attachments: [], ...overrides };
  await callAction(context, getOwner(product), 'savePost', {
    productId: product.id,
    postId,
    draft,
  });
  return postId;
}

/** Approves the current revision as a new staff member, or with `reason` rejects it. */
export async function reviewProduct(context: ServerContext, productId: string, reason?: string) {
  const [staff, { revision }] = await Promise.all([
    createStaff(context),
    getProduct(context, productId),
  ]);
  if (reason) await callAction(context, staff, 'rejectProduct', { productId, revision, reason });
  else await callAction(context, staff, 'approveProduct', { productId, revision });
}

async function uploadAssets(context: ServerContext, seller: Caller, type: ProductType) {
  switch (type) {
    case 'lecture':
      return [{ ...(await uploadVideo(context, seller)), title: 'First steps', durationSec: 754 }];
    case 'ebook':
      return [await uploadFile(context, seller, { fileName: 'book.epub', content: EPUB_CONTENT })];
    case 'pdf':
    case 'sheet_music':
      return [await uploadFile(context, seller)];
    case 'membership':
    case 'booking':
    case 'commission':
      return [];
  }
}

/**
 * Takes a complete product through the actions that lead to `status`. By default it is a PDF. A
 * type with assets gets one, and a booking gets one slot of capacity 1 in two days.
 */
export async function createProduct(
  context: ServerContext,
  seller: Caller,
  {
    status = 'approved',
    slots = [{}],
    ...overrides
  }: DraftOverrides & { status?: ProductStatus; slots?: SlotOverrides[] } = {},
): Promise<Product> {
  const productId = randomUUID();
  const assets = overrides.assets ?? (await uploadAssets(context, seller, overrides.type ?? 'pdf'));
  const draft = createDraft({ ...overrides, assets });

  await callAction(context, seller, 'saveProduct', { productId, draft });
  if (draft.type === 'booking') {
    await addSlots(context, { id: productId, ownerId: seller.userId }, slots);
  }
  if (status !== 'draft') await callAction(context, seller, 'submitProduct', { productId });
  if (status === 'rejected') await reviewProduct(context, productId, 'Missing file');
  if (status === 'approved' || status === 'hidden') await reviewProduct(context, productId);
  if (status === 'hidden') {
    await callAction(context, seller, 'setProductVisibility', { productId, isVisible: false });
  }
  return getProduct(context, productId);
}
