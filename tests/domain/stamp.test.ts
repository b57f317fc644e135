import { limits } from '@/domain/limits';
import { productDraftSchema, toProductContent } from '@/domain/productDraft';
import { listStampedAssets } from '@/domain/stamp';

import { createAsset } from '../support/media/createDownloadingDevice';

const RELEASED_DRAFT = {
  type: 'pdf',
  title: 'Etudes',
  descriptionHtml: '',
  priceKrw: 20_000,
  coverKey: null,
  assets: [],
};

test.each([
  ['a PDF of 50 MB', { bytes: limits.maxStampedFileBytes }, 1],
  ['a PDF over 50 MB', { bytes: limits.maxStampedFileBytes + 1 }, 0],
  ['the free sample', { isSample: true }, 0],
  ['an EPUB', { contentType: 'application/epub+zip' as const }, 0],
])('the number of stamped assets for %s', (_name, overrides, expectedCount) => {
  const product = { isStampEnabled: true, assets: [createAsset('score', overrides)] };

  expect(listStampedAssets(product)).toHaveLength(expectedCount);
});

test('a draft of version 0.2 has stamps off', () => {
  expect(productDraftSchema.parse(RELEASED_DRAFT)).toMatchObject({ isStampEnabled: false });
});

test('a type without PDF assets drops the setting', () => {
  const draft = productDraftSchema.parse({
    ...RELEASED_DRAFT,
    type: 'lecture',
    isStampEnabled: true,
  });

  expect(toProductContent(draft)).toMatchObject({ isStampEnabled: false });
});
