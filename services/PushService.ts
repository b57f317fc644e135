import type { PushPlatform } from '@/domain/account';
import type { PushData, PushMessage } from '@/domain/notification';

export interface PushToken {
  token: string;
  platform: PushPlatform;
}

/** `undetermined` means that the system can show its prompt. Only its settings change `denied`. */
export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt if the user has not answered it. Returns whether alerts are allowed. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Returns `null` without permission. Never shows the prompt. */
  getToken(): Promise<PushToken | null>;
  /** Stops delivery to the current token. On Android this needs a connection. */
  deleteToken(): Promise<void>;
  /** Messages that arrive in the foreground, undisplayed. Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Displays a message from `onMessage` as a system notification. */
  displayMessage(message: PushMessage): Promise<void>;
  /** Taps on a system notification, including the tap that launched the app. */
  onNotificationPress(listener: (data: PushData) => void): () => void;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the delivered notifications and the badge. */
  clearNotifications(): Promise<void>;
}
