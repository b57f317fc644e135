import { pageSchema } from '@/domain/page';
import {
  isProductPublic,
  NEW_PRODUCT_STATE,
  type ProductEvent,
  transitionProduct,
} from '@/domain/productStatus';
import { parseStorefrontAddress } from '@/domain/storefrontAddress';

function applyAfterApproval(eventTypes: readonly ProductEvent['type'][]) {
  return (['submit', 'approve', ...eventTypes] as const).reduce(
    (state, type) => transitionProduct(state, { type, reason: 'Copied score' }),
    NEW_PRODUCT_STATE,
  );
}

test.each([
  [['takeDown'], 'rejected', false],
  [['revise', 'takeDown'], 'rejected', false],
  [['takeDown', 'revise'], 'rejected', false],
  [['takeDown', 'revise', 'discard'], 'rejected', false],
  [['takeDown', 'restore'], 'approved', true],
  [['hide', 'takeDown', 'restore'], 'hidden', false],
  [['takeDown', 'revise', 'restore'], 'in_review', true],
] as const)(
  'after approval and %j the status is %s and public is %p',
  (types, status, isPublic) => {
    const state = applyAfterApproval(types);

    expect([state.status, isProductPublic(state)]).toEqual([status, isPublic]);
  },
);

test.each(['submit', 'approve', 'reject', 'show'] as const)('a takedown refuses %s', (type) => {
  expect(() => applyAfterApproval(['revise', 'takeDown', type])).toThrow(
    expect.objectContaining({ code: 'product-taken-down' }),
  );
});

test('a page stored by version 0.2.0 is not taken down', () => {
  const profile = { title: 'Mira', bio: '', avatarKey: null, theme: 'paper', socialLinks: {} };
  const page = { ...profile, id: 'a', ownerId: 'a', handle: 'mira', updatedAt: new Date(0) };

  expect(pageSchema.parse(page)).toEqual({ ...page, takedownReason: null });
});

describe('an address', () => {
  const BASE_URL = 'https://madang.example/shop';

  test.each([
    ['https://madang.example/shop/mira.piano', 'mira.piano', null],
    [' www.Madang.example/shop/Mira/ ', 'mira', null],
    ['http://madang.example/shop/mira/seller', 'mira', null],
    ['https://madang.example/shop/mira/p/Etudes-1?igsh=a/b#slots', 'mira', 'Etudes-1'],
    ['@Mira', 'mira', null],
  ])('%j names the handle %s and the product %s', (text, handle, productId) => {
    expect(parseStorefrontAddress(BASE_URL, text)).toEqual({ handle, productId });
  });

  test.each([
    'https://other.example/mira',
    'https://madang.example/shop/-/terms',
    'https://madang.example/shop/mira/p/a/b',
    'mira kim',
  ])('%j names nothing', (text) => {
    expect(parseStorefrontAddress(BASE_URL, text)).toBeNull();
  });
});
