import type { PushGateway } from '@/functions/src/adapters/PushGateway';

import { fetchOrThrow } from '../fetchOrThrow';
import { getDeviceMessagesUrl } from './deviceMessages';

export function createFakePushGateway(fakesUrl: string): PushGateway {
  return {
    async sendMessage({ token }, message) {
      await fetchOrThrow(getDeviceMessagesUrl(fakesUrl, token), {
        method: 'POST',
        body: JSON.stringify(message),
      });
      return 'sent';
    },
  };
}
