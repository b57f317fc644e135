import { getFakesUrl, getStorefrontUrl, ports } from '@/dev/addresses';
import type { StorefrontConfig } from '@/functions/src/storefront/StorefrontConfig';

export function createDevStorefrontConfig(host: string): StorefrontConfig {
  return {
    baseUrl: getStorefrontUrl(host),
    authApiUrl: `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1`,
    revokeTokenUrl: `${getFakesUrl(host)}/apple/revocations`,
    webApiKey: 'demo-api-key',
    iosBundleId: 'example.madang',
    apple: {
      servicesId: 'example.madang.web',
      authorizeUrl: `${getFakesUrl(host)}/apple/authorize`,
    },
    operatorName: 'Madang',
    operatorEmail: 'help@madang.example',
    operatorDetails: {
      representativeName: '홍길동',
      registrationNumber: '000-00-00000',
      mailOrderNumber: '2027-서울마포-0000',
      address: '서울특별시 마포구 마당로 1',
      phoneNumber: '02-000-0000',
    },
    appStoreUrl: null,
    playStoreUrl: null,
    trustedProxyCount: 0,
  };
}
