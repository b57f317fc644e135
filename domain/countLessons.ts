import type { Product } from './product';

/** Returns 0 for a product that is not a lecture. */
export function countLessons({ type, assets }: Pick<Product, 'type' | 'assets'>): number {
  return type === 'lecture' ? assets.length : 0;
}
