import { createFakePushGateway } from '@/dev/fakes/push/createFakePushGateway';
import { createFakePushService } from '@/dev/fakes/push/createFakePushService';
import type { PushMessage } from '@/domain/notification';
import type { PushService } from '@/services/PushService';

import { startFakesServer, type FakesServer } from './startFakesServer';

jest.mock('sonner-native', () => ({}));

let server: FakesServer;

beforeEach(async () => {
  server = await startFakesServer();
  jest.spyOn(console, 'log').mockImplementation();
});

afterEach(async () => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  await server.stop();
});

function createDevice(permission?: 'granted' | 'denied'): PushService {
  return createFakePushService({ fakesUrl: server.url, permission });
}

async function sendMessage(device: PushService, title: string): Promise<void> {
  await createFakePushGateway(server.url).sendMessage((await device.getToken())!, {
    title,
    badgeCount: 1,
    body: 'Jun bought Autumn walk.',
    data: { kind: 'order-paid', orderId: 'order', recipientId: 'mira', notificationId: 'id' },
  });
}

function receiveMessage(device: PushService): Promise<PushMessage> {
  return new Promise((resolve) => {
    const unsubscribe = device.onMessage((message) => {
      unsubscribe();
      resolve(message);
    });
  });
}

test('a device has no token before permission is requested', async () => {
  expect(await createDevice().getToken()).toBeNull();
});

test('a device has a token after permission is requested', async () => {
  const device = createDevice();

  await device.requestPermission();

  expect(await device.getToken()).not.toBeNull();
});

test('a denied permission stays denied', async () => {
  expect(await createDevice('denied').requestPermission()).toBe(false);
});

test('a device receives only the messages for its own token', async () => {
  const device = createDevice('granted');
  await sendMessage(createDevice('granted'), 'For another device');
  await sendMessage(device, 'For this device');

  expect((await receiveMessage(device)).title).toBe('For this device');
});

test('a message is delivered once', async () => {
  const device = createDevice('granted');
  await sendMessage(device, 'First');
  await receiveMessage(device);
  await sendMessage(device, 'Second');

  expect((await receiveMessage(device)).title).toBe('Second');
});

test('polling stops when the last listener unsubscribes', () => {
  jest.useFakeTimers();
  const unsubscribe = createDevice('granted').onMessage(jest.fn());

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
