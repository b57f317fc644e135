import { getSeoulIsoDate } from '@/domain/dates';
import type { DiscountDraft } from '@/domain/discountInputs';
import type { ServerContext } from '@/functions/src/context';

import { accounts } from './accounts';
import { miraProducts } from './miraProducts';
import { backdateContext, getTimeInDays, runActionAs } from './seedContext';

const NO_RESTRICTIONS = { productId: null, lastDate: null, maxUseCount: null };

const discounts: [daysAgo: number, draft: DiscountDraft][] = [
  [
    60,
    {
      ...NO_RESTRICTIONS,
      code: 'RECITAL',
      kind: 'percent',
      value: 30,
      lastDate: getSeoulIsoDate(getTimeInDays(-45)),
    },
  ],
  [
    30,
    {
      code: 'JAZZ5000',
      kind: 'amount',
      value: 5_000,
      productId: miraProducts.jazzPiano.productId,
      lastDate: getSeoulIsoDate(getTimeInDays(14)),
      maxUseCount: 10,
    },
  ],
  [20, { ...NO_RESTRICTIONS, code: 'WELCOME20', kind: 'percent', value: 20 }],
];

/** Must precede the purchases that use the codes. */
export async function seedDiscounts(context: ServerContext): Promise<void> {
  for (const [daysAgo, draft] of discounts) {
    await runActionAs(backdateContext(context, daysAgo), accounts.mira, 'saveDiscount', {
      discountId: draft.code.toLowerCase(),
      draft,
    });
  }
}
