import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type { BillingProductId, PlanProductId, Receipt } from '@/domain/billing';
import { createGooglePlayVerifier } from '@/functions/src/adapters/stores/createGooglePlayVerifier';

import {
  createGooglePlayRoutes,
  type GooglePlayState,
  PACKAGE_NAME,
  type Payload,
  SERVICE_ACCOUNT_KEY,
} from './googlePlayRoutes';
import { ACCOUNT_TOKEN, type TestStore } from './purchaseVerifierContract';
import { startLocalServer } from './startLocalServer';

function createReceipt(productId: BillingProductId): Receipt {
  return { store: 'google-play', productId, token: `abcdefgh.AO-J1O${randomUUID()}` };
}

function getExpiry(monthCount: number): string {
  return dayjs()
    .add(monthCount * 30, 'day')
    .toISOString();
}

/** Google Play for one customer. Tests pass `fields` and edit `state`, in Google's field names. */
export async function startGooglePlay() {
  const state: GooglePlayState = {
    packs: new Map(),
    subscriptions: new Map(),
    failure: null,
    tokenRequestCount: 0,
  };
  const server = await startLocalServer(createGooglePlayRoutes(state));

  function getLatestSubscription() {
    const latest = [...state.subscriptions].at(-1);
    if (!latest) throw new Error('The customer has no subscription.');
    return { token: latest[0], subscription: latest[1] };
  }

  function purchasePlan(productId: PlanProductId, fields: Payload = {}): Receipt {
    const receipt = createReceipt(productId);
    const autoRenewingPlan = { autoRenewEnabled: true };
    state.subscriptions.set(receipt.token, {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      startTime: new Date().toISOString(),
      externalAccountIdentifiers: { obfuscatedExternalAccountId: ACCOUNT_TOKEN },
      lineItems: [{ productId, expiryTime: getExpiry(1), autoRenewingPlan }],
      ...fields,
    });
    return receipt;
  }

  const store = {
    verifier: createGooglePlayVerifier(
      {
        apiOrigin: server.url,
        tokenUrl: `${server.url}/token`,
        packageName: PACKAGE_NAME,
        readServiceAccountKey: () => Promise.resolve(JSON.stringify(SERVICE_ACCOUNT_KEY)),
      },
      { getCurrentTime: () => new Date() },
    ),
    purchasePlan,
    purchasePack(productId, fields: Payload = {}, offerDetails: Payload = {}) {
      const receipt = createReceipt(productId);
      state.packs.set(receipt.token, {
        productId,
        offerDetails: { consumptionState: 'CONSUMPTION_STATE_YET_TO_BE_CONSUMED', ...offerDetails },
        fields: {
          orderId: `GPA.3300-0000-0000-${state.packs.size}`,
          purchaseStateContext: { purchaseState: 'PURCHASED' },
          obfuscatedExternalAccountId: ACCOUNT_TOKEN,
          ...fields,
        },
      });
      return receipt;
    },
    downgradePlan(productId) {
      const { token, subscription } = getLatestSubscription();
      const deferredItemReplacement = { productId };
      const lineItems = [
        { ...subscription.lineItems[0], autoRenewingPlan: {}, deferredItemReplacement },
        { productId, autoRenewingPlan: { autoRenewEnabled: true } },
      ];
      return purchasePlan(productId, { lineItems, linkedPurchaseToken: token });
    },
    applySubscriptionEvent(event) {
      const { subscription } = getLatestSubscription();
      const item = subscription.lineItems.at(-1) ?? {};
      if (event === 'renew') {
        item.expiryTime = getExpiry(2);
        return;
      }
      item.autoRenewingPlan = {};
      if (event !== 'cancel') item.expiryTime = getExpiry(0);
      subscription.subscriptionState =
        event === 'cancel' ? 'SUBSCRIPTION_STATE_CANCELED' : 'SUBSCRIPTION_STATE_EXPIRED';
    },
    refundPack({ token }) {
      const pack = state.packs.get(token);
      if (pack) pack.fields.purchaseStateContext = { purchaseState: 'CANCELLED' };
    },
    setOutage: server.setOutage,
  } satisfies TestStore;
  return { ...store, state, stop: server.stop };
}
