import { sellerDetailsSchema } from '@/domain/seller';

import { getParseResult } from './getParseResult';

function parseDetails({ phoneNumber = '01000000000', accountNumber = '110000000000' }) {
  return getParseResult(sellerDetailsSchema, {
    identity: { kind: 'individual', legalName: '이하나', phoneNumber },
    payoutAccount: { bankName: '국민은행', accountNumber, holderName: '이하나' },
  });
}

test.each([
  ['010-0000-0000', '01000000000'],
  [' (02) 000.0000 ', '020000000'],
  ['+82 10–0000–0000', '+821000000000'],
  ['０１０００００００００', '01000000000'],
])('the phone number %j is stored as %s', (phoneNumber, expectedNumber) => {
  expect(parseDetails({ phoneNumber })).toMatchObject({
    identity: { phoneNumber: expectedNumber },
  });
});

test.each([
  [{ phoneNumber: '' }, 'required'],
  [{ phoneNumber: '010-12' }, 'phone-invalid'],
  [{ accountNumber: '국민 110-000-000000' }, 'account-number-invalid'],
])('%j is refused with %s', (fields, code) => {
  expect(parseDetails(fields)).toEqual({ code });
});
