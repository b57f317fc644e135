import { Hono } from 'hono';

import { createSecretReader } from '@/functions/src/adapters/createSecretReader';
import { createBillingAdapters } from '@/functions/src/adapters/stores/createBillingAdapters';

import { startLocalServer } from './startLocalServer';

describe('createBillingAdapters', () => {
  const APP_STORE_ENVIRONMENT = {
    APP_STORE_ISSUER_ID: 'issuer-id',
    APP_STORE_KEY_ID: 'KEY1234567',
    APP_STORE_BUNDLE_ID: 'app.madang',
  };

  function createAdapters(environment: Record<string, string>) {
    return createBillingAdapters(environment, jest.fn(), { getCurrentTime: () => new Date() });
  }

  test.each([
    [{}, []],
    [{ APP_STORE_KEY_ID: '', GOOGLE_PLAY_PACKAGE_NAME: ' ' }, []],
    [APP_STORE_ENVIRONMENT, ['app-store']],
    [{ GOOGLE_PLAY_PACKAGE_NAME: 'app.madang' }, ['google-play']],
  ])('the environment %j configures the stores %j', (environment, stores) => {
    expect(Object.keys(createAdapters(environment).verifiers)).toEqual(stores);
  });

  test('the error for a partial App Store configuration names the missing variable', () => {
    const environment = { ...APP_STORE_ENVIRONMENT, APP_STORE_KEY_ID: '' };

    expect(() => createAdapters(environment)).toThrow('APP_STORE_KEY_ID');
  });

  test.each([
    ['', []],
    ['first, second,', ['first', 'second']],
  ])('the tester list %j is %j', (BILLING_TESTER_USER_IDS, testerUserIds) => {
    expect(createAdapters({ BILLING_TESTER_USER_IDS }).testerUserIds).toEqual(testerUserIds);
  });
});

describe('createSecretReader', () => {
  let server: Awaited<ReturnType<typeof startLocalServer>>;
  let readSecret: (name: string) => Promise<string>;

  beforeEach(async () => {
    server = await startLocalServer(
      new Hono().get('/v1/projects/demo/secrets/STORE_KEY/versions/:version', (c) => {
        if (c.req.header('authorization') !== 'Bearer access-token') return c.body(null, 401);
        if (c.req.param('version') !== 'latest:access') return c.notFound();
        return c.json({ payload: { data: Buffer.from('private key').toString('base64') } });
      }),
    );
    const reader = createSecretReader(`${server.url}/v1/projects/demo`, {
      getAccessToken: () => Promise.resolve({ access_token: 'access-token', expires_in: 3_600 }),
    });
    readSecret = (name) => reader(name, AbortSignal.timeout(10_000));
  });

  afterEach(() => server.stop());

  test('a secret that was read once needs no further request', async () => {
    await readSecret('STORE_KEY');
    server.setOutage('error');

    expect(await readSecret('STORE_KEY')).toBe('private key');
  });

  test('the error for a missing secret names it', async () => {
    await expect(readSecret('OTHER_KEY')).rejects.toThrow('status 404 for secret OTHER_KEY');
  });
});
