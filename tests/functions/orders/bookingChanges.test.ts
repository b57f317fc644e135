import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { editProduct } from '@/tests/support/server/productFactories';

import { createOrder, type TestOrder } from './createOrder';

const FIRST_START = new Date('2027-02-02T16:00:00Z');
const SECOND_START = new Date('2027-02-04T16:00:00Z');
const AFTER_FIRST_SLOT = new Date('2027-02-02T17:00:00Z');

function createBooking() {
  return createOrder({
    type: 'booking',
    slots: [{ startsAt: FIRST_START }, { startsAt: SECOND_START }],
  });
}

function editMeetingDetails({ context, product }: TestOrder) {
  return editProduct(context, product, { meetingDetails: 'Studio B' });
}

describe('a booking that is moved twice to the same slot', () => {
  let order: TestOrder;

  beforeAll(async () => {
    order = await createBooking();
    await order.moveBooking(1);
    await order.moveBooking(1);
  });

  test.each(['getOrder', 'getEntitlement'] as const)(
    'has both times in %s',
    async (getDocument) => {
      expect(await order[getDocument]()).toMatchObject({
        slotId: order.slotIds[1],
        slotTime: { startsAt: SECOND_START },
        previousSlotTime: { startsAt: FIRST_START },
      });
    },
  );

  test('counts only in the new slot', async () => {
    expect(await order.listBookedCounts()).toEqual([0, 1]);
  });

  test('notifies the buyer once', async () => {
    expect(await order.listNotifications('booking-moved')).toMatchObject([
      { recipientId: order.buyer.userId },
    ]);
  });
});

test('a move to a full slot is refused', async () => {
  const { context, request, slotIds, moveBooking } = await createBooking();
  await purchaseProduct(context, { ...request, slotId: slotIds[1] });

  await expect(moveBooking(1)).rejects.toMatchObject({ code: 'slot-unavailable' });
});

test('a move to a slot that has started is refused', async () => {
  const { context, moveBooking } = await createBooking();
  context.clock.setCurrentTime(SECOND_START);

  await expect(moveBooking(1)).rejects.toMatchObject({ code: 'slot-unavailable' });
});

test('a buyer cannot move her booking', async () => {
  const { buyer, moveBooking } = await createBooking();

  await expect(moveBooking(1, buyer)).rejects.toMatchObject({ code: 'forbidden' });
});

test('a concurrent move and purchase do not overbook a slot', async () => {
  const { context, request, slotIds, moveBooking, listBookedCounts } = await createBooking();

  await Promise.allSettled([
    purchaseProduct(context, { ...request, slotId: slotIds[1] }),
    moveBooking(1),
  ]);

  expect((await listBookedCounts())[1]).toBe(1);
});

test.each([
  ['reaches an upcoming booking', new Date('2027-02-01T00:00:00Z'), 'Studio B'],
  ['reaches a booking in progress', new Date('2027-02-02T16:05:00Z'), 'Studio B'],
  ['leaves a past booking', AFTER_FIRST_SLOT, 'https://meet.example.com/mira'],
])('an edit of the meeting details %s', async (_name, time, expectedDetails) => {
  const order = await createBooking();
  order.context.clock.setCurrentTime(time);

  await editMeetingDetails(order);

  expect((await order.getEntitlement())?.meetingDetails).toBe(expectedDetails);
});

test('a past booking that is moved gets the current meeting details', async () => {
  const order = await createBooking();
  order.context.clock.setCurrentTime(AFTER_FIRST_SLOT);
  await editMeetingDetails(order);

  await order.moveBooking(1);

  expect((await order.getEntitlement())?.meetingDetails).toBe('Studio B');
});
