import { assertAssetAllowed, isAssetAllowed } from '@/domain/productAssets';

const FILE_NAMES = ['IMG_1.MOV', 'a.mp4', 'SCORE.PDF', 'a.epub', 'a.png', 'a.jpeg', 'a.zip', 'pdf'];

test.each([
  ['lecture', ['IMG_1.MOV', 'a.mp4']],
  ['pdf', ['SCORE.PDF']],
  ['sheet_music', ['SCORE.PDF', 'a.png', 'a.jpeg']],
  ['ebook', ['SCORE.PDF', 'a.epub']],
  ['membership', []],
] as const)('type %s accepts %j', (type, expectedNames) => {
  expect(FILE_NAMES.filter((fileName) => isAssetAllowed(type, { fileName }))).toEqual(
    expectedNames,
  );
});

test('the verified content type overrides the extension', () => {
  expect(() => assertAssetAllowed('pdf', { fileName: 'a.pdf', contentType: 'image/png' })).toThrow(
    expect.objectContaining({ code: 'pdf-type-unsupported' }),
  );
});
