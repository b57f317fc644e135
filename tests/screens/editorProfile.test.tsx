import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { limits } from '@/domain/limits';
import { pageThemes } from '@/domain/pageThemes';

import type { TestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { launchEditor, expectPublicPage } from '../support/app/launchEditor';
import { server } from '../support/app/nodeBridge';

async function openProfile() {
  const seller = await server.createSeller({ displayName: 'Mira Kim' });
  const phone = await launchEditor(seller);
  await pressControl('Mira Kim');
  return { seller, phone };
}

test('a new title reaches the public page', async () => {
  const { seller } = await openProfile();

  await fillField('Title', 'Piano Room');

  await expectPublicPage(seller, { presentText: 'Piano Room', absentText: 'Mira Kim' });
});

test('a bio reaches the public page', async () => {
  const { seller } = await openProfile();

  await fillField('Bio', 'New scores every Friday');

  await expectPublicPage(seller, { presentText: 'New scores every Friday' });
});

describe('a bio over the limit', () => {
  const LONG_BIO = '가'.repeat(limits.maxBioLength + 1);

  async function typeLongBio() {
    const editor = await openProfile();
    await fillField('Bio', 'Jazz');
    await fillField('Bio', LONG_BIO);
    return editor;
  }

  test('stays in the field, with a message that names the limit', async () => {
    await typeLongBio();

    expect(screen.getByLabelText('Bio')).toHaveDisplayValue(LONG_BIO);
    expect(screen.getByText('Use up to 500 characters.')).toBeOnTheScreen();
  });

  test('is not sent', async () => {
    const { seller } = await typeLongBio();

    await screen.findByText('Saved');

    expect(await server.getPage(seller.userId)).toMatchObject({ bio: 'Jazz' });
  });

  test.each(['Done', 'Back'])('is kept when %s is pressed and then cancelled', async (control) => {
    await typeLongBio();
    await pressControl(control);

    await pressControl('Cancel');

    expect(screen.getByLabelText('Bio')).toHaveDisplayValue(LONG_BIO);
  });

  test('is dropped after a confirmation', async () => {
    await typeLongBio();
    await pressControl('Done');

    await pressControl('Discard');

    expect(screen.queryByLabelText('Bio')).not.toBeOnTheScreen();
  });
});

describe('the avatar', () => {
  async function addPhoto(phone: TestPhone): Promise<void> {
    phone.imagePicker.queueImage({ content: await server.createImageContent() });
    await pressControl('Add photo');
    await phone.imagePicker.confirmCrop();
    await screen.findByRole('button', { name: 'Change photo' });
  }

  async function expectPublishedAvatar({ handle, userId }: { handle: string; userId: string }) {
    await waitFor(async () => {
      const publishedPage = await server.collections.publishedPages.doc(handle).get();
      expect(publishedPage.get('avatarKey')).toContain(`image/${userId}/`);
    });
  }

  test('is uploaded and published', async () => {
    const { seller, phone } = await openProfile();

    await addPhoto(phone);

    await expectPublishedAvatar(seller);
  });

  test('that is chosen offline is published after a restart and a reconnection', async () => {
    const { seller, phone } = await openProfile();
    await phone.waitUntilCached(seller.handle);
    phone.setOnline(false);
    await addPhoto(phone);
    await phone.launchApp({ url: '/editor' });

    phone.setOnline(true);

    await expectPublishedAvatar(seller);
  });

  test('resumes a failed upload on Retry', async () => {
    const { seller, phone } = await openProfile();
    phone.setServerReachable(false);
    await addPhoto(phone);
    await screen.findByText(/Stopped at/);
    phone.setServerReachable(true);

    await pressControl('Retry');

    await expectPublishedAvatar(seller);
  });

  test('is removed', async () => {
    const { seller, phone } = await openProfile();
    await addPhoto(phone);
    await screen.findByText('Saved');

    await pressControl('Remove photo');

    await screen.findByText('Saved');
    expect(await server.getPage(seller.userId)).toMatchObject({ avatarKey: null });
  });
});

test('an invalid social link is marked, and only the valid one is public', async () => {
  const { seller } = await openProfile();
  await pressControl('Social icons');

  await fillField('YouTube', 'vimeo.com/mira');
  await fillField('Instagram', '@mira.piano');

  expect(screen.getByLabelText('YouTube')).toHaveDisplayValue('vimeo.com/mira');
  expect(screen.getByText('Check social icons')).toBeOnTheScreen();
  await expectPublicPage(seller, { presentText: 'instagram.com/mira.piano', absentText: 'vimeo' });
});

test('a theme is previewed at once, and saved', async () => {
  const { seller } = await openProfile();
  await pressControl('Theme');

  await userEvent.press(screen.getByRole('radio', { name: 'Midnight' }));

  expect(screen.getByText('Mira Kim')).toHaveStyle({ color: pageThemes.midnight.text });
  await screen.findByText('Saved');
  expect(await server.getPage(seller.userId)).toMatchObject({ theme: 'midnight' });
});

test('the page address leads to Change handle', async () => {
  await openProfile();

  await pressControl('Page address');

  expect(await screen.findByRole('heading', { name: 'Change handle' })).toBeOnTheScreen();
});
