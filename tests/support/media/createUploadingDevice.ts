import { ActionError, type ErrorCode } from '@/domain/errors';
import { getUploadId, type StoredFile } from '@/domain/files';
import { type AccountStore, openAccountStore } from '@/services/account/openAccountStore';
import type { AppServices } from '@/services/AppServices';
import type { LocalFile } from '@/services/FilePicker';
import type { MediaStore, UploadTask } from '@/services/MediaStore';

import { createMemoryFileStorage } from '../app/createMemoryFileStorage';

/** An account's store under fake timers, over a `MediaStore` whose transfers the test ends. */
export function createUploadingDevice() {
  const fileStorage = createMemoryFileStorage();
  const transfers = new Map<string, (errorCode?: ErrorCode) => void>();
  const dispatchAction = jest.fn((_action: string, _input: unknown) => Promise.resolve(null));
  const getUserId = jest.fn(() => Promise.resolve('mira'));
  let reportConnectivity: (isOnline: boolean) => void = () => undefined;
  let isOnline = true;
  let store: AccountStore | undefined;

  function startTask(uploadId: string): UploadTask {
    const result = new Promise<StoredFile>((resolve, reject) => {
      transfers.set(uploadId, (errorCode) => {
        transfers.delete(uploadId);
        if (errorCode) reject(new ActionError(errorCode, 'The test ended the transfer.'));
        else resolve({} as StoredFile);
      });
    });
    return { result, abort: () => transfers.get(uploadId)?.('upload-cancelled') };
  }

  const mediaStore = {
    upload: jest.fn<UploadTask, Parameters<MediaStore['upload']>>((file) =>
      startTask(file.uploadId),
    ),
    resume: startTask,
    remove: jest.fn(() => Promise.resolve()),
  };
  const services = {
    fileStorage,
    mediaStore,
    backend: { dispatchAction, authService: { getUserId } },
    crashReporter: { reportError: jest.fn() },
    connectivity: {
      subscribe(listener: (isOnline: boolean) => void) {
        reportConnectivity = listener;
        listener(isOnline);
        return () => undefined;
      },
    },
  } as unknown as AppServices;

  /** Runs what is due at once, and no retry delay. */
  const runPendingWork = () => jest.advanceTimersByTimeAsync(10);

  return {
    fileStorage,
    mediaStore,
    dispatchAction,
    getUserId,
    runPendingWork,

    /** Closes the open store, if there is one, as a restart does. */
    async openStore() {
      await store?.close();
      store = await openAccountStore(services, 'mira');
      await runPendingWork();
      return store;
    },

    async addFile(overrides: Partial<LocalFile> = {}) {
      const uri = fileStorage.addFile('file', Buffer.from('0123456789'));
      const localFile: LocalFile = { purpose: 'file', fileName: 'a.pdf', bytes: 10, uri };
      const file = await store!.uploadQueue.add({ ...localFile, ...overrides });
      await runPendingWork();
      return file;
    },

    async endTransfer({ storageKey }: StoredFile, errorCode?: ErrorCode) {
      transfers.get(getUploadId(storageKey))!(errorCode);
      await runPendingWork();
    },

    async setOnline(isNowOnline: boolean) {
      isOnline = isNowOnline;
      reportConnectivity(isOnline);
      await runPendingWork();
    },

    isTransferring: ({ storageKey }: StoredFile) => transfers.has(getUploadId(storageKey)),
    listUploads: () => store!.uploadQueue.store.getState().uploads,
    listLocalCopies: () => fileStorage.listPaths().filter((path) => !path.endsWith('.json')),
  };
}

export type UploadingDevice = ReturnType<typeof createUploadingDevice>;
