import { ActionError } from '@/domain/errors';
import type { Asset } from '@/domain/product';
import type { DownloadManager } from '@/services/downloads/DownloadManager';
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

  test('does not replace a document with a video', async () => {
    const { manager, getDownloadUrl } = await launchWithDownload();
    const lesson = createAsset('lesson', {
      storageKey: 'video/mira/lesson',
      contentType: 'video/mp4',
    });

    await approveVersion(manager, [lesson]);

    expect(getDownloadUrl).not.toHaveBeenCalledWith('video/mira/lesson');
  });

  test('counts the files that were never downloaded when it matches by order', async () => {
    const { manager, listStoredNames } = await launchWithDownload([second, first]);

    await approveVersion(manager, [createAsset('new-second'), createAsset('new-first')]);

    expect(await listStoredNames()).toEqual(['new-first']);
  });

  test('is downloaded instead of a file that was requested offline', async () => {
    const { launch, getDownloadUrl, listStoredNames } = createDownloadingDevice();
    const manager = await launch();
    getDownloadUrl.mockRejectedValueOnce(OFFLINE_ERROR);
    await downloadAssets(manager, [first]);

    await approveVersion(manager, [second]);

    expect(await listStoredNames()).toEqual(['second']);
  });

  test('that restores the earlier file keeps that file', async () => {
    const { manager, getDownloadUrl } = await launchWithDownload();
    getDownloadUrl.mockRejectedValueOnce(OFFLINE_ERROR);
    await approveVersion(manager, [second]);

    await approveVersion(manager, [first]);

    expect(manager.list()).toMatchObject([{ file: first, status: 'complete', replacement: null }]);
  });

  test('is matched by file name before order', () => {
    const revisedSecond = createAsset('revised', { fileName: second.fileName });

    expect(matchReplacements([first, second], [revisedSecond, third])).toEqual([
      third,
      revisedSecond,
    ]);
  });
});

test('an unchanged version does not write the index', async () => {
  const { launch, fileStorage } = await launchWithDownload();
  const manager = await launch();
  const writeText = jest.spyOn(fileStorage, 'writeText');

  manager.applyVersion(createVersion([first]));

  expect(writeText).not.toHaveBeenCalled();
});
