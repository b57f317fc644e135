import { doc, getDocFromServer } from 'firebase/firestore';

import { type Actor, listAllowedActors } from '../support/rulesEnvironment';

export function defineDocumentReadTests(): void {
  test.each<[string, Actor[]]>([
    ['users/seller', ['seller']],
    ['pages/seller', ['seller']],
    ['plans/seller', ['seller']],
    ['products/etudes', ['seller', 'staff']],
    ['publishedProducts/etudes', ['seller', 'buyer', 'staff']],
    ['pages/seller/blocks/shop', ['seller']],
    ['publishedProducts/lesson', ['seller', 'staff']],
    ['products/club/posts/welcome', ['seller', 'buyer', 'expiredMember', 'staff']],
    ['products/club/postBodies/welcome', ['seller', 'buyer', 'staff']],
    ['sellerDetails/seller', ['seller', 'staff']],
    ['orders/sale', ['seller', 'staff']],
    ['adCreditBalances/seller', ['seller']],
    ['notificationPrefs/seller', ['seller']],
    ['inquiries/buyer_seller_etudes', ['seller', 'buyer']],
    ['inquiries/buyer_seller_unopened', ['seller', 'buyer']],
    ['inquiries/buyer_seller_stranger', ['seller', 'buyer']],
    ['userBlocks/buyer_seller', ['seller', 'buyer']],
    ['reports/spam', ['staff']],
    ['reportEvidence/spam', ['staff']],
    ['takedowns/etudes', ['staff']],
    ['entitlements/buyer_etudes', ['buyer']],
  ])('%s is readable only by %j', async (path, expectedActors) => {
    const actors = await listAllowedActors((client) => getDocFromServer(doc(client, path)));

    expect(actors).toEqual(expectedActors);
  });

  test.each(['pages/buyer', 'plans/buyer', 'entitlements/buyer_sonata'])(
    'only the owner learns that %s is absent',
    async (path) => {
      const actors = await listAllowedActors((client) => getDocFromServer(doc(client, path)));

      expect(actors).toEqual(['buyer']);
    },
  );

  test.each(['handles/mira', 'handles/unclaimed', 'products/unsaved/postBodies/first'])(
    '%s is readable when signed in',
    async (path) => {
      const actors = await listAllowedActors((client) => getDocFromServer(doc(client, path)));

      expect(actors).toEqual([
        'seller',
        'buyer',
        'expiredMember',
        'stranger',
        'staff',
        'staffWithoutClaim',
        'revokedStaff',
        'deletedUser',
      ]);
    },
  );

  test.each([
    'publishedPages/mira',
    'checkouts/sale',
    'pushTokenLocks/token',
    'billingKeyDeletions/sale',
    'productInsertionLocks/seller',
    'jobs/cleanUpUploads',
    'briefDrafts/portrait',
    'memberships/buyer_club',
    'rateLimits/counter',
    'trafficShards/seller_2027-01-10_0',
    'dayRollups/seller_2027-01-10',
    'salesRollups/seller',
    'promotionShards/etudes_0',
    'purchaseReservations/buyer_etudes',
    'payouts/january',
    'jobs/featuredRotation',
    'reports/aboutStaff',
    'reportEvidence/aboutStaff',
    'stampedCopies/sale',
    'accountDeletions/deletedUser',
    'replacedSubscriptions/basic',
    'purchaseAcknowledgements/pack',
    'packChecks/pack',
    'staffRevocations/revokedStaff',
    'postAnnouncements/welcome',
    'uploads/seller:score',
  ])('nobody reads %s', async (path) => {
    expect(await listAllowedActors((client) => getDocFromServer(doc(client, path)))).toEqual([]);
  });
}
