import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { userSchema } from '@/domain/account';
import { timestampSchema } from '@/domain/documents';
import { notificationSchema } from '@/domain/notification';
import { entitlementSchema, orderSchema } from '@/domain/order';
import { blockSchema, pageSchema, publishedPageSchema } from '@/domain/page';
import { planSchema } from '@/domain/plan';
import { productSchema, publishedProductSchema } from '@/domain/product';

import { getParsedCollection } from './getParsedCollection';

const handleClaimSchema = z.object({ ownerId: z.string(), createdAt: timestampSchema });

/** The collections that several features share. A feature declares its private ones itself. */
export function getCollections(firestore: Firestore) {
  return {
    users: getParsedCollection(firestore, 'users', userSchema),
    handles: getParsedCollection(firestore, 'handles', handleClaimSchema),
    pages: getParsedCollection(firestore, 'pages', pageSchema),
    publishedPages: getParsedCollection(firestore, 'publishedPages', publishedPageSchema),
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
