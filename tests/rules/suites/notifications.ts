import { updateFields } from '../support/clientWrites';
import type { Actor } from '../support/rulesEnvironment';

export function defineNotificationTests(): void {
  test.each<[Actor, string]>([
    ['seller', 'allowed'],
    ['buyer', 'denied'],
    ['staff', 'denied'],
    ['signedOut', 'denied'],
  ])("%s marking the seller's notification as read is %s", async (actor, decision) => {
    expect(await updateFields(actor, 'notifications/sale', { isRead: true })).toBe(decision);
  });

  test.each([{ recipientId: 'stranger' }, { amountKrw: 1 }, { isRead: 'yes' }])(
    'the recipient cannot write %j',
    async (fields) => {
      expect(await updateFields('seller', 'notifications/sale', fields)).toBe('denied');
    },
  );

  test('a deleted user cannot mark a notification as read', async () => {
    const path = 'notifications/deletedUserSale';

    expect(await updateFields('deletedUser', path, { isRead: true })).toBe('denied');
  });
}
