import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { jsx } from 'hono/jsx';

import { createStorefrontApp } from '@/functions/src/storefront/createStorefrontApp';
import type { NoticeName } from '@/functions/src/storefront/notices/notices';
import { renderNotice } from '@/functions/src/storefront/notices/renderNotice';
import { AccountCard } from '@/functions/src/storefront/purchases/AccountCard';

import { LOOPBACK_HOST, PROJECT_ID } from '../addresses';
import { emulatorEnvironment } from '../emulatorEnvironment';
import { createDevAdapters } from '../functions/createDevAdapters';

/** The states that a visitor cannot reach quickly while the dev stack is healthy. */
const NOTICE_NAMES: NoticeName[] = [
  'expired',
  'payment-unavailable',
  'too-many-attempts',
  'duplicate-payment',
  'account-unavailable',
  'other-account',
  'request-refused',
  'server-error',
];

const ACCOUNT_NOTICE_NAMES: NoticeName[] = ['account-unavailable', 'other-account'];

function createAccountCard() {
  return jsx(AccountCard, { email: 'alex@example.com', returnPath: '/' });
}

/** Renders each notice through an extra route of a storefront in this process. */
export async function renderStorefrontNotices(): Promise<{ name: string; html: string }[]> {
  Object.assign(process.env, emulatorEnvironment);
  const adminApp = initializeApp({ projectId: PROJECT_ID }, 'storefront-notices');
  const app = createStorefrontApp({
    firestore: getFirestore(adminApp),
    auth: getAuth(adminApp),
    ...createDevAdapters(LOOPBACK_HOST),
  });
  for (const name of NOTICE_NAMES) {
    app.get(`/-/notices/${name}`, async (c) =>
      renderNotice(c, name, {
        sellerPage: await c.var.catalog.findPage('mira'),
        retryUrl: '#',
        details: ACCOUNT_NOTICE_NAMES.includes(name) ? createAccountCard() : undefined,
      }),
    );
  }

  try {
    return await Promise.all(
      NOTICE_NAMES.map(async (name) => {
        const response = await app.request(`/-/notices/${name}`);
        return { name, html: await response.text() };
      }),
    );
  } finally {
    await deleteApp(adminApp);
  }
}
