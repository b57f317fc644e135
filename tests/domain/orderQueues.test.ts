import type { Order } from '@/domain/order';
import { getSortTime } from '@/domain/orderQueues';

const order = {
  createdAt: new Date('2027-01-01'),
  refundRequest: { requestedAt: new Date('2027-01-02') },
  slotTime: { startsAt: new Date('2027-01-03') },
} as Order;

test.each([
  [undefined, '2027-01-01'],
  ['to-deliver', '2027-01-01'],
  ['refund-requests', '2027-01-02'],
  ['upcoming', '2027-01-03'],
] as const)('the queue %s dates the order %s', (queue, expectedDate) => {
  expect(getSortTime(order, queue)).toEqual(new Date(expectedDate));
});
