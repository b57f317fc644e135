import type { PushPlatform } from '@/domain/account';
import type { PushMessage } from '@/domain/notification';

export interface PushToken {
  token: string;
  platform: PushPlatform;
}

export interface PushService {
  /** Shows the system prompt if the user has not answered it. Returns whether alerts are allowed. */
  requestPermission(): Promise<boolean>;
  /** Returns `null` without permission. Never shows the prompt. */
  getToken(): Promise<PushToken | null>;
  /** Messages that arrive while the app is in the foreground. Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Taps on a system notification, including the tap that launched the app. */
  onNotificationPress(listener: (data: PushMessage['data']) => void): () => void;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the delivered notifications and the badge. */
  clearNotifications(): Promise<void>;
}
