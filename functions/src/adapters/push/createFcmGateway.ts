import { FirebaseMessagingError, type Messaging } from 'firebase-admin/messaging';

import { categoriesByKind } from '@/domain/notificationCategories';

import { PermanentPushError, type PushGateway } from '../PushGateway';

/** The SDK reports FCM's `UNREGISTERED` and `INVALID_ARGUMENT` with these codes. */
const UNREGISTERED_CODE = 'messaging/registration-token-not-registered';
const INVALID_ARGUMENT_CODE = 'messaging/invalid-argument';

export function createFcmGateway(messaging: Messaging): PushGateway {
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
        if (!(error instanceof FirebaseMessagingError)) throw error;
        if (error.code === UNREGISTERED_CODE) return 'invalid-token';
        if (error.code !== INVALID_ARGUMENT_CODE) throw error;
        // The SDK gives a malformed token and a malformed message the same code.
        if (/registration token/i.test(error.message)) return 'invalid-token';
        throw new PermanentPushError(error.message, { cause: error });
      }
    },
  };
}
