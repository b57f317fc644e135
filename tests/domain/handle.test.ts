import { handleSchema } from '@/domain/handle';

import { getParseResult } from './getParseResult';

test.each([
  ['Mira', 'mira'],
  ['  @mira ', 'mira'],
  ['mira.piano', 'mira.piano'],
  ['ｍｉｒａ', 'mira'],
  ['__mira', '__mira'],
  ['a'.repeat(30), 'a'.repeat(30)],
])('the handle %p is normalized to %p', (input, expected) => {
  expect(getParseResult(handleSchema, input)).toBe(expected);
});

test.each([
  ['mi', 'handle-too-short'],
  ['a'.repeat(31), 'handle-too-long'],
  ['미라', 'handle-characters'],
  ['mira piano', 'handle-characters'],
  ['mira/p', 'handle-characters'],
  ['.mira', 'handle-dots'],
  ['mira.', 'handle-dots'],
  ['mi..ra', 'handle-dots'],
  ['__mira__', 'handle-underscores'],
  ['Admin', 'handle-reserved'],
  ['help', 'handle-reserved'],
  ['api', 'handle-reserved'],
  ['madang', 'handle-reserved'],
  ['robots.txt', 'handle-reserved'],
])('the handle %p is refused with %s', (input, code) => {
  expect(getParseResult(handleSchema, input)).toEqual({ code });
});
