import * as z from 'zod';

/** Deletion needs a sign-in that is at most this old. */
export const MAX_SIGN_IN_AGE_MS = 5 * 60_000;

const orderBlockerSchema = z.object({
  kind: z.enum(['commission', 'booking', 'payment', 'refund']),
  /** The account's side of the order. */
  role: z.enum(['buyer', 'seller']),
  /** For a `payment`, the id of the checkout, which has no order yet. */
  orderId: z.string(),
  productTitle: z.string(),
});
export type OrderBlocker = z.infer<typeof orderBlockerSchema>;

const deletionBlockersSchema = z.object({
  pendingBalanceKrw: z.int(),
  /** The first few of each kind and role. */
  orderBlockers: z.array(orderBlockerSchema),
});
export type DeletionBlockers = z.infer<typeof deletionBlockersSchema>;

/** What a user is shown before deleting the account. */
export const deletionPreviewSchema = deletionBlockersSchema.extend({
  hasPage: z.boolean(),
  hasRenewingMembers: z.boolean(),
  hasRenewingSubscription: z.boolean(),
  adCreditKrw: z.int(),
  hasAppleSignIn: z.boolean(),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

export const accountStatusSchema = z.object({ isDeleted: z.boolean() });

export function isDeletionBlocked({ pendingBalanceKrw, orderBlockers }: DeletionBlockers): boolean {
  return pendingBalanceKrw > 0 || orderBlockers.length > 0;
}

/** Returns the app's route on which the user resolves `blocker`. */
export function getBlockerRoute({ kind, role, orderId }: OrderBlocker) {
  if (role === 'seller') return kind === 'payment' ? '/products' : (`/orders/${orderId}` as const);
  return kind === 'payment' || kind === 'refund' ? '/library' : (`/purchases/${orderId}` as const);
}

export const blockerIcons = {
  commission: 'color-palette-outline',
  booking: 'calendar-outline',
  payment: 'card-outline',
  refund: 'arrow-undo-outline',
} as const;

const CONSEQUENCES = [
  { key: 'profile', icon: 'person-outline', isForCreators: false },
  { key: 'purchases', icon: 'library-outline', isForCreators: false },
  { key: 'page', icon: 'globe-outline', isForCreators: true },
  { key: 'products', icon: 'pricetags-outline', isForCreators: true },
  { key: 'records', icon: 'receipt-outline', isForCreators: false },
] as const;

export function listConsequences({ hasPage }: DeletionPreview) {
  return CONSEQUENCES.filter(({ isForCreators }) => hasPage || !isForCreators);
}
