import { readStorefrontConfig } from '@/functions/src/storefront/StorefrontConfig';

const environment = {
  STOREFRONT_BASE_URL: 'https://madang.example/shop/',
  STOREFRONT_WEB_API_KEY: 'key',
  STOREFRONT_TRUSTED_PROXY_COUNT: '1',
  APNS_BUNDLE_ID: 'com.example.madang',
  OPERATOR_NAME: 'Madang',
  OPERATOR_EMAIL: 'help@madang.example',
};

test('the base URL keeps its path prefix and loses its trailing slash', () => {
  expect(readStorefrontConfig(environment).baseUrl).toBe('https://madang.example/shop');
});

test('an empty or missing store link is absent', () => {
  const config = readStorefrontConfig({ ...environment, APP_STORE_URL: '' });

  expect(config).toMatchObject({ appStoreUrl: null, playStoreUrl: null });
});

test.each([undefined, '', ' '])('the Services ID %j turns Apple sign-in off', (value) => {
  expect(readStorefrontConfig({ ...environment, APPLE_SERVICES_ID: value }).apple).toBeNull();
});

test("a Services ID is used with Apple's endpoint", () => {
  const config = readStorefrontConfig({ ...environment, APPLE_SERVICES_ID: 'com.example.web' });

  expect(config.apple).toEqual({
    servicesId: 'com.example.web',
    authorizeUrl: 'https://appleid.apple.com/auth/authorize',
  });
});

test('an empty or missing operator detail is absent', () => {
  const variables = { OPERATOR_ADDRESS: ' 마당로 1 ', OPERATOR_PHONE: '' };

  const config = readStorefrontConfig({ ...environment, ...variables });

  expect(config.operatorDetails).toEqual({ address: '마당로 1' });
});

test.each([
  ['STOREFRONT_BASE_URL', 'http://madang.example'],
  ['STOREFRONT_WEB_API_KEY', undefined],
  ['STOREFRONT_TRUSTED_PROXY_COUNT', ''],
  ['OPERATOR_EMAIL', 'help'],
])('the error for %s = %s names the variable', (name, value) => {
  expect(() => readStorefrontConfig({ ...environment, [name]: value })).toThrow(name);
});
