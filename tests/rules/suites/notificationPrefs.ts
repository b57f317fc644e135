import { setDoc } from 'firebase/firestore';

import { updateFields } from '../support/clientWrites';
import { type Actor, getDecision, getReference } from '../support/rulesEnvironment';

function createPrefs(actor: Actor, userId: string) {
  const prefs = { userId, orders: true, settlements: false, inquiries: true };
  return getDecision(setDoc(getReference(actor, `notificationPrefs/${userId}`), prefs));
}

export function defineNotificationPrefTests(): void {
  test.each<[Actor, string]>([
    ['buyer', 'allowed'],
    ['seller', 'denied'],
    ['staff', 'denied'],
    ['signedOut', 'denied'],
  ])("%s creating the buyer's preferences is %s", async (actor, decision) => {
    expect(await createPrefs(actor, 'buyer')).toBe(decision);
  });

  test('a deleted user cannot create preferences', async () => {
    expect(await createPrefs('deletedUser', 'deletedUser')).toBe('denied');
  });

  test('the owner changes one toggle', async () => {
    const fields = { inquiries: false };

    expect(await updateFields('seller', 'notificationPrefs/seller', fields)).toBe('allowed');
  });

  test.each([
    { orders: 'yes' },
    { settlements: 1 },
    { inquiries: null },
    { userId: 'buyer' },
    { tier: 'premium' },
  ])('the owner cannot write %j', async (fields) => {
    expect(await updateFields('seller', 'notificationPrefs/seller', fields)).toBe('denied');
  });
}
