import type { Asset, PublishedProduct } from '@/domain/product';
import { restoreDownloads } from '@/services/downloads/downloadIndex';
import { DownloadManager } from '@/services/downloads/DownloadManager';
import type { PurchasedFile } from '@/services/downloads/purchasedFiles';
import type { MediaStore } from '@/services/MediaStore';

import { waitUntil } from './waitUntil';
import { createMemoryFileStorage } from '../app/createMemoryFileStorage';

export const CONTENT = 'score';
export const DOWNLOAD_DIRECTORY = 'accounts/buyer/downloads';
/** `fetch` rejects this URL without a request, as the native module does for a 403 response. */
export const EXPIRED_URL = 'data:expired';

export function createAsset(name: string, overrides: Partial<Asset> = {}): Asset {
  return {
    id: name,
    storageKey: `file/mira/${name}`,
    fileName: `${name}.pdf`,
    bytes: CONTENT.length,
    contentType: 'application/pdf',
    kind: 'file',
    position: 0,
    title: '',
    durationSec: null,
    isSample: false,
    ...overrides,
  };
}

/** Has the fields of an approved copy that downloads depend on. */
export function createVersion(assets: Asset[], id = 'etudes'): PublishedProduct {
  const assetKeys = assets.map(({ storageKey }) => storageKey);
  return { id, assets, assetKeys } as PublishedProduct;
}

/** A phone whose every download has the text `CONTENT`, unless `getDownloadUrl` is overridden. */
export function createDownloadingDevice() {
  const fileStorage = createMemoryFileStorage();
  const getDownloadUrl = jest.fn((_storageKey: string) => Promise.resolve(`data:,${CONTENT}`));
  const signDownload = jest.fn<ReturnType<MediaStore['signDownload']>, [string]>(
    async (storageKey) => ({ url: await getDownloadUrl(storageKey), stampedCopy: null }),
  );
  const services = {
    fileStorage,
    crashReporter: { reportError: jest.fn() },
    mediaStore: {
      getDownloadUrl,
      signDownload,
      upload: jest.fn(),
      resume: jest.fn(),
      remove: jest.fn(),
    },
  };

  return {
    fileStorage,
    getDownloadUrl,
    signDownload,
    mediaStore: services.mediaStore,

    launch: async (purchasedFiles: PurchasedFile[] = [], userId = 'buyer') => {
      const state = await restoreDownloads(services, userId, purchasedFiles);
      return new DownloadManager(services, userId, state);
    },

    /** Returns the last segment of each path. */
    listStoredNames: async () => {
      const files = await fileStorage.listFiles(`${DOWNLOAD_DIRECTORY}/file/mira`);
      return files.map(({ path }) => path).sort();
    },
  };
}

export function waitUntilIdle(manager: DownloadManager): Promise<void> {
  return waitUntil(() =>
    manager.list().every(({ status }) => ['complete', 'failed'].includes(status)),
  );
}

export async function downloadAssets(manager: DownloadManager, assets: Asset[]): Promise<void> {
  manager.add(assets, 'etudes');
  await waitUntilIdle(manager);
}
