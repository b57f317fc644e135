import fc from 'fast-check';

import type { Block } from '@/domain/block';
import { getMovePositions, getNextBlockPosition } from '@/domain/blockOrder';
import { ActionError } from '@/domain/errors';
import type { FileStorage } from '@/services/FileStorage';
import { applyBlockWrite } from '@/services/write-queue/applyWrites';
import type { QueuedWrite } from '@/services/write-queue/queuedWrites';
import { readQueueFile, writeQueueFile } from '@/services/write-queue/queueFile';
import { WriteQueue } from '@/services/write-queue/WriteQueue';

const LATENCY_MS = 200;

/** With `responses-lost`, the server applies a write and the phone does not learn of it. */
type Network = 'online' | 'offline' | 'responses-lost';

function waitForLatency(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
}

/** The real queue and its file, between an in-memory disk and an in-memory server. */
function createDevice() {
  let fileText: string | null = null;
  const fileStorage = {
    readText: () => Promise.resolve(fileText),
    writeText: (_path, text) => Promise.resolve(void (fileText = text)),
  } as Pick<FileStorage, 'readText' | 'writeText'> as FileStorage;
  const crashReporter = { reportError: jest.fn() };
  const device = { network: 'online' as Network, serverBlocks: [] as Block[], openQueue };

  async function sendWrite(write: QueuedWrite): Promise<void> {
    const { network } = device;
    await waitForLatency();
    if (network !== 'offline') device.serverBlocks = applyBlockWrite(device.serverBlocks, write);
    await waitForLatency();
    if (network !== 'online') throw new ActionError('unreachable', `The network is ${network}.`);
  }

  async function openQueue(): Promise<WriteQueue> {
    const queue = new WriteQueue({
      initialEntries: await readQueueFile({ fileStorage, crashReporter }, 'queue.json'),
      createId: () => crypto.randomUUID(),
      storeEntries: (entries) => writeQueueFile(fileStorage, 'queue.json', entries),
      sendWrite,
      reportError: crashReporter.reportError,
    });
    queue.flush();
    return queue;
  }
  return device;
}

const edits = fc.record({
  type: fc.constantFrom('add', 'rename', 'schedule', 'move', 'delete', 'undo'),
  index: fc.nat(20),
  toIndex: fc.nat(20),
  text: fc.string(),
});
type Edit = typeof edits extends fc.Arbitrary<infer Value> ? Value : never;

const steps = fc.oneof(
  { weight: 5, arbitrary: fc.record({ edit: edits }) },
  { weight: 3, arbitrary: fc.record({ waitMs: fc.nat(2_000) }) },
  {
    weight: 1,
    arbitrary: fc.record({ network: fc.constantFrom('online', 'offline', 'responses-lost') }),
  },
  { weight: 1, arbitrary: fc.constant({ isRestart: true }) },
);

function listWrites(edit: Edit, blocks: Block[], deletedBlocks: Block[]): QueuedWrite[] {
  const index = edit.index % blocks.length;
  const block = blocks[index];
  const restoredBlock = edit.type === 'undo' ? deletedBlocks.pop() : undefined;
  if (restoredBlock) return [{ type: 'saveBlock', block: restoredBlock }];
  if (!block || edit.type === 'add' || edit.type === 'undo') {
    const identity = { id: crypto.randomUUID(), pageId: 'mira', kind: 'text' } as const;
    const display = { visible: true, startsAt: null, endsAt: null, body: edit.text };
    const position = getNextBlockPosition(blocks);
    return [{ type: 'saveBlock', block: { ...identity, ...display, position } }];
  }

  const update = { type: 'updateBlock', blockId: block.id } as const;
  switch (edit.type) {
    case 'rename':
      return [{ ...update, changes: { body: edit.text } }];
    case 'schedule':
      return [{ ...update, changes: { startsAt: new Date(edit.toIndex) } }];
    case 'move':
      return getMovePositions(blocks, index, edit.toIndex % blocks.length).map(
        ({ id, position }) => ({ ...update, blockId: id, changes: { position } }),
      );
    case 'delete':
      deletedBlocks.push(block);
      return [{ type: 'deleteBlock', blockId: block.id }];
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('after any edits, lost responses and restarts, the server has every edit', async () => {
  const property = fc.asyncProperty(fc.array(steps, { size: 'medium' }), async (stepList) => {
    const device = createDevice();
    const deletedBlocks: Block[] = [];
    let queue = await device.openQueue();
    let expectedBlocks: Block[] = [];

    for (const step of stepList) {
      if ('edit' in step) {
        const writes = listWrites(step.edit, expectedBlocks, deletedBlocks);
        writes.forEach((write) => queue.enqueue(write, 1_000));
        expectedBlocks = writes.reduce(applyBlockWrite, expectedBlocks);
      }
      if ('waitMs' in step) await jest.advanceTimersByTimeAsync(step.waitMs);
      if ('network' in step) device.network = step.network;
      if ('isRestart' in step) {
        await queue.stop();
        queue = await device.openQueue();
      }
    }
    device.network = 'online';
    await jest.runAllTimersAsync();

    expect(device.serverBlocks).toEqual(expectedBlocks);
  });

  await fc.assert(property, { seed: 20270111, numRuns: 300 });
});
