import { LOOPBACK_HOST } from '@/dev/addresses';
import { createDevStorefrontConfig } from '@/dev/functions/createDevStorefrontConfig';
import type { PageProfile } from '@/domain/page';
import { createStorefrontApp } from '@/functions/src/storefront/createStorefrontApp';
import { createEmptyTestContext } from '@/tests/support/server/createEmptyTestContext';
import type { TestContext } from '@/tests/support/server/createTestContext';
import { publishProfile } from '@/tests/support/server/pageFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { createSeller, type TestUser } from '@/tests/support/server/userFactories';

const ORIGIN = 'https://madang.example';
export const BASE_URL = `${ORIGIN}/shop`;

/** A client that keeps the session cookie, and removes the path prefix as a proxy does. */
export function createClient(context: TestContext) {
  const app = createStorefrontApp(context);
  let cookie = '';

  async function sendRequest(url: string, headers: Record<string, string>, init: RequestInit = {}) {
    const path = url.replace(BASE_URL, '');
    const response = await app.request(path, { ...init, headers: { cookie, ...headers } });
    cookie = response.headers.get('set-cookie')?.split(';')[0] ?? cookie;
    const bytes = Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      headers: response.headers,
      location: response.headers.get('location') ?? '',
      bytes,
      html: bytes.toString(),
    };
  }

  function post(url: string, form: Record<string, string> = {}, headers = {}) {
    const body = new URLSearchParams(form);
    return sendRequest(url, { origin: ORIGIN, ...headers }, { method: 'POST', body });
  }

  return {
    get: (url: string, headers: Record<string, string> = {}) => sendRequest(url, headers),
    post,
    signIn: ({ email, password }: TestUser) => post('/-/sign-in', { email, password }),
  };
}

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
    client: createClient(context),
    checkoutPath: `/-/checkout/${product.id}`,
  };
}
