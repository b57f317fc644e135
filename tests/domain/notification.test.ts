import {
  getPushData,
  notificationSchema,
  pushMessageSchema,
  receivedNotificationSchema,
  type UserNotification,
} from '@/domain/notification';
import { getToggle } from '@/domain/notificationCategories';
import { getNotificationText } from '@/domain/notificationText';
import { getNotificationPath } from '@/hooks/notifications/getNotificationPath';

type Kind = UserNotification['kind'];

/** The schema keeps only the fields of `kind`. */
function createNotification(kind: Kind, overrides: object = {}): UserNotification {
  const time = new Date('2027-01-31T15:30:00Z');
  return notificationSchema.parse({
    id: 'id',
    kind,
    recipientId: 'mira',
    isRead: false,
    createdAt: time,
    orderId: 'order',
    productId: 'product',
    entitlementId: 'purchase',
    inquiryId: 'thread',
    productTitle: 'Etudes',
    postTitle: 'March',
    reason: 'Missing file',
    preview: 'Hello',
    buyerName: 'Jun',
    senderName: 'Jun',
    amountKrw: 20_000,
    netKrw: 18_000,
    period: '2027-01',
    startsAt: time,
    activeUntil: time,
    ...overrides,
  });
}

const expectations: Record<Kind, [path: string, toggle: string]> = {
  'order-paid': ['/orders/order', 'orders'],
  'refund-requested': ['/orders/order', 'orders'],
  'order-refunded': ['/orders/order', 'orders'],
  'order-upcoming': ['/orders/order', 'orders'],
  'product-approved': ['/products/product', 'orders'],
  'product-rejected': ['/products/product', 'orders'],
  'product-taken-down': ['/products/product', 'orders'],
  'page-taken-down': ['/editor', 'orders'],
  'commission-delivered': ['/purchases/purchase', 'orders'],
  'booking-moved': ['/purchases/purchase', 'orders'],
  'booking-upcoming': ['/purchases/purchase', 'orders'],
  'post-published': ['/purchases/purchase', 'orders'],
  'purchase-refunded': ['/library', 'orders'],
  'renewal-failed': ['/purchases/purchase', 'orders'],
  'renewal-stopped': ['/purchases/purchase', 'orders'],
  'membership-ended': ['/purchases/purchase', 'orders'],
  'settlement-closed': ['/settlements/2027-01', 'settlements'],
  'payout-recorded': ['/settlements', 'settlements'],
  'inquiry-message': ['/inquiries/thread', 'inquiries'],
  unknown: ['/notifications', 'orders'],
};

describe.each(Object.keys(expectations) as Kind[])('%s', (kind) => {
  const [path, toggle] = expectations[kind];

  test(`opens ${path}`, () => {
    expect(getNotificationPath(getPushData(createNotification(kind)))).toBe(path);
  });

  test(`follows the ${toggle} toggle`, () => {
    expect(getToggle(kind)).toBe(toggle);
  });
});

test.each([
  ['booking-upcoming', 'en', 'Etudes starts on 1 Feb 2027, 00:30 KST'],
  ['booking-upcoming', 'ko', 'Etudes 예약이 2027년 2월 1일 00:30(한국 시간)에 시작돼요'],
  ['settlement-closed', 'en', 'Your settlement for January 2027 is final'],
  ['settlement-closed', 'ko', '2027년 1월 정산 금액이 확정됐어요'],
] as const)('%s is dated in Seoul, in %s', (kind, language, body) => {
  expect(getNotificationText(createNotification(kind), language).body).toBe(body);
});

test.each([
  ['en', 'Sent a photo'],
  ['ko', '사진을 보냈어요'],
] as const)('a message without text is described as a photo, in %s', (language, body) => {
  const notification = createNotification('inquiry-message', { preview: '' });

  expect(getNotificationText(notification, language)).toEqual({ title: 'Jun', body });
});

test('a notification of a later kind is received as unknown', () => {
  const fields = { id: 'id', recipientId: 'mira', isRead: false, createdAt: new Date(0) };

  const notification = receivedNotificationSchema.parse({ ...fields, kind: 'tip', orderId: 'a' });

  expect(notification).toEqual({ ...fields, kind: 'unknown' });
});

test('a push message of a later kind keeps its text', () => {
  const data = { kind: 'tip', notificationId: 'id', recipientId: 'mira' };

  const message = pushMessageSchema.parse({ title: 'New tip', body: 'From Jun', data });

  expect(message).toMatchObject({ title: 'New tip', body: 'From Jun', data: { kind: 'unknown' } });
});
