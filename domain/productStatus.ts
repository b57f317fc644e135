import { ActionError } from './errors';
import type { Product, ProductStatus } from './product';

type ReviewFacts = Pick<
  Product,
  'reviewState' | 'rejectReason' | 'isHidden' | 'hasPublishedCopy' | 'takedownReason'
>;
type ProductState = ReviewFacts & Pick<Product, 'status'>;

/**
 * `revise` changes the title, the price or the assets, and `discard` returns to the approved ones.
 * `restore` ends a takedown.
 */
export type ProductEvent =
  | { type: 'revise' | 'discard' | 'submit' | 'approve' | 'hide' | 'show' | 'restore' }
  | { type: 'reject' | 'takeDown'; reason: string };

const EVENTS_REFUSED_IN_TAKEDOWN: ProductEvent['type'][] = ['submit', 'approve', 'reject', 'show'];

export const NEW_PRODUCT_STATE: ProductState = {
  status: 'draft',
  reviewState: 'draft',
  rejectReason: null,
  isHidden: false,
  hasPublishedCopy: false,
  takedownReason: null,
};

function deriveStatus({ reviewState, isHidden, takedownReason }: ReviewFacts): ProductStatus {
  if (takedownReason !== null) return 'rejected';
  if (reviewState === 'pending') return 'in_review';
  if (reviewState === 'approved' && isHidden) return 'hidden';
  return reviewState;
}

/** Returns the facts that `event` changes, or `null` if it is not allowed in `state`. */
function getChangedFacts(state: ReviewFacts, event: ProductEvent): Partial<ReviewFacts> | null {
  const { reviewState } = state;
  switch (event.type) {
    case 'revise':
      return reviewState === 'approved' ? { reviewState: 'pending' } : {};
    case 'discard':
      return state.hasPublishedCopy ? { reviewState: 'approved', rejectReason: null } : null;
    case 'submit':
      return reviewState === 'approved' ? null : { reviewState: 'pending', rejectReason: null };
    case 'approve':
      return reviewState === 'pending' ? { reviewState: 'approved', hasPublishedCopy: true } : null;
    case 'reject':
      return reviewState === 'pending'
        ? { reviewState: 'rejected', rejectReason: event.reason }
        : null;
    case 'hide':
    case 'show':
      return state.hasPublishedCopy ? { isHidden: event.type === 'hide' } : null;
    case 'takeDown':
      return { takedownReason: event.reason };
    case 'restore':
      return { takedownReason: null };
  }
}

export function assertNotTakenDown({ takedownReason }: ReviewFacts): void {
  if (takedownReason !== null) {
    throw new ActionError('product-taken-down', 'The product has a takedownReason; expected null.');
  }
}

export function transitionProduct(state: ProductState, event: ProductEvent): ProductState {
  if (EVENTS_REFUSED_IN_TAKEDOWN.includes(event.type)) assertNotTakenDown(state);
  const changedFacts = getChangedFacts(state, event);
  if (changedFacts === null) {
    throw new ActionError(
      'product-status-conflict',
      `Event ${event.type} is not allowed for a product with status ${state.status}.`,
    );
  }
  const { reviewState, rejectReason, isHidden, hasPublishedCopy, takedownReason } = state;
  const facts = {
    reviewState,
    rejectReason,
    isHidden,
    hasPublishedCopy,
    takedownReason,
    ...changedFacts,
  };
  return { ...facts, status: deriveStatus(facts) };
}

/** A product stays on sale while a later revision is in review or rejected. */
export function isProductPublic({
  hasPublishedCopy,
  isHidden,
  takedownReason,
}: ReviewFacts): boolean {
  return hasPublishedCopy && !isHidden && takedownReason === null;
}

/** Whether edits go to staff without a separate submission, and so must be complete. */
export function isProductSubmitted({ reviewState }: ReviewFacts): boolean {
  return reviewState === 'pending' || reviewState === 'approved';
}

/**
 * Whether a reviewer may still have the product open, so that any change must increment
 * `revision`. A rejected product returns to review without an edit.
 */
export function isProductUnderReview({ reviewState }: ReviewFacts): boolean {
  return reviewState === 'pending' || reviewState === 'rejected';
}

type ReviewedContent = Pick<Product, 'title' | 'priceKrw' | 'assets'>;

function serializeAssets({ assets }: ReviewedContent): string {
  return JSON.stringify(
    assets.map((asset) => [asset.storageKey, asset.title, asset.durationSec, asset.isSample]),
  );
}

/** Whether `content` differs from `product` in what staff review, and so fires `revise`. */
export function isProductRevised(product: ReviewedContent, content: ReviewedContent): boolean {
  return (
    content.title !== product.title ||
    content.priceKrw !== product.priceKrw ||
    serializeAssets(content) !== serializeAssets(product)
  );
}
