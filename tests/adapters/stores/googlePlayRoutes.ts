import { generateKeyPairSync } from 'node:crypto';

import { type Context, Hono } from 'hono';
import { jwtVerify } from 'jose';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2_048 });

export const PACKAGE_NAME = 'app.madang';
export const SERVICE_ACCOUNT_KEY = {
  client_email: 'billing@demo-madang.iam.gserviceaccount.com',
  private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
};
const ACCESS_TOKEN = 'access-token';
const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

export type Payload = Record<string, unknown>;

export interface GooglePlayState {
  /** ProductPurchaseV2 resources with one line item, by purchase token. */
  packs: Map<string, { productId: string; offerDetails: Payload; fields: Payload }>;
  /** SubscriptionPurchaseV2 resources, by purchase token. */
  subscriptions: Map<string, Payload & { lineItems: Payload[] }>;
  /** Replaces the answer to every request for a purchase. */
  failure: { code: 400 | 401 | 403 | 404 | 410 | 429; reason: string } | null;
  tokenRequestCount: number;
}

function sendError(c: Context, { code, reason }: NonNullable<GooglePlayState['failure']>) {
  return c.json({ error: { code, message: reason, errors: [{ reason }] } }, code);
}

function sendInvalidValue(c: Context) {
  return sendError(c, { code: 400, reason: 'invalid' });
}

/** Google's OAuth token endpoint and the purchases of the Google Play Developer API. */
export function createGooglePlayRoutes(state: GooglePlayState) {
  const purchases = new Hono()
    .use(async (c, next) => {
      if (c.req.header('authorization') !== `Bearer ${ACCESS_TOKEN}`) {
        return sendError(c, { code: 401, reason: 'authError' });
      }
      return state.failure ? sendError(c, state.failure) : next();
    })
    .get('/productsv2/tokens/:token', (c) => {
      const pack = state.packs.get(c.req.param('token'));
      if (!pack) return sendInvalidValue(c);
      const item = { productId: pack.productId, productOfferDetails: pack.offerDetails };
      return c.json({ ...pack.fields, productLineItem: [item] });
    })
    .get('/subscriptionsv2/tokens/:token', (c) => {
      const subscription = state.subscriptions.get(c.req.param('token'));
      return subscription ? Response.json(subscription) : sendInvalidValue(c);
    })
    .post('/products/:productId/tokens/:command', (c) => {
      const [token = '', command] = c.req.param('command').split(':');
      const pack = state.packs.get(token);
      if (command !== 'consume' || pack?.productId !== c.req.param('productId')) {
        return sendInvalidValue(c);
      }
      const { offerDetails } = pack;
      if (offerDetails.consumptionState === 'CONSUMPTION_STATE_CONSUMED')
        return sendInvalidValue(c);
      offerDetails.consumptionState = 'CONSUMPTION_STATE_CONSUMED';
      return c.body(null, 204);
    })
    .post('/subscriptions/:productId/tokens/:command', async (c) => {
      const [token = '', command] = c.req.param('command').split(':');
      const subscription = state.subscriptions.get(token);
      if (command !== 'acknowledge' || !subscription) return sendInvalidValue(c);
      const body = await c.req.json<{ externalAccountIds?: { obfuscatedAccountId: string } }>();
      if (body.externalAccountIds) {
        if (!subscription.outOfAppPurchaseContext) return sendInvalidValue(c);
        const obfuscatedExternalAccountId = body.externalAccountIds.obfuscatedAccountId;
        subscription.externalAccountIdentifiers = { obfuscatedExternalAccountId };
      }
      delete subscription.outOfAppPurchaseContext;
      subscription.acknowledgementState = ACKNOWLEDGED;
      return c.body(null, 204);
    });

  return new Hono()
    .route(`/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`, purchases)
    .post('/token', async (c) => {
      state.tokenRequestCount += 1;
      const form = new URLSearchParams(await c.req.text());
      const { payload } = await jwtVerify(form.get('assertion') ?? '', publicKey, {
        issuer: SERVICE_ACCOUNT_KEY.client_email,
        audience: c.req.url,
        maxTokenAge: '1h',
      });
      const isValid =
        form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
      if (!isValid) return c.json({ error: 'invalid_grant' }, 400);
      return c.json({ access_token: ACCESS_TOKEN, expires_in: 3_599, token_type: 'Bearer' });
    });
}
