import { FirebaseMessagingError } from 'firebase-admin/messaging';

import { createFcmGateway } from '@/functions/src/adapters/push/createFcmGateway';

const device = { token: 'abc123', platform: 'android' } as const;
const data = { kind: 'order-paid', orderId: 'o', recipientId: 'r', notificationId: 'n' } as const;
const message = { title: '새 주문', body: '₩20,000', data };

function createFailingGateway(errorInfo: { code: string; message: string }) {
  // The SDK's types declare the constructor as private.
  const error: Error = Reflect.construct(FirebaseMessagingError, [errorInfo]);
  return createFcmGateway({ send: () => Promise.reject(error) });
}

test('a message is a notification with data', async () => {
  const send = jest.fn().mockResolvedValue('message-id');

  await createFcmGateway({ send }).sendMessage(device, message);

  expect(send.mock.calls).toMatchObject([
    [{ token: 'abc123', notification: { title: '새 주문', body: '₩20,000' }, data }],
  ]);
});

test.each([
  { code: 'registration-token-not-registered', message: 'Requested entity was not found.' },
  {
    code: 'invalid-argument',
    message: 'The registration token is not a valid FCM registration token',
  },
])('$code about the token means invalid-token', async (errorInfo) => {
  expect(await createFailingGateway(errorInfo).sendMessage(device, message)).toBe('invalid-token');
});

test.each([
  { code: 'server-unavailable', message: 'The service is unavailable.' },
  { code: 'invalid-argument', message: 'Message is too big.' },
])('$message rejects', async (errorInfo) => {
  await expect(createFailingGateway(errorInfo).sendMessage(device, message)).rejects.toThrow(
    errorInfo.message,
  );
});
