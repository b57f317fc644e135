import type { OrderStatus } from '@/domain/order';
import type { ProductStatus } from '@/domain/product';

/** Keys of the per-account query cache. They are stored on the device, so they are a format. */
export const queryKeys = {
  user: ['user'],
  staffClaim: ['staff-claim'],
  plan: ['plan'],
  page: ['page'],
  blocks: ['blocks'],
  unreadNotifications: ['notifications', 'unread'],
  productLists: ['products', 'list'],
  productList: (status: ProductStatus | null) => ['products', 'list', status],
  product: (productId: string) => ['products', 'detail', productId],
  productCounts: ['products', 'counts'],
  slots: (productId: string) => ['slots', productId],
  posts: (productId: string) => ['posts', productId],
  postBodies: ['post-bodies'],
  postBody: (postId: string) => ['post-bodies', postId],
  sellerDetails: ['seller-details'],
  privateSellerDetails: (userId: string) => ['private-seller-details', userId],
  readerTextScale: ['reader-text-scale'],
  reviewQueue: ['products', 'review-queue'],
  orderLists: ['orders', 'list'],
  latestOrders: ['orders', 'list', 'latest'],
  orderList: (status: OrderStatus | null) => ['orders', 'list', status],
  order: (orderId: string) => ['orders', 'detail', orderId],
  freeBytes: (downloadCount: number) => ['free-bytes', downloadCount],
  playbackSettings: ['playback-settings'],
  entitlements: ['entitlements'],
  publishedProducts: ['published-products'],
  publishedProduct: (productId: string) => ['published-products', productId],
};
