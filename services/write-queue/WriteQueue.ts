import { createStore, type StoreApi } from 'zustand/vanilla';

import { ActionError, type ErrorCode, getErrorCode } from '@/domain/errors';

import { isMergeable, mergeWrites } from './mergeWrites';
import { getResource, type QueuedWrite, type Resource } from './queuedWrites';
import type { QueueEntry } from './queueFile';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface WriteQueueOptions {
  initialEntries: QueueEntry[];
  createId: () => string;
  storeEntries: (entries: QueueEntry[]) => Promise<void>;
  sendWrite: (write: QueuedWrite) => Promise<unknown>;
  reportError: (error: unknown) => void;
}

function isTransient(errorCode: ErrorCode | null): boolean {
  return errorCode === 'unreachable' || errorCode === 'rate-limited';
}

export function isRefused({ errorCode }: QueueEntry): boolean {
  return errorCode !== null && !isTransient(errorCode);
}

function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Stores each write before it sends it. A resource has at most two entries: the one in flight,
 * and one into which all later writes are merged. Messages keep an entry each, and a refused one
 * holds back those after it.
 */
export class WriteQueue {
  readonly store: StoreApi<{ entries: QueueEntry[] }>;
  private readonly options: WriteQueueOptions;
  private readonly timers = new Map<Resource, ReturnType<typeof setTimeout>>();
  private readonly inFlightIds = new Set<string>();
  private readonly lastRequests = new Map<Resource, Promise<unknown>>();
  private lastStorageWrite = Promise.resolve();
  private isStopped = false;

  constructor(options: WriteQueueOptions) {
    this.options = options;
    this.store = createStore(() => ({ entries: options.initialEntries }));
  }

  /** Sends `write` once its resource has had no further write for `delayMs`. */
  enqueue(write: QueuedWrite, delayMs = 0): void {
    const resource = getResource(write);
    const waitingEntry = this.getEntries(resource).findLast(
      ({ id }) => isMergeable(write) && !this.inFlightIds.has(id),
    );
    this.replaceEntries(waitingEntry ? [waitingEntry] : [], {
      id: this.options.createId(),
      write: waitingEntry ? mergeWrites(waitingEntry.write, write) : write,
      errorCode: waitingEntry?.errorCode === 'unreachable' ? 'unreachable' : null,
    });
    this.scheduleSend(resource, delayMs);
  }

  /** Sends every entry that is not refused, without waiting for its delay. */
  flush(): void {
    for (const entry of this.store.getState().entries) {
      if (!isRefused(entry)) this.scheduleSend(getResource(entry.write), 0);
    }
  }

  /** Like `flush`, but starts each resource's first request even if timers are suspended. */
  flushWithoutTimer(): void {
    this.flush();
    for (const resource of this.timers.keys()) void this.sendFirstEntry(resource, 0);
  }

  /** Sends the resource's writes now, refused ones too. */
  retry(resource: Resource): void {
    this.setErrorCode(this.getEntries(resource), null);
    this.scheduleSend(resource, 0);
  }

  /** Sends the resource's writes now and resolves when none is left. Rejects at the first failure. */
  sendNow(resource: Resource): Promise<void> {
    if (this.getEntries(resource).length === 0) return Promise.resolve();
    this.retry(resource);

    return new Promise((resolve, reject) => {
      const unsubscribe = this.store.subscribe(() => {
        const [entry] = this.getEntries(resource);
        if (entry?.errorCode === null) return;
        unsubscribe();
        if (entry) reject(new ActionError(entry.errorCode, `The write to ${resource} failed.`));
        else resolve();
      });
    });
  }

  discard(resource: Resource): void {
    this.replaceEntries(this.getEntries(resource), null);
  }

  /** Removes only the resource's oldest entry, and sends the rest. */
  discardFirst(resource: Resource): void {
    this.replaceEntries(this.getEntries(resource).slice(0, 1), null);
    this.scheduleSend(resource, 0);
  }

  /** Resolves when `resource` has no request in flight. `discard` does not abort one. */
  async waitUntilIdle(resource: Resource): Promise<void> {
    await this.lastRequests.get(resource);
  }

  /** Stops sending and storing. Resolves when the last storage write has finished. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.timers.forEach((timer) => clearTimeout(timer));
    await this.lastStorageWrite;
  }

  private getEntries(resource: Resource): QueueEntry[] {
    return this.store.getState().entries.filter(({ write }) => getResource(write) === resource);
  }

  private replaceEntries(removedEntries: QueueEntry[], addedEntry: QueueEntry | null): void {
    const { entries } = this.store.getState();
    const keptEntries = entries.filter(
      ({ id }) => !removedEntries.some((entry) => entry.id === id),
    );
    this.setEntries(keptEntries.concat(addedEntry ?? []));
  }

  private setErrorCode(changedEntries: QueueEntry[], errorCode: ErrorCode | null): void {
    const { entries } = this.store.getState();
    this.setEntries(
      entries.map((entry) => (changedEntries.includes(entry) ? { ...entry, errorCode } : entry)),
    );
  }

  private setEntries(entries: QueueEntry[]): void {
    if (this.isStopped) return;
    this.lastStorageWrite = this.options.storeEntries(entries).catch(this.options.reportError);
    this.store.setState({ entries });
  }

  private scheduleSend(resource: Resource, delayMs: number, failureCount = 0): void {
    if (this.isStopped) return;
    clearTimeout(this.timers.get(resource));
    const timer = setTimeout(() => {
      this.timers.delete(resource);
      void this.sendFirstEntry(resource, failureCount);
    }, delayMs);
    this.timers.set(resource, timer);
  }

  private async sendFirstEntry(resource: Resource, failureCount: number): Promise<void> {
    await this.lastStorageWrite;
    const [entry] = this.getEntries(resource);
    if (!entry || isRefused(entry) || this.inFlightIds.has(entry.id) || this.isStopped) return;

    this.inFlightIds.add(entry.id);
    try {
      const request = this.options.sendWrite(entry.write);
      this.lastRequests.set(resource, Promise.allSettled([request]));
      await request;
      this.replaceEntries([entry], null);
      if (!this.timers.has(resource)) this.scheduleSend(resource, 0);
    } catch (error) {
      this.recordFailure(entry, error, failureCount);
    } finally {
      this.inFlightIds.delete(entry.id);
    }
  }

  private recordFailure(sentEntry: QueueEntry, error: unknown, failureCount: number): void {
    const resource = getResource(sentEntry.write);
    const [failedEntry, laterEntry] = this.getEntries(resource);
    // `sentEntry` can have been discarded while it was in flight.
    if (failedEntry?.id !== sentEntry.id) return;
    const errorCode = getErrorCode(error);
    if (errorCode === 'unexpected') this.options.reportError(error);

    // A later write can correct a refused one, so the merged entry gets its own attempt.
    const isMerged = laterEntry !== undefined && isMergeable(laterEntry.write);
    if (isMerged) {
      this.replaceEntries([failedEntry, laterEntry], {
        id: failedEntry.id,
        write: mergeWrites(failedEntry.write, laterEntry.write),
        errorCode: isTransient(errorCode) ? errorCode : null,
      });
    } else {
      this.setErrorCode([failedEntry], errorCode);
    }
    if (isMerged || isTransient(errorCode)) {
      this.scheduleSend(resource, getRetryDelayMs(failureCount), failureCount + 1);
    }
  }
}
