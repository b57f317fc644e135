import { screen } from '@testing-library/react-native';

import { limits } from '@/domain/limits';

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
  async function openProfileWithImage() {
    const editor = await openProfile();
    const content = await server.createImageContent();
    editor.phone.filePicker.queueFiles({ fileName: 'avatar.jpg', content });
    return editor;
  }

  test('is uploaded and published', async () => {
    const { seller } = await openProfileWithImage();

    await pressControl('Add photo');

    await screen.findByRole('button', { name: 'Change photo' });
    await expectPublicPage(seller, { presentText: `image/${seller.userId}/` });
  });

  test('resumes a failed upload on Retry', async () => {
    const { phone } = await openProfileWithImage();
    phone.setServerReachable(false);
    await pressControl('Add photo');
    await screen.findByText(/Can't reach Madang/);
    phone.setServerReachable(true);

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
  });

  test('is removed', async () => {
    const { seller } = await openProfileWithImage();
    await pressControl('Add photo');
    await screen.findByRole('button', { name: 'Change photo' });
    await screen.findByText('Saved');

    await pressControl('Remove photo');

    await screen.findByText('Saved');
    expect(await server.getPage(seller.userId)).toMatchObject({ avatarKey: null });
  });
});
