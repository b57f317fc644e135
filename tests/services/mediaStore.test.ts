import { createMediaStore } from '@/services/media/createMediaStore';
import type { UploadSource } from '@/services/MediaStore';

import { createMemoryFileStorage } from '../support/app/createMemoryFileStorage';
import { startUploadServer } from '../support/media/startUploadServer';
import { waitUntil } from '../support/media/waitUntil';

const CONTENT = '0123456789';

let server: Awaited<ReturnType<typeof startUploadServer>>;
beforeEach(async () => {
  server = await startUploadServer();
});
afterEach(() => server.close());

/** Each call has a new `MediaStore`, as a launch of the app has. */
function startUpload(overrides: Partial<UploadSource> = {}) {
  const fileStorage = createMemoryFileStorage();
  const uri = fileStorage.addFile('score.pdf', Buffer.from(CONTENT));
  const mediaStore = createMediaStore({ dispatchAction: server.dispatchAction, fileStorage });
  const progressValues: number[] = [];
  const task = mediaStore.upload(
    { uploadId: 'score', purpose: 'file', fileName: 'score.pdf', bytes: 10, uri, ...overrides },
    ({ transferredBytes }) => progressValues.push(transferredBytes),
  );
  return { mediaStore, task, progressValues };
}

test('uploads every part and returns the stored file', async () => {
  const { task } = startUpload();

  expect(await task.result).toEqual({
    storageKey: 'file/creator/score',
    fileName: 'score.pdf',
    bytes: 10,
  });
  expect(server.getContent()).toBe(CONTENT);
});

test('reports progress after each part', async () => {
  const { task, progressValues } = startUpload({ bytes: 8 });

  await task.result;

  expect(progressValues).toEqual([0, 4, 8]);
});

test('repeats only the interrupted part after a dropped connection', async () => {
  server.queueOutcomes(4, ['disconnect']);

  await startUpload().task.result;

  expect(server.listReceivedOffsets()).toEqual([0, 4, 4, 8]);
});

test('signs the parts again when a URL has expired', async () => {
  server.queueOutcomes(0, ['expired']);

  await startUpload().task.result;

  expect(server.calls.filter(({ action }) => action === 'signMissingParts')).toHaveLength(2);
});

test('a stored part resets the retry count', async () => {
  server.queueOutcomes(0, ['disconnect', 'disconnect']);
  server.queueOutcomes(4, ['disconnect', 'disconnect', 'disconnect', 'disconnect']);

  await startUpload({ bytes: 8 }).task.result;

  expect(server.getContent()).toBe('01234567');
});

test('resume continues an upload that failed as unreachable', async () => {
  server.queueOutcomes(4, ['disconnect', 'disconnect', 'disconnect', 'disconnect']);
  const { mediaStore, task } = startUpload({ bytes: 8 });
  await expect(task.result).rejects.toMatchObject({ code: 'unreachable' });

  await mediaStore.resume('score').result;

  expect(server.listReceivedOffsets()).toEqual([0, 4, 4, 4, 4, 4]);
});

test('a later launch sends only the missing parts', async () => {
  server.queueOutcomes(8, ['stall']);
  const { task, progressValues } = startUpload();
  await waitUntil(() => progressValues.includes(8) && server.listReceivedOffsets().includes(8));
  task.abort();

  await Promise.allSettled([task.result, startUpload().task.result]);

  expect(server.listReceivedOffsets()).toEqual([0, 4, 8, 8]);
});

test('abort stops a stalled transfer', async () => {
  server.queueOutcomes(0, ['stall']);
  const { task } = startUpload();
  await server.waitForPut();

  task.abort();

  await expect(task.result).rejects.toMatchObject({ code: 'upload-cancelled' });
});

test.each<[string, Partial<UploadSource>]>([
  ['has been deleted', { uri: 'memory://deleted.pdf' }],
  ['is shorter than its reported size', { bytes: 11 }],
])('rejects with file-unreadable if the file %s', async (_name, overrides) => {
  await expect(startUpload(overrides).task.result).rejects.toMatchObject({
    code: 'file-unreadable',
  });
});
