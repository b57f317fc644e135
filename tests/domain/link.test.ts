import { getLinkLabel, linkUrlSchema } from '@/domain/link';

import { getParseResult } from './getParseResult';

test.each([
  [' www.example.com/악보 ', 'https://www.example.com/%EC%95%85%EB%B3%B4'],
  ['youtube.com/@mira', 'https://youtube.com/@mira'],
  ['Https://Example.com', 'https://example.com/'],
  ['http://example.com/a?b=1#c', 'http://example.com/a?b=1#c'],
  ['example.com:8443/shop', 'https://example.com:8443/shop'],
  ['악보.한국', 'https://xn--on3b35m.xn--3e0b707e/'],
  ['mailto:a@example.com', 'mailto:a@example.com'],
  ['a@example.com', 'mailto:a@example.com'],
  ['010 0000 0000', 'tel:010-0000-0000'],
  ['tel:010-0000-0000', 'tel:010-0000-0000'],
])('the link %p becomes %p', (input, expected) => {
  expect(getParseResult(linkUrlSchema, input)).toBe(expected);
});

test.each([
  ['  ', 'link-required'],
  ['javascript:alert(1)', 'link-scheme'],
  [' JavaScript:alert(1)', 'link-scheme'],
  ['data:text/html,hello', 'link-scheme'],
  ['java\nscript:alert(1)', 'link-invalid'],
  ['https://example.com/abc 제 영상이에요', 'link-spaces'],
  ['@mira.piano', 'link-invalid'],
  ['youtube', 'link-invalid'],
  ['www.youtube', 'link-invalid'],
  ['blog.naver,com', 'link-invalid'],
  ['(example.com)', 'link-invalid'],
  ['my shop', 'link-invalid'],
  ['https://', 'link-invalid'],
  ['mailto:', 'link-invalid'],
  ['https://bank.example@other.example', 'link-invalid'],
  [`example.com/${'가'.repeat(300)}`, 'link-too-long'],
])('the link %p is refused with %s', (input, code) => {
  expect(getParseResult(linkUrlSchema, input)).toEqual({ code });
});

test.each([
  ['Shop', 'https://example.com/', 'Shop'],
  [' ', 'https://www.example.com/shop', 'example.com'],
  ['', 'mailto:a@example.com', 'a@example.com'],
])('the label %p of %p is shown as %p', (label, url, expected) => {
  expect(getLinkLabel(label, url)).toBe(expected);
});

test('a mailto: link that is not a valid URL is refused', () => {
  expect(getParseResult(linkUrlSchema, 'mailto://a@[b.c')).toEqual({ code: 'link-invalid' });
});

test('the length of a mailto: link is measured after encoding', () => {
  const link = `mailto:a@example.com?subject=${'가'.repeat(300)}`;

  expect(getParseResult(linkUrlSchema, link)).toEqual({ code: 'link-too-long' });
});
