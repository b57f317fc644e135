import * as z from 'zod';

import { ActionError } from './errors';
import type { Product } from './product';

/** The state in which the creator edited a product. A queued save can be sent days later. */
export const expectedProductStateSchema = z.enum(['new', 'draft', 'submitted']);
export type ExpectedProductState = z.infer<typeof expectedProductStateSchema>;

export function getExpectedState(product: Product | null): ExpectedProductState {
  if (product === null) return 'new';
  return product.reviewState === 'draft' ? 'draft' : 'submitted';
}

/** Refuses a save that would recreate a deleted product, or put a draft's edits in review. */
export function assertExpectedState(
  product: Product | undefined,
  expectedState: ExpectedProductState,
): void {
  if (!product && expectedState !== 'new') {
    throw new ActionError(
      'product-deleted',
      `expectedState is ${expectedState}; the product does not exist.`,
    );
  }
  if (product && product.reviewState !== 'draft' && expectedState !== 'submitted') {
    throw new ActionError(
      'product-submitted',
      `expectedState is ${expectedState}; product ${product.id} has status ${product.status}.`,
    );
  }
}
