import { findLinks } from '@/domain/findLinks';
import {
  findLastWatchedLecture,
  getMemberStatus,
  isPostNew,
  listLibraryItems,
} from '@/domain/library';
import { type Entitlement, entitlementSchema } from '@/domain/order';
import type { Post } from '@/domain/post';
import { createSearchMatcher, createSearchText } from '@/domain/searchText';

const NOW = new Date('2027-01-16T01:30:00Z');

function createEntitlement(id: string, overrides: Partial<Entitlement> = {}): Entitlement {
  return entitlementSchema.parse({
    id,
    orderId: id,
    productId: id,
    productType: 'pdf',
    productTitle: id,
    coverKey: null,
    sellerId: 'mira',
    sellerName: 'Mira',
    buyerId: 'buyer',
    amountKrw: 20_000,
    createdAt: new Date(1_000),
    activeUntil: null,
    progress: {},
    ...overrides,
  });
}

function createBooking(id: string, startsAt: string): Entitlement {
  const slotTime = { startsAt: new Date(startsAt), minutes: 50 };
  return createEntitlement(id, { productType: 'booking', slotTime });
}

test('bookings that have not ended come first, soonest first', () => {
  const entitlements = [
    createEntitlement('score'),
    createBooking('tomorrow', '2027-01-17T01:00:00Z'),
    createBooking('yesterday', '2027-01-15T01:00:00Z'),
    createBooking('running', '2027-01-16T01:00:00Z'),
  ];

  const items = listLibraryItems(entitlements, NOW).map((item) =>
    typeof item === 'string' ? item : item.id,
  );

  expect(items).toEqual([
    'upcoming',
    'running',
    'tomorrow',
    'pdf',
    'score',
    'booking',
    'yesterday',
  ]);
});

test('the lecture to continue is the one that was saved last', () => {
  const lectures = [
    createEntitlement('unwatched', { productType: 'lecture' }),
    createEntitlement('earlier', { productType: 'lecture', progress: { a: 900, 'a:savedAt': 1 } }),
    createEntitlement('later', { productType: 'lecture', progress: { b: 5, 'b:savedAt': 2 } }),
  ];

  expect(findLastWatchedLecture(lectures)?.id).toBe('later');
});

test.each([
  ['before joining', 500, {}, false],
  ['after joining', 2_000, {}, true],
  ['before the last visit', 2_000, { feed: 2_000 }, false],
])('whether a post from %s is new', (_time, publishedMs, progress, expected) => {
  const post = { publishedAt: new Date(publishedMs) } as Post;

  expect(isPostNew(post, createEntitlement('club', { progress }))).toBe(expected);
});

describe('search', () => {
  const searchText = createSearchText([
    '달빛 자장가와 Études'.normalize('NFD'),
    "Mira's Piano Room",
  ]);

  test.each([
    'ETUDES',
    'études',
    ' mira’s ',
    'piano 달빛',
    '달빛자장가',
    '달ㅂ',
    '닯',
    '달비',
    '잦',
    '가오',
    'ㄷㅂ',
    '',
  ])('finds a purchase by "%s"', (query) => {
    expect(createSearchMatcher(query)(searchText)).toBe(true);
  });

  test.each(['waltz', '별빛', 'piano waltz', '.*', 'etudesmira'])(
    'finds nothing for "%s"',
    (query) => {
      expect(createSearchMatcher(query)(searchText)).toBe(false);
    },
  );
});

test.each([
  ['Join at https://zoom.us/j/123?pwd=aB1.', ['https://zoom.us/j/123?pwd=aB1']],
  ['meet.google.com/abc-defg-hij로 오세요', ['https://meet.google.com/abc-defg-hij']],
  ['(www.example.com)', ['https://www.example.com/']],
  ['서울 마포구 와우산로 94, 3층', []],
  ['javascript:alert(1) madang://settings', []],
])('the links in "%s" are %j', (text, expected) => {
  expect(findLinks(text)).toEqual(expected);
});

test.each([
  ['unconfirmed', { nextChargeAt: new Date(0), priceKrw: 7_900, hasFailed: false }],
  ['ended', null],
])('a membership past activeUntil is %s with the renewal %j', (expected, renewal) => {
  const membership = createEntitlement('club', { activeUntil: new Date(1_000), renewal });

  expect(getMemberStatus(membership, NOW)).toBe(expected);
});
