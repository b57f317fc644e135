import sharp from 'sharp';

import type { StorefrontConfig } from '@/functions/src/storefront/StorefrontConfig';
import { createTestContext } from '@/tests/support/server/createTestContext';

import { createBrowserClient } from './createBrowserClient';
import { BASE_URL } from './createTestStorefront';
import { findLinkUrl, readText } from './readHtml';

function createPlatformClient(overrides: Partial<StorefrontConfig> = {}) {
  const context = createTestContext();
  Object.assign(context.storefront, { baseUrl: BASE_URL }, overrides);
  return createBrowserClient(context);
}

test.each(['en', 'ko'])('the %s home page fits in 14 KB with gzip', async (language) => {
  const headers = { 'accept-language': language, 'accept-encoding': 'gzip' };

  const { bytes } = await createPlatformClient().get('/', headers);

  expect(bytes.length).toBeLessThan(14_000);
});

test('the home page states the commission of each plan', async () => {
  const { html } = await createPlatformClient().get('/');

  expect(readText(html)).toMatch(
    /Free .*10% .*₩18,000 Basic .*7% .*₩18,600 Premium .*0% .*₩20,000/,
  );
});

test('the home page links only to the configured stores', async () => {
  const appStoreUrl = 'https://store.example/madang';

  const { html } = await createPlatformClient({ appStoreUrl }).get('/');

  expect(findLinkUrl(html, 'Get Madang on the App Store')).toBe(appStoreUrl);
  expect(html).not.toContain('Google Play');
});

test('the link preview of the home page names a PNG', async () => {
  const client = createPlatformClient();
  const imageUrl = /property="og:image" content="([^"]+)"/.exec((await client.get('/')).html)![1]!;

  const { bytes } = await client.get(imageUrl);

  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 600 });
});

test.each(['/', '/-/terms', '/-/privacy', '/-/contact'])(
  '%s lists the configured details of the operator and no others',
  async (path) => {
    const operatorDetails = { registrationNumber: '123-45-67890' };

    const { html } = await createPlatformClient({ operatorDetails }).get(path);

    expect(readText(html)).toContain(
      'Business name Madang Business registration number 123-45-67890 Email help@madang.example',
    );
  },
);

test('the contact page dials the phone number without its punctuation', async () => {
  const operatorDetails = { phoneNumber: '+82 (2) 000-0000' };

  const { html } = await createPlatformClient({ operatorDetails }).get('/-/contact');

  expect(html).toContain('href="tel:+8220000000"');
});

test('robots.txt excludes the platform routes except the public ones', async () => {
  const { html } = await createPlatformClient().get('/robots.txt');

  expect(html).toMatch(/^User-agent: \*\n.*Allow: \/shop\/-\/media\/\nDisallow: \/shop\/-\/\n$/s);
});

test('favicon.ico is an image', async () => {
  const { bytes } = await createPlatformClient().get('/favicon.ico');

  expect(await sharp(bytes).metadata()).toMatchObject({ width: 48, height: 48 });
});
