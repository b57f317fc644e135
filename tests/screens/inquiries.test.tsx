import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestPhone, type TestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

/** Launches the seller's app on a thread in which the buyer has written "Hello". */
async function openThread() {
  const parties = await server.createInquiryParties({ isPurchased: false });
  const { buyer, seller, inquiryId } = parties;
  await server.sendMessage(buyer, inquiryId);
  const phone = createTestPhone();
  const url = `/inquiries/${inquiryId}`;
  await phone.launchApp({ user: seller, url });
  await screen.findByText('Hello');
  return { ...parties, phone, url };
}

async function sendReply(text: string) {
  fireEvent.changeText(await screen.findByLabelText(/^Write a/), text);
  await pressControl('Send');
}

async function waitUntilStored({ fileStorage }: TestPhone, fileName: string, text: string) {
  await waitFor(async () => {
    const path = fileStorage.listPaths().find((candidate) => candidate.endsWith(fileName));
    expect(await fileStorage.readText(path ?? '')).toContain(text);
  });
}

test('a message that arrives in the open thread is shown and marked as read', async () => {
  const { buyer, inquiryId } = await openThread();

  await server.sendMessage(buyer, inquiryId, { text: 'Are you there?' });

  expect(await screen.findByText('Are you there?')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await server.getInquiry(inquiryId)).toMatchObject({ unreadForSeller: 0 }),
  );
});

test('offline replies survive a restart, and arrive once and in order', async () => {
  const { phone, url, inquiryId } = await openThread();
  phone.setOnline(false);
  phone.imagePicker.queueImage({ content: await server.createImageContent() });
  await pressControl('Attach a photo');
  await screen.findByRole('button', { name: 'Remove the photo' });
  await sendReply('With a photo');
  await sendReply('Text only');
  await waitUntilStored(phone, 'write-queue.json', 'Text only');
  await phone.launchApp({ url });
  expect(await screen.findAllByText('Unsent')).toHaveLength(2);

  phone.setOnline(true);

  await waitFor(async () =>
    expect(await server.listMessages(inquiryId)).toMatchObject([
      { text: 'Hello' },
      { text: 'With a photo', imageKey: expect.stringMatching(/^message\//) },
      { text: 'Text only', imageKey: null },
    ]),
  );
});

test('a refused reply shows the reason, and can be discarded', async () => {
  const { phone, buyer, inquiryId } = await openThread();
  phone.setOnline(false);
  await sendReply('Too late');
  await server.callAction(server.context, buyer, 'setUserBlocked', { inquiryId, isBlocked: true });
  phone.setOnline(true);
  await screen.findByText('Not sent. Messages between you and this person are blocked.');

  await pressControl('Discard');

  expect(screen.queryByText('Too late')).toBeNull();
});

test('a draft is kept across a restart', async () => {
  const { phone, url } = await openThread();
  await fillField('Write a reply', 'Half a thought');
  await waitUntilStored(phone, 'drafts.json', 'Half a thought');

  await phone.launchApp({ url });

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('a text over the limit is kept, with its cause, and cannot be sent', async () => {
  await openThread();

  await fillField('Write a reply', 'a'.repeat(5_001));

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 5,000 characters. This one has 5,001/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('blocking replaces the composer with Unblock', async () => {
  await openThread();
  await pressControl('Conversation options');
  await pressControl('Block');

  await pressControl('Block');

  expect(await screen.findByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a reply')).toBeNull();
});

test('older messages load at the end of the list', async () => {
  const { buyer, seller, inquiryId } = await server.createInquiryParties({ isPurchased: false });
  await server.sendMessages(buyer, inquiryId, 31);
  await createTestPhone().launchApp({ user: seller, url: `/inquiries/${inquiryId}` });
  const getList = () => screen.getByTestId('message-list');
  await waitFor(() => expect(getList().props.data).toHaveLength(30));

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(31));
});

test('on a shared phone, the next account sees nothing of the first, and sends nothing for it', async () => {
  const { buyer, inquiryId } = await server.createInquiryParties();
  const nextUser = await server.createUser();
  const phone = createTestPhone();
  await phone.launchApp({ user: buyer });
  await pressControl('Download Autumn waltz');
  await screen.findByText('Offline');
  phone.setOnline(false);
  act(() => router.push(`/inquiries/${inquiryId}`));
  await sendReply('A private question');
  await screen.findByText('Unsent');
  act(() => router.push('/settings'));
  await pressControl('Sign out');
  await screen.findByText(/1 change.*will be lost/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await fillField('Email', nextUser.email);
  await fillField('Password', nextUser.password);
  phone.setOnline(true);

  await pressControl('Sign in');

  await pressControl('My Inquiries');
  expect(await screen.findByText('No inquiries yet')).toBeOnTheScreen();
  expect(phone.fileStorage.listPaths().filter((path) => path.includes(buyer.userId))).toEqual([]);
  expect(await server.listMessages(inquiryId)).toEqual([]);
});
