import type { PushPlatform } from '@/domain/account';
import type { PushMessage } from '@/domain/notification';

export interface PushDevice {
  token: string;
  platform: PushPlatform;
}

export interface PushGateway {
  /** Rejects on a temporary failure. `invalid-token` means that the token will never work again. */
  sendMessage(device: PushDevice, message: PushMessage): Promise<'sent' | 'invalid-token'>;
}
