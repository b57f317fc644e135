import type { Firestore } from 'firebase-admin/firestore';

import { userSchema } from '@/domain/account';
import { blockSchema } from '@/domain/block';
import { handleClaimSchema } from '@/domain/handle';
import { notificationSchema } from '@/domain/notification';
import { entitlementSchema, orderSchema } from '@/domain/order';
import { pageSchema } from '@/domain/page';
import { planSchema } from '@/domain/plan';
import { productSchema, publishedProductSchema } from '@/domain/product';
import { publishedAddressSchema, publishedPageSchema } from '@/domain/publishedPage';

import { getParsedCollection } from './getParsedCollection';

/** The collections that several features share. A feature declares its private ones itself. */
export function getCollections(firestore: Firestore) {
  return {
    users: getParsedCollection(firestore, 'users', userSchema),
    handles: getParsedCollection(firestore, 'handles', handleClaimSchema),
    pages: getParsedCollection(firestore, 'pages', pageSchema),
    publishedPages: getParsedCollection(firestore, 'publishedPages', publishedPageSchema),
    /** The same collection, for a handle that may be a former one. */
    publishedAddresses: getParsedCollection(firestore, 'publishedPages', publishedAddressSchema),
    products: getParsedCollection(firestore, 'products', productSchema),
    publishedProducts: getParsedCollection(firestore, 'publishedProducts', publishedProductSchema),
    plans: getParsedCollection(firestore, 'plans', planSchema),
    orders: getParsedCollection(firestore, 'orders', orderSchema),
    entitlements: getParsedCollection(firestore, 'entitlements', entitlementSchema),
    notifications: getParsedCollection(firestore, 'notifications', notificationSchema),
  };
}

export function getBlockCollection(firestore: Firestore, pageId: string) {
  return getParsedCollection(firestore, `pages/${pageId}/blocks`, blockSchema);
}
