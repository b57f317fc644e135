import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ErrorCode, getErrorCode } from '@/domain/errors';
import { getStorageKey, getUploadPurpose, type StoredFile } from '@/domain/files';

import type { AppServices } from '../AppServices';
import type { LocalFile } from '../FilePicker';
import { importPickedFile } from './importPickedFile';
import {
  isPermanentFailure,
  isRetryable,
  type QueuedUpload,
  recordProgress,
} from './queuedUploads';
import { UploadSender } from './UploadSender';
import { storeUploads } from './uploadsFile';
import { waitUntilUploaded } from './waitUntilUploaded';

/** A connection can regain its route to the server without a connectivity event. */
const RETRY_DELAY_MS = 15_000;

interface UploadQueueOptions {
  services: Pick<AppServices, 'connectivity' | 'crashReporter' | 'fileStorage' | 'mediaStore'>;
  userId: string;
  initialUploads: QueuedUpload[];
  createId: () => string;
  /** Rejects unless requests are sent as `userId`. */
  assertSession: () => Promise<void>;
  /** Called when an upload completes or fails permanently. */
  onSettled: () => void;
}

/** Sends one file of each purpose at a time, so that an image never waits for a video. */
export class UploadQueue {
  readonly store: StoreApi<{ uploads: QueuedUpload[] }>;
  private readonly options: UploadQueueOptions;
  private readonly sender: UploadSender;
  private readonly unsubscribe: () => void;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private lastStorageWrite = Promise.resolve();
  private isOnline = true;
  private isStopped = false;

  constructor(options: UploadQueueOptions) {
    this.options = options;
    this.store = createStore(() => ({ uploads: options.initialUploads }));
    this.sender = new UploadSender(options.services.mediaStore);
    this.unsubscribe = options.services.connectivity.subscribe((isOnline) => {
      this.isOnline = isOnline;
      this.retryUnreachable();
    });
  }

  /** Resolves once the file is stored on the device. The transfer runs in the background. */
  readonly add = async (localFile: LocalFile): Promise<StoredFile> => {
    const { services, userId, createId } = this.options;
    const storageKey = getStorageKey(localFile.purpose, userId, createId());
    const upload = await importPickedFile(services.fileStorage, { userId, storageKey }, localFile);
    await this.setUploads([...this.getUploads(), upload]).catch((error: unknown) => {
      this.cancel(storageKey);
      throw error;
    });
    this.sendWaitingUploads();
    return upload.file;
  };

  readonly retry = (storageKey: string): void => {
    const upload = this.findUpload(storageKey);
    if (!upload || !isRetryable(upload)) return;
    this.updateUpload(storageKey, { status: 'waiting', errorCode: null });
    this.sendWaitingUploads();
  };

  /** The entry stays as a failure, because a draft or a queued write can still name the key. */
  readonly cancel = (storageKey: string): void => {
    const upload = this.findUpload(storageKey);
    if (!upload || isPermanentFailure(upload.errorCode)) return;
    this.recordFailure(upload, 'upload-cancelled');
    this.sendWaitingUploads();
  };

  /** Retries the stopped uploads, and resolves when none is left. Rejects at the first failure. */
  readonly waitForUploads = (storageKeys: string[]): Promise<void> => {
    storageKeys.forEach(this.retry);
    return waitUntilUploaded(this.store, storageKeys);
  };

  /** Stops sending and storing. Resolves when the last storage write has finished. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.unsubscribe();
    clearTimeout(this.retryTimer);
    this.sender.abortAll();
    await this.lastStorageWrite;
  }

  private getUploads(): QueuedUpload[] {
    return this.store.getState().uploads;
  }

  private findUpload(storageKey: string): QueuedUpload | undefined {
    return this.getUploads().find(({ file }) => file.storageKey === storageKey);
  }

  private setUploads(uploads: QueuedUpload[]): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    const { services, userId } = this.options;
    const storageWrite = storeUploads(services.fileStorage, userId, uploads);
    this.lastStorageWrite = storageWrite.catch(services.crashReporter.reportError);
    this.store.setState({ uploads });
    return storageWrite;
  }

  private updateUpload(storageKey: string, changes: Partial<QueuedUpload>): void {
    void this.setUploads(
      this.getUploads().map((upload) =>
        upload.file.storageKey === storageKey ? { ...upload, ...changes } : upload,
      ),
    );
  }

  private retryUnreachable(): void {
    for (const { file, errorCode } of this.getUploads()) {
      if (errorCode === 'unreachable' && this.isOnline) this.retry(file.storageKey);
    }
    this.sendWaitingUploads();
  }

  private sendWaitingUploads(): void {
    for (const upload of this.getUploads().filter(({ status }) => status === 'waiting')) {
      const purpose = getUploadPurpose(upload.file.storageKey);
      const isPurposeBusy = this.getUploads().some(
        ({ file, status }) => status === 'sending' && getUploadPurpose(file.storageKey) === purpose,
      );
      if (!this.isOnline) this.recordFailure(upload, 'unreachable');
      else if (!isPurposeBusy && !this.isStopped) void this.sendUpload(upload);
    }
  }

  private async sendUpload(upload: QueuedUpload): Promise<void> {
    const { storageKey } = upload.file;
    const isActive = () => !this.isStopped && this.findUpload(storageKey)?.status === 'sending';
    this.updateUpload(storageKey, { status: 'sending', secondsLeft: null, firstProgress: null });
    try {
      await this.options.assertSession();
      if (isActive())
        await this.sender.send(upload, (bytes) => this.setProgress(storageKey, bytes));
      if (!isActive()) return;
      void this.setUploads(this.getUploads().filter(({ file }) => file.storageKey !== storageKey));
      this.settleUpload(upload);
    } catch (error) {
      if (!isActive()) return;
      const errorCode = getErrorCode(error);
      if (errorCode === 'unexpected') this.options.services.crashReporter.reportError(error);
      this.recordFailure(upload, errorCode);
    }
    this.sendWaitingUploads();
  }

  private setProgress(storageKey: string, transferredBytes: number): void {
    const upload = this.findUpload(storageKey);
    if (upload) this.updateUpload(storageKey, recordProgress(upload, transferredBytes, Date.now()));
  }

  private recordFailure(upload: QueuedUpload, errorCode: ErrorCode): void {
    const { storageKey } = upload.file;
    if (isPermanentFailure(errorCode)) {
      this.updateUpload(storageKey, { status: 'failed', errorCode, uri: null });
      void this.sender.discard(storageKey);
      this.settleUpload(upload);
    } else {
      this.updateUpload(storageKey, { status: 'failed', errorCode });
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.retryUnreachable(), RETRY_DELAY_MS);
    }
  }

  private settleUpload({ uri }: QueuedUpload): void {
    const { services, onSettled } = this.options;
    if (uri) services.fileStorage.removeFile(uri).catch(services.crashReporter.reportError);
    onSettled();
  }
}
