import type { Product } from '@/domain/product';

import type { MessageKey } from './createTranslator';

/** A takedown has the status `rejected`, and a label of its own. */
export function getProductStatusKey({ status, takedownReason }: Product): MessageKey {
  return takedownReason === null ? `products.${status}` : 'moderation.takenDown';
}
