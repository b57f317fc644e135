import { deleteField } from 'firebase/firestore';

import { languageSchema } from '@/domain/language';

import { updateFields } from '../support/clientWrites';
import type { Actor } from '../support/rulesEnvironment';

export function defineUserTests(): void {
  test.each<[Actor, string]>([
    ['seller', 'allowed'],
    ['stranger', 'denied'],
    ['staff', 'denied'],
    ['signedOut', 'denied'],
  ])("%s changing the seller's display name is %s", async (actor, decision) => {
    expect(await updateFields(actor, 'users/seller', { displayName: '미라' })).toBe(decision);
  });

  test.each(languageSchema.options)('a user can choose the language %s', async (language) => {
    expect(await updateFields('seller', 'users/seller', { language })).toBe('allowed');
  });

  test.each([
    { roles: ['buyer', 'staff'] },
    { displayName: 'Mira', roles: ['staff'] },
    { email: 'other@example.com' },
    { pushToken: 'token' },
    { deletedAt: new Date(0) },
    { tier: 'premium' },
    { language: 'fr' },
    { displayName: '' },
    { displayName: '   ' },
    { displayName: 7 },
    { displayName: deleteField() },
  ])('a user cannot write %j', async (fields) => {
    expect(await updateFields('seller', 'users/seller', fields)).toBe('denied');
  });

  test.each([{ displayName: 'Mira' }, { deletedAt: null }])(
    'a deleted user cannot write %j',
    async (fields) => {
      expect(await updateFields('deletedUser', 'users/deletedUser', fields)).toBe('denied');
    },
  );
}
