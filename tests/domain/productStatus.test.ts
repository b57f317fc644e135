import { getErrorCode } from '@/domain/errors';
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

const eventsByState = {
  draft: [],
  pending: ['submit'],
  rejected: ['submit', 'reject'],
  approved: ['submit', 'approve'],
  hidden: ['submit', 'approve', 'hide'],
  'pending revision': ['submit', 'approve', 'revise'],
  'rejected revision': ['submit', 'approve', 'revise', 'reject'],
  'hidden pending revision': ['submit', 'approve', 'hide', 'revise'],
  'hidden rejected revision': ['submit', 'approve', 'hide', 'revise', 'reject'],
} as const;

function getOutcome(eventTypes: readonly ProductEvent['type'][]) {
  try {
    return applyEvents(eventTypes).status;
  } catch (error) {
    if (getErrorCode(error) === 'product-status-conflict') return null;
    throw error;
  }
}

const EVENT_TYPES = ['revise', 'discard', 'submit', 'approve', 'reject', 'hide', 'show'] as const;

// Each row has the status after each of EVENT_TYPES, or `null` if the event is refused.
test.each([
  ['draft', ['draft', null, 'in_review', null, null, null, null]],
  ['pending', ['in_review', null, 'in_review', 'approved', 'rejected', null, null]],
  ['rejected', ['rejected', null, 'in_review', null, null, null, null]],
  ['approved', ['in_review', 'approved', null, null, null, 'hidden', 'approved']],
  ['hidden', ['in_review', 'hidden', null, null, null, 'hidden', 'approved']],
  [
    'pending revision',
    ['in_review', 'approved', 'in_review', 'approved', 'rejected', 'in_review', 'in_review'],
  ],
  ['rejected revision', ['rejected', 'approved', 'in_review', null, null, 'rejected', 'rejected']],
  [
    'hidden pending revision',
    ['in_review', 'hidden', 'in_review', 'hidden', 'rejected', 'in_review', 'in_review'],
  ],
  [
    'hidden rejected revision',
    ['rejected', 'hidden', 'in_review', null, null, 'rejected', 'rejected'],
  ],
] as const)('the transitions from %s are %j', (state, expectedOutcomes) => {
  const outcomes = EVENT_TYPES.map((type) => getOutcome([...eventsByState[state], type]));

  expect(outcomes).toEqual(expectedOutcomes);
});

test('a rejection records its reason', () => {
  expect(applyEvents(['submit', 'reject']).rejectReason).toBe('Missing file');
});

test('a resubmission clears the reject reason', () => {
  expect(applyEvents(['submit', 'reject', 'submit']).rejectReason).toBeNull();
});
