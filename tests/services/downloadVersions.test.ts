import { QueryClient } from '@tanstack/react-query';

import { ActionError } from '@/domain/errors';
import type { Entitlement } from '@/domain/order';
import type { Asset } from '@/domain/product';
import { queryKeys } from '@/services/account/queryKeys';
import type { DownloadManager } from '@/services/downloads/DownloadManager';
import { removeRevokedContent } from '@/services/downloads/removeRevokedContent';
import {
  applyEarlierFiles,
  getEarlierFiles,
  matchReplacements,
} from '@/services/downloads/versions';

import {
  createAsset,
  createDownloadingDevice,
  createVersion,
  downloadAssets,
  waitUntilIdle,
} from '../support/media/createDownloadingDevice';

const [first, second, third] = [createAsset('first'), createAsset('second'), createAsset('third')];
const OFFLINE_ERROR = new ActionError('unreachable', 'Offline.');

/** The phone has `first`, of a product whose approved copy has `assets`. */
async function launchWithDownload(assets = [first]) {
  const device = createDownloadingDevice();
  const manager = await device.launch();
  await downloadAssets(manager, [first]);
  manager.applyVersion(createVersion(assets));
  return { ...device, manager };
}

async function approveVersion(manager: DownloadManager, assets: Asset[]) {
  manager.applyVersion(createVersion(assets));
  await waitUntilIdle(manager);
}

function listOpenedKeys({ store }: DownloadManager, assets: Asset[]): string[] {
  const product = applyEarlierFiles(
    createVersion(assets),
    getEarlierFiles(store.getState().downloads),
  );
  return product.assets.map(({ storageKey }) => storageKey);
}

describe('a newly approved version', () => {
  test('replaces the downloaded file', async () => {
    const { manager, listStoredNames } = await launchWithDownload();

    await approveVersion(manager, [second]);

    expect(await listStoredNames()).toEqual(['second']);
  });

  test('opens as the earlier file while it downloads', async () => {
    const { manager } = await launchWithDownload();

    manager.applyVersion(createVersion([second]));

    expect(listOpenedKeys(manager, [second])).toEqual([first.storageKey]);
  });

  test('opens as the earlier file after a failed download and a restart', async () => {
    const { manager, getDownloadUrl, launch } = await launchWithDownload();
    getDownloadUrl.mockRejectedValue(OFFLINE_ERROR);
    await approveVersion(manager, [second]);

    expect(listOpenedKeys(await launch(), [second])).toEqual([first.storageKey]);
  });

  test('leaves the earlier file when its download is cancelled', async () => {
    const { manager, listStoredNames } = await launchWithDownload();
    manager.applyVersion(createVersion([second]));
    manager.remove([second.storageKey]);

    await approveVersion(manager, [second]);

    expect(await listStoredNames()).toEqual(['first']);
  });

  test('supersedes a version that never finished downloading', async () => {
    const { manager, getDownloadUrl, listStoredNames } = await launchWithDownload();
    getDownloadUrl.mockRejectedValueOnce(OFFLINE_ERROR);
    await approveVersion(manager, [second]);

    await approveVersion(manager, [third]);

    expect(await listStoredNames()).toEqual(['third']);
  });

  test('that only removes a file downloads no other', async () => {
    const { manager, listStoredNames } = await launchWithDownload([first, second]);

    await approveVersion(manager, [second]);

    expect(await listStoredNames()).toEqual([]);
  });

  test('is matched by file name before order', () => {
    const revisedSecond = createAsset('revised', { fileName: second.fileName });

    expect(matchReplacements([first, second], [revisedSecond, third])).toEqual([
      third,
      revisedSecond,
    ]);
  });
});

describe("the server's list of purchases", () => {
  function createEntitlement(productId: string, activeUntil: Date | null = null) {
    return { productId, activeUntil } as Entitlement;
  }

  test.each([
    ['keeps the files of a purchase', [createEntitlement('etudes')], ['first']],
    ['deletes the files of a refunded purchase', [], []],
    ['deletes the files of an expired purchase', [createEntitlement('etudes', new Date(0))], []],
    ['keeps a file that another purchase has', [createEntitlement('copy')], ['first']],
  ])('%s', async (_behaviour, entitlements, expectedNames) => {
    const { manager, listStoredNames } = await launchWithDownload();
    const queryClient = new QueryClient();
    queryClient.setQueryData(queryKeys.publishedProduct('copy'), createVersion([first], 'copy'));

    removeRevokedContent({ queryClient, downloadManager: manager }, 'buyer', entitlements);

    expect(await listStoredNames()).toEqual(expectedNames);
  });

  test.each([
    ["deletes an expired member's cached post", 'mira', false],
    ["keeps a creator's own cached post", 'buyer', true],
  ])('%s', async (_behaviour, ownerId, isKept) => {
    const downloadManager = await createDownloadingDevice().launch();
    const queryClient = new QueryClient();
    queryClient.setQueryData(queryKeys.postBody('post'), { productId: 'club', ownerId });

    removeRevokedContent({ queryClient, downloadManager }, 'buyer', [
      createEntitlement('club', new Date(0)),
    ]);

    expect(queryClient.getQueryData(queryKeys.postBody('post')) !== undefined).toBe(isKept);
  });
});
