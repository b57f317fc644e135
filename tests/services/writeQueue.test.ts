import { ActionError } from '@/domain/errors';
import type { QueuedWrite } from '@/services/write-queue/queuedWrites';
import type { QueueEntry } from '@/services/write-queue/queueFile';
import { WriteQueue } from '@/services/write-queue/WriteQueue';

const UNREACHABLE = new ActionError('unreachable', 'No connection.');
const FORBIDDEN = new ActionError('forbidden', 'The rules denied the write.');

function createLinkWrite(label: string, id = 'block-1'): QueuedWrite {
  const block = {
    id,
    pageId: 'mira',
    position: 0,
    visible: true,
    label,
    url: '',
    startsAt: null,
    endsAt: null,
  };
  return { type: 'saveBlock', block: { ...block, kind: 'link' } };
}

function createQueue(initialEntries: QueueEntry[] = []) {
  const sendWrite = jest.fn<Promise<void>, [QueuedWrite]>().mockResolvedValue();
  const storeEntries = jest.fn<Promise<void>, [QueueEntry[]]>().mockResolvedValue();
  const queue = new WriteQueue({
    initialEntries,
    createId: () => crypto.randomUUID(),
    storeEntries,
    sendWrite,
    reportError: jest.fn(),
  });
  const listSentWrites = () => sendWrite.mock.calls.map(([write]) => write);
  const listEntries = () => queue.store.getState().entries;
  return { queue, sendWrite, storeEntries, listSentWrites, listEntries };
}

function resolveAfter(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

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

test('sendNow resolves once the write has arrived', async () => {
  const { queue, listSentWrites } = createQueue();
  queue.enqueue(createLinkWrite('Shop'), 60_000);

  const sentWrites = queue.sendNow('block/block-1').then(listSentWrites);
  await jest.advanceTimersByTimeAsync(0);

  expect(await sentWrites).toEqual([createLinkWrite('Shop')]);
});

test('sendNow rejects with the reason of a failure', async () => {
  const { queue, sendWrite } = createQueue();
  sendWrite.mockRejectedValue(UNREACHABLE);
  queue.enqueue(createLinkWrite('Shop'));

  const failure = queue.sendNow('block/block-1').catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(0);

  expect(await failure).toMatchObject({ code: 'unreachable' });
});

test('a stopped queue sends nothing', async () => {
  const { queue, listSentWrites } = createQueue();
  queue.enqueue(createLinkWrite('Shop'));

  await queue.stop();
  await jest.runAllTimersAsync();

  expect(listSentWrites()).toEqual([]);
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
