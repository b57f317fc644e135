import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorCode } from '@/domain/errors';
import type { PublishedProduct } from '@/domain/product';

import {
  type Download,
  type DownloadFile,
  type DownloadsState,
  getLatestFile,
  QUEUED_STATE,
} from './Download';
import { writeDownloadIndex } from './downloadIndex';
import { type DownloadServices, transferFile } from './transferFile';
import { findSuccessors } from './versions';

const MAX_TRANSFER_COUNT = 2;

/** One account's files on this device, and the transfers that fetch them. */
export class DownloadManager {
  readonly store: StoreApi<DownloadsState>;
  /** A cancelled transfer stays here until it has ended, so that no two write one path. */
  private readonly transfers = new Map<string, AbortController>();
  private lastWrite = Promise.resolve();
  private isStopped = false;

  constructor(
    private readonly services: DownloadServices,
    private readonly userId: string,
    initialState: DownloadsState,
  ) {
    this.store = createStore(() => initialState);
  }

  list(): Download[] {
    return Object.values(this.store.getState().downloads);
  }

  /** Queues each file that is absent or has failed. With a `null` product the copy is temporary. */
  add(files: DownloadFile[], productId: string | null): void {
    for (const file of files) {
      const existing = this.find(file.storageKey);
      const isTemporary = productId === null;
      const download = existing ?? {
        file,
        productId,
        isTemporary,
        replacement: null,
        stampedCopy: null,
        ...QUEUED_STATE,
      };
      this.put({
        ...download,
        ...(download.status === 'failed' && QUEUED_STATE),
        ...(productId !== null && { file, productId, isTemporary }),
      });
    }
    this.commit();
  }

  /** Starts a queued download ahead of the others, for a file that the user is waiting to open. */
  startNow(storageKey: string): void {
    const download = this.find(storageKey);
    if (download?.status === 'queued' && !this.transfers.has(storageKey)) void this.run(download);
  }

  /** Cancels the transfers, and deletes the files. */
  remove(storageKeys: string[]): void {
    storageKeys.forEach((storageKey) => this.drop(storageKey));
    this.commit();
  }

  /** Starts the queued downloads, and those that have failed for lack of a connection. */
  resume(): void {
    for (const download of this.list()) {
      if (getErrorCode(download.error) === 'unreachable')
        this.put({ ...download, ...QUEUED_STATE });
    }
    this.startQueued();
  }

  /** Downloads the successor of each requested file that `product`, the latest version, lacks. */
  applyVersion(product: PublishedProduct): void {
    const { id: productId, assetKeys } = product;
    const { versions } = this.store.getState();
    const downloads = this.list().filter((download) => download.productId === productId);
    const previousKeys = versions[productId] ?? downloads.map(({ file }) => file.storageKey);
    const successors = findSuccessors(product, previousKeys, downloads);
    // Every downloaded product is reported at each launch, and `add` writes the whole index.
    if (successors.size === 0 && versions[productId]?.join() === assetKeys.join()) return;

    const requestedFiles: DownloadFile[] = [];
    for (const download of downloads) {
      const { storageKey } = download.file;
      const successor = successors.get(getLatestFile(download).storageKey);
      if (assetKeys.includes(storageKey)) {
        this.put({ ...download, replacement: null });
      } else if (successor !== undefined) {
        if (successor) requestedFiles.push(successor);
        if (successor && download.uri) this.put({ ...download, replacement: successor });
        else this.drop(storageKey);
      }
    }
    this.store.setState({ versions: { ...versions, [productId]: assetKeys } });
    this.add(requestedFiles, productId);
  }

  /** Stops all transfers and storing. The next launch restarts the unfinished downloads. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.transfers.forEach((controller) => controller.abort());
    await this.lastWrite;
  }

  private find(storageKey: string): Download | undefined {
    return this.store.getState().downloads[storageKey];
  }

  private put(download: Download): void {
    this.store.setState(({ downloads }) => ({
      downloads: { ...downloads, [download.file.storageKey]: download },
    }));
  }

  private drop(storageKey: string): void {
    const { [storageKey]: download, ...downloads } = this.store.getState().downloads;
    this.transfers.get(storageKey)?.abort();
    if (download?.uri) this.removeFile(download.uri);
    this.store.setState({ downloads });
  }

  private removeFile(uri: string): void {
    this.services.fileStorage.removeFile(uri).catch(this.services.crashReporter.reportError);
  }

  /** Deletes the files whose replacement is complete, stores the index, and fills free slots. */
  private commit(): void {
    if (this.isStopped) return;
    for (const { file, replacement } of this.list()) {
      if (replacement && this.find(replacement.storageKey)?.uri) this.drop(file.storageKey);
    }
    this.lastWrite = writeDownloadIndex(this.services, this.userId, this.store.getState()).catch(
      this.services.crashReporter.reportError,
    );
    this.startQueued();
  }

  private startQueued(): void {
    for (const { file } of this.list()) {
      if (this.transfers.size < MAX_TRANSFER_COUNT) this.startNow(file.storageKey);
    }
  }

  private async run({ file }: Download): Promise<void> {
    if (this.isStopped) return;
    const controller = new AbortController();
    const { signal } = controller;
    const update = (changes: Partial<Download>) => {
      const download = this.find(file.storageKey);
      if (download && !signal.aborted) this.put({ ...download, ...changes });
    };

    this.transfers.set(file.storageKey, controller);
    update({ status: 'active' });
    try {
      const onProgress = (progress: Download['progress']) => update({ progress });
      const { uri, stampedCopy } = await transferFile(this.services, {
        userId: this.userId,
        file,
        signal,
        onProgress,
      });
      if (signal.aborted) this.removeFile(uri);
      update({ status: 'complete', uri, stampedCopy, progress: null });
    } catch (error) {
      const isUnexpected = !signal.aborted && getErrorCode(error) === 'unexpected';
      if (isUnexpected) this.services.crashReporter.reportError(error);
      update({ status: 'failed', progress: null, error: error as Error });
    }
    this.transfers.delete(file.storageKey);
    this.commit();
  }
}
