import type { ServerContext } from '@/functions/src/context';
import { createProduct, type SlotOverrides } from '@/tests/support/server/productFactories';
import { createSeller } from '@/tests/support/server/userFactories';

import { creators } from '../seed/creators';
import { miraProducts } from '../seed/miraProducts';
import type { SeedProduct } from '../seed/SeedCreator';
import { uploadDraft } from '../seed/seedProduct';

/** Enough days for a second page of slots. */
const SLOTS: SlotOverrides[] = Array.from({ length: 60 }, (_, index) => ({
  hoursAhead: 48 + Math.floor(index / 6) * 24 + (index % 6),
  minutes: 50,
  capacity: index % 6 === 5 ? 4 : 1,
}));

/** A business with a copy of a seeded product of each type. */
export async function createStorefrontProducts(context: ServerContext) {
  const seller = await createSeller(context, { sellerDetails: creators[0]?.sellerDetails });

  async function copyProduct(product: SeedProduct) {
    const draft = await uploadDraft(context, seller, product);
    return (await createProduct(context, seller, { ...draft, slots: SLOTS })).id;
  }

  const productIds = {
    lecture: await copyProduct(miraProducts.voicings),
    pdf: await copyProduct({ ...miraProducts.jazzPiano, isStampEnabled: true }),
    'sheet-music': await copyProduct(miraProducts.riverEvening),
    ebook: await copyProduct(miraProducts.lateBeginner),
    membership: await copyProduct(miraProducts.practiceClub),
    booking: await copyProduct(miraProducts.privateLesson),
    commission: await copyProduct(miraProducts.arrangement),
  };
  return { seller, productIds };
}
