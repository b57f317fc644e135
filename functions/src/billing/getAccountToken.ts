import { createHash } from 'node:crypto';

/**
 * Derives a version 8 UUID from `userId`: the App Store accepts only a UUID, and Google Play forbids
 * identifying data. The stores keep it with every purchase, so the derivation must never change.
 */
export function getAccountToken(userId: string): string {
  const hex = createHash('sha256').update(`madang-billing:${userId}`).digest('hex');
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(13, 16)}`,
    `8${hex.slice(17, 20)}`,
    hex.slice(20, 32),
  ].join('-');
}
