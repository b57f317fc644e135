import { limits } from '@/domain/limits';
import type { LocalFile } from '@/services/FilePicker';
import { createMediaStore } from '@/services/media/createMediaStore';

import { createMemoryFileStorage } from '../support/app/createMemoryFileStorage';
import { startUploadServer, UPLOADER_ID } from '../support/media/startUploadServer';

const CONTENT = '0123456789';

let server: Awaited<ReturnType<typeof startUploadServer>>;
beforeEach(async () => {
  server = await startUploadServer();
});
afterEach(() => server.close());

function startUpload(overrides: Partial<LocalFile> = {}) {
  const fileStorage = createMemoryFileStorage();
  const uri = fileStorage.addFile('score.pdf', Buffer.from(CONTENT));
  const { dispatchAction } = server;
  const mediaStore = createMediaStore({
    dispatchAction,
    fileStorage,
    getUserId: () => Promise.resolve(UPLOADER_ID),
  });
  const progressValues: number[] = [];
  const task = mediaStore.upload(
    { purpose: 'file', fileName: 'score.pdf', bytes: CONTENT.length, uri, ...overrides },
    ({ transferredBytes }) => progressValues.push(transferredBytes),
  );
  return { mediaStore, task, progressValues };
}

test('uploads every part and returns the stored file', async () => {
  const { task } = startUpload();

  expect(await task.result).toEqual({
    storageKey: `file/creator/${task.id}`,
    fileName: 'score.pdf',
    bytes: 10,
  });
  expect(server.getContent()).toBe(CONTENT);
});

test('reports progress after each part', async () => {
  const { task, progressValues } = startUpload();

  await task.result;

  expect(progressValues).toEqual([0, 4, 8, 10]);
});

test('repeats only the interrupted part after a dropped connection', async () => {
  server.queueOutcomes('store', 'disconnect');

  await startUpload().task.result;

  expect(server.receivedOffsets).toEqual([0, 4, 4, 8]);
});

test('signs the parts again when a URL has expired', async () => {
  server.queueOutcomes('expired');

  await startUpload().task.result;

  expect(server.calls.filter(({ action }) => action === 'signMissingParts')).toHaveLength(2);
});

test('a stored part resets the retry count', async () => {
  const threeFailures = ['disconnect', 'disconnect', 'disconnect'] as const;
  server.queueOutcomes(...threeFailures, 'store', 'disconnect');

  await startUpload().task.result;

  expect(server.getContent()).toBe(CONTENT);
});

test('resume continues an upload that failed as unreachable', async () => {
  server.queueOutcomes('store', 'disconnect', 'disconnect', 'disconnect', 'disconnect');
  const { mediaStore, task } = startUpload();
  await expect(task.result).rejects.toMatchObject({ code: 'unreachable' });

  await mediaStore.resume(task.id).result;

  expect(server.receivedOffsets).toEqual([0, 4, 4, 4, 4, 4, 8]);
});

test('cancel stops the transfer and removes the upload', async () => {
  server.queueOutcomes('stall');
  const { task } = startUpload();
  await server.waitForPut();
  const removal = server.waitForAction('removeUpload');

  task.cancel();

  await expect(task.result).rejects.toMatchObject({ code: 'upload-incomplete' });
  await removal;
  expect(server.calls.at(-1)?.input).toEqual({ storageKey: `file/creator/${task.id}` });
});

test.each<[string, Partial<LocalFile>]>([
  ['file-type-unsupported', { fileName: 'score.docx' }],
  ['file-too-large', { bytes: limits.maxFileBytes + 1 }],
  ['file-empty', { bytes: 0 }],
])('rejects with %s before any request', async (code, overrides) => {
  await expect(startUpload(overrides).task.result).rejects.toMatchObject({ code });
  expect(server.calls).toEqual([]);
});

test.each<[string, Partial<LocalFile>]>([
  ['has been deleted', { uri: 'memory://deleted.pdf' }],
  ['is shorter than its reported size', { bytes: 11 }],
])('rejects with file-unreadable if the file %s', async (_name, overrides) => {
  await expect(startUpload(overrides).task.result).rejects.toMatchObject({
    code: 'file-unreadable',
  });
});
