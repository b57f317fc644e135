import type { PushPlatform } from '@/domain/account';
import type { PushMessage } from '@/domain/notification';

export interface PushDevice {
  token: string;
  platform: PushPlatform;
}

interface OutgoingPushMessage extends PushMessage {
  /** The number on the iOS app icon. An Android launcher counts the displayed alerts itself. */
  badgeCount: number;
}

/** The gateway refused the message, and its documentation forbids sending it again. */
export class PermanentPushError extends Error {}

export interface PushGateway {
  /**
   * `invalid-token` means that the token will never work again. Any rejection other than a
   * `PermanentPushError` can be retried.
   */
  sendMessage(device: PushDevice, message: OutgoingPushMessage): Promise<'sent' | 'invalid-token'>;
}
