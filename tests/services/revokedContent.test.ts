import { QueryClient } from '@tanstack/react-query';

import { ActionError } from '@/domain/errors';
import type { Entitlement } from '@/domain/order';
import { queryKeys } from '@/services/account/queryKeys';
import { removeRevokedContent } from '@/services/downloads/removeRevokedContent';

import {
  createAsset,
  createDownloadingDevice,
  createVersion,
  downloadAssets,
} from '../support/media/createDownloadingDevice';

const score = createAsset('score');
const EXPIRED = { activeUntil: new Date(0) };
const RENEWAL = { nextChargeAt: new Date(0), priceKrw: 7_900, hasFailed: false };

function createEntitlement(overrides: Partial<Entitlement> = {}) {
  return { productId: 'etudes', activeUntil: null, renewal: null, ...overrides } as Entitlement;
}

/** The phone has `score`, and the server refuses any further download of it. */
async function launchWithDownload() {
  const device = createDownloadingDevice();
  const downloadManager = await device.launch();
  await downloadAssets(downloadManager, [score]);
  device.getDownloadUrl.mockRejectedValue(new ActionError('forbidden', 'No entitlement.'));
  const queryClient = new QueryClient();
  const account = { userId: 'buyer', queryClient, downloadManager };

  return {
    ...device,
    queryClient,
    reportEntitlements: (entitlements: Entitlement[]) =>
      removeRevokedContent(account, device.mediaStore, entitlements),
  };
}

describe("the server's list of purchases", () => {
  test.each([
    ['keeps the files of a purchase', [createEntitlement()], ['score']],
    ['deletes the files of a refunded purchase', [], []],
    ['deletes the files of an expired membership', [createEntitlement(EXPIRED)], []],
    [
      'keeps the files of a membership whose renewal is late',
      [createEntitlement({ ...EXPIRED, renewal: RENEWAL })],
      ['score'],
    ],
    [
      'keeps the delivered files of a commission',
      [createEntitlement({ productType: 'commission', deliveryKeys: [score.storageKey] })],
      ['score'],
    ],
    [
      'deletes the files of a refunded commission whose product has another order',
      [createEntitlement({ productType: 'commission', deliveryKeys: [] })],
      [],
    ],
    [
      'keeps a file that another purchase has',
      [createEntitlement({ productId: 'copy' })],
      ['score'],
    ],
  ])('%s', async (_behaviour, entitlements, expectedNames) => {
    const { queryClient, reportEntitlements, listStoredNames } = await launchWithDownload();
    queryClient.setQueryData(queryKeys.publishedProduct('copy'), createVersion([score], 'copy'));

    await reportEntitlements(entitlements);

    expect(await listStoredNames()).toEqual(expectedNames);
  });

  test("keeps the files of a membership that has expired only by the device's clock", async () => {
    const { getDownloadUrl, reportEntitlements, listStoredNames } = await launchWithDownload();
    getDownloadUrl.mockResolvedValue('data:,score');

    await reportEntitlements([createEntitlement(EXPIRED)]);

    expect(await listStoredNames()).toEqual(['score']);
  });

  test('keeps the files of a membership whose expiry the server cannot confirm', async () => {
    const { getDownloadUrl, reportEntitlements, listStoredNames } = await launchWithDownload();
    getDownloadUrl.mockRejectedValue(new ActionError('unreachable', 'Offline.'));

    await reportEntitlements([createEntitlement(EXPIRED)]);

    expect(await listStoredNames()).toEqual(['score']);
  });

  test.each([
    ["deletes an expired member's cached post", 'mira', false],
    ["keeps a creator's own cached post", 'buyer', true],
  ])('%s', async (_behaviour, ownerId, isKept) => {
    const { queryClient, reportEntitlements } = await launchWithDownload();
    queryClient.setQueryData(queryKeys.postBody('post'), {
      productId: 'etudes',
      ownerId,
      attachments: [],
    });

    await reportEntitlements([createEntitlement(EXPIRED)]);

    expect(queryClient.getQueryData(queryKeys.postBody('post')) !== undefined).toBe(isKept);
  });
});
