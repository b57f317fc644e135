import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { ActionError } from '@/domain/errors';

import type { AppServices } from '../AppServices';
import { getAccountDirectory } from '../FileStorage';
import { cacheSentWrite } from './cacheSentWrite';
import { createQueryClient } from './createQueryClient';
import { type DraftStore, openDraftStore } from './openDraftStore';
import { persistQueryCache } from './persistQueryCache';
import { readQueueFile, writeQueueFile } from '../write-queue/queueFile';
import { sendWrite } from '../write-queue/sendWrite';
import { WriteQueue } from '../write-queue/WriteQueue';

/** One account's data on this device: its cached reads and its unsent writes. */
export interface AccountStore {
  queryClient: QueryClient;
  writeQueue: WriteQueue;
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

  const queryClient = createQueryClient(crashReporter);
  const writeQueue = new WriteQueue({
    initialEntries: await readQueueFile(services, queuePath),
    createId: randomUUID,
    storeEntries: (entries) => writeQueueFile(fileStorage, queuePath, entries),
    sendWrite: async (write) => {
      // The store opens before Firebase has confirmed whose session it holds.
      if ((await backend.authService.getUserId()) !== userId) {
        throw new ActionError('unauthenticated', `The session is not that of user ${userId}.`);
      }
      await sendWrite(backend, userId, write);
      cacheSentWrite(queryClient, userId, write);
    },
    reportError: crashReporter.reportError,
  });
  const draftStore = await openDraftStore(services, `${directory}/drafts.json`);
  const stopPersisting = await persistQueryCache(queryClient, services, `${directory}/cache.json`);

  return {
    queryClient,
    writeQueue,
    draftStore,
    close: async () => {
      await Promise.all([writeQueue.stop(), draftStore.stop(), stopPersisting()]);
    },
  };
}
