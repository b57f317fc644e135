import * as z from 'zod';

export interface StorefrontConfig {
  /** The public address. It has no trailing slash and may have a path prefix. */
  baseUrl: string;
  /** The root of the Firebase Auth REST API, including its version. */
  authApiUrl: string;
  webApiKey: string;
  operatorName: string;
  operatorEmail: string;
  appStoreUrl: string | null;
  playStoreUrl: string | null;
  /** The number of `X-Forwarded-For` entries that trusted proxies add after the client's. */
  trustedProxyCount: number;
}

const httpsUrlSchema = z.url({ protocol: /^https$/ });
const optionalUrlSchema = z
  .union([httpsUrlSchema, z.literal('').transform(() => null)])
  .default(null);

const environmentSchema = z.object({
  STOREFRONT_BASE_URL: httpsUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  STOREFRONT_WEB_API_KEY: z.string().min(1),
  STOREFRONT_TRUSTED_PROXY_COUNT: z.string().regex(/^\d$/).transform(Number),
  OPERATOR_NAME: z.string().min(1),
  OPERATOR_EMAIL: z.email(),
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
  return {
    baseUrl: result.data.STOREFRONT_BASE_URL,
    authApiUrl: 'https://identitytoolkit.googleapis.com/v1',
    webApiKey: result.data.STOREFRONT_WEB_API_KEY,
    operatorName: result.data.OPERATOR_NAME,
    operatorEmail: result.data.OPERATOR_EMAIL,
    appStoreUrl: result.data.APP_STORE_URL,
    playStoreUrl: result.data.PLAY_STORE_URL,
    trustedProxyCount: result.data.STOREFRONT_TRUSTED_PROXY_COUNT,
  };
}
