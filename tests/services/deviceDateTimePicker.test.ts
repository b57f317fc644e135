import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { deviceDateTimePicker } from '@/services/device/deviceDateTimePicker';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const PICKED_DAY = new Date('2027-03-05T01:00:00Z');
const PICKED_TIME = new Date('2027-03-05T09:30:00Z');

/** Answers each Android dialog in turn. `null` dismisses it. */
function pickDateTime(...answers: (Date | null)[]) {
  openDialog.mockReset().mockImplementation(({ onValueChange, onDismiss }) => {
    const date = answers.shift();
    if (date) onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 540 } }, date);
    else onDismiss?.();
  });
  if (deviceDateTimePicker.presentation !== 'dialog') throw new Error('Expected a dialog picker.');
  return deviceDateTimePicker.pickDateTime({
    mode: 'datetime',
    value: new Date('2027-03-01T01:00:00Z'),
    language: 'en',
    colorScheme: 'light',
  });
}

test('the time dialog opens on the picked day, in Korea time', async () => {
  await pickDateTime(PICKED_DAY, PICKED_TIME);

  expect(openDialog.mock.calls).toMatchObject([
    [{ mode: 'date', timeZoneName: 'Asia/Seoul' }],
    [{ mode: 'time', timeZoneName: 'Asia/Seoul', value: PICKED_DAY }],
  ]);
});

test.each([
  [[PICKED_DAY, PICKED_TIME], PICKED_TIME],
  [[PICKED_DAY, null], null],
  [[null, PICKED_TIME], null],
])('the dialog answers %j result in %j', async (answers, expectedDate) => {
  expect(await pickDateTime(...answers)).toEqual(expectedDate);
});
