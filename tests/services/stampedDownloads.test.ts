import { QueryClient } from '@tanstack/react-query';

import type { Entitlement } from '@/domain/order';
import { sumStoredBytes } from '@/services/downloads/Download';
import { removeRevokedContent } from '@/services/downloads/removeRevokedContent';

import {
  createAsset,
  createDownloadingDevice,
  DOWNLOAD_DIRECTORY,
  downloadAssets,
  waitUntilIdle,
} from '../support/media/createDownloadingDevice';

const score = createAsset('score');
const SCORE_PATH = `${DOWNLOAD_DIRECTORY}/${score.storageKey}`;

function createStampedLink(orderId: string) {
  const content = `score-of-${orderId}`;
  return { url: `data:,${content}`, stampedCopy: { orderId, bytes: content.length } };
}

/** The phone has the copy of order `A1`. The server would now send the copy of order `B2`. */
async function launchWithStampedCopy() {
  const device = createDownloadingDevice();
  device.signDownload
    .mockResolvedValueOnce(createStampedLink('A1'))
    .mockResolvedValue(createStampedLink('B2'));
  const manager = await device.launch();
  await downloadAssets(manager, [score]);
  return { ...device, manager };
}

test('a stamped copy counts with its own size', async () => {
  const { manager } = await launchWithStampedCopy();

  expect(sumStoredBytes(manager.list())).toBe(11);
});

test('a stamped copy is still complete after a restart', async () => {
  const { manager, launch } = await launchWithStampedCopy();
  await manager.stop();

  expect((await launch()).list()).toMatchObject([{ status: 'complete' }]);
});

test('the progress has the size of the stamped copy', async () => {
  const { launch, signDownload } = createDownloadingDevice();
  signDownload.mockResolvedValue(createStampedLink('A1'));
  const manager = await launch();
  const totals: number[] = [];
  manager.store.subscribe(() =>
    totals.push(...manager.list().flatMap(({ progress }) => progress?.totalBytes ?? [])),
  );

  await downloadAssets(manager, [score]);

  expect(totals).toEqual([11]);
});

test.each([
  ['the same order keeps the copy', 'A1', 'score-of-A1'],
  ['a repurchase replaces the copy', 'B2', 'score-of-B2'],
])('%s', async (_name, orderId, expectedContent) => {
  const { manager, mediaStore, fileStorage } = await launchWithStampedCopy();
  const account = { userId: 'buyer', queryClient: new QueryClient(), downloadManager: manager };
  const entitlement = { orderId, productId: 'etudes', activeUntil: null } as Entitlement;

  await removeRevokedContent(account, mediaStore, [entitlement]);
  await waitUntilIdle(manager);

  expect(await fileStorage.readText(SCORE_PATH)).toBe(expectedContent);
});

test('a download of version 0.2 is still complete', async () => {
  const { launch, fileStorage } = createDownloadingDevice();
  const entries = [{ file: score, productId: 'etudes', isTemporary: false, replacement: null }];
  const index = { version: 1, entries, versions: {} };
  await fileStorage.writeText('accounts/buyer/downloads.json', JSON.stringify(index));
  await fileStorage.writeText(SCORE_PATH, 'score');

  expect((await launch()).list()).toMatchObject([{ status: 'complete', productId: 'etudes' }]);
});
