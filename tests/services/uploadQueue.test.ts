import { ActionError } from '@/domain/errors';
import { limits } from '@/domain/limits';
import type { AccountStore } from '@/services/account/openAccountStore';
import type { LocalFile } from '@/services/FilePicker';

import {
  createUploadingDevice,
  type UploadingDevice,
} from '../support/media/createUploadingDevice';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.useFakeTimers();

let device: UploadingDevice;
let store: AccountStore;

beforeEach(async () => {
  device = createUploadingDevice();
  store = await device.openStore();
});
afterEach(() => jest.clearAllTimers());

const VIDEO = { purpose: 'video', fileName: 'IMG_0001.MOV' } as const;

test('an added file has its final key, an NFC name and the type of its extension', async () => {
  const file = await device.addFile({ fileName: '소설.EPUB'.normalize('NFD') });

  expect(file).toEqual({
    storageKey: expect.stringMatching(/^file\/mira\/[\w-]+$/),
    fileName: '소설.EPUB',
    bytes: 10,
    contentType: 'application/epub+zip',
  });
});

test("an added file moves into the account's directory", async () => {
  await device.addFile();

  expect(device.listLocalCopies()).toEqual([expect.stringMatching(/^accounts\/mira\/uploads\//)]);
});

test.each<[string, Partial<LocalFile>]>([
  ['file-type-unsupported', { fileName: 'score.docx' }],
  ['file-empty', { bytes: 0 }],
  ['file-too-large', { bytes: limits.maxFileBytes + 1 }],
  ['video-too-large', { ...VIDEO, bytes: limits.maxVideoBytes + 1 }],
])('a file refused with %s is neither sent nor kept', async (code, overrides) => {
  await expect(device.addFile(overrides)).rejects.toMatchObject({ code });

  expect(device.mediaStore.upload).not.toHaveBeenCalled();
  expect(device.listLocalCopies()).toEqual([]);
});

test('a file is refused when its entry cannot be stored', async () => {
  device.fileStorage.writeText = () => Promise.reject(new ActionError('storage-full', 'No space.'));

  await expect(device.addFile()).rejects.toMatchObject({ code: 'storage-full' });
});

test('a completed upload leaves no entry and no local copy', async () => {
  await device.endTransfer(await device.addFile());

  expect([device.listUploads(), device.listLocalCopies()]).toEqual([[], []]);
});

test('an image does not wait for a video, and a second video does', async () => {
  await device.addFile(VIDEO);
  await device.addFile(VIDEO);
  await device.addFile({ purpose: 'image', fileName: 'cover.jpg' });

  expect(device.listUploads().map(({ status }) => status)).toEqual([
    'sending',
    'waiting',
    'sending',
  ]);
});

test('a failed upload does not block the next', async () => {
  const [first, second] = [await device.addFile(), await device.addFile()];

  await device.endTransfer(first, 'unreachable');

  expect(device.isTransferring(second)).toBe(true);
});

test('the time left excludes the parts of an earlier attempt', async () => {
  await device.addFile();
  const [, reportProgress] = device.mediaStore.upload.mock.calls[0]!;
  reportProgress({ transferredBytes: 4, totalBytes: 10 });
  jest.advanceTimersByTime(5_000);

  reportProgress({ transferredBytes: 6, totalBytes: 10 });

  expect(device.listUploads()).toMatchObject([{ transferredBytes: 6, secondsLeft: 10 }]);
});

test('a file added offline is sent when the connection returns', async () => {
  await device.setOnline(false);
  const file = await device.addFile();
  expect(device.isTransferring(file)).toBe(false);

  await device.setOnline(true);

  expect(device.isTransferring(file)).toBe(true);
});

test.each<[string, (storageKey: string) => void]>([
  ['Retry', (storageKey) => store.uploadQueue.retry(storageKey)],
  ['15 seconds', () => jest.advanceTimersByTime(15_000)],
])('a stopped upload resumes after %s', async (_name, resume) => {
  const file = await device.addFile();
  await device.endTransfer(file, 'unreachable');

  resume(file.storageKey);
  await device.runPendingWork();

  expect(device.isTransferring(file)).toBe(true);
});

test("a draft's upload resumes after a restart", async () => {
  const file = await device.addFile();
  store.draftStore.saveDraft('product/etudes', { assets: [file] });

  await device.openStore();

  expect(device.isTransferring(file)).toBe(true);
});

test('an upload that nothing names is dropped at a restart', async () => {
  await device.addFile();

  await device.openStore();

  expect([device.listUploads(), device.listLocalCopies()]).toEqual([[], []]);
});

test('an upload whose local copy is gone after a restart is unreadable', async () => {
  store.draftStore.saveDraft('product/etudes', { assets: [await device.addFile()] });
  await device.fileStorage.removeDirectory('accounts/mira/uploads');

  await device.openStore();

  expect(device.listUploads()).toMatchObject([{ errorCode: 'file-unreadable' }]);
});

test("an upload is not sent with another account's session", async () => {
  device.getUserId.mockResolvedValue('hana');

  await device.addFile();

  expect(device.mediaStore.upload).not.toHaveBeenCalled();
});

test('cancel stops the transfer and deletes both copies', async () => {
  const file = await device.addFile();

  store.uploadQueue.cancel(file.storageKey);
  await device.runPendingWork();

  expect([device.isTransferring(file), device.listLocalCopies()]).toEqual([false, []]);
  expect(device.mediaStore.remove).toHaveBeenCalledWith(file.storageKey);
});

test('cancel keeps a completed upload', async () => {
  const file = await device.addFile();
  await device.endTransfer(file);

  store.uploadQueue.cancel(file.storageKey);
  await device.runPendingWork();

  expect(device.mediaStore.remove).not.toHaveBeenCalled();
});

test('waitForUploads ignores the uploads of other keys', async () => {
  const [file] = [await device.addFile(), await device.addFile()];
  const result = store.uploadQueue.waitForUploads([file.storageKey]);

  await device.endTransfer(file);

  await expect(result).resolves.toBeUndefined();
});

test("waitForUploads rejects with an upload's error", async () => {
  const file = await device.addFile();
  const result = store.uploadQueue
    .waitForUploads([file.storageKey])
    .catch((error: unknown) => error);

  await device.endTransfer(file, 'file-type-unsupported');

  expect(await result).toMatchObject({ code: 'file-type-unsupported' });
});
