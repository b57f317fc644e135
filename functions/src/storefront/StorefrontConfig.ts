import * as z from 'zod';

/** What Korean e-commerce law requires an operator to display. */
interface OperatorDetails {
  representativeName?: string;
  registrationNumber?: string;
  mailOrderNumber?: string;
  address?: string;
  phoneNumber?: string;
}

export interface StorefrontConfig {
  /** The public address. It has no trailing slash and may have a path prefix. */
  baseUrl: string;
  /** The root of the Firebase Auth REST API, including its version. */
  authApiUrl: string;
  /** Firebase's `accounts:revokeToken`, which is in another version of that API. */
  revokeTokenUrl: string;
  webApiKey: string;
  /** The client to which Apple issues the app's authorization codes. */
  iosBundleId: string;
  /** `null` turns Sign in with Apple off. */
  apple: { servicesId: string; authorizeUrl: string } | null;
  operatorName: string;
  operatorEmail: string;
  operatorDetails: OperatorDetails;
  appStoreUrl: string | null;
  playStoreUrl: string | null;
  /** The number of `X-Forwarded-For` entries that trusted proxies add after the client's. */
  trustedProxyCount: number;
}

const APPLE_AUTHORIZE_URL = 'https://appleid.apple.com/auth/authorize';

const httpsUrlSchema = z.url({ protocol: /^https$/ });
const optionalUrlSchema = z
  .union([httpsUrlSchema, z.literal('').transform(() => null)])
  .default(null);
const optionalTextSchema = z
  .string()
  .trim()
  .transform((text) => text || undefined)
  .optional();

const environmentSchema = z.object({
  STOREFRONT_BASE_URL: httpsUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  STOREFRONT_WEB_API_KEY: z.string().min(1),
  STOREFRONT_TRUSTED_PROXY_COUNT: z.string().regex(/^\d$/).transform(Number),
  APPLE_SERVICES_ID: optionalTextSchema,
  APNS_BUNDLE_ID: z.string().min(1),
  OPERATOR_NAME: z.string().min(1),
  OPERATOR_EMAIL: z.email(),
  OPERATOR_REPRESENTATIVE: optionalTextSchema,
  OPERATOR_REGISTRATION_NUMBER: optionalTextSchema,
  OPERATOR_MAIL_ORDER_NUMBER: optionalTextSchema,
  OPERATOR_ADDRESS: optionalTextSchema,
  OPERATOR_PHONE: optionalTextSchema,
  APP_STORE_URL: optionalUrlSchema,
  PLAY_STORE_URL: optionalUrlSchema,
});

export function readStorefrontConfig(
  environment: Record<string, string | undefined>,
): StorefrontConfig {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid storefront configuration:\n${z.prettifyError(result.error)}`);
  }
  const servicesId = result.data.APPLE_SERVICES_ID;
  return {
    baseUrl: result.data.STOREFRONT_BASE_URL,
    authApiUrl: 'https://identitytoolkit.googleapis.com/v1',
    revokeTokenUrl: 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken',
    webApiKey: result.data.STOREFRONT_WEB_API_KEY,
    iosBundleId: result.data.APNS_BUNDLE_ID,
    apple: servicesId ? { servicesId, authorizeUrl: APPLE_AUTHORIZE_URL } : null,
    operatorName: result.data.OPERATOR_NAME,
    operatorEmail: result.data.OPERATOR_EMAIL,
    operatorDetails: {
      representativeName: result.data.OPERATOR_REPRESENTATIVE,
      registrationNumber: result.data.OPERATOR_REGISTRATION_NUMBER,
      mailOrderNumber: result.data.OPERATOR_MAIL_ORDER_NUMBER,
      address: result.data.OPERATOR_ADDRESS,
      phoneNumber: result.data.OPERATOR_PHONE,
    },
    appStoreUrl: result.data.APP_STORE_URL,
    playStoreUrl: result.data.PLAY_STORE_URL,
    trustedProxyCount: result.data.STOREFRONT_TRUSTED_PROXY_COUNT,
  };
}
