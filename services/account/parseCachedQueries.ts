import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import * as z from 'zod';

import { userSchema } from '@/domain/account';
import { adCreditBalanceSchema, adCreditEntrySchema } from '@/domain/adCredit';
import { blockSchema } from '@/domain/block';
import { discountSchema } from '@/domain/discount';
import { inquirySchema, messageSchema, userBlockSchema } from '@/domain/inquiry';
import { notificationSchema } from '@/domain/notification';
import { entitlementSchema, orderSchema } from '@/domain/order';
import { pageSchema } from '@/domain/page';
import { planSchema } from '@/domain/plan';
import { postBodySchema, postSchema } from '@/domain/post';
import { productSchema, publishedProductSchema } from '@/domain/product';
import { promotionSchema } from '@/domain/promotion';
import { reportSchema } from '@/domain/report';
import { settlementEntrySchema } from '@/domain/settlement';
import { slotSchema } from '@/domain/slot';
import { takedownSchema } from '@/domain/takedown';
import { notificationSummarySchema, unreadInquirySummarySchema } from '@/domain/unreadSummary';

import { queryKeys } from './queryKeys';

function createListSchema(itemSchema: z.ZodType) {
  return z.object({ items: z.array(itemSchema), hasMore: z.boolean() });
}

/** Returns the part of a key that precedes its id. */
function getKeyPrefix(createKey: (id: string) => QueryKey): QueryKey {
  return createKey('').slice(0, -1);
}

/** Every query that holds documents, by the prefix of its key. */
const DATA_SCHEMAS: [QueryKey, z.ZodType][] = [
  [queryKeys.user, userSchema],
  [queryKeys.plan, planSchema],
  [queryKeys.adCreditBalance, adCreditBalanceSchema],
  [queryKeys.adCreditLedger, createListSchema(adCreditEntrySchema)],
  [queryKeys.discounts, z.array(discountSchema)],
  [queryKeys.promotionList, createListSchema(promotionSchema)],
  [queryKeys.publicProductList, createListSchema(publishedProductSchema)],
  [queryKeys.page, pageSchema],
  [queryKeys.blocks, z.array(blockSchema)],
  [queryKeys.unreadNotifications, z.array(notificationSchema)],
  [queryKeys.notificationSummary, notificationSummarySchema],
  [queryKeys.notificationList, createListSchema(notificationSchema)],
  [queryKeys.productLists, createListSchema(productSchema)],
  [queryKeys.reviewQueue, createListSchema(productSchema)],
  [queryKeys.orderLists, createListSchema(orderSchema)],
  [queryKeys.entitlements, z.array(entitlementSchema)],
  [getKeyPrefix(queryKeys.product), productSchema],
  [queryKeys.publishedProducts, publishedProductSchema],
  [getKeyPrefix(queryKeys.order), orderSchema],
  [getKeyPrefix(queryKeys.slots), z.array(slotSchema)],
  [getKeyPrefix(queryKeys.posts), createListSchema(postSchema)],
  [getKeyPrefix(queryKeys.settlementEntries), createListSchema(settlementEntrySchema)],
  [queryKeys.postBodies, postBodySchema],
  [queryKeys.inquiryLists, createListSchema(inquirySchema)],
  [queryKeys.unreadInquiries('buyer'), unreadInquirySummarySchema],
  [queryKeys.unreadInquiries('seller'), unreadInquirySummarySchema],
  [getKeyPrefix(queryKeys.inquiry), inquirySchema],
  [getKeyPrefix(queryKeys.inquiryOrders), z.array(orderSchema)],
  [getKeyPrefix(queryKeys.messages), createListSchema(messageSchema)],
  [getKeyPrefix(queryKeys.userBlock), userBlockSchema],
  [queryKeys.reportLists, createListSchema(reportSchema)],
  [getKeyPrefix(queryKeys.report), reportSchema],
  [queryKeys.takedownList, createListSchema(takedownSchema)],
];

/**
 * Parses the stored documents as if they came from Firestore, so that those of an earlier release
 * receive the defaults of newer fields. A query that fails is left out, and its listener refills it.
 */
export function parseCachedQueries(client: PersistedClient): PersistedClient {
  const queries = client.clientState.queries.flatMap((query) => {
    const schema = DATA_SCHEMAS.find(([prefix]) => partialMatchKey(query.queryKey, prefix))?.[1];
    if (!schema || query.state.data === null) return query;
    const { success, data } = schema.safeParse(query.state.data);
    return success ? { ...query, state: { ...query.state, data } } : [];
  });
  return { ...client, clientState: { ...client.clientState, queries } };
}
