import { QueryClient } from '@tanstack/react-query';

import { ActionError } from '@/domain/errors';
import { productDraftSchema } from '@/domain/productDraft';
import { cacheProductWrite } from '@/services/account/cachedProducts';
import { deleteProduct, removeLocalProduct } from '@/services/account/deleteProduct';
import { openDraftStore } from '@/services/account/openDraftStore';
import { queryKeys } from '@/services/account/queryKeys';
import type { FileStorage } from '@/services/FileStorage';
import type { ProductWrite, QueuedWrite } from '@/services/write-queue/queuedWrites';
import { WriteQueue } from '@/services/write-queue/WriteQueue';

const UNSENT_DELAY_MS = 60_000;

const openQueues: WriteQueue[] = [];
afterEach(() => Promise.all(openQueues.splice(0).map((queue) => queue.stop())));

function createSave(productId: string, coverKey: string | null = null): ProductWrite {
  const content = { type: 'membership', title: 'Club', descriptionHtml: '', priceKrw: null };
  const draft = productDraftSchema.parse({ ...content, coverKey, assets: [] });
  return { type: 'saveProduct', productId, draft };
}

async function createAccount(sendWrite = () => Promise.resolve()) {
  const fileStorage: Partial<FileStorage> = {
    readText: () => Promise.resolve(null),
    writeText: () => Promise.resolve(),
  };
  const crashReporter = { reportError: jest.fn() };
  const services = { fileStorage: fileStorage as FileStorage, crashReporter };
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(queryKeys.productList(null), { items: [], hasMore: false });
  const writeQueue = new WriteQueue({
    initialEntries: [],
    createId: () => crypto.randomUUID(),
    storeEntries: () => Promise.resolve(),
    sendWrite: async (write) => {
      await sendWrite();
      if (write.type === 'saveProduct') cacheProductWrite(queryClient, 'mira', write);
    },
    reportError: crashReporter.reportError,
  });
  openQueues.push(writeQueue);

  return {
    queryClient,
    writeQueue,
    draftStore: await openDraftStore(services, 'drafts.json'),
    uploadQueue: { cancel: jest.fn() },
    queueWrite: (write: QueuedWrite) => writeQueue.enqueue(write, UNSENT_DELAY_MS),
    listWrites: () => writeQueue.store.getState().entries.map(({ write }) => write),
  };
}

test('a product that exists only in the queue is deleted without a request', async () => {
  const account = await createAccount();
  const dispatchAction = jest.fn();
  account.queueWrite(createSave('club'));

  await deleteProduct(account, dispatchAction, 'club');

  expect(dispatchAction).not.toHaveBeenCalled();
});

test("only the product's own writes are discarded", async () => {
  const account = await createAccount();
  account.queueWrite(createSave('club'));
  account.queueWrite({ type: 'changeSlots', productId: 'club', changes: {} });
  account.queueWrite({ type: 'deletePost', productId: 'club', postId: 'welcome' });
  account.queueWrite(createSave('other'));

  await deleteProduct(account, jest.fn(), 'club');

  expect(account.listWrites()).toEqual([createSave('other')]);
});

test("only the product's own drafts are removed", async () => {
  const account = await createAccount();
  for (const resource of ['product/club', 'post/club/new', 'post/club-2/new'] as const) {
    account.draftStore.saveDraft(resource, { title: 'Typed' });
  }

  await deleteProduct(account, jest.fn(), 'club');

  expect(Object.keys(account.draftStore.store.getState().drafts)).toEqual(['post/club-2/new']);
});

test('the uploads of its writes and drafts are cancelled', async () => {
  const account = await createAccount();
  account.queueWrite(createSave('club', 'image/mira/cover'));
  account.draftStore.saveDraft('post/club/new', { attachments: [{ storageKey: 'video/mira/a' }] });

  await deleteProduct(account, jest.fn(), 'club');

  expect(account.uploadQueue.cancel.mock.calls).toEqual([['image/mira/cover'], ['video/mira/a']]);
});

test("removeLocalProduct discards the writes of the product's posts", async () => {
  const account = await createAccount();
  account.queueWrite({ type: 'deletePost', productId: 'club', postId: 'welcome' });

  removeLocalProduct(account, 'club');

  expect(account.listWrites()).toEqual([]);
});

test('a deleted product leaves the cached list', async () => {
  const account = await createAccount();
  cacheProductWrite(account.queryClient, 'mira', createSave('club'));

  await deleteProduct(account, jest.fn(), 'club');

  expect(account.queryClient.getQueryData(queryKeys.productList(null))).toMatchObject({
    items: [],
  });
});

test('a first save in flight is followed by the deletion on the server', async () => {
  const dispatchAction = jest.fn();
  let finishRequest = () => {};
  let reportRequest = () => {};
  const requestStarted = new Promise<void>((resolve) => (reportRequest = resolve));
  const account = await createAccount(() => {
    reportRequest();
    return new Promise((resolve) => (finishRequest = resolve));
  });
  account.writeQueue.enqueue(createSave('club'));
  await requestStarted;

  const deletion = deleteProduct(account, dispatchAction, 'club');
  finishRequest();
  await deletion;

  expect(dispatchAction).toHaveBeenCalledWith('deleteProduct', { productId: 'club' });
});

test('a refused deletion keeps the unsent writes', async () => {
  const account = await createAccount();
  cacheProductWrite(account.queryClient, 'mira', createSave('club'));
  account.queueWrite(createSave('club'));
  const dispatchAction = jest.fn().mockRejectedValue(new ActionError('product-sold', 'Sold.'));

  await expect(deleteProduct(account, dispatchAction, 'club')).rejects.toThrow('Sold.');

  expect(account.listWrites()).toEqual([createSave('club')]);
});
