import {
  createLinkWrite,
  createQueue,
  FORBIDDEN,
  resolveAfter,
  UNREACHABLE,
} from '@/tests/support/writeQueueFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a write is not sent until it is stored', async () => {
  const { queue, storeEntries, listSentWrites } = createQueue();
  storeEntries.mockReturnValueOnce(resolveAfter(5_000));

  queue.enqueue(createLinkWrite('Shop'));
  await jest.advanceTimersByTimeAsync(4_999);

  expect(listSentWrites()).toEqual([]);
});

test('a write that cannot be stored is still sent', async () => {
  const { queue, storeEntries, listSentWrites } = createQueue();
  storeEntries.mockRejectedValue(new Error('The disk is full.'));

  queue.enqueue(createLinkWrite('Shop'));
  await jest.runAllTimersAsync();

  expect(listSentWrites()).toEqual([createLinkWrite('Shop')]);
});

test('edits within the delay are sent as one write', async () => {
  const { queue, listSentWrites } = createQueue();

  for (const label of ['S', 'Sh', 'Sho', 'Shop']) {
    queue.enqueue(createLinkWrite(label), 1_000);
    await jest.advanceTimersByTimeAsync(900);
  }
  await jest.advanceTimersByTimeAsync(100);

  expect(listSentWrites()).toEqual([createLinkWrite('Shop')]);
});

test('changes to different fields of the page are merged', async () => {
  const { queue, listSentWrites } = createQueue();

  queue.enqueue({ type: 'updatePage', changes: { title: 'Mira' } });
  queue.enqueue({ type: 'updatePage', changes: { bio: 'Piano' } });
  await jest.runAllTimersAsync();

  expect(listSentWrites()).toEqual([
    { type: 'updatePage', changes: { title: 'Mira', bio: 'Piano' } },
  ]);
});

test('flush sends a write before its delay ends', async () => {
  const { queue, listSentWrites } = createQueue();
  queue.enqueue(createLinkWrite('Shop'), 1_000);

  queue.flush();
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentWrites()).toHaveLength(1);
});

test('flushWithoutTimer sends a write while timers are suspended', async () => {
  const { queue, sendWrite } = createQueue();
  const sentWrite = new Promise((resolve) => {
    sendWrite.mockImplementationOnce((write) => {
      resolve(write);
      return Promise.resolve();
    });
  });
  queue.enqueue(createLinkWrite('Shop'), 1_000);

  queue.flushWithoutTimer();

  expect(await sentWrite).toEqual(createLinkWrite('Shop'));
});

test('flushWithoutTimer sends a write once', async () => {
  const { queue, listSentWrites } = createQueue();
  queue.enqueue(createLinkWrite('Shop'), 1_000);

  queue.flushWithoutTimer();
  await jest.runAllTimersAsync();

  expect(listSentWrites()).toHaveLength(1);
});

describe('an edit made while a write is in flight', () => {
  async function editDuringFlight(result: () => Promise<void>) {
    const fixture = createQueue();
    fixture.sendWrite.mockImplementationOnce(() => resolveAfter(5_000).then(result));
    fixture.queue.enqueue(createLinkWrite('Sh'));
    await jest.advanceTimersByTimeAsync(1);
    fixture.queue.enqueue(createLinkWrite('Shop'));
    return fixture;
  }

  test('waits for that write', async () => {
    const { listSentWrites } = await editDuringFlight(() => Promise.resolve());

    await jest.advanceTimersByTimeAsync(4_000);

    expect(listSentWrites()).toEqual([createLinkWrite('Sh')]);
  });

  test.each([
    ['succeeds', () => Promise.resolve()],
    ['fails', () => Promise.reject(UNREACHABLE)],
    ['is refused', () => Promise.reject(FORBIDDEN)],
  ])('is sent after that write %s', async (_outcome, result) => {
    const { listSentWrites } = await editDuringFlight(result);

    await jest.runAllTimersAsync();

    expect(listSentWrites()).toEqual([createLinkWrite('Sh'), createLinkWrite('Shop')]);
  });
});

test('entries from an earlier launch are sent by flush', async () => {
  const write = createLinkWrite('Shop');
  const { queue, listSentWrites } = createQueue([{ id: 'a', write, errorCode: 'unreachable' }]);

  queue.flush();
  await jest.runAllTimersAsync();

  expect(listSentWrites()).toEqual([write]);
});

test('an edit after a restart keeps the newer of two restored writes', async () => {
  const { queue, listSentWrites } = createQueue([
    { id: 'a', write: { type: 'updatePage', changes: { title: 'Mi' } }, errorCode: null },
    { id: 'b', write: { type: 'updatePage', changes: { title: 'Mira' } }, errorCode: null },
  ]);

  queue.enqueue({ type: 'updatePage', changes: { bio: 'Piano' } });
  await jest.runAllTimersAsync();

  expect(listSentWrites().at(-1)).toMatchObject({ changes: { title: 'Mira', bio: 'Piano' } });
});

test('sendNow resolves once the write has arrived', async () => {
  const { queue, listSentWrites } = createQueue();
  queue.enqueue(createLinkWrite('Shop'), 60_000);

  const sentWrites = queue.sendNow('block/block-1').then(listSentWrites);
  await jest.advanceTimersByTimeAsync(0);

  expect(await sentWrites).toEqual([createLinkWrite('Shop')]);
});

test('a stopped queue sends nothing', async () => {
  const { queue, listSentWrites } = createQueue();
  queue.enqueue(createLinkWrite('Shop'));

  await queue.stop();
  await jest.runAllTimersAsync();

  expect(listSentWrites()).toEqual([]);
});
