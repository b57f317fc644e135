import { getNextRenewalDate } from '@/domain/membership';

test.each([
  ['2027-01-31', '2027-01-31', '2027-02-28'],
  ['2027-01-31', '2027-02-28', '2027-03-31'],
  ['2027-01-31', '2027-03-31', '2027-04-30'],
  ['2027-01-31', '2028-02-10', '2028-02-29'],
  ['2027-03-01', '2027-03-01', '2027-04-01'],
  ['2027-12-15', '2027-12-15', '2028-01-15'],
])('a member since %s in Korea renews after %s on %s', (joiningDay, day, expectedDay) => {
  // At this time of day, the date in UTC is the day before.
  const createTime = (isoDate: string) => new Date(`${isoDate}T00:30:00+09:00`);

  expect(getNextRenewalDate(createTime(joiningDay), createTime(day))).toEqual(
    createTime(expectedDay),
  );
});
