import { getFakesUrl, LOOPBACK_HOST } from '@/dev/addresses';
import type { BillingKeyStatus } from '@/dev/fakes/payment/protocol';
import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { setBillingKeyStatus } from '@/dev/fakes/payment/setBillingKeyStatus';
import { getEntitlementId } from '@/domain/order';
import { getCollections } from '@/functions/src/firestore/collections';
import { renewMemberships } from '@/functions/src/memberships/renewMemberships';
import { callAction } from '@/tests/support/server/callAction';

import { createSale } from '../checkout/createSale';
import { trackCaptures } from '../checkout/trackCaptures';

/** 00:30 in Korea, when the date in UTC is the day before. */
export function createTime(isoDate: string): Date {
  return new Date(`${isoDate}T00:30:00+09:00`);
}

/** A buyer who joined a membership at ₩20,000 on 31 January 2027. */
export async function createMember() {
  const sale = await createSale({ type: 'membership', title: 'Club' });
  const { context, buyer, product } = sale;
  const { clock, firestore, paymentGateway } = context;
  const { entitlements, notifications } = getCollections(firestore);
  const entitlementReference = entitlements.doc(getEntitlementId(buyer.userId, product.id));

  const capturedAmounts = trackCaptures(context);

  clock.setCurrentTime(createTime('2027-01-31'));
  const orderId = await purchaseProduct(context, sale.request);
  const billingKey = await paymentGateway.getBillingKey(orderId);

  return {
    ...sale,
    orderId,
    billingKey,
    entitlementReference,
    /** What the gateway has captured, by checkout id. */
    capturedAmounts,
    getEntitlement: async () => (await entitlementReference.get()).data(),
    setKeyStatus: (status: BillingKeyStatus) =>
      setBillingKeyStatus(getFakesUrl(LOOPBACK_HOST), billingKey, status),
    cancelMembership: () =>
      callAction(context, buyer, 'cancelMembership', { productId: product.id }),
    runJobOn: async (...isoDates: string[]) => {
      for (const isoDate of isoDates) {
        clock.setCurrentTime(createTime(isoDate));
        await renewMemberships(context);
      }
    },
    listBuyerNotifications: async () => {
      const { docs } = await notifications.where('recipientId', '==', buyer.userId).get();
      return docs
        .map((snapshot) => snapshot.data())
        .sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime());
    },
  };
}

export type Member = Awaited<ReturnType<typeof createMember>>;
