import { readReleaseConfig } from '@/functions/src/readReleaseConfig';

const environment = {
  S3_BUCKET_URL: 'https://objects.example.com/madang/',
  S3_REGION: 'ap-northeast-2',
  S3_ACCESS_KEY_ID: 'access-key',
  S3_SECRET_ACCESS_KEY: 'secret-key',
  APNS_ENVIRONMENT: 'sandbox',
  APNS_TEAM_ID: 'TEAM123456',
  APNS_KEY_ID: 'KEY1234567',
  APNS_BUNDLE_ID: 'com.example.madang',
  APNS_PRIVATE_KEY: '-----BEGIN PRIVATE KEY-----',
};

test('a complete environment yields the addresses of both services', () => {
  expect(readReleaseConfig(environment)).toMatchObject({
    s3: { bucketUrl: 'https://objects.example.com/madang' },
    apns: { origin: 'https://api.sandbox.push.apple.com' },
  });
});

test.each(Object.keys(environment))('the error for an empty %s names it', (name) => {
  expect(() => readReleaseConfig({ ...environment, [name]: '' })).toThrow(name);
});

test('a bucket without TLS is refused', () => {
  const S3_BUCKET_URL = 'http://objects.example.com/madang';

  expect(() => readReleaseConfig({ ...environment, S3_BUCKET_URL })).toThrow('S3_BUCKET_URL');
});
