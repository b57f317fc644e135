import { QueryClient } from '@tanstack/react-query';
import { stringify } from 'superjson';

import { persistQueryCache } from '@/services/account/persistQueryCache';
import type { FileStorage } from '@/services/FileStorage';
import { readQueueFile } from '@/services/write-queue/queueFile';

// The documents and writes below have the fields that version 0.1.0 stored.
const CREATED_AT = new Date('2027-01-10T00:00:00Z');
const file = { storageKey: 'file/mira/score', fileName: 'Score.pdf', bytes: 900 };
const draft = {
  type: 'pdf',
  title: 'Etudes',
  descriptionHtml: '',
  priceKrw: 15_000,
  coverKey: null,
};
const block = {
  id: 'etudes',
  pageId: 'mira',
  position: 0,
  visible: true,
  kind: 'product',
  productId: 'etudes',
};
const page = {
  id: 'mira',
  ownerId: 'mira',
  handle: 'mira',
  title: 'Mira',
  bio: '',
  avatarKey: null,
  theme: 'paper',
  updatedAt: CREATED_AT,
};
const content = {
  ...draft,
  id: 'etudes',
  ownerId: 'mira',
  assets: [{ ...file, id: 'score', kind: 'file', position: 0 }],
  assetKeys: [file.storageKey],
  revision: 1,
};
const product = {
  ...content,
  status: 'approved',
  reviewState: 'approved',
  rejectReason: null,
  isHidden: false,
  hasPublishedCopy: true,
  sellerHandle: 'mira',
  salesCount: 1,
  submittedAt: CREATED_AT,
  createdAt: CREATED_AT,
};
const sale = {
  productId: 'etudes',
  productType: 'pdf',
  productTitle: 'Etudes',
  coverKey: null,
  sellerId: 'mira',
  buyerId: 'jun',
  amountKrw: 15_000,
  createdAt: CREATED_AT,
};
const order = {
  ...sale,
  id: 'sale',
  buyerName: 'Jun',
  commissionRate: 0.1,
  commissionKrw: 1_500,
  netKrw: 13_500,
  status: 'paid',
  settlementId: null,
};
const entitlement = {
  ...sale,
  id: 'jun_etudes',
  orderId: 'sale',
  sellerName: 'Mira',
  activeUntil: null,
  progress: {},
};
const notification = {
  id: 'sale_order-paid',
  recipientId: 'mira',
  kind: 'order-paid',
  orderId: 'sale',
  productTitle: 'Etudes',
  buyerName: 'Jun',
  amountKrw: 15_000,
  isRead: false,
  createdAt: CREATED_AT,
};

function createServices(fileText: string) {
  const fileStorage = {
    readText: jest.fn().mockResolvedValue(fileText),
    writeText: jest.fn().mockResolvedValue(undefined),
  };
  return {
    fileStorage: fileStorage as unknown as FileStorage,
    crashReporter: { reportError: jest.fn() },
  };
}

async function restoreQuery(queryKey: unknown[], data: unknown): Promise<unknown> {
  const query = {
    queryKey,
    queryHash: JSON.stringify(queryKey),
    state: { data, status: 'success' },
  };
  const clientState = { mutations: [], queries: [query] };
  const services = createServices(stringify({ buster: '', timestamp: 1, clientState }));
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const stopPersisting = await persistQueryCache(queryClient, services, 'cache.json');
  await stopPersisting();
  return queryClient.getQueryData(queryKey);
}

test.each<[unknown[], object]>([
  [['page'], page],
  [['blocks'], [block]],
  [['products', 'detail', 'etudes'], product],
  [['products', 'list', null], { items: [product], hasMore: false }],
  [['products', 'review-queue'], { items: [product], hasMore: false }],
  [['published-products', 'etudes'], { ...content, isVisible: true, approvedAt: CREATED_AT }],
  [['orders', 'list', 'latest'], { items: [order], hasMore: false }],
  [['orders', 'detail', 'sale'], order],
  [['entitlements'], [entitlement]],
  [['notifications', 'unread'], [notification]],
])('the cached query %j opens whole', async (queryKey, data) => {
  expect(await restoreQuery(queryKey, data)).toMatchObject(data);
});

test('a cached document receives the defaults of newer fields', async () => {
  expect(await restoreQuery(['blocks'], [block])).toEqual([
    { ...block, cardSize: 'compact', startsAt: null, endsAt: null },
  ]);
});

test('a cached query that does not match its schema is left out', async () => {
  expect(await restoreQuery(['page'], { title: 7 })).toBeUndefined();
});

test.each([
  { type: 'updatePage', changes: { title: 'Mira' } },
  { type: 'saveBlock', block },
  { type: 'deleteBlock', blockId: 'etudes' },
  { type: 'saveProduct', productId: 'etudes', draft: { ...draft, assets: [file] } },
])('an unsent $type write opens whole', async (write) => {
  const entries = [{ id: 'entry', write, errorCode: 'unreachable' }];
  const services = createServices(JSON.stringify({ version: 1, entries }));

  expect(await readQueueFile(services, 'write-queue.json')).toMatchObject(entries);
});
