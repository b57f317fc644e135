import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';

import { initialDocuments } from '../support/documents';
import { listAllowedActors } from '../support/rulesEnvironment';

export function defineServerOnlyWriteTests(): void {
  test.each<[string, object]>([
    ['users/seller', { roles: ['staff'] }],
    ['plans/seller', { tier: 'premium' }],
    ['handles/mira', { ownerId: 'stranger' }],
    ['products/etudes', { status: 'approved' }],
    ['products/etudes', { title: 'Etudes' }],
    ['products/etudes', { salesCount: 100 }],
    ['products/lesson/slots/monday', { booked: 0 }],
    ['products/club/posts/welcome', { title: 'Hello' }],
    ['products/club/postBodies/welcome', { bodyHtml: '<script></script>' }],
    ['sellerDetails/seller', { payoutAccount: {} }],
    ['memberships/buyer_club', { priceKrw: 1_000 }],
    ['handles/mira', { releasesAt: null }],
    ['publishedProducts/etudes', { priceKrw: 1_000 }],
    ['publishedPages/mira', { title: 'Mira' }],
    ['orders/sale', { status: 'refunded' }],
    ['orders/sale', { commissionKrw: 0 }],
    ['entitlements/buyer_etudes', { activeUntil: null }],
    ['adCreditLedger/topup', { deltaKrw: 1_000_000 }],
    ['settlements/january', { netKrw: 1_000_000 }],
    ['settlementEntries/sale', { netKrw: 1_000_000 }],
    ['adCreditBalances/seller', { balanceKrw: 1_000_000 }],
    ['settlements/january', { status: 'paid' }],
    ['inquiries/buyer_seller_etudes', { unreadForSeller: 0 }],
    ['inquiries/buyer_seller_etudes/messages/first', { text: 'Edited' }],
    ['userBlocks/buyer_seller', { blockerIds: [] }],
    ['discounts/spring', { useCount: 0 }],
    ['promotions/etudes', { endsAt: new Date('2999-01-01') }],
    ['reports/spam', { status: 'dismissed' }],
    ['pages/seller', { takedownReason: null }],
    ['checkouts/sale', { status: 'paid' }],
    ['uploads/seller:score', { status: 'complete' }],
  ])('nobody updates %s with %j', async (path, fields) => {
    expect(await listAllowedActors((client) => updateDoc(doc(client, path), fields))).toEqual([]);
  });

  test.each<[string, object]>([
    ['plans/buyer', { userId: 'buyer', tier: 'premium' }],
    ['handles/jun', { ownerId: 'buyer' }],
    ['pages/buyer', { ...initialDocuments['pages/seller'], id: 'buyer', ownerId: 'buyer' }],
    ['products/sonata', { ownerId: 'seller', status: 'draft' }],
    ['products/lesson/slots/tuesday', { capacity: 1, booked: 0 }],
    ['products/club/posts/forged', { title: 'Hello' }],
    ['sellerDetails/buyer', initialDocuments['sellerDetails/seller']],
    ['orders/forged', initialDocuments['orders/sale']],
    ['entitlements/stranger_etudes', { buyerId: 'stranger', productId: 'etudes' }],
    ['notifications/forged', initialDocuments['notifications/sale']],
    ['adCreditLedger/forged', initialDocuments['adCreditLedger/topup']],
    ['settlements/forged', initialDocuments['settlements/january']],
    ['purchaseReservations/stranger_etudes', { checkoutId: 'forged' }],
    ['productInsertionLocks/seller', {}],
    ['jobs/cleanUpUploads', {}],
    ['briefDrafts/forged', { answers: [] }],
    ['pushTokenLocks/token', {}],
    ['billingKeyDeletions/forged', { billingKey: 'key' }],
    ['adCreditBalances/buyer', { balanceKrw: 10_000 }],
    ['settlementEntries/forged', initialDocuments['settlementEntries/sale']],
    ['payouts/forged', initialDocuments['payouts/january']],
    ['inquiries/buyer_seller_club', initialDocuments['inquiries/buyer_seller_etudes']],
    ['inquiries/buyer_seller_etudes/messages/forged', { senderId: 'buyer', text: 'Hello' }],
    ['reports/forged', initialDocuments['reports/spam']],
    ['takedowns/forged', initialDocuments['takedowns/etudes']],
    ['discounts/forged', initialDocuments['discounts/spring']],
    ['accountDeletions/buyer', {}],
    ['jobs/featuredRotation', {}],
    ['stampedCopies/forged', {}],
    ['replacedSubscriptions/forged', {}],
    ['purchaseAcknowledgements/forged', {}],
    ['packChecks/forged', {}],
    ['postAnnouncements/forged', {}],
    ['promotions/forged', initialDocuments['promotions/etudes']],
    ['staffRevocations/staff', {}],
    ['rateLimits/forged', { count: 0 }],
    ['trafficShards/seller_2027-01-10_0', { ownerId: 'seller', visitCount: 1 }],
    ['dayRollups/seller_2027-01-10', { ownerId: 'seller' }],
    ['salesRollups/seller', { days: {} }],
    ['promotionShards/forged_0', { ownerId: 'seller', viewCount: 1 }],
  ])('nobody creates %s', async (path, data) => {
    expect(await listAllowedActors((client) => setDoc(doc(client, path), data))).toEqual([]);
  });

  test.each(Object.keys(initialDocuments))('nobody deletes %s on its own', async (path) => {
    expect(await listAllowedActors((client) => deleteDoc(doc(client, path)))).toEqual([]);
  });
}
