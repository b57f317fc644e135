import { ActionError } from '@/domain/errors';
import { encodeBase64 } from '@/services/media/encodeBase64';
import { estimateSecondsLeft } from '@/services/media/estimateSecondsLeft';

import {
  CONTENT,
  createAsset,
  createDownloadingDevice,
  DOWNLOAD_DIRECTORY,
  downloadAssets,
  EXPIRED_URL,
  waitUntilIdle,
} from '../support/media/createDownloadingDevice';
import { waitUntil } from '../support/media/waitUntil';

const score = createAsset('score');

async function launchDevice() {
  const device = createDownloadingDevice();
  return { ...device, manager: await device.launch() };
}

describe('a transfer', () => {
  test('downloads a file only once', async () => {
    const { manager, getDownloadUrl } = await launchDevice();
    await downloadAssets(manager, [score]);

    await downloadAssets(manager, [score]);

    expect(getDownloadUrl).toHaveBeenCalledTimes(1);
  });

  test('is invisible to another account', async () => {
    const { manager, launch } = await launchDevice();

    await downloadAssets(manager, [score]);

    expect((await launch([], 'emma')).list()).toEqual([]);
  });

  test('requests an expired URL again', async () => {
    const { manager, getDownloadUrl, fileStorage } = await launchDevice();
    getDownloadUrl.mockResolvedValueOnce(EXPIRED_URL);

    await downloadAssets(manager, [score]);

    expect(await fileStorage.readText(`${DOWNLOAD_DIRECTORY}/file/mira/score`)).toBe(CONTENT);
  });

  test.each([
    ['two failures', EXPIRED_URL],
    ['a truncated response', 'data:,sc'],
  ])('fails as unreachable after %s', async (_cause, url) => {
    const { manager, getDownloadUrl } = await launchDevice();
    getDownloadUrl.mockResolvedValue(url);

    await downloadAssets(manager, [score]);

    expect(manager.list()).toMatchObject([{ uri: null, error: { code: 'unreachable' } }]);
  });

  test('that does not fit is refused without a request', async () => {
    const { manager, fileStorage, getDownloadUrl } = await launchDevice();
    fileStorage.getFreeBytes = () => Promise.resolve(score.bytes - 1);

    await downloadAssets(manager, [score]);

    expect(manager.list()).toMatchObject([{ error: { code: 'storage-full' } }]);
    expect(getDownloadUrl).not.toHaveBeenCalled();
  });

  test('that fills the disk is not reported as a connection failure', async () => {
    const { manager, fileStorage } = await launchDevice();
    fileStorage.downloadFile = () => Promise.reject(new ActionError('storage-full', 'No space.'));

    await downloadAssets(manager, [score]);

    expect(manager.list()).toMatchObject([{ error: { code: 'storage-full' } }]);
  });

  test('resumes when the connection returns', async () => {
    const { manager, getDownloadUrl } = await launchDevice();
    getDownloadUrl.mockRejectedValueOnce(new ActionError('unreachable', 'Offline.'));
    await downloadAssets(manager, [score]);

    manager.resume();
    await waitUntilIdle(manager);

    expect(manager.list()).toMatchObject([{ status: 'complete' }]);
  });

  test('waits while two others run', async () => {
    const { manager } = await launchDevice();

    manager.add([createAsset('first'), createAsset('second'), score], 'etudes');

    expect(manager.list().map(({ status }) => status)).toEqual(['active', 'active', 'queued']);
  });

  test('that completes despite its cancellation leaves no file', async () => {
    const { manager, fileStorage, listStoredNames } = await launchDevice();
    const downloadFile = fileStorage.downloadFile.bind(fileStorage);
    const removeFile = jest.spyOn(fileStorage, 'removeFile');
    fileStorage.downloadFile = (...request) => {
      manager.remove([score.storageKey]);
      return downloadFile(...request);
    };

    manager.add([score], 'etudes');
    await waitUntil(() => removeFile.mock.calls.length > 0);

    expect(await listStoredNames()).toEqual([]);
  });

  test('can be requested again right after its cancellation', async () => {
    const { manager, listStoredNames } = await launchDevice();
    manager.add([score], 'etudes');
    manager.remove([score.storageKey]);

    await downloadAssets(manager, [score]);

    expect(await listStoredNames()).toEqual(['score']);
  });
});

describe('a launch', () => {
  test('finds a downloaded lesson, under the extension that the player needs', async () => {
    const { manager, launch } = await launchDevice();
    const lesson = createAsset('lesson', {
      storageKey: 'video/mira/lesson',
      contentType: 'video/quicktime',
    });
    await downloadAssets(manager, [lesson]);

    const downloads = (await launch()).list();

    expect(downloads).toMatchObject([{ uri: expect.stringMatching(/lesson\.mov$/) }]);
  });

  test('deletes a partial file, and queues its download again', async () => {
    const { manager, launch, fileStorage, listStoredNames } = await launchDevice();
    manager.add([score], 'etudes');
    await manager.stop();
    await fileStorage.writeText(`${DOWNLOAD_DIRECTORY}/file/mira/score.partial`, 'sc');

    const downloads = (await launch()).list();

    expect(downloads).toMatchObject([{ status: 'queued', uri: null }]);
    expect(await listStoredNames()).toEqual([]);
  });

  test('succeeds although a partial file cannot be deleted', async () => {
    const { launch, fileStorage } = createDownloadingDevice();
    await fileStorage.writeText(`${DOWNLOAD_DIRECTORY}/file/mira/score.partial`, 'sc');
    fileStorage.removeFile = () => Promise.reject(new Error('The file is in use.'));

    const manager = await launch();

    expect(manager.list()).toEqual([]);
  });

  test('deletes a copy that belongs to no purchase', async () => {
    const { manager, launch, listStoredNames } = await launchDevice();
    manager.add([score], null);
    await waitUntilIdle(manager);

    await launch();

    expect(await listStoredNames()).toEqual([]);
  });

  test.each([
    ['its cached purchase', [{ file: score, productId: 'etudes' }], 'etudes'],
    ['no purchase, if none is cached', [], null],
  ])('lists a file of version 0.1 under %s', async (_owner, purchasedFiles, productId) => {
    const { launch, fileStorage } = createDownloadingDevice();
    await fileStorage.writeText(`${DOWNLOAD_DIRECTORY}/file/mira/score`, CONTENT);

    const downloads = (await launch(purchasedFiles)).list();

    expect(downloads).toMatchObject([{ status: 'complete', productId, isTemporary: false }]);
  });
});

test.each([
  [25, 10_000, 30],
  [25, 500, null],
  [0, 10_000, null],
])(
  'with %i of 100 bytes after %i ms, the seconds left are %p',
  (transferredBytes, elapsedMs, expected) => {
    expect(estimateSecondsLeft({ transferredBytes, totalBytes: 100 }, elapsedMs)).toBe(expected);
  },
);

test('encodes every byte value of a 1 MB range as Base64', () => {
  const bytes = Uint8Array.from({ length: 1024 ** 2 }, (_, index) => index % 256);

  expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
});
