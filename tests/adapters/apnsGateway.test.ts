import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { constants, createServer, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { jwtVerify } from 'jose';

import { LOOPBACK_HOST } from '@/dev/addresses';
import { createApnsGateway } from '@/functions/src/adapters/push/createApnsGateway';
import { PermanentPushError, type PushGateway } from '@/functions/src/adapters/PushGateway';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const device = { token: 'abc123', platform: 'ios' } as const;
const data = { kind: 'order-paid', orderId: 'o', recipientId: 'r', notificationId: 'n' } as const;
const message = { title: '새 주문', body: '₩20,000', data, badgeCount: 3 };

let requests: { headers: IncomingHttpHeaders; payload: unknown }[];
let nextResponse: { status: number; reason?: string } | 'reset';
let nowMs: number;
let gateway: PushGateway;

const MAX_COLLAPSE_ID_BYTES = 64;

const server = createServer((request, response) => {
  void json(request).then((payload) => {
    requests.push({ headers: request.headers, payload });
    if (Buffer.byteLength(String(request.headers['apns-collapse-id'])) > MAX_COLLAPSE_ID_BYTES) {
      nextResponse = { status: 400, reason: 'BadCollapseId' };
    }
    if (nextResponse === 'reset') {
      request.stream.close(constants.NGHTTP2_REFUSED_STREAM);
      return;
    }
    const { status, reason } = nextResponse;
    response.writeHead(status).end(reason ? JSON.stringify({ reason }) : '');
  });
});

beforeAll(() => once(server.listen(0, LOOPBACK_HOST), 'listening'));

afterAll(() => {
  server.close();
});

beforeEach(() => {
  requests = [];
  nextResponse = { status: 200 };
  nowMs = Date.UTC(2027, 0, 1);
  const config = {
    origin: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    bundleId: 'com.example.madang',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
  gateway = createApnsGateway(config, { getCurrentTime: () => new Date(nowMs) });
});

test('an alert is posted to the device with its data', async () => {
  await gateway.sendMessage(device, message);

  expect(requests).toMatchObject([
    {
      headers: {
        ':method': 'POST',
        ':path': '/3/device/abc123',
        'apns-topic': 'com.example.madang',
        'apns-push-type': 'alert',
      },
      payload: { aps: { alert: { title: '새 주문', body: '₩20,000' }, badge: 3 }, body: data },
    },
  ]);
});

test("the provider token is signed with the team's key", async () => {
  await gateway.sendMessage(device, message);

  const jwt = requests[0]!.headers.authorization!.replace('bearer ', '');
  expect(await jwtVerify(jwt, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', iat: nowMs / 1_000 },
  });
});

test.each([
  [20, 1],
  [59, 2],
])('two messages %i minutes apart use %i provider token(s)', async (minutes, tokenCount) => {
  await gateway.sendMessage(device, message);
  nowMs += minutes * 60_000;

  await gateway.sendMessage(device, message);

  expect(new Set(requests.map(({ headers }) => headers.authorization)).size).toBe(tokenCount);
});

test.each([
  [{ status: 200 }, 'sent'],
  [{ status: 400, reason: 'BadDeviceToken' }, 'invalid-token'],
  [{ status: 410, reason: 'ExpiredToken' }, 'invalid-token'],
  [{ status: 410, reason: 'Unregistered' }, 'invalid-token'],
])('the response %j means %s', async (response, expectedResult) => {
  nextResponse = response;

  expect(await gateway.sendMessage(device, message)).toBe(expectedResult);
});

test.each([
  { status: 403, reason: 'ExpiredProviderToken' },
  { status: 429, reason: 'TooManyRequests' },
  { status: 503, reason: 'ServiceUnavailable' },
])('the response %j rejects', async (response) => {
  nextResponse = response;

  await expect(gateway.sendMessage(device, message)).rejects.toThrow(response.reason);
});

test.each([
  { status: 400, reason: 'DeviceTokenNotForTopic' },
  { status: 403, reason: 'Forbidden' },
  { status: 413, reason: 'PayloadTooLarge' },
])('the response %j is a permanent failure', async (response) => {
  nextResponse = response;

  await expect(gateway.sendMessage(device, message)).rejects.toThrow(PermanentPushError);
});

test('a notification whose id is over 64 bytes is sent', async () => {
  const longData = { ...data, notificationId: 'n'.repeat(100) };

  expect(await gateway.sendMessage(device, { ...message, data: longData })).toBe('sent');
});

test('a reset stream rejects', async () => {
  nextResponse = 'reset';

  await expect(gateway.sendMessage(device, message)).rejects.toThrow('NGHTTP2_REFUSED_STREAM');
});
