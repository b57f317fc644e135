import { LOOPBACK_HOST } from '@/dev/addresses';
import { createDevStorefrontConfig } from '@/dev/functions/createDevStorefrontConfig';
import type { PageProfile } from '@/domain/page';
import { createEmptyTestContext } from '@/tests/support/server/createEmptyTestContext';
import type { TestContext } from '@/tests/support/server/createTestContext';
import { publishProfile } from '@/tests/support/server/pageFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { createSeller } from '@/tests/support/server/userFactories';

import { createBrowserClient } from './createBrowserClient';

export const BASE_URL = 'https://madang.example/shop';

/** The published page `mira`, with one approved product at ₩20,000, in an empty project. */
export async function createTestStorefront(overrides: Partial<TestContext> = {}) {
  const storefront = { ...createDevStorefrontConfig(LOOPBACK_HOST), baseUrl: BASE_URL };
  const context = await createEmptyTestContext({ storefront, ...overrides });
  context.clock.setCurrentTime(new Date('2027-01-10T03:00:00Z'));
  const seller = await createSeller(context, { handle: 'mira' });
  const product = await createProduct(context, seller);

  const publishPage = (profile?: Partial<PageProfile>) => publishProfile(context, seller, profile);
  await publishPage({ title: 'Piano Room' });

  return {
    context,
    seller,
    product,
    publishPage,
    client: createBrowserClient(context),
    checkoutPath: `/-/checkout/${product.id}`,
  };
}
