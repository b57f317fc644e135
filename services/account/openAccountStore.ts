import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { ActionError } from '@/domain/errors';

import type { AppServices } from '../AppServices';
import { getAccountDirectory } from '../FileStorage';
import { cacheSentWrite } from './cacheSentWrite';
import { createQueryClient } from './createQueryClient';
import { type DraftStore, openDraftStore } from './openDraftStore';
import { persistQueryCache } from './persistQueryCache';
import { restoreDownloads } from '../downloads/downloadIndex';
import { DownloadManager } from '../downloads/DownloadManager';
import { listPurchasedFiles } from '../downloads/purchasedFiles';
import { assertWriteReady } from '../media/assertWriteReady';
import { listStorageKeys } from '../media/listStorageKeys';
import { UploadQueue } from '../media/UploadQueue';
import { restoreUploads } from '../media/uploadsFile';
import { readQueueFile, writeQueueFile } from '../write-queue/queueFile';
import { sendWrite } from '../write-queue/sendWrite';
import { WriteQueue } from '../write-queue/WriteQueue';

/** One account's data on this device: its cached reads, unsent writes, uploads and downloads. */
export interface AccountStore {
  queryClient: QueryClient;
  writeQueue: WriteQueue;
  uploadQueue: UploadQueue;
  downloadManager: DownloadManager;
  draftStore: DraftStore;
  /** Stops all sending and storing. The files stay. */
  close: () => Promise<void>;
}

export async function openAccountStore(
  services: AppServices,
  userId: string,
): Promise<AccountStore> {
  const { backend, crashReporter, fileStorage } = services;
  const directory = getAccountDirectory(userId);
  const queuePath = `${directory}/write-queue.json`;

  /** The store opens before Firebase has confirmed whose session it holds. */
  async function assertSession() {
    if ((await backend.authService.getUserId()) !== userId) {
      throw new ActionError('unauthenticated', `The session is not that of user ${userId}.`);
    }
  }

  const queryClient = createQueryClient(crashReporter);
  const initialEntries = await readQueueFile(services, queuePath);
  const draftStore = await openDraftStore(services, `${directory}/drafts.json`);
  const referencedKeys = listStorageKeys([initialEntries, draftStore.store.getState().drafts]);
  const uploadQueue = new UploadQueue({
    services,
    userId,
    initialUploads: await restoreUploads(services, userId, referencedKeys),
    createId: randomUUID,
    assertSession,
    onSettled: () => writeQueue.flush(),
  });
  const writeQueue: WriteQueue = new WriteQueue({
    initialEntries,
    createId: randomUUID,
    storeEntries: (entries) => writeQueueFile(fileStorage, queuePath, entries),
    sendWrite: async (write) => {
      await assertSession();
      assertWriteReady(write, {
        uploads: uploadQueue.store.getState().uploads,
        entries: writeQueue.store.getState().entries,
      });
      await sendWrite(backend, userId, write);
      cacheSentWrite(queryClient, userId, write);
      // The product's slots and posts have waited for this write.
      if (write.type === 'saveProduct') writeQueue.flush();
    },
    reportError: crashReporter.reportError,
  });
  const stopPersisting = await persistQueryCache(queryClient, services, `${directory}/cache.json`);
  const downloads = await restoreDownloads(services, userId, listPurchasedFiles(queryClient));
  const downloadManager = new DownloadManager(services, userId, downloads);

  return {
    queryClient,
    writeQueue,
    uploadQueue,
    downloadManager,
    draftStore,
    close: async () => {
      await Promise.all([
        writeQueue.stop(),
        uploadQueue.stop(),
        downloadManager.stop(),
        draftStore.stop(),
        stopPersisting(),
      ]);
    },
  };
}
