import { adCreditEntrySchema } from '@/domain/adCredit';
import { calculateReturn, type Promotion, promotionDayCountSchema } from '@/domain/promotion';

const promotion: Promotion = {
  id: 'promotion',
  ownerId: 'mira',
  productId: 'etudes',
  productTitle: 'Spring Etudes',
  productType: 'pdf',
  coverKey: null,
  dayCount: 7,
  costKrw: 7_000,
  returnedKrw: 0,
  startsAt: new Date('2027-01-10T03:00:00Z'),
  endsAt: new Date('2027-01-17T03:00:00Z'),
  stopReason: null,
};

test.each([
  ['before the start, on a slow clock', '2027-01-10T02:59:00Z', 6_000],
  ['at the start', '2027-01-10T03:00:00Z', 6_000],
  ['at the end of the first day', '2027-01-11T02:59:59Z', 6_000],
  ['at the start of the second day', '2027-01-11T03:00:00Z', 5_000],
  ['on the last day', '2027-01-16T03:00:00Z', 0],
  ['after the end', '2027-02-01T03:00:00Z', 0],
])('a stop %s returns only the days that have not started', (_moment, isoTime, expectedKrw) => {
  expect(calculateReturn(promotion, new Date(isoTime)).returnedKrw).toBe(expectedKrw);
});

test.each([-1, 0, 1.5, 31])('a dayCount of %d is refused', (dayCount) => {
  expect(promotionDayCountSchema.safeParse(dayCount).success).toBe(false);
});

test('a ledger entry that was stored without productTitle has none', () => {
  const entry = {
    id: 'a',
    userId: 'mira',
    deltaKrw: 10_000,
    reason: 'topup',
    createdAt: new Date(),
  };

  expect(adCreditEntrySchema.parse(entry).productTitle).toBeNull();
});
