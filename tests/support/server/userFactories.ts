import { randomUUID } from 'node:crypto';

import type { Language } from '@/domain/language';
import { planSchema, type PlanTier } from '@/domain/plan';
import type { SellerDetails } from '@/domain/seller';
import type { Caller } from '@/functions/src/actions/runAction';
import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';

import { callAction } from './callAction';

export interface TestUser extends Caller {
  email: string;
  password: string;
  displayName: string;
  language: Language;
}

export interface TestSeller extends TestUser {
  handle: string;
}

type UserOverrides = Partial<Omit<TestUser, 'userId'>>;

/** Creates a Firebase account without a profile. */
export async function createAccount(
  { auth }: ServerContext,
  {
    email = `${randomUUID()}@example.com`,
    password = 'test-password',
    displayName = 'Jun Park',
    language = 'en',
    isStaff = false,
  }: UserOverrides = {},
): Promise<TestUser> {
  const { uid } = await auth.createUser({ email, password, displayName });
  if (isStaff) await auth.setCustomUserClaims(uid, { staff: true });
  return { userId: uid, isStaff, email, password, displayName, language };
}

export async function createUser(context: ServerContext, overrides: UserOverrides = {}) {
  const user = await createAccount(context, overrides);
  const { displayName, language } = user;
  await callAction(context, user, 'createUserProfile', { displayName, language });
  return user;
}

export function createStaff(context: ServerContext, overrides: UserOverrides = {}) {
  return createUser(context, { displayName: 'Sora Lee', isStaff: true, ...overrides });
}

export function createHandle(): string {
  return `creator_${randomUUID().slice(0, 8)}`;
}

export async function setPlanTier(
  { firestore }: ServerContext,
  { userId }: Caller,
  tier: PlanTier,
) {
  const renewsAt = new Date('2100-01-01T00:00:00Z');
  await getCollections(firestore)
    .plans.doc(userId)
    .set(planSchema.parse({ userId, tier, period: 'yearly', renewsAt, source: 'test' }));
}

export const SELLER_DETAILS: SellerDetails = {
  identity: { kind: 'individual', legalName: 'Mira Kim', phoneNumber: '01000000000' },
  payoutAccount: {
    bankName: 'Shinhan Bank',
    accountNumber: '110000000000',
    holderName: 'Mira Kim',
  },
};

interface SellerOverrides extends UserOverrides {
  handle?: string;
  tier?: PlanTier;
  /** `null` creates a seller who has not given them. */
  sellerDetails?: SellerDetails | null;
}

/** Creates a user with an empty page. In an isolated project, `republishPage` publishes it. */
export async function createSeller(
  context: ServerContext,
  {
    handle = createHandle(),
    tier = 'free',
    sellerDetails = SELLER_DETAILS,
    ...overrides
  }: SellerOverrides = {},
): Promise<TestSeller> {
  const user = await createUser(context, { displayName: 'Mira Kim', ...overrides });
  await callAction(context, user, 'claimHandle', { handle });
  if (sellerDetails) await callAction(context, user, 'saveSellerDetails', sellerDetails);
  if (tier !== 'free') await setPlanTier(context, user, tier);
  return { ...user, handle };
}
