import { readAppConfig } from '@/services/readAppConfig';

const environment = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'madang',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_STOREFRONT_URL: 'https://madang.example/',
  EXPO_PUBLIC_BUGSNAG_API_KEY: '0'.repeat(32),
};

test('the storefront URL loses its trailing slash', () => {
  expect(readAppConfig(environment).storefrontUrl).toBe('https://madang.example');
});

test.each(Object.keys(environment))('the error for a missing %s names it', (name) => {
  expect(() => readAppConfig({ ...environment, [name]: undefined })).toThrow(name);
});

test('a storefront URL without TLS is refused', () => {
  const EXPO_PUBLIC_STOREFRONT_URL = 'http://madang.example';

  expect(() => readAppConfig({ ...environment, EXPO_PUBLIC_STOREFRONT_URL })).toThrow(
    'EXPO_PUBLIC_STOREFRONT_URL',
  );
});
