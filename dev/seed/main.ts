import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';
import { addStaffMember } from '@/functions/src/moderation/staffMembers';

import { LOOPBACK_HOST, PROJECT_ID } from '../addresses';
import { emulatorEnvironment } from '../emulatorEnvironment';
import { accounts, otherBuyers, pastBuyers, SEED_PASSWORD, type SeedUser } from './accounts';
import { creators } from './creators';
import { seedInquiries } from './inquiries';
import { purchases } from './purchases';
import { seedSalesHistory } from './salesHistory';
import { seedBilling } from './seedBilling';
import { backdateContext, getTimeInDays, runActionAs } from './seedContext';
import { seedDiscounts } from './seedDiscounts';
import { publishPage, seedPage } from './seedPage';
import { seedPromotions } from './seedPromotions';
import { seedReports } from './seedReports';
import { seedTraffic } from './seedTraffic';
import { purchaseProduct } from '../fakes/payment/purchaseProduct';
import { createDevAdapters } from '../functions/createDevAdapters';

const ACCOUNT_AGE_DAYS = 130;
const UNREAD_NOTIFICATION_AGE_DAYS = 2;

async function seedUser(context: ServerContext, user: SeedUser): Promise<void> {
  const { userId, email, displayName, language } = user;
  await context.auth.createUser({ uid: userId, email, displayName, password: SEED_PASSWORD });
  await runActionAs(context, user, 'createUserProfile', { displayName, language });
  if (user.isStaff) await addStaffMember(context, { email });
}

async function markOldNotificationsRead(context: ServerContext): Promise<void> {
  const cutoff = getTimeInDays(-UNREAD_NOTIFICATION_AGE_DAYS);
  const { docs } = await getCollections(context.firestore).notifications.get();
  const oldNotifications = docs.filter((notification) => notification.data().createdAt < cutoff);
  await Promise.all(oldNotifications.map(({ ref }) => ref.update({ isRead: true })));
}

async function seedEmulators(): Promise<void> {
  Object.assign(process.env, emulatorEnvironment);
  const app = initializeApp({ projectId: PROJECT_ID });
  const context = {
    firestore: getFirestore(),
    auth: getAuth(),
    ...createDevAdapters(LOOPBACK_HOST),
  };

  const signUpContext = backdateContext(context, ACCOUNT_AGE_DAYS);
  const users = [...Object.values({ ...accounts, ...otherBuyers }), ...pastBuyers];
  await Promise.all(users.map((user) => seedUser(signUpContext, user)));
  await Promise.all(creators.map((creator) => seedPage(signUpContext, creator)));
  await seedBilling(context);
  await seedDiscounts(context);
  for (const [daysAgo, { userId: buyerId }, { productId }, selection] of purchases) {
    await purchaseProduct(backdateContext(context, daysAgo), { buyerId, productId, ...selection });
  }
  await seedSalesHistory(context);
  await Promise.all(creators.map((creator) => publishPage(context, creator)));
  await seedTraffic(context, 'mira');
  await seedPromotions(context);
  await seedInquiries(context);
  await seedReports(context);
  await markOldNotificationsRead(context);
  await deleteApp(app);
}

void seedEmulators();
