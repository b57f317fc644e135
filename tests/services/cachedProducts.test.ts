import { QueryClient } from '@tanstack/react-query';

import type { Product, ProductStatus } from '@/domain/product';
import { productDraftSchema } from '@/domain/productDraft';
import { cacheProductWrite, findCachedProduct } from '@/services/account/cachedProducts';
import { queryKeys } from '@/services/account/queryKeys';
import type { PagedList } from '@/services/LiveSource';
import type { ProductWrite } from '@/services/write-queue/queuedWrites';

function createWrite(changes: Partial<ProductWrite['draft']> = {}): ProductWrite {
  const content = { title: 'Etudes', descriptionHtml: '', priceKrw: 5_000, coverKey: null };
  const draft = productDraftSchema.parse({ type: 'pdf', assets: [], ...content, ...changes });
  return { type: 'saveProduct', productId: 'etudes', draft };
}

function createCache(): QueryClient {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const status of [null, 'draft', 'in_review', 'approved'] as const) {
    queryClient.setQueryData(queryKeys.productList(status), { items: [], hasMore: false });
  }
  return queryClient;
}

function createCacheWithApprovedProduct(): QueryClient {
  const queryClient = createCache();
  cacheProductWrite(queryClient, 'mira', createWrite());
  const draft = findCachedProduct(queryClient, 'etudes');
  const approvedProduct = { ...draft, status: 'approved', reviewState: 'approved' };
  queryClient.setQueryData(queryKeys.product('etudes'), approvedProduct);
  cacheProductWrite(queryClient, 'mira', createWrite());
  return queryClient;
}

function listIds(queryClient: QueryClient, status: ProductStatus | null) {
  const list = queryClient.getQueryData<PagedList<Product>>(queryKeys.productList(status));
  return list?.items.map(({ id }) => id);
}

test.each([
  [null, ['etudes']],
  ['draft', ['etudes']],
  ['approved', []],
  ['hidden', undefined],
] as const)('after a first save, the cached list for %s is %j', (status, expectedIds) => {
  const queryClient = createCache();

  cacheProductWrite(queryClient, 'mira', createWrite());

  expect(listIds(queryClient, status)).toEqual(expectedIds);
});

test('a new price moves an approved product to the list in review', () => {
  const queryClient = createCacheWithApprovedProduct();

  cacheProductWrite(queryClient, 'mira', createWrite({ priceKrw: 6_000 }));

  expect(listIds(queryClient, 'approved')).toEqual([]);
  expect(listIds(queryClient, 'in_review')).toEqual(['etudes']);
});

test('a new description leaves a product approved', () => {
  const queryClient = createCacheWithApprovedProduct();

  cacheProductWrite(queryClient, 'mira', createWrite({ descriptionHtml: '<p>New.</p>' }));

  expect(findCachedProduct(queryClient, 'etudes')).toMatchObject({ status: 'approved' });
});
