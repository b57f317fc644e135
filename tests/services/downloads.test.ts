import { ActionError } from '@/domain/errors';
import { encodeBase64 } from '@/services/media/encodeBase64';
import { estimateSecondsLeft } from '@/services/media/estimateSecondsLeft';
import { getDownloadedFile } from '@/services/media/getDownloadedFile';
import type { MediaStore } from '@/services/MediaStore';

import { createMemoryFileStorage } from '../support/app/createMemoryFileStorage';

const VALID_URL = 'data:,score';
/** `fetch` rejects this URL without a request, as the native module does for a 403 response. */
const EXPIRED_URL = 'data:expired';

function createDownloader(signedUrls: string[]) {
  const fileStorage = createMemoryFileStorage();
  const getDownloadUrl = jest.fn(() => Promise.resolve(signedUrls.shift()!));
  const mediaStore: MediaStore = {
    getDownloadUrl,
    upload: jest.fn(),
    resume: jest.fn(),
    remove: jest.fn(),
  };
  const download = (userId = 'buyer') =>
    getDownloadedFile(
      { fileStorage, mediaStore },
      {
        userId,
        storageKey: 'file/mira/score',
        onProgress: jest.fn(),
        signal: new AbortController().signal,
      },
    );
  return { download, fileStorage, getDownloadUrl };
}

test('downloads a file only once', async () => {
  const { download, getDownloadUrl } = createDownloader([VALID_URL]);
  await download();

  await download();

  expect(getDownloadUrl).toHaveBeenCalledTimes(1);
});

test('keeps a separate copy for each account', async () => {
  const { download, fileStorage } = createDownloader([VALID_URL, VALID_URL]);

  await Promise.all([download('jun'), download('emma')]);

  expect(fileStorage.listPaths().sort()).toEqual([
    'accounts/emma/downloads/file/mira/score',
    'accounts/jun/downloads/file/mira/score',
  ]);
});

test('requests an expired URL again', async () => {
  const { download, fileStorage } = createDownloader([EXPIRED_URL, VALID_URL]);

  const uri = await download();

  expect(Buffer.from(await fileStorage.readBytes(uri, 0, 5)).toString()).toBe('score');
});

test('rejects as unreachable after the second failure', async () => {
  const { download } = createDownloader([EXPIRED_URL, EXPIRED_URL]);

  await expect(download()).rejects.toMatchObject({ code: 'unreachable' });
});

test('a full disk is not reported as a connection failure', async () => {
  const { download, fileStorage } = createDownloader([VALID_URL, VALID_URL]);
  fileStorage.downloadFile = () => Promise.reject(new ActionError('storage-full', 'No space.'));

  await expect(download()).rejects.toMatchObject({ code: 'storage-full' });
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
