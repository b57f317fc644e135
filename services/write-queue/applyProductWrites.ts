import type { Post } from '@/domain/post';
import type { Product, ProductStatus } from '@/domain/product';
import { toProductContent } from '@/domain/productDraft';
import { isProductRevised, NEW_PRODUCT_STATE, transitionProduct } from '@/domain/productStatus';
import type { Slot } from '@/domain/slot';

import type { PagedList } from '../LiveSource';
import type { PostWrite, ProductWrite, SlotWrite } from './queuedWrites';

/** `product` is `null` for a write that creates it, which uses `creation`. */
export function applyProductWrite(
  product: Product | null,
  { productId, draft }: ProductWrite,
  creation: Pick<Product, 'ownerId' | 'createdAt'>,
): Product {
  const content = toProductContent(draft);

  if (!product) {
    const serverFields = { revision: 1, sellerHandle: null, salesCount: 0, submittedAt: null };
    return { id: productId, ...content, ...creation, ...NEW_PRODUCT_STATE, ...serverFields };
  }
  if (!isProductRevised(product, content)) return { ...product, ...content };
  const state = transitionProduct(product, { type: 'revise' });
  return { ...product, ...content, ...state, revision: product.revision + 1 };
}

/** Adds, replaces or removes `product` in the newest-first list of the products with `status`. */
export function mergeProductIntoList(
  list: PagedList<Product>,
  status: ProductStatus | null,
  product: Product,
): PagedList<Product> {
  const otherItems = list.items.filter(({ id }) => id !== product.id);
  if (status !== null && product.status !== status) return { ...list, items: otherItems };
  const items = [product, ...otherItems].sort(
    (first, second) => second.createdAt.getTime() - first.createdAt.getTime(),
  );
  return { ...list, items };
}

/** `slots` are those of the write's product, and are returned earliest first. */
export function applySlotWrite(
  slots: Slot[],
  { productId, changes }: SlotWrite,
  ownerId: string,
): Slot[] {
  const slotsById = new Map(slots.map((slot) => [slot.id, slot]));
  for (const [id, draft] of Object.entries(changes)) {
    const booked = slotsById.get(id)?.booked ?? 0;
    if (draft) slotsById.set(id, { ...draft, id, productId, ownerId, booked });
    else slotsById.delete(id);
  }
  return [...slotsById.values()].sort(
    (first, second) => first.startsAt.getTime() - second.startsAt.getTime(),
  );
}

/** `list` holds the posts of the write's product, newest first. */
export function applyPostWrite(
  list: PagedList<Post>,
  write: PostWrite,
  ownerId: string,
): PagedList<Post> {
  const { postId: id, productId } = write;
  if (write.type === 'deletePost')
    return { ...list, items: list.items.filter((post) => post.id !== id) };

  const content = { title: write.draft.title, attachmentCount: write.draft.attachments.length };
  const items = list.items.some((post) => post.id === id)
    ? list.items.map((post) => (post.id === id ? { ...post, ...content } : post))
    : [{ id, productId, ownerId, publishedAt: new Date(), ...content }, ...list.items];
  return { ...list, items };
}
