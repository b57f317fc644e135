import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { timestampSchema } from '@/domain/documents';
import { sendBookingReminders } from '@/functions/src/orders/sendBookingReminders';

import { createOrder } from './createOrder';

const FIRST_START = '2027-02-03T10:00:00.000Z';
const SECOND_START = '2027-02-06T10:00:00.000Z';

async function createBooking(firstStart = FIRST_START) {
  const slots = [firstStart, SECOND_START].map((time) => ({
    startsAt: new Date(time),
    capacity: 2,
  }));
  const order = await createOrder({ type: 'booking', slots });
  return {
    ...order,
    runJobAt: async (...times: string[]) => {
      for (const time of times) {
        order.context.clock.setCurrentTime(new Date(time));
        await sendBookingReminders(order.context);
      }
    },
    listReminderTimes: async (kind = 'booking-upcoming') =>
      (await order.listNotifications(kind)).map(({ createdAt }) =>
        timestampSchema.parse(createdAt).toISOString().slice(0, 16),
      ),
  };
}

test.each(['booking-upcoming', 'order-upcoming'])(
  '%s is sent once a day before, and once an hour before',
  async (kind) => {
    const { runJobAt, listReminderTimes } = await createBooking();

    await runJobAt(
      '2027-02-02T09:59Z',
      '2027-02-02T10:00Z',
      '2027-02-02T10:00Z',
      '2027-02-03T08:59Z',
    );
    await runJobAt('2027-02-03T09:00Z', '2027-02-03T09:05Z', '2027-02-03T10:00Z');

    expect(await listReminderTimes(kind)).toEqual(['2027-02-02T10:00', '2027-02-03T09:00']);
  },
);

test('a run after an outage sends only the later reminder', async () => {
  const { runJobAt, listReminderTimes } = await createBooking();

  await runJobAt('2027-02-03T09:30Z', '2027-02-03T09:35Z');

  expect(await listReminderTimes()).toEqual(['2027-02-03T09:30']);
});

test('a booking made less than a day ahead gets only the later reminder', async () => {
  const { runJobAt, listReminderTimes } = await createBooking('2027-01-31T20:00Z');

  await runJobAt('2027-01-31T15:35Z', '2027-01-31T19:00Z');

  expect(await listReminderTimes()).toEqual(['2027-01-31T19:00']);
});

test('the reminders of a moved booking follow its new time', async () => {
  const { runJobAt, moveBooking, listReminderTimes } = await createBooking();
  await runJobAt('2027-02-02T10:00Z');
  await moveBooking(1);

  await runJobAt('2027-02-03T09:00Z', '2027-02-05T10:00Z', '2027-02-06T09:00Z');

  expect(await listReminderTimes()).toEqual([
    '2027-02-02T10:00',
    '2027-02-05T10:00',
    '2027-02-06T09:00',
  ]);
});

test('a cancelled booking gets no reminder', async () => {
  const { runJobAt, refundOrder, listReminderTimes } = await createBooking();
  await refundOrder();

  await runJobAt('2027-02-02T10:00Z');

  expect(await listReminderTimes()).toEqual([]);
});

test('the seller gets one reminder for a slot with two bookings', async () => {
  const { context, request, seller, buyer, runJobAt, listNotifications } = await createBooking();
  await purchaseProduct(context, request);

  await runJobAt('2027-02-02T10:00Z');

  expect(await listNotifications('order-upcoming')).toMatchObject([{ recipientId: seller.userId }]);
  expect(await listNotifications('booking-upcoming')).toMatchObject(
    Array(2).fill({ recipientId: buyer.userId }),
  );
});
