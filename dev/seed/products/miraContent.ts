import { sceneCovers } from '../art/sceneCovers';
import { practiceBook } from '../files/practiceBook';
import {
  createBookFile,
  createLeadSheetFile,
  createLessonFile,
  createPreviewFile,
  createScoreFile,
} from '../files/seedFiles';
import type { SeedProduct } from '../SeedCreator';

export const miraContent = {
  voicings: {
    productId: 'left-hand-voicings',
    type: 'lecture',
    title: 'Left-hand voicings',
    descriptionHtml:
      '<p>Four short lessons that take your left hand from block chords to the <strong>smooth sound of a jazz trio</strong>. Every key lights up as I play it.</p><h2>You will learn</h2><ul><li><p>The four shapes behind most standards</p></li><li><p>To move between chords with one finger</p></li><li><p>A turnaround for ending any tune</p></li></ul>',
    priceKrw: 49_000,
    coverSvg: sceneCovers.litChord,
    assets: [
      { ...createLessonFile('01 Shapes.mp4', 'Four shapes to start with', 32), isSample: true },
      createLessonFile('02 Two-five-one.mp4', 'The two-five-one', 48),
      createLessonFile('03 Voice leading.mp4', 'Moving one finger at a time', 32),
      createLessonFile('04 Turnaround.mp4', 'Your first turnaround', 48),
    ],
    cardSize: 'large',
    createdDaysAgo: 106,
    outcome: { status: 'approved' },
  },
  riverEvening: {
    productId: 'han-river-evening',
    type: 'sheet_music',
    title: 'Han River evening',
    descriptionHtml:
      '<p>A warm ballad for the walk across Banpo Bridge at sunset.</p><ul><li><p>The full piano score, four pages</p></li><li><p>A one-page image for your tablet</p></li></ul>',
    priceKrw: 6_000,
    coverSvg: sceneCovers.riverBridge,
    assets: [
      createScoreFile('Han River evening.pdf', 'Han River Evening', 4),
      createLeadSheetFile('Han River evening, one page.png', 'Han River Evening'),
    ],
    previews: [0, 5, 10].map((firstIndex) => createPreviewFile('Han River Evening', firstIndex)),
    videoUrl: 'https://www.youtube.com/',
    createdDaysAgo: 101,
    outcome: { status: 'approved' },
    revision: {
      changes: { title: 'Han River evening, with duet part', priceKrw: 7_500 },
      addedAssets: [createScoreFile('Duet part.pdf', 'Han River Evening, Duet', 2)],
      daysAgo: 0.6,
      outcome: { status: 'in_review' },
    },
  },
  lateBeginner: {
    productId: 'the-late-beginner',
    type: 'ebook',
    title: 'The late beginner',
    descriptionHtml:
      '<p>A short book for people who met the piano as adults: how to practise, how to slow down, and how to <em>keep going</em>.</p><p>The first chapter is free.</p>',
    priceKrw: 8_900,
    coverSvg: sceneCovers.openBook,
    assets: [
      createBookFile('The late beginner.epub', practiceBook),
      {
        ...createBookFile('First chapter.epub', {
          ...practiceBook,
          chapters: practiceBook.chapters.slice(0, 1),
        }),
        isSample: true,
      },
    ],
    createdDaysAgo: 100,
    outcome: { status: 'approved' },
    revision: {
      changes: { title: 'The late beginner: play anything in 7 days', priceKrw: 12_000 },
      addedAssets: [],
      daysAgo: 3,
      outcome: {
        status: 'rejected',
        reason: 'The title promises a result that the book does not describe.',
      },
    },
  },
} satisfies Record<string, SeedProduct>;
