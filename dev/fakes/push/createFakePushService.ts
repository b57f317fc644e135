import { toast } from 'sonner-native';

import type { PushData, PushMessage } from '@/domain/notification';
import { createPressEmitter } from '@/services/createPressEmitter';
import type { PushPermission, PushService } from '@/services/PushService';

import { listDeviceMessages } from './deviceMessages';

const POLL_INTERVAL_MS = 500;

interface FakePushServiceOptions {
  fakesUrl: string;
  /** The initial state. `requestPermission` changes `undetermined` to `granted`. */
  permission?: PushPermission;
}

interface FakePushService extends PushService {
  /** Simulates a tap on a system notification. Before a launch, it is the tap that launches. */
  pressNotification(data: PushData): void;
  /** Simulates a change in the system settings. */
  setPermission(permission: PushPermission): void;
  getBadgeCount(): number;
}

function createToken(): string {
  return `fake-${Math.random().toString(36).slice(2)}`;
}

/** Each instance is one device with its own token. It runs on Hermes, in a browser and in Jest. */
export function createFakePushService(options: FakePushServiceOptions): FakePushService {
  const messageListeners = new Set<(message: PushMessage) => void>();
  const pressEmitter = createPressEmitter();
  let token = createToken();
  let permission = options.permission ?? 'undetermined';
  let badgeCount = 0;
  let deliveredCount = 0;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  async function deliverNewMessages(): Promise<void> {
    if (permission !== 'granted') return;
    // The server is unreachable while it restarts, and the next poll catches up.
    const messages = await listDeviceMessages(options.fakesUrl, token).catch(() => []);
    if (messageListeners.size === 0) return;
    for (const message of messages.slice(deliveredCount)) {
      deliveredCount += 1;
      messageListeners.forEach((listener) => listener(message));
    }
  }

  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return Promise.resolve(permission === 'granted');
    },
    // It stands in for a user who allows alerts there.
    openSystemSettings() {
      permission = 'granted';
      return Promise.resolve();
    },
    getToken: () =>
      Promise.resolve(permission === 'granted' ? { token, platform: 'android' } : null),
    deleteToken() {
      token = createToken();
      deliveredCount = 0;
      return Promise.resolve();
    },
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
    // A toast stands in for the system's banner.
    displayMessage({ title, body, data }) {
      const onPress = () => {
        toast.dismiss(data.notificationId);
        pressEmitter.emitPress(data);
      };
      toast.info(title, { id: data.notificationId, description: body, onPress });
      return Promise.resolve();
    },
    onNotificationPress: pressEmitter.subscribe,
    setBadgeCount(count) {
      badgeCount = count;
      return Promise.resolve();
    },
    clearNotifications() {
      badgeCount = 0;
      return Promise.resolve();
    },
    pressNotification: pressEmitter.emitPress,
    setPermission(newPermission) {
      permission = newPermission;
    },
    getBadgeCount: () => badgeCount,
  };
}
