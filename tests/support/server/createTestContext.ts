import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getFakesUrl, LOOPBACK_HOST, PROJECT_ID } from '@/dev/addresses';
import { createFakeBillingAdapters } from '@/dev/fakes/billing/server/createFakePurchaseVerifier';
import { createFakeObjectStore } from '@/dev/fakes/objectStore/createFakeObjectStore';
import { createFakePaymentGateway } from '@/dev/fakes/payment/createFakePaymentGateway';
import { createFakePushGateway } from '@/dev/fakes/push/createFakePushGateway';
import { createDevStorefrontConfig } from '@/dev/functions/createDevStorefrontConfig';
import type { Clock, ServerContext } from '@/functions/src/context';

import { createTestProjectId } from './testProjects';

interface TestClock extends Clock {
  /** Stops the clock at `time`. Until then it follows the system time. */
  setCurrentTime(time: Date): void;
}

export interface TestContext extends ServerContext {
  clock: TestClock;
}

function createTestClock(): TestClock {
  let fixedTime: Date | undefined;
  return {
    getCurrentTime: () => fixedTime ?? new Date(),
    setCurrentTime: (time) => {
      fixedTime = time;
    },
  };
}

function getAdminApp(projectId: string) {
  return (
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId)
  );
}

/**
 * Returns a context on the emulators and the fakes. Its Firestore project is new unless
 * `projectId` names one: pass `PROJECT_ID` to share data with the deployed functions. Accounts
 * are always in `PROJECT_ID`, the only project that the Auth emulator's REST sign-in reads.
 */
export function createTestContext({
  projectId = createTestProjectId(),
  ...overrides
}: Partial<TestContext> & { projectId?: string } = {}): TestContext {
  const fakesUrl = getFakesUrl(LOOPBACK_HOST);
  return {
    firestore: getFirestore(getAdminApp(projectId)),
    auth: getAuth(getAdminApp(PROJECT_ID)),
    clock: createTestClock(),
    objectStore: createFakeObjectStore(fakesUrl),
    pushGateway: createFakePushGateway(fakesUrl),
    paymentGateway: createFakePaymentGateway(fakesUrl),
    billing: createFakeBillingAdapters(fakesUrl),
    storefront: createDevStorefrontConfig(LOOPBACK_HOST),
    ...overrides,
  };
}
