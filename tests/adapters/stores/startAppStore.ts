import { generateKeyPairSync } from 'node:crypto';

import dayjs from 'dayjs';
import { Hono } from 'hono';
import { jwtVerify, SignJWT } from 'jose';

import type { BillingProductId, Receipt } from '@/domain/billing';
import { createAppStoreVerifier } from '@/functions/src/adapters/stores/createAppStoreVerifier';

import { ACCOUNT_TOKEN, type TestStore } from './purchaseVerifierContract';
import { startLocalServer } from './startLocalServer';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const CONFIG = { issuerId: 'issuer-id', keyId: 'KEY1234567', bundleId: 'app.madang' };
const NOT_FOUND = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };
const INVALID_ID = { errorCode: 4000006, errorMessage: 'Invalid transaction id.' };

type Payload = Record<string, unknown>;

function signPayload(payload: Payload): Promise<string> {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);
}

async function isAuthorized(authorization = ''): Promise<boolean> {
  const options = { issuer: CONFIG.issuerId, audience: 'appstoreconnect-v1', maxTokenAge: '1h' };
  const token = authorization.replace('Bearer ', '');
  const result = await jwtVerify(token, publicKey, options).catch(() => null);
  return result?.protectedHeader.kid === CONFIG.keyId && result.payload.bid === CONFIG.bundleId;
}

function getExpiry(monthCount: number): number {
  return dayjs()
    .add(monthCount * 30, 'day')
    .valueOf();
}

/** The App Store Server API for one customer. Tests edit `state`, in Apple's field names. */
export async function startAppStore() {
  const state = {
    environment: 'Production',
    isReleased: true,
    transactions: new Map<string, Payload>(),
    subscription: { status: 1, transaction: {} as Payload, renewal: {} as Payload },
  };

  const server = await startLocalServer(
    new Hono().get('/:environment/inApps/v1/:resource/:id', async (c) => {
      const { environment, resource, id } = c.req.param();
      const isLocked = environment === 'Production' && !state.isReleased;
      if (isLocked || !(await isAuthorized(c.req.header('authorization')))) {
        return c.text('Unauthenticated', 401);
      }
      const transaction = state.transactions.get(id);
      if (!transaction || environment !== state.environment) return c.json(NOT_FOUND, 404);
      if (resource === 'transactions') {
        return c.json({
          signedTransactionInfo: await signPayload({ ...transaction, environment }),
        });
      }
      if (!transaction.expiresDate) return c.json(INVALID_ID, 400);

      const { subscription } = state;
      const item = {
        originalTransactionId: subscription.transaction.originalTransactionId,
        status: subscription.status,
        signedTransactionInfo: await signPayload({ ...subscription.transaction, environment }),
        signedRenewalInfo: await signPayload(subscription.renewal),
      };
      const data = [{ subscriptionGroupIdentifier: '21000000', lastTransactions: [item] }];
      return c.json({ environment, bundleId: CONFIG.bundleId, data });
    }),
  );

  function addTransaction(productId: BillingProductId, fields: Payload = {}) {
    const transactionId = String(2_000_000_001 + state.transactions.size);
    const transaction = {
      transactionId,
      originalTransactionId: transactionId,
      bundleId: CONFIG.bundleId,
      productId,
      appAccountToken: ACCOUNT_TOKEN,
      quantity: 1,
      purchaseDate: Date.now(),
      ...fields,
    };
    state.transactions.set(transactionId, transaction);
    const receipt: Receipt = { store: 'app-store', productId, token: transactionId };
    return { transaction, receipt };
  }

  const store = {
    verifier: createAppStoreVerifier(
      {
        ...CONFIG,
        productionOrigin: `${server.url}/Production`,
        sandboxOrigin: `${server.url}/Sandbox`,
        readPrivateKey: () =>
          Promise.resolve(privateKey.export({ type: 'pkcs8', format: 'pem' }).toString()),
      },
      { getCurrentTime: () => new Date() },
    ),
    purchasePack: (productId, fields?: Payload) => addTransaction(productId, fields).receipt,
    purchasePlan(productId, fields?: Payload) {
      const added = addTransaction(productId, { expiresDate: getExpiry(1), ...fields });
      const renewal = { autoRenewStatus: 1, autoRenewProductId: productId };
      state.subscription = { status: 1, transaction: added.transaction, renewal };
      return added.receipt;
    },
    downgradePlan(productId): Receipt {
      const { renewal, transaction } = state.subscription;
      renewal.autoRenewProductId = productId;
      return { store: 'app-store', productId, token: String(transaction.transactionId) };
    },
    applySubscriptionEvent(event) {
      const { subscription } = state;
      const { renewal, transaction } = subscription;
      if (event === 'renew') {
        const productId = renewal.autoRenewProductId;
        const expiresDate = getExpiry(2);
        subscription.transaction = { ...transaction, transactionId: '3', productId, expiresDate };
        return;
      }
      renewal.autoRenewStatus = 0;
      subscription.status = { cancel: 1, lapse: 2, revoke: 5 }[event];
      if (event === 'lapse') transaction.expiresDate = Date.now();
      if (event === 'revoke') transaction.revocationDate = Date.now();
    },
    refundPack: ({ token }) =>
      state.transactions.set(token, {
        ...state.transactions.get(token),
        revocationDate: Date.now(),
      }),
    setOutage: server.setOutage,
  } satisfies TestStore;
  return { ...store, state, stop: server.stop };
}
