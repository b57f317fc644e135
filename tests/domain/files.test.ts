import { assertUploadAllowed, fileNameSchema, formatFileSize } from '@/domain/files';

import { getParseResult } from './getParseResult';

const MEGABYTE = 1024 ** 2;

test('a file name in NFD is converted to NFC', () => {
  expect(getParseResult(fileNameSchema, '악보.pdf'.normalize('NFD'))).toBe('악보.pdf');
});

test.each(['', '../score.pdf', 'score\r\n.pdf'])('the file name %p is refused', (fileName) => {
  expect(getParseResult(fileNameSchema, fileName)).toEqual({ code: 'file-name-invalid' });
});

test.each([
  ['file', 'SCORE.PDF', 500 * MEGABYTE],
  ['image', 'a.jpeg', 50 * MEGABYTE],
] as const)('the %s %s of %p bytes may be uploaded', (purpose, fileName, bytes) => {
  expect(() => assertUploadAllowed({ purpose, fileName, bytes })).not.toThrow();
});

test.each([
  ['file', 'score.docx', 1, 'file-type-unsupported'],
  ['file', 'score.pdf', 0, 'file-empty'],
  ['file', 'score.pdf', 500 * MEGABYTE + 1, 'file-too-large'],
  ['image', 'cover.gif', 1, 'image-type-unsupported'],
  ['image', 'cover.png', 50 * MEGABYTE + 1, 'image-too-large'],
] as const)('the %s %s of %p bytes is refused with %s', (purpose, fileName, bytes, code) => {
  expect(() => assertUploadAllowed({ purpose, fileName, bytes })).toThrow(
    expect.objectContaining({ code }),
  );
});

test.each([
  [300, '1 KB'],
  [1.5 * MEGABYTE, '1.5 MB'],
  [310 * MEGABYTE, '310 MB'],
])('%p bytes are formatted as %p', (bytes, expected) => {
  expect(formatFileSize(bytes)).toBe(expected);
});
