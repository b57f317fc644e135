import { ActionError } from '@/domain/errors';
import type { StoredFile } from '@/domain/files';
import { productDraftSchema } from '@/domain/productDraft';
import type { AccountStore } from '@/services/account/openAccountStore';
import type { QueuedWrite } from '@/services/write-queue/queuedWrites';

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

function createProductWrite(overrides: object): QueuedWrite {
  const content = { title: 'Club', descriptionHtml: '', priceKrw: null, coverKey: null };
  const draft = productDraftSchema.parse({ type: 'pdf', ...content, assets: [], ...overrides });
  return { type: 'saveProduct', productId: 'club', draft };
}

function createPostWrite(attachments: StoredFile[], productId = 'club'): QueuedWrite {
  const draft = { title: 'Welcome', bodyHtml: '', attachments };
  return { type: 'savePost', productId, postId: 'welcome', draft };
}

async function enqueueWrite(write: QueuedWrite) {
  store.writeQueue.enqueue(write);
  await device.runPendingWork();
}

function listSentActions() {
  return device.dispatchAction.mock.calls.map(([action]) => action);
}

function listErrorCodes() {
  return store.writeQueue.store.getState().entries.map(({ errorCode }) => errorCode);
}

test.each<[string, (file: StoredFile) => QueuedWrite]>([
  ['an asset', (file) => createProductWrite({ assets: [file] })],
  ['a cover', ({ storageKey }) => createProductWrite({ coverKey: storageKey })],
  ['a preview', ({ storageKey }) => createProductWrite({ previewKeys: [storageKey] })],
  ['an attachment', (file) => createPostWrite([file])],
  ['an avatar', ({ storageKey }) => ({ type: 'updatePage', changes: { avatarKey: storageKey } })],
])('a write stays unsent while %s is uploading', async (_name, createWrite) => {
  await enqueueWrite(createWrite(await device.addFile()));

  expect(listErrorCodes()).toEqual(['unreachable']);
});

test('a write is sent as soon as its upload completes', async () => {
  const file = await device.addFile();
  await enqueueWrite(createProductWrite({ assets: [file] }));

  await device.endTransfer(file);

  expect(listSentActions()).toEqual(['saveProduct']);
});

test('a write and its upload both continue after a restart', async () => {
  const file = await device.addFile();
  await enqueueWrite(createProductWrite({ assets: [file] }));
  await device.openStore();

  await device.endTransfer(file);

  expect(listSentActions()).toEqual(['saveProduct']);
});

test.each([
  ['file-type-unsupported', 'file-type-unsupported'],
  ['not-found', 'not-found'],
  ['unexpected', 'unreachable'],
] as const)('an upload that fails with %s gives its write %s', async (uploadCode, writeCode) => {
  const file = await device.addFile();
  await enqueueWrite(createProductWrite({ assets: [file] }));

  await device.endTransfer(file, uploadCode);

  expect(listErrorCodes()).toEqual([writeCode]);
});

test('a write that names a cancelled upload is refused', async () => {
  const file = await device.addFile();
  store.uploadQueue.cancel(file.storageKey);

  await enqueueWrite(createProductWrite({ assets: [file] }));

  expect(listErrorCodes()).toEqual(['upload-cancelled']);
});

test("slots and posts are sent right after their product's write", async () => {
  const file = await device.addFile();
  await enqueueWrite(createProductWrite({ coverKey: file.storageKey }));
  await enqueueWrite({ type: 'changeSlots', productId: 'club', changes: {} });
  await enqueueWrite(createPostWrite([]));

  await device.endTransfer(file);

  expect(listSentActions()).toEqual(['saveProduct', 'changeSlots', 'savePost']);
});

test("a post does not wait for another product's write", async () => {
  await enqueueWrite(createProductWrite({ assets: [await device.addFile()] }));

  await enqueueWrite(createPostWrite([], 'other'));

  expect(listSentActions()).toEqual(['savePost']);
});

test("a post does not wait for its product's refused write", async () => {
  device.dispatchAction.mockRejectedValueOnce(new ActionError('product-incomplete', 'Refused.'));
  await enqueueWrite(createProductWrite({}));

  await enqueueWrite(createPostWrite([]));

  expect(listSentActions()).toEqual(['saveProduct', 'savePost']);
});
