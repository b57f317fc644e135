import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createSeller, SELLER_DETAILS } from '@/tests/support/server/userFactories';

const context = createTestContext();

test("a change to an individual removes the business's fields", async () => {
  const identity = {
    kind: 'business',
    businessName: 'Piano Room',
    representativeName: 'Mira Kim',
    registrationNumber: '123-45-67890',
    mailOrderNumber: '2026-서울마포-0000',
    address: 'Seoul',
    phoneNumber: '02-000-0000',
    email: 'mira@example.com',
  } as const;
  const seller = await createSeller(context, { sellerDetails: { ...SELLER_DETAILS, identity } });

  await callAction(context, seller, 'saveSellerDetails', SELLER_DETAILS);

  const snapshot = await context.firestore.doc(`sellerDetails/${seller.userId}`).get();
  expect(snapshot.data()).toEqual(SELLER_DETAILS);
});
