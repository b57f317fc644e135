import { ActionError } from '@/domain/errors';
import type { QueuedWrite } from '@/services/write-queue/queuedWrites';
import type { QueueEntry } from '@/services/write-queue/queueFile';
import { WriteQueue } from '@/services/write-queue/WriteQueue';

export const UNREACHABLE = new ActionError('unreachable', 'No connection.');
export const FORBIDDEN = new ActionError('forbidden', 'The rules denied the write.');

export function createLinkWrite(label: string, id = 'block-1'): QueuedWrite {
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

export function createQueue(initialEntries: QueueEntry[] = []) {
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

export function resolveAfter(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
