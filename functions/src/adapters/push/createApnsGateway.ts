import { createHash, createPrivateKey } from 'node:crypto';

import { SignJWT } from 'jose';

import { categoriesByKind } from '@/domain/notificationCategories';

import type { Clock } from '../../context';
import { PermanentPushError, type PushGateway } from '../PushGateway';
import { sendHttp2Request } from './sendHttp2Request';

export interface ApnsConfig {
  origin: string;
  teamId: string;
  keyId: string;
  /** The PEM text of the `.p8` signing key. */
  privateKey: string;
  bundleId: string;
}

/** APNs refuses a provider token that is over an hour old, or renewed within 20 minutes. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * 60 * 1_000;
/** `DeviceTokenNotForTopic` is left out: a wrong `bundleId` causes it for every valid token. */
const INVALID_TOKEN_PATTERN = /"(BadDeviceToken|ExpiredToken|Unregistered)"/;
const PERMANENT_FAILURE_PATTERN = /"(DeviceTokenNotForTopic|Forbidden|PayloadTooLarge)"/;

export function createApnsGateway(config: ApnsConfig, clock: Clock): PushGateway {
  const privateKey = createPrivateKey(config.privateKey);
  let providerToken: { jwt: Promise<string>; expiresAtMs: number } | undefined;

  function getProviderToken(): Promise<string> {
    const nowMs = clock.getCurrentTime().getTime();
    if (!providerToken || providerToken.expiresAtMs <= nowMs) {
      const jwt = new SignJWT({ iss: config.teamId, iat: Math.floor(nowMs / 1_000) })
        .setProtectedHeader({ alg: 'ES256', kid: config.keyId })
        .sign(privateKey);
      providerToken = { jwt, expiresAtMs: nowMs + PROVIDER_TOKEN_LIFETIME_MS };
    }
    return providerToken.jwt;
  }

  return {
    async sendMessage({ token }, { title, body, data, badgeCount }) {
      const headers = {
        ':method': 'POST',
        ':path': `/3/device/${encodeURIComponent(token)}`,
        authorization: `bearer ${await getProviderToken()}`,
        'apns-topic': config.bundleId,
        'apns-push-type': 'alert',
        // A repeated trigger then replaces the alert. APNs refuses a value over 64 bytes.
        'apns-collapse-id': createHash('sha256').update(data.notificationId).digest('base64url'),
      };
      const aps = {
        alert: { title, body },
        sound: 'default',
        badge: badgeCount,
        'thread-id': categoriesByKind[data.kind],
      };
      // expo-notifications exposes the top-level `body` key as the notification's data.
      const payload = { aps, body: data };
      const response = await sendHttp2Request(config.origin, headers, JSON.stringify(payload));

      if (response.status === 200) return 'sent';
      if (INVALID_TOKEN_PATTERN.test(response.body)) return 'invalid-token';
      const errorMessage = `APNs returned status ${response.status}: ${response.body}`;
      if (PERMANENT_FAILURE_PATTERN.test(response.body)) throw new PermanentPushError(errorMessage);
      throw new Error(errorMessage);
    },
  };
}
