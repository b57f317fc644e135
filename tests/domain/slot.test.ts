import { getSlotAvailability, isSlotChangeAllowed, type Slot } from '@/domain/slot';

const slot: Slot = {
  id: 'slot',
  productId: 'lesson',
  ownerId: 'mira',
  startsAt: new Date('2027-01-11T10:00Z'),
  minutes: 60,
  capacity: 3,
  booked: 2,
};

test.each([
  ['07:59', 2, 'open'],
  ['07:59', 3, 'full'],
  ['08:00', 2, 'closed'],
  ['11:00', 3, 'closed'],
])(
  'at %s, a 10:00 slot with two hours of notice and %i of 3 booked is %s',
  (time, booked, expected) => {
    expect(getSlotAvailability({ ...slot, booked }, 120, new Date(`2027-01-11T${time}Z`))).toBe(
      expected,
    );
  },
);

test.each([
  [{ capacity: 2 }, true],
  [{ capacity: 9 }, true],
  [{ capacity: 1 }, false],
  [{ minutes: 30 }, false],
  [{ startsAt: new Date('2027-01-11T11:00Z') }, false],
])('for a slot with two bookings, the change %j is allowed: %p', (changes, isAllowed) => {
  expect(isSlotChangeAllowed(slot, { ...slot, ...changes })).toBe(isAllowed);
});

test.each([
  [0, true],
  [1, false],
])('a slot with %i bookings can be deleted: %p', (booked, isAllowed) => {
  expect(isSlotChangeAllowed({ ...slot, booked }, null)).toBe(isAllowed);
});
