import { FirebaseMessagingError, type Messaging } from 'firebase-admin/messaging';

import { categoriesByKind } from '@/domain/notification';

import type { PushGateway } from '../PushGateway';

const INVALID_TOKEN_CODES = [
  'messaging/invalid-registration-token',
  'messaging/registration-token-not-registered',
];

function isInvalidTokenError(error: unknown): boolean {
  if (!(error instanceof FirebaseMessagingError)) return false;
  // FCM reports a malformed token and a malformed message with the same code.
  if (error.code === 'messaging/invalid-argument') return /registration token/i.test(error.message);
  return INVALID_TOKEN_CODES.includes(error.code);
}

export function createFcmGateway(messaging: Pick<Messaging, 'send'>): PushGateway {
  return {
    async sendMessage({ token }, { title, body, data }) {
      try {
        await messaging.send({
          token,
          notification: { title, body },
          data,
          // With `tag`, a repeated trigger replaces the alert instead of adding a second one.
          android: {
            priority: 'high',
            notification: { channelId: categoriesByKind[data.kind], tag: data.notificationId },
          },
        });
        return 'sent';
      } catch (error) {
        if (isInvalidTokenError(error)) return 'invalid-token';
        throw error;
      }
    },
  };
}
