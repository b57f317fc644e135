import type * as z from 'zod';

import { checkUploadRequest } from '@/domain/files';
import { messageTextSchema } from '@/domain/inquiry';
import { linkUrlSchema } from '@/domain/link';
import { getLengthErrorCode } from '@/domain/pageText';
import { postDraftSchema } from '@/domain/post';
import { productDraftSchema } from '@/domain/productDraft';

import { getParseResult } from './getParseResult';

const MEGABYTE = 1024 ** 2;
const draft = productDraftSchema.shape;
const post = postDraftSchema.shape;

const createText = (length: number) => '가'.repeat(length);
const createLink = (length: number) => 'https://example.com/'.padEnd(length, 'a');
/** Each Korean syllable has three bytes. */
const createHtml = (bytes: number) => '가'.repeat(1_000) + 'a'.repeat(bytes - 3_000);
const createFiles = (length: number) =>
  Array.from({ length }, (_, index) => ({
    storageKey: `file/mira/${index}`,
    fileName: 'score.pdf',
    bytes: 900,
  }));
const createImageKeys = (length: number) =>
  Array.from({ length }, (_, index) => `image/mira/${index}`);
const createQuestions = (length: number) =>
  Array.from({ length }, (_, index) => ({ id: `${index}`, prompt: 'Which song?', required: true }));

describe.each<[string, number, z.ZodType, (size: number) => unknown, string]>([
  ['product title', 100, draft.title, createText, 'title-too-long'],
  ['post title', 100, post.title, createText, 'title-too-long'],
  ['message', 5_000, messageTextSchema, createText, 'text-too-long'],
  ['link', 2_048, linkUrlSchema, createLink, 'link-too-long'],
  ['description', 102_400, draft.descriptionHtml, createHtml, 'description-too-large'],
  ['post body', 102_400, post.bodyHtml, createHtml, 'description-too-large'],
  ['asset list', 200, draft.assets, createFiles, 'too-many-files'],
  ['preview list', 5, draft.previewKeys, createImageKeys, 'too-many-previews'],
  ['question list', 20, draft.questions, createQuestions, 'too-many-questions'],
])('a %s with the limit %i', (_name, limit, schema, createInput, code) => {
  test('is accepted at the limit', () => {
    expect(schema.safeParse(createInput(limit)).error).toBeUndefined();
  });

  test('is refused above the limit', () => {
    expect(getParseResult(schema, createInput(limit + 1))).toEqual({ code });
  });
});

describe.each([
  ['title', 100, 'title-too-long'],
  ['label', 100, 'title-too-long'],
  ['bio', 500, 'bio-too-long'],
  ['body', 1_000, 'text-too-long'],
  ['url', 2_048, 'link-too-long'],
] as const)("a page's %s with the limit %i", (field, limit, code) => {
  test('is accepted at the limit', () => {
    expect(getLengthErrorCode(field, createText(limit))).toBeUndefined();
  });

  test('is refused above the limit', () => {
    expect(getLengthErrorCode(field, createText(limit + 1))).toBe(code);
  });
});

describe.each([
  ['image', 50, 'cover.jpg', 'image-too-large'],
  ['message', 50, 'photo.png', 'image-too-large'],
  ['file', 500, 'score.pdf', 'file-too-large'],
  ['video', 4_096, 'lesson.mp4', 'video-too-large'],
] as const)('an upload of purpose %s with the limit %i MB', (purpose, limit, fileName, code) => {
  test('is accepted at the limit', () => {
    expect(() => checkUploadRequest({ purpose, fileName, bytes: limit * MEGABYTE })).not.toThrow();
  });

  test('is refused above the limit', () => {
    expect(() => checkUploadRequest({ purpose, fileName, bytes: limit * MEGABYTE + 1 })).toThrow(
      expect.objectContaining({ code }),
    );
  });
});
