import { formatPhoneNumber, formatRegistrationNumber } from '@/domain/sellerFormats';

test.each([
  ['01012345678', '010-1234-5678'],
  ['021234567', '02-123-4567'],
  ['0212345678', '02-1234-5678'],
  ['0311234567', '031-123-4567'],
  ['050712345678', '0507-1234-5678'],
  ['15881234', '1588-1234'],
  ['+821012345678', '+821012345678'],
])('the phone number %s is shown as %s', (digits, expected) => {
  expect(formatPhoneNumber(digits)).toBe(expected);
});

test('a registration number is shown in three groups', () => {
  expect(formatRegistrationNumber('1234567890')).toBe('123-45-67890');
});
