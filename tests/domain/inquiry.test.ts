import { splitLinks } from '@/domain/findLinks';
import { getInquiryRole, getUserBlockId, parseInquiryId } from '@/domain/inquiry';

test('a product id with an underscore is parsed whole', () => {
  expect(parseInquiryId('jun_mira_autumn_waltz')).toEqual({
    buyerId: 'jun',
    sellerId: 'mira',
    productId: 'autumn_waltz',
  });
});

test.each([
  ['jun_mira_waltz', 'jun', 'buyer'],
  ['jun_mira_waltz', 'mira', 'seller'],
  ['jun_mira_waltz', 'waltz', null],
  ['mira_mira_waltz', 'mira', null],
])('in %s, the role of %s is %s', (inquiryId, userId, expectedRole) => {
  expect(getInquiryRole(inquiryId, userId)).toBe(expectedRole);
});

test('two users have one block, whichever of them sells', () => {
  expect(['jun_mira_waltz', 'mira_jun_etude'].map(getUserBlockId)).toEqual([
    'jun_mira',
    'jun_mira',
  ]);
});

test('a link is split from the Korean particle that follows it', () => {
  expect(splitLinks('여기 www.example.com/a에서 보세요')).toEqual([
    { text: '여기 ', url: null },
    { text: 'www.example.com/a', url: 'https://www.example.com/a' },
    { text: '에서 보세요', url: null },
  ]);
});
