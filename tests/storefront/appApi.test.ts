import { randomUUID } from 'node:crypto';

import { createIdentityToken } from '@/dev/fakes/apple/createIdentityToken';
import { createStorefrontApp } from '@/functions/src/storefront/createStorefrontApp';

import { createAppleStorefront } from './createAppleStorefront';
import { createTestStorefront } from './createTestStorefront';

describe('/-/api', () => {
  test.each([
    ['a password account', true],
    ['the same Apple user', false],
  ])('for the email of %s, isEmailInUse is %s', async (_owner, isEmailInUse) => {
    const { context, seller, user, signIn } = await createAppleStorefront();
    await signIn();
    const email = isEmailInUse ? seller.email : user.email;
    const sub = isEmailInUse ? randomUUID() : user.sub;
    const body = createIdentityToken({ sub, email }, { clientId: 'app', nonce: 'nonce' });

    const response = await createStorefrontApp(context).request('/-/api/apple-sign-in', {
      method: 'POST',
      body,
    });

    expect(await response.json()).toEqual({ isEmailInUse });
  });

  test('an account that exists is not reported as deleted', async () => {
    const { client, seller } = await createTestStorefront();

    expect((await client.get(`/-/api/accounts/${seller.userId}`)).html).toBe('{"isDeleted":false}');
  });
});
