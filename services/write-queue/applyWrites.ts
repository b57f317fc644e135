// Each function returns server data as it will be after one write. Other writes change nothing.
import type { User } from '@/domain/account';
import type { UserNotification } from '@/domain/notification';
import type { Block, Page } from '@/domain/page';
import type { Asset, Product, ProductStatus } from '@/domain/product';
import { isProductRevised, NEW_PRODUCT_STATE, transitionProduct } from '@/domain/productStatus';

import type { PagedList } from '../LiveSource';
import type { ProductWrite, QueuedWrite } from './queuedWrites';

export function applyUserWrite(user: User | null, write: QueuedWrite): User | null {
  return user && write.type === 'updateUser' ? { ...user, ...write.changes } : user;
}

export function applyPageWrite(page: Page | null, write: QueuedWrite): Page | null {
  return page && write.type === 'updatePage' ? { ...page, ...write.changes } : page;
}

export function applyBlockWrite(blocks: Block[], write: QueuedWrite): Block[] {
  if (write.type === 'deleteBlock') return blocks.filter(({ id }) => id !== write.blockId);
  if (write.type !== 'saveBlock') return blocks;
  return [...blocks.filter(({ id }) => id !== write.block.id), write.block].sort(
    // Firestore also breaks ties by document id.
    (first, second) => first.position - second.position || (first.id < second.id ? -1 : 1),
  );
}

export function applyNotificationWrite(unread: UserNotification[], write: QueuedWrite) {
  if (write.type !== 'markNotificationsRead') return unread;
  return unread.filter(({ id }) => !write.notificationIds.includes(id));
}

/** `product` is `null` for a write that creates it, which uses `creation`. */
export function applyProductWrite(
  product: Product | null,
  { productId, draft }: ProductWrite,
  creation: Pick<Product, 'ownerId' | 'createdAt'>,
): Product {
  const assets = draft.assets.map((file, position): Asset => {
    const id = file.storageKey.slice(file.storageKey.lastIndexOf('/') + 1);
    return { ...file, id, kind: 'file', position };
  });
  const content = { ...draft, assets, assetKeys: assets.map(({ storageKey }) => storageKey) };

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
