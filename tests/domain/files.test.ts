import { normalizeFileName, setFileExtension } from '@/domain/fileNames';
import {
  checkUploadRequest,
  fileNameSchema,
  formatFileSize,
  storedFileSchema,
} from '@/domain/files';

import { getParseResult } from './getParseResult';

const MEGABYTE = 1024 ** 2;

test('a file name in NFD is converted to NFC', () => {
  expect(getParseResult(fileNameSchema, '악보.pdf'.normalize('NFD'))).toBe('악보.pdf');
});

test.each(['', '../score.pdf', 'score\r\n.pdf'])('the file name %p is refused', (fileName) => {
  expect(getParseResult(fileNameSchema, fileName)).toEqual({ code: 'file-name-invalid' });
});

test.each([
  ['file', 'SCORE.PDF', 500 * MEGABYTE, 'application/pdf'],
  ['file', '소설.epub', 1, 'application/epub+zip'],
  ['file', 'scan.v2.Png', 1, 'image/png'],
  ['image', 'a.jpeg', 50 * MEGABYTE, 'image/jpeg'],
  ['video', 'IMG_0001.MOV', 4_096 * MEGABYTE, 'video/quicktime'],
  ['video', 'lesson.mp4', 1, 'video/mp4'],
] as const)('the %s %s of %p bytes may be uploaded as %s', (purpose, fileName, bytes, type) => {
  expect(checkUploadRequest({ purpose, fileName, bytes })).toBe(type);
});

test.each([
  ['file', 'score.docx', 1, 'file-type-unsupported'],
  ['file', 'score.pdf', 0, 'file-empty'],
  ['file', 'score.pdf', 500 * MEGABYTE + 1, 'file-too-large'],
  ['image', 'cover.gif', 1, 'image-type-unsupported'],
  ['image', 'cover.png', 50 * MEGABYTE + 1, 'image-too-large'],
  ['file', 'lesson.mp4', 1, 'file-type-unsupported'],
  ['video', 'lesson.avi', 1, 'video-type-unsupported'],
  ['video', 'lesson.mov', 4_096 * MEGABYTE + 1, 'video-too-large'],
] as const)('the %s %s of %p bytes is refused with %s', (purpose, fileName, bytes, code) => {
  expect(() => checkUploadRequest({ purpose, fileName, bytes })).toThrow(
    expect.objectContaining({ code }),
  );
});

test.each([
  [300, '1 KB'],
  [1.5 * MEGABYTE, '1.5 MB'],
  [310 * MEGABYTE, '310 MB'],
  [MEGABYTE - 1, '1.0 MB'],
  [1_024 * MEGABYTE - 1, '1 GB'],
  [1_280 * MEGABYTE, '1.25 GB'],
  [4_096 * MEGABYTE, '4 GB'],
])('%p bytes are formatted as %p', (bytes, expected) => {
  expect(formatFileSize(bytes)).toBe(expected);
});

test('a file stored without a content type is a PDF', () => {
  const file = { storageKey: 'file/mira/score', fileName: 'score.pdf', bytes: 10 };

  expect(storedFileSchema.parse(file)).toEqual({ ...file, contentType: 'application/pdf' });
});

test.each([
  ['is in NFD', '악보.pdf'.normalize('NFD'), '악보.pdf'],
  ['has a slash and a line break', 'Waltz 3/4\n.pdf ', 'Waltz 3_4_.pdf'],
  ['is too long', `${'a'.repeat(300)}.epub`, `${'a'.repeat(250)}.epub`],
  ['is too long and has emoji', `${'🎹'.repeat(200)}.pdf`, `${'🎹'.repeat(125)}.pdf`],
])('a picked name that %s is normalized', (_name, fileName, expected) => {
  expect(normalizeFileName(fileName)).toBe(expected);
});

test.each([
  ['a.JPEG', 'image/jpeg', 'a.JPEG'],
  ['scan.pdf', 'image/png', 'scan.png'],
  ['Etude Op. 10', 'application/pdf', 'Etude Op. 10.pdf'],
] as const)('%s with the type %s is named %s', (fileName, contentType, expected) => {
  expect(setFileExtension(fileName, contentType)).toBe(expected);
});
