import { act, cleanup, renderHook, screen, userEvent } from '@testing-library/react-native';

import { useSchedulePhase } from '@/hooks/editor/useSchedulePhase';

import { fillField, pressControl } from '../support/app/interactions';
import {
  expectPublicPage,
  launchEditor,
  launchEditorWithLinks,
  listSavedLabels,
} from '../support/app/launchEditor';
import { network, server } from '../support/app/nodeBridge';

afterEach(() => jest.useRealTimers());

test('a text block shows each keystroke, and reaches the public page', async () => {
  const { seller } = await launchEditorWithLinks();
  await pressControl('Add a block');
  await pressControl('Text');

  await fillField('Content', 'Lessons resume in March');

  expect(screen.getByRole('button', { name: 'Lessons resume in March' })).toBeOnTheScreen();
  await expectPublicPage(seller, { presentText: 'Lessons resume in March' });
});

test('a new divider moves up with the button in its sheet', async () => {
  const { seller } = await launchEditorWithLinks('Shop', 'Blog');
  await pressControl('Add a block');
  await pressControl('Divider');

  await pressControl('Move up');

  await screen.findByText('Saved');
  expect(await server.listBlocks(seller.userId)).toMatchObject([
    { label: 'Shop' },
    { kind: 'divider' },
    { label: 'Blog' },
  ]);
});

describe('a product block', () => {
  async function launchWithMembership() {
    const seller = await server.createSeller();
    await server.createProduct(seller, { type: 'membership', title: 'Club', priceKrw: 9_900 });
    await launchEditor(seller);
    return seller;
  }

  test('of a membership shows a monthly price', async () => {
    await launchWithMembership();

    expect(await screen.findByText('₩9,900 / month')).toBeOnTheScreen();
  });

  test('of a lecture shows the number of lessons', async () => {
    const seller = await server.createSeller();
    await server.createProduct(seller, { type: 'lecture' });

    await launchEditor(seller);

    expect(await screen.findByText('Lecture · 1 lesson')).toBeOnTheScreen();
  });

  test('is saved as a large card', async () => {
    const seller = await launchWithMembership();
    await pressControl('Club');

    await userEvent.press(screen.getByRole('radio', { name: 'Large card' }));

    await screen.findByText('Saved');
    expect(await server.listBlocks(seller.userId)).toMatchObject([{ cardSize: 'large' }]);
  });
});

describe('a schedule', () => {
  async function openScheduleWithStart() {
    const editor = await launchEditorWithLinks('Shop', 'Blog');
    await pressControl('Shop');
    await pressControl('Schedule');
    await pressControl('Add a start time');
    editor.phone.dateTimePicker.queueDate(new Date('2099-03-01T00:30:00Z'));
    await pressControl('Start');
    return editor;
  }

  test('with a future start is marked in Korea time, and keeps the block private', async () => {
    const { seller } = await openScheduleWithStart();

    expect(await screen.findByText('From 1 Mar 09:30')).toBeOnTheScreen();
    await expectPublicPage(seller, { presentText: 'Blog', absentText: 'Shop' });
  });

  test('that ends before its start shows the cause', async () => {
    const { phone } = await openScheduleWithStart();
    await pressControl('Add an end time');
    phone.dateTimePicker.queueDate(new Date('2099-02-01T00:00:00Z'));

    await pressControl('End');

    expect(await screen.findByRole('alert')).toHaveTextContent(/The end must be after the start/);
    expect(screen.getByRole('button', { name: 'Shop' })).toHaveTextContent(/Check schedule/);
  });

  test('changes its phase at its start and at its end', () => {
    jest.useFakeTimers({ now: 0 });
    const schedule = { startsAt: new Date(10_000), endsAt: new Date(30_000) };
    const { result } = renderHook(() => useSchedulePhase(schedule));

    const phases = [9_999, 1, 19_999, 1].map((elapsedMs) => {
      act(() => jest.advanceTimersByTime(elapsedMs));
      return result.current;
    });

    expect(phases).toEqual(['upcoming', 'active', 'active', 'ended']);
  });
});

describe('a second device', () => {
  /** One app runs at a time, so the offline phone is closed while the other phone edits. */
  async function editOnTwoPhones(
    editOffline: () => Promise<void>,
    editOnline: () => Promise<void>,
  ) {
    const { seller, phone } = await launchEditorWithLinks('Shop', 'Blog');
    await phone.waitUntilCached('Blog');
    phone.setOnline(false);
    await editOffline();
    await screen.findByText(/unsent/);

    cleanup();
    network.setConnected(true);
    await launchEditor(seller);
    await editOnline();
    await screen.findByText('Saved');

    await phone.launchApp({ url: '/editor' });
    await screen.findByText(/unsent/);
    phone.setOnline(true);
    return seller;
  }

  async function renameLink(label: string, newLabel: string): Promise<void> {
    await pressControl(label);
    await fillField('Label', newLabel);
  }

  test("keeps its edit of one block when the first device's edit of another arrives", async () => {
    const seller = await editOnTwoPhones(
      () => renameLink('Shop', 'Store'),
      () => renameLink('Blog', 'Diary'),
    );

    expect(await listSavedLabels(seller)).toEqual(['Store', 'Diary']);
  });

  test("keeps its social link when the first device's link of another platform arrives", async () => {
    async function fillSocialLink(platform: string): Promise<void> {
      await pressControl('Mira Kim');
      await pressControl('Social icons');
      await fillField(platform, '@mira');
    }

    const seller = await editOnTwoPhones(
      () => fillSocialLink('Instagram'),
      () => fillSocialLink('YouTube'),
    );

    await screen.findByText('Saved');
    expect((await server.getPage(seller.userId)).socialLinks).toEqual({
      instagram: '@mira',
      youtube: '@mira',
    });
  });

  test("keeps its text edit when the first device's move of that block arrives", async () => {
    const seller = await editOnTwoPhones(
      async () => {
        await pressControl('Shop');
        await pressControl('Move down');
      },
      () => renameLink('Shop', 'Store'),
    );

    expect(await listSavedLabels(seller)).toEqual(['Blog', 'Store']);
  });
});
