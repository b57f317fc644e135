import {
  isProductPublic,
  NEW_PRODUCT_STATE,
  type ProductEvent,
  transitionProduct,
} from '@/domain/productStatus';

function applyEvents(eventTypes: readonly ProductEvent['type'][]) {
  return eventTypes.reduce(
    (state, type) => transitionProduct(state, { type, reason: 'Missing file' }),
    NEW_PRODUCT_STATE,
  );
}

test.each([
  [['revise'], 'draft', false],
  [['submit'], 'in_review', false],
  [['submit', 'submit'], 'in_review', false],
  [['submit', 'approve'], 'approved', true],
  [['submit', 'reject'], 'rejected', false],
  [['submit', 'reject', 'revise'], 'rejected', false],
  [['submit', 'reject', 'submit'], 'in_review', false],
  [['submit', 'approve', 'revise'], 'in_review', true],
  [['submit', 'approve', 'revise', 'reject'], 'rejected', true],
  [['submit', 'approve', 'hide'], 'hidden', false],
  [['submit', 'approve', 'hide', 'show'], 'approved', true],
  [['submit', 'approve', 'hide', 'revise', 'approve'], 'hidden', false],
] as const)('after %j the status is %s and public is %p', (eventTypes, status, isPublic) => {
  const state = applyEvents(eventTypes);

  expect([state.status, isProductPublic(state)]).toEqual([status, isPublic]);
});

test.each([
  [['approve']],
  [['reject']],
  [['hide']],
  [['submit', 'show']],
  [['submit', 'reject', 'approve']],
  [['submit', 'approve', 'submit']],
  [['submit', 'approve', 'reject']],
] as const)('the last event of %j is refused', (eventTypes) => {
  expect(() => applyEvents(eventTypes)).toThrow(
    expect.objectContaining({ code: 'product-status-conflict' }),
  );
});

test('a rejection records its reason', () => {
  expect(applyEvents(['submit', 'reject']).rejectReason).toBe('Missing file');
});

test('a resubmission clears the reject reason', () => {
  expect(applyEvents(['submit', 'reject', 'submit']).rejectReason).toBeNull();
});
