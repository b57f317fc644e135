import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { UploadPurpose } from '@/domain/files';
import type { AssetDraft } from '@/domain/productDraft';

import { type Book, createEpub } from './createEpub';
import { createScoreImage } from '../score/createScoreImage';
import { createScorePdf } from '../score/createScorePdf';

/** A file to upload, with the fields that it has as an asset. */
export interface SeedFile extends Partial<Pick<AssetDraft, 'title' | 'durationSec' | 'isSample'>> {
  purpose: UploadPurpose;
  fileName: string;
  createContent: () => Uint8Array | Promise<Uint8Array>;
}

/** Silent H.264 videos of 640 × 360, with the index at the start. The name has the seconds. */
type LessonDuration = 32 | 48;

export function readLessonVideo(durationSec: LessonDuration): Promise<Buffer> {
  return readFile(path.join(__dirname, `lesson-${durationSec}.mp4`));
}

export function createLessonFile(
  fileName: string,
  title: string,
  durationSec: LessonDuration,
): SeedFile {
  const createContent = () => readLessonVideo(durationSec);
  return { purpose: 'video', fileName, title, durationSec, createContent };
}

export function createScoreFile(
  fileName: string,
  title: string,
  pageCount: number,
  composer = 'Mira Han',
): SeedFile {
  const createContent = () => createScorePdf({ title, composer, pageCount });
  return { purpose: 'file', fileName, createContent };
}

export function createLeadSheetFile(fileName: string, title: string): SeedFile {
  return { purpose: 'file', fileName, createContent: () => createScoreImage(title, 0, 5) };
}

/** An excerpt of three systems, from the one at `firstIndex`. */
export function createPreviewFile(title: string, firstIndex: number): SeedFile {
  const createContent = () => createScoreImage(title, firstIndex, 3);
  return { purpose: 'image', fileName: 'preview.png', createContent };
}

export function createBookFile(fileName: string, book: Book): SeedFile {
  return { purpose: 'file', fileName, createContent: () => createEpub(book) };
}
