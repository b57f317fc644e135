import { getStorefrontUrl, ports } from '@/dev/addresses';
import type { StorefrontConfig } from '@/functions/src/storefront/StorefrontConfig';

export function createDevStorefrontConfig(host: string): StorefrontConfig {
  return {
    baseUrl: getStorefrontUrl(host),
    authApiUrl: `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1`,
    webApiKey: 'demo-api-key',
    operatorName: 'Madang',
    operatorEmail: 'help@madang.example',
    appStoreUrl: null,
    playStoreUrl: null,
    trustedProxyCount: 0,
  };
}
