import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { Agent } from 'node:https';
import { type AddressInfo, connect } from 'node:net';
import { json } from 'node:stream/consumers';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';

import { LOOPBACK_HOST } from '@/dev/addresses';
import { createFcmGateway } from '@/functions/src/adapters/push/createFcmGateway';
import { PermanentPushError } from '@/functions/src/adapters/PushGateway';

const device = { token: 'abc123', platform: 'android' } as const;
const data = { kind: 'order-paid', orderId: 'o', recipientId: 'r', notificationId: 'n' } as const;
const message = { title: '새 주문', body: '₩20,000', data, badgeCount: 3 };

let requests: { url?: string; headers: IncomingHttpHeaders; payload: unknown }[];
let nextResponse: { status: number; body: unknown };

const server = createServer((request, response) => {
  void json(request).then((payload) => {
    requests.push({ url: request.url, headers: request.headers, payload });
    response.writeHead(nextResponse.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(nextResponse.body));
  });
});

/** Connects each of the SDK's requests to `server`, without TLS. */
class LoopbackAgent extends Agent {
  override createConnection() {
    return connect((server.address() as AddressInfo).port, LOOPBACK_HOST);
  }
}

const app = initializeApp({
  projectId: 'demo-madang',
  httpAgent: new LoopbackAgent(),
  credential: {
    getAccessToken: () => Promise.resolve({ access_token: 'access-token', expires_in: 3_600 }),
  },
});
const gateway = createFcmGateway(getMessaging(app));

/** The format is that of https://firebase.google.com/docs/cloud-messaging/error-codes. */
function setErrorResponse(code: number, status: string, errorCode: string, text: string) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  nextResponse = { status: code, body: { error: { code, status, message: text, details } } };
}

beforeAll(() => once(server.listen(0, LOOPBACK_HOST), 'listening'));

afterAll(async () => {
  await deleteApp(app);
  server.close();
});

beforeEach(() => {
  requests = [];
  nextResponse = { status: 200, body: { name: 'projects/demo-madang/messages/1' } };
});

test('a message is posted to the project with its channel and data', async () => {
  await gateway.sendMessage(device, message);

  expect(requests).toMatchObject([
    {
      url: '/v1/projects/demo-madang/messages:send',
      headers: { host: 'fcm.googleapis.com', authorization: 'Bearer access-token' },
      payload: {
        message: {
          token: 'abc123',
          notification: { title: '새 주문', body: '₩20,000' },
          data,
          android: { priority: 'high', notification: { channel_id: 'orders', tag: 'n' } },
        },
      },
    },
  ]);
});

test('an accepted message is sent', async () => {
  expect(await gateway.sendMessage(device, message)).toBe('sent');
});

test.each([
  [404, 'NOT_FOUND', 'UNREGISTERED', 'Requested entity was not found.'],
  [
    400,
    'INVALID_ARGUMENT',
    'INVALID_ARGUMENT',
    'The registration token is not a valid FCM registration token',
  ],
])('the response %i %s about the token means invalid-token', async (...response) => {
  setErrorResponse(...response);

  expect(await gateway.sendMessage(device, message)).toBe('invalid-token');
});

test('a malformed message is a permanent failure', async () => {
  setErrorResponse(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'Message is too big.');

  await expect(gateway.sendMessage(device, message)).rejects.toThrow(PermanentPushError);
});

test.each([
  [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH', 'messaging/mismatched-credential'],
  [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED', 'messaging/message-rate-exceeded'],
  [500, 'INTERNAL', 'INTERNAL', 'messaging/internal-error'],
])("the response %i %s rejects with the SDK's error", async (code, status, errorCode, sdkCode) => {
  setErrorResponse(code, status, errorCode, 'The request failed.');

  await expect(gateway.sendMessage(device, message)).rejects.toMatchObject({ code: sdkCode });
});
