import { randomUUID } from 'node:crypto';

import type { AppleUser } from '@/dev/fakes/apple/appleTestUser';
import {
  type AppleDecision,
  authorizationRequestSchema,
  createCallbackFields,
} from '@/dev/fakes/apple/createCallbackFields';

import { createBrowserClient } from './createBrowserClient';
import { createTestStorefront } from './createTestStorefront';

/** `createTestStorefront` with a new Apple user, who is about to sign in to book a slot. */
export async function createAppleStorefront(overrides: Partial<AppleUser> = {}) {
  const { context, seller, checkoutPath } = await createTestStorefront();
  const client = createBrowserClient(context);
  const returnPath = `${checkoutPath}?slot=slot-1.100.50`;
  const user = {
    sub: randomUUID(),
    email: `${randomUUID()}@example.com`,
    firstName: 'Jun',
    lastName: 'Park',
    ...overrides,
  };

  /** Presses the button, and returns the form that Apple would post after `decision`. */
  async function authorize(decision: AppleDecision = 'authorize') {
    const { location } = await client.post(`/-/apple?next=${encodeURIComponent(returnPath)}`);
    const query = Object.fromEntries(new URL(location).searchParams);
    return createCallbackFields(authorizationRequestSchema.parse(query), user, decision);
  }

  function postCallback(fields: Record<string, string>, browser = client) {
    return browser.post('/-/apple/callback', fields, { origin: 'https://apple.example' });
  }

  async function signIn(decision?: AppleDecision) {
    return postCallback(await authorize(decision));
  }

  async function readProfile() {
    const { uid } = await context.auth.getUserByProviderUid('apple.com', user.sub);
    return (await context.firestore.doc(`users/${uid}`).get()).data();
  }

  return {
    context,
    seller,
    client,
    user,
    returnPath,
    authorize,
    postCallback,
    signIn,
    readProfile,
  };
}
