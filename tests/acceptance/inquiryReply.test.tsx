import { screen, waitFor, within } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

const QUESTION = 'Is bar 12 a tenth?';
const ANSWER = 'Yes, roll it.';

/** A sent message has its time below it, which is labelled with the sender. */
async function sendText(fieldLabel: string, text: string) {
  await fillField(fieldLabel, text);
  await pressControl('Send');
  await screen.findByLabelText(/^You, \d\d:\d\d$/);
}

/** Leaves out the toast of a push message, which repeats the text. */
async function findInThread(text: string) {
  return within(await screen.findByTestId('message-list')).findByText(text);
}

test('check 7: an inquiry and its reply reach both phones, and the unread counts follow', async () => {
  const { buyer, seller, inquiryId } = await server.createInquiryParties();
  const [buyerPhone, sellerPhone] = [createTestPhone(), createTestPhone()];
  await buyerPhone.launchApp({ user: buyer });
  await pressControl(/^Autumn waltz/);
  // The viewer replaces the download's header, so a press on that one would be lost.
  await screen.findByLabelText('score.pdf');
  await pressControl('Contact creator');
  await sendText('Write a message', QUESTION);

  await sellerPhone.launchApp({ user: seller, url: '/inquiries' });
  expect(await screen.findByLabelText('1 unread message')).toBeOnTheScreen();
  await pressControl('Autumn waltz');
  await sendText('Write a reply', ANSWER);
  expect(await findInThread(QUESTION)).toBeOnTheScreen();
  await pressControl('Back');
  expect(await screen.findByText(`You: ${ANSWER}`)).toBeOnTheScreen();
  expect(screen.queryByLabelText('1 unread message')).toBeNull();

  await buyerPhone.launchApp();
  await pressControl('My Inquiries, 1 unread message');
  await screen.findByLabelText('1 unread message');
  await pressControl('Autumn waltz');
  expect(await findInThread(QUESTION)).toBeOnTheScreen();
  expect(await findInThread(ANSWER)).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await server.getInquiry(inquiryId)).toMatchObject({
      unreadForBuyer: 0,
      unreadForSeller: 0,
    }),
  );
});
