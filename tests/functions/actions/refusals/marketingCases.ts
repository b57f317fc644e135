import type { discountActions } from '@/domain/actions/discountActions';
import type { insightActions } from '@/domain/actions/insightActions';
import type { promotionActions } from '@/domain/actions/promotionActions';
import type { ServerContext } from '@/functions/src/context';
import { saveDiscount } from '@/tests/support/server/discountFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { addAdCredit, startPromotion } from '@/tests/support/server/promotionFactories';

import type { ActionCases } from './ActionCase';
import type { Parties } from './createParties';

type Name =
  keyof typeof discountActions | keyof typeof insightActions | keyof typeof promotionActions;

export async function createMarketingCases(
  context: ServerContext,
  { seller, stranger, notSeller }: Parties,
): Promise<ActionCases<Name>> {
  await addAdCredit(context, seller, 100_000);
  await addAdCredit(context, stranger, 100_000);
  const product = await createProduct(context, seller, { type: 'membership' });
  const promotedProduct = await createProduct(context, seller, { type: 'membership' });
  const promotionId = await startPromotion(context, promotedProduct);
  const discountId = await saveDiscount(context, seller);
  const deletedDiscountId = await saveDiscount(context, seller, { code: 'WINTER' });
  const asSeller = { caller: seller, wrongUsers: notSeller };

  return {
    saveDiscount: {
      ...asSeller,
      input: {
        discountId,
        draft: {
          code: 'SPRING30',
          kind: 'percent',
          value: 30,
          productId: product.id,
          lastDate: '2099-12-31',
          maxUseCount: 10,
        },
      },
    },
    setDiscountPaused: { ...asSeller, input: { discountId, isPaused: true } },
    deleteDiscount: { ...asSeller, input: { discountId: deletedDiscountId } },
    startPromotion: {
      ...asSeller,
      input: { promotionId: 'promotion', productId: product.id, dayCount: 7 },
    },
    stopPromotion: { ...asSeller, input: { promotionId } },
    getPromotionResults: { ...asSeller, input: { promotionId } },
    getSalesOverview: { caller: seller, input: {} },
    getInsights: { caller: seller, input: { dayCount: 7 } },
    getBlockTaps: { caller: seller, input: {} },
  };
}
