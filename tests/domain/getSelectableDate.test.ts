import { getSelectableDate } from '@/domain/getSelectableDate';

test('the seconds are dropped', () => {
  expect(getSelectableDate(new Date('2027-03-01T10:30:45.500Z'))).toEqual(
    new Date('2027-03-01T10:30:00Z'),
  );
});

test('a date before the minimum becomes the first whole minute after it', () => {
  const minimumDate = new Date('2027-03-01T10:30:45Z');

  expect(getSelectableDate(new Date('2027-03-01T09:00:00Z'), minimumDate)).toEqual(
    new Date('2027-03-01T10:31:00Z'),
  );
});
