import { createEmptyTestContext } from '@/tests/support/server/createEmptyTestContext';
import { saveDiscount } from '@/tests/support/server/discountFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { createSeller, createStaff, createUser } from '@/tests/support/server/userFactories';

import { trackCaptures } from '../checkout/trackCaptures';

/** Far enough ahead that the fake store, which follows the system time, renews no plan. */
const START_TIME = new Date('2099-12-01T03:00:00Z');

/** Two sellers with two codes each, and three buyers. The commission of each price needs rounding. */
export async function createMarketplace() {
  const context = await createEmptyTestContext();
  context.clock.setCurrentTime(START_TIME);
  const [staff, firstSeller, secondSeller, ...buyers] = await Promise.all([
    createStaff(context),
    createSeller(context),
    createSeller(context),
    createUser(context),
    createUser(context),
    createUser(context),
  ]);
  const products = [
    await createProduct(context, firstSeller, { type: 'pdf', priceKrw: 1_005 }),
    await createProduct(context, firstSeller, { type: 'membership', priceKrw: 9_950 }),
    await createProduct(context, secondSeller, { type: 'membership', priceKrw: 4_999 }),
    await createProduct(context, secondSeller, { type: 'commission', priceKrw: 123_457 }),
  ];
  for (const seller of [firstSeller, secondSeller]) {
    await saveDiscount(context, seller, { code: 'PERCENT', kind: 'percent', value: 33 });
    await saveDiscount(context, seller, { code: 'AMOUNT', kind: 'amount', value: 4_567 });
  }

  const { paymentGateway } = context;
  const capturedAmounts = trackCaptures(context);

  /** The gateway's captures less its refunds. It reads nothing from Firestore. */
  async function getGatewayBalanceKrw(): Promise<number> {
    let balanceKrw = 0;
    for (const [checkoutId, amountKrw] of capturedAmounts) {
      if ((await paymentGateway.getPaymentStatus(checkoutId)) !== 'refunded')
        balanceKrw += amountKrw;
    }
    return balanceKrw;
  }

  return {
    context,
    staff,
    sellers: [firstSeller, secondSeller],
    buyers,
    products,
    getGatewayBalanceKrw,
  };
}

export type Marketplace = Awaited<ReturnType<typeof createMarketplace>>;
