import { ActionError, type ErrorCode } from '@/domain/errors';
import type { QueuedWrite } from '@/services/write-queue/queuedWrites';
import { WriteQueue } from '@/services/write-queue/WriteQueue';

const RESOURCE = 'messages/jun_mira_waltz';

/** Queues three messages. The first attempt fails with `firstErrorCode`, if one is given. */
async function queueMessages(firstErrorCode?: ErrorCode) {
  const deliveredTexts: string[] = [];
  const sendWrite = jest.fn((write: QueuedWrite) =>
    Promise.resolve('text' in write && deliveredTexts.push(write.text)),
  );
  if (firstErrorCode) sendWrite.mockRejectedValueOnce(new ActionError(firstErrorCode, 'Failed.'));
  const queue = new WriteQueue({
    initialEntries: [],
    createId: () => crypto.randomUUID(),
    storeEntries: () => Promise.resolve(),
    sendWrite,
    reportError: jest.fn(),
  });
  for (const text of ['one', 'two', 'three']) {
    queue.enqueue({
      type: 'sendMessage',
      inquiryId: 'jun_mira_waltz',
      messageId: text,
      text,
      image: null,
      heading: { counterpartName: 'Mira', productTitle: 'Autumn waltz' },
      writtenAt: new Date(),
    });
  }
  await jest.runAllTimersAsync();
  return { queue, deliveredTexts };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('messages to one thread are not merged', async () => {
  const { deliveredTexts } = await queueMessages();

  expect(deliveredTexts).toEqual(['one', 'two', 'three']);
});

test.each(['unreachable', 'rate-limited'] as const)(
  'a message that fails with %s is sent again before the later ones',
  async (errorCode) => {
    const { deliveredTexts } = await queueMessages(errorCode);

    expect(deliveredTexts).toEqual(['one', 'two', 'three']);
  },
);

test('a refused message holds back the later ones', async () => {
  const { queue, deliveredTexts } = await queueMessages('inquiry-blocked');

  queue.flush();
  await jest.runAllTimersAsync();

  expect(deliveredTexts).toEqual([]);
});

test('retrying a refused message keeps the order', async () => {
  const { queue, deliveredTexts } = await queueMessages('inquiry-blocked');

  queue.retry(RESOURCE);
  await jest.runAllTimersAsync();

  expect(deliveredTexts).toEqual(['one', 'two', 'three']);
});

test('discarding a refused message sends the later ones', async () => {
  const { queue, deliveredTexts } = await queueMessages('inquiry-blocked');

  queue.discardFirst(RESOURCE);
  await jest.runAllTimersAsync();

  expect(deliveredTexts).toEqual(['two', 'three']);
});
