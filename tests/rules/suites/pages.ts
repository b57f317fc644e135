import { pageThemeNameSchema } from '@/domain/pageThemes';

import { updateFields, updatePage } from '../support/clientWrites';
import type { Actor } from '../support/rulesEnvironment';

export function definePageTests(): void {
  test.each<[Actor, string]>([
    ['seller', 'allowed'],
    ['stranger', 'denied'],
    ['staff', 'denied'],
    ['signedOut', 'denied'],
  ])("%s editing the seller's profile is %s", async (actor, decision) => {
    expect(await updatePage(actor, { title: 'Mira', bio: 'Pianist' })).toBe(decision);
  });

  test.each(pageThemeNameSchema.options)('the owner can choose the theme %s', async (theme) => {
    expect(await updatePage('seller', { theme })).toBe('allowed');
  });

  test('the owner can use an own image as the avatar', async () => {
    expect(await updatePage('seller', { avatarKey: 'image/seller/photo' })).toBe('allowed');
  });

  test.each([
    { handle: 'admin' },
    { ownerId: 'stranger' },
    { isVerified: true },
    { theme: 'unknown' },
    { title: null },
    { socialLinks: { myspace: 'mira' } },
    { socialLinks: { instagram: 7 } },
    { socialLinks: 'mira' },
    { avatarKey: 'image/stranger/photo' },
    { avatarKey: 'file/seller/score' },
    { avatarKey: 'image/seller/photo/../../stranger/photo' },
    { avatarKey: 7 },
    { updatedAt: new Date('2030-01-01T00:00:00Z') },
  ])('the owner cannot write %j', async (fields) => {
    expect(await updatePage('seller', fields)).toBe('denied');
  });

  test('an edit that leaves updatedAt unchanged is denied', async () => {
    expect(await updateFields('seller', 'pages/seller', { title: 'Mira' })).toBe('denied');
  });

  test('a deleted user cannot edit the page', async () => {
    expect(await updatePage('deletedUser', { title: 'Mira' }, 'deletedUser')).toBe('denied');
  });
}
