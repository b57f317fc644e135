import { type ProductType, productTypeSchema } from '@/domain/product';
import type { ServerContext } from '@/functions/src/context';
import { saveDiscount } from '@/tests/support/server/discountFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { listSlots } from '@/tests/support/server/storedDocuments';
import { createSeller, createUser } from '@/tests/support/server/userFactories';

const SELLER_TIERS = ['free', 'free', 'free', 'basic', 'basic', 'premium'] as const;
const PURCHASES_PER_BUYER = 10;
/** Each seller has one slot and one use of her code per this many purchases, so both run out. */
const PURCHASES_PER_SLOT = 200;
const PURCHASES_PER_DISCOUNT_USE = 50;
const SLOT_CAPACITY = 2;
export const DISCOUNT_CODE = 'LIMITED';

export type Catalog = Awaited<ReturnType<typeof createCatalog>>;

/** Six sellers with a product of every type and a limited code, and buyers for `purchaseCount`. */
export async function createCatalog(context: ServerContext, purchaseCount: number) {
  const maxUseCount = Math.ceil(purchaseCount / PURCHASES_PER_DISCOUNT_USE);
  const slots = Array.from({ length: Math.ceil(purchaseCount / PURCHASES_PER_SLOT) }, () => ({
    capacity: SLOT_CAPACITY,
  }));
  const products: { id: string; ownerId: string; type: ProductType; slotIds: string[] }[] = [];

  const sellers = await Promise.all(
    SELLER_TIERS.map(async (tier) => {
      const seller = await createSeller(context, { tier });
      await saveDiscount(context, seller, { code: DISCOUNT_CODE, value: 33, maxUseCount });
      for (const [index, type] of productTypeSchema.options.entries()) {
        // The commission of each price needs rounding.
        const priceKrw = 4_999 + index * 3_337;
        const { id, ownerId } = await createProduct(context, seller, { type, priceKrw, slots });
        const slotIds = (await listSlots(context, id)).map((slot) => slot.id);
        products.push({ id, ownerId, type, slotIds });
      }
      return seller;
    }),
  );
  const buyers = await Promise.all(
    Array.from({ length: Math.ceil(purchaseCount / PURCHASES_PER_BUYER) }, () =>
      createUser(context),
    ),
  );
  return { sellers, buyers, products };
}
