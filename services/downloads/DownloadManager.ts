import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorCode } from '@/domain/errors';
import type { PublishedProduct } from '@/domain/product';

import { type Download, type DownloadFile, type DownloadsState, QUEUED_STATE } from './Download';
import { writeDownloadIndex } from './downloadIndex';
import { type DownloadServices, transferFile } from './transferFile';
import { matchReplacements } from './versions';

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

  /** Downloads the successor of each stored file that `product`, the latest version, lacks. */
  applyVersion({ id: productId, assets, assetKeys }: PublishedProduct): void {
    const { versions } = this.store.getState();
    const previousKeys = versions[productId] ?? Object.keys(this.store.getState().downloads);
    const isCurrent = (file: DownloadFile | null) => !!file && assetKeys.includes(file.storageKey);

    const outdatedDownloads: Download[] = [];
    for (const download of this.list().filter((item) => item.productId === productId)) {
      if (isCurrent(download.file)) this.put({ ...download, replacement: null });
      else if (download.status !== 'complete') this.drop(download.file.storageKey);
      else if (!isCurrent(download.replacement)) outdatedDownloads.push(download);
    }
    const replacements = matchReplacements(
      outdatedDownloads.map(({ file, replacement }) => replacement ?? file),
      assets.filter(({ storageKey }) => !previousKeys.includes(storageKey)),
    );
    outdatedDownloads.forEach((download, index) => {
      const replacement = replacements[index];
      if (replacement) this.put({ ...download, replacement });
      else this.drop(download.file.storageKey);
    });
    this.store.setState({ versions: { ...versions, [productId]: assetKeys } });
    this.add(
      replacements.filter((file) => file !== null),
      productId,
    );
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
      const uri = await transferFile(this.services, {
        userId: this.userId,
        file,
        signal,
        onProgress,
      });
      if (signal.aborted) this.removeFile(uri);
      update({ status: 'complete', uri, progress: null });
    } catch (error) {
      const isUnexpected = !signal.aborted && getErrorCode(error) === 'unexpected';
      if (isUnexpected) this.services.crashReporter.reportError(error);
      update({ status: 'failed', progress: null, error: error as Error });
    }
    this.transfers.delete(file.storageKey);
    this.commit();
  }
}
