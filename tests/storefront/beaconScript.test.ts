import { createHash } from 'node:crypto';

import { createTestStorefront } from './createTestStorefront';

let storefront: Awaited<ReturnType<typeof createTestStorefront>>;

function listScripts(html: string): string[] {
  return [...html.matchAll(/<script[^>]*>(.*?)<\/script>/gs)].map(([, script = '']) => script);
}

beforeAll(async () => {
  storefront = await createTestStorefront();
});

describe.each([
  ['the creator’s page', () => '/mira'],
  ['a product page', () => `/mira/p/${storefront.product.id}`],
])('%s', (_name, getPath) => {
  test('has one script of at most 1 KB', async () => {
    const scripts = listScripts((await storefront.client.get(getPath())).html);

    expect(scripts).toHaveLength(1);
    expect(Buffer.byteLength(scripts[0]!)).toBeLessThanOrEqual(1_000);
  });

  test('allows only that script, by its hash', async () => {
    const { html, headers } = await storefront.client.get(getPath());

    const hash = createHash('sha256').update(listScripts(html)[0]!).digest('base64');
    expect(headers.get('content-security-policy')).toContain(`; script-src 'sha256-${hash}';`);
  });
});

test.each(['/', '/-/sign-in', '/mira/seller'])('%s allows no script', async (path) => {
  const { headers } = await storefront.client.get(path);

  expect(headers.get('content-security-policy')).not.toContain('script-src');
});
