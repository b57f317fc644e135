import { createTranslator } from '@/i18n/createTranslator';
import { messageGroups } from '@/i18n/messageGroups';

function listPlaceholders(messages: object) {
  return Object.entries(messages).map(([key, message]) => [
    key,
    new Set(JSON.stringify(message).match(/%\{\w+\}/g)),
  ]);
}

test.each(Object.entries(messageGroups))(
  'the %s messages have the same placeholders in both languages',
  (_name, { en, ko }) => {
    expect(Object.fromEntries(listPlaceholders(ko))).toEqual(
      Object.fromEntries(listPlaceholders(en)),
    );
  },
);

test.each([
  ['en', 1, '1 new order'],
  ['en', 2, '2 new orders'],
  ['ko', 2, '새 주문 2건'],
] as const)('a count in %s of %p reads %p', (language, count, expected) => {
  expect(createTranslator(language)('sell.newOrders', { count })).toBe(expected);
});
