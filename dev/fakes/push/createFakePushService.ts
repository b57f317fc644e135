import type { PushPlatform } from '@/domain/account';
import type { PushMessage } from '@/domain/notification';
import type { PushService } from '@/services/PushService';

import { listDeviceMessages } from './deviceMessages';

const POLL_INTERVAL_MS = 500;

interface FakePushServiceOptions {
  fakesUrl: string;
  platform?: PushPlatform;
  /** The initial state. `requestPermission` changes `undetermined` to `granted`. */
  permission?: 'undetermined' | 'granted' | 'denied';
}

interface FakePushService extends PushService {
  /** Simulates a tap on a system notification. */
  pressNotification(data: PushMessage['data']): void;
  getBadgeCount(): number;
}

/** Each instance is one device with its own token. It runs on Hermes, in a browser and in Jest. */
export function createFakePushService(options: FakePushServiceOptions): FakePushService {
  const { fakesUrl, platform = 'android' } = options;
  const token = `fake-${Math.random().toString(36).slice(2)}`;
  const messageListeners = new Set<(message: PushMessage) => void>();
  const pressListeners = new Set<(data: PushMessage['data']) => void>();
  let permission = options.permission ?? 'undetermined';
  let badgeCount = 0;
  let deliveredCount = 0;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  async function deliverNewMessages(): Promise<void> {
    if (permission !== 'granted') return;
    // The server is unreachable while it restarts, and the next poll catches up.
    const messages = await listDeviceMessages(fakesUrl, token).catch(() => []);
    if (messageListeners.size === 0) return;
    for (const message of messages.slice(deliveredCount)) {
      deliveredCount += 1;
      messageListeners.forEach((listener) => listener(message));
    }
  }

  return {
    requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return Promise.resolve(permission === 'granted');
    },
    getToken: () => Promise.resolve(permission === 'granted' ? { token, platform } : null),
    onMessage(listener) {
      if (messageListeners.size === 0) {
        pollTimer = setInterval(() => void deliverNewMessages(), POLL_INTERVAL_MS);
      }
      messageListeners.add(listener);
      return () => {
        messageListeners.delete(listener);
        if (messageListeners.size === 0) clearInterval(pollTimer);
      };
    },
    onNotificationPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    setBadgeCount(count) {
      badgeCount = count;
      return Promise.resolve();
    },
    clearNotifications() {
      badgeCount = 0;
      return Promise.resolve();
    },
    pressNotification: (data) => pressListeners.forEach((listener) => listener(data)),
    getBadgeCount: () => badgeCount,
  };
}
