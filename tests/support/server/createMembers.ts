import { type Entitlement, entitlementSchema, getEntitlementId } from '@/domain/order';
import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';

const MEMBERS_PER_COMMIT = 500;

/** Writes the entitlements of `memberCount` active members, without accounts or orders. */
export async function createMembers(
  { firestore }: ServerContext,
  product: { id: string; ownerId: string; title: string },
  memberCount: number,
  overrides: Partial<Entitlement> = {},
): Promise<void> {
  let batch = firestore.batch();
  for (let index = 0; index < memberCount; index++) {
    const buyerId = `member-${index}`;
    const entitlement = entitlementSchema.parse({
      id: getEntitlementId(buyerId, product.id),
      orderId: `order-${index}`,
      buyerId,
      sellerId: product.ownerId,
      sellerName: 'Mira Kim',
      productId: product.id,
      productType: 'membership',
      productTitle: product.title,
      coverKey: null,
      amountKrw: 9_000,
      createdAt: new Date('2020-01-01T00:00:00Z'),
      activeUntil: new Date('2100-01-01T00:00:00Z'),
      ...overrides,
    });
    batch.set(getCollections(firestore).entitlements.doc(entitlement.id), entitlement);
    // The emulator refuses a request over 4 MB.
    if (index % MEMBERS_PER_COMMIT === MEMBERS_PER_COMMIT - 1) {
      await batch.commit();
      batch = firestore.batch();
    }
  }
  await batch.commit();
}
