import { screen, waitFor, within } from '@testing-library/react-native';

import type { InquiryRole } from '@/domain/inquiry';
import { PAGE_SIZE } from '@/services/LiveSource';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';
import { signInSecondClient, watchValue } from '../support/app/signInSecondClient';

const QUESTION = 'Is bar 12 a tenth?';
const ANSWER = 'Yes, roll it.';

type Parties = Awaited<ReturnType<typeof server.createInquiryParties>>;

/** The party whose app is not rendered. It stays signed in, and listens to the thread. */
async function connectCounterpart(parties: Parties, role: InquiryRole) {
  const { inquiryId } = parties;
  const { dispatchAction, inquiriesRepository } = await signInSecondClient(parties[role]);
  const getInquiry = watchValue(inquiriesRepository.watchInquiry(inquiryId, role));
  const getMessages = watchValue(inquiriesRepository.watchMessages(inquiryId, PAGE_SIZE));

  return {
    sendText: (text: string) =>
      dispatchAction('sendMessage', { inquiryId, messageId: role, text, imageKey: null }),
    waitForCounts: (counts: { unreadForBuyer: number; unreadForSeller: number }) =>
      waitFor(() => expect(getInquiry()).toMatchObject(counts)),
    /** `texts` are newest first. */
    waitForTexts: (texts: string[]) =>
      waitFor(() =>
        expect(getMessages()).toMatchObject({ items: texts.map((text) => ({ text })) }),
      ),
  };
}

/** Leaves out the toast of a push message, which repeats the text. */
async function findInThread(text: string) {
  return within(await screen.findByTestId('message-list')).findByText(text);
}

test("check 7: the buyer's inquiry reaches the seller, and the reply arrives unread", async () => {
  const parties = await server.createInquiryParties();
  const seller = await connectCounterpart(parties, 'seller');
  await createTestPhone().launchApp({ user: parties.buyer });
  await pressControl(/^Autumn waltz/);
  // The viewer replaces the download's header, so a press on that one would be lost.
  await screen.findByLabelText('score.pdf');
  await pressControl('Contact creator');

  await fillField('Write a message', QUESTION);
  await pressControl('Send');
  await seller.waitForTexts([QUESTION]);
  await seller.waitForCounts({ unreadForBuyer: 0, unreadForSeller: 1 });

  await pressControl('Back');
  await pressControl('Back');
  await seller.sendText(ANSWER);
  await pressControl('My Inquiries, 1 unread message');
  await screen.findByLabelText('1 unread message');
  await seller.waitForCounts({ unreadForBuyer: 1, unreadForSeller: 1 });

  await pressControl(ANSWER);
  expect(await findInThread(QUESTION)).toBeOnTheScreen();
  expect(await findInThread(ANSWER)).toBeOnTheScreen();
  await seller.waitForCounts({ unreadForBuyer: 0, unreadForSeller: 1 });
});

test('check 7: an inquiry arrives unread for the seller, and the reply reaches the buyer', async () => {
  const parties = await server.createInquiryParties();
  const buyer = await connectCounterpart(parties, 'buyer');
  await createTestPhone().launchApp({ user: parties.seller, url: '/inquiries' });
  await screen.findByText('No inquiries yet');

  await buyer.sendText(QUESTION);
  expect(await screen.findByLabelText('1 unread message')).toBeOnTheScreen();

  await pressControl('Autumn waltz');
  expect(await findInThread(QUESTION)).toBeOnTheScreen();
  await fillField('Write a reply', ANSWER);
  await pressControl('Send');
  await buyer.waitForTexts([ANSWER, QUESTION]);
  await buyer.waitForCounts({ unreadForBuyer: 1, unreadForSeller: 0 });

  await pressControl('Back');
  expect(await screen.findByText(`You: ${ANSWER}`)).toBeOnTheScreen();
  expect(screen.queryByLabelText('1 unread message')).toBeNull();
});
