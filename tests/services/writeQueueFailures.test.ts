import {
  createLinkWrite,
  createQueue,
  FORBIDDEN,
  resolveAfter,
  UNREACHABLE,
} from '@/tests/support/writeQueueFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a network failure is retried until the write arrives', async () => {
  const { queue, sendWrite, listEntries } = createQueue();
  sendWrite.mockRejectedValue(UNREACHABLE);
  queue.enqueue(createLinkWrite('Shop'));
  await jest.advanceTimersByTimeAsync(3_600_000);

  sendWrite.mockResolvedValue();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(listEntries()).toEqual([]);
});

test('retries back off', async () => {
  const { queue, sendWrite } = createQueue();
  sendWrite.mockRejectedValue(UNREACHABLE);

  queue.enqueue(createLinkWrite('Shop'));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendWrite.mock.calls.length).toBeLessThanOrEqual(9);
});

describe('a refused write', () => {
  async function refuseWrite() {
    const fixture = createQueue();
    fixture.sendWrite.mockRejectedValueOnce(FORBIDDEN);
    fixture.queue.enqueue(createLinkWrite('Shop'));
    await jest.runAllTimersAsync();
    return fixture;
  }

  test('is kept with its reason, and flush does not resend it', async () => {
    const { queue, listEntries } = await refuseWrite();

    queue.flush();
    await jest.runAllTimersAsync();

    expect(listEntries()).toMatchObject([{ errorCode: 'forbidden' }]);
  });

  test('blocks no other resource', async () => {
    const { queue, listSentWrites } = await refuseWrite();

    queue.enqueue(createLinkWrite('Blog', 'block-2'));
    await jest.runAllTimersAsync();

    expect(listSentWrites().at(-1)).toEqual(createLinkWrite('Blog', 'block-2'));
  });

  test('is sent again by retry', async () => {
    const { queue, listSentWrites } = await refuseWrite();

    queue.retry('block/block-1');
    await jest.runAllTimersAsync();

    expect(listSentWrites()).toHaveLength(2);
  });

  test('is removed from storage by discard', async () => {
    const { queue, storeEntries } = await refuseWrite();

    queue.discard('block/block-1');

    expect(storeEntries).toHaveBeenLastCalledWith([]);
  });
});

test('sendNow rejects with the reason of a failure', async () => {
  const { queue, sendWrite } = createQueue();
  sendWrite.mockRejectedValue(UNREACHABLE);
  queue.enqueue(createLinkWrite('Shop'));

  const failure = queue.sendNow('block/block-1').catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(0);

  expect(await failure).toMatchObject({ code: 'unreachable' });
});

test('a discarded resource is not idle until its request in flight has ended', async () => {
  const { queue, sendWrite } = createQueue();
  const onIdle = jest.fn();
  sendWrite.mockReturnValueOnce(resolveAfter(5_000));
  queue.enqueue(createLinkWrite('Shop'));
  await jest.advanceTimersByTimeAsync(1);

  queue.discard('block/block-1');
  void queue.waitUntilIdle('block/block-1').then(onIdle);

  await jest.advanceTimersByTimeAsync(4_998);
  expect(onIdle).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onIdle).toHaveBeenCalled();
});

test('the refusal of a discarded write does not hold back the next write', async () => {
  const { queue, sendWrite, listEntries } = createQueue();
  sendWrite.mockImplementationOnce(() => resolveAfter(1_000).then(() => Promise.reject(FORBIDDEN)));
  queue.enqueue(createLinkWrite('Shop'));
  await jest.advanceTimersByTimeAsync(1);
  queue.discard('block/block-1');

  queue.enqueue(createLinkWrite('Store'), 2_000);

  await jest.runAllTimersAsync();
  expect(listEntries()).toEqual([]);
});
