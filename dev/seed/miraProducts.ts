import { covers } from './art/covers';
import { createScoreFile } from './files/seedFiles';
import { miraContent } from './products/miraContent';
import { miraServices } from './products/miraServices';
import type { SeedProduct } from './SeedCreator';

export const miraProducts = {
  ...miraContent,
  ...miraServices,
  jazzPiano: {
    productId: 'jazz-piano-from-zero',
    type: 'pdf',
    title: 'Jazz piano from zero',
    descriptionHtml:
      '<p>The workbook I give every new student. If you can read a simple melody, you can <strong>play your first jazz tune in four weeks</strong>.</p><h2>What is inside</h2><ul><li><p>Twelve pages of studies, from two-note bass lines to a full chorus</p></li><li><p>Chord symbols above every measure</p></li><li><p>A separate warm-up sheet for the music stand</p></li></ul><blockquote><p>Play it slowly enough that you never have to stop.</p></blockquote>',
    priceKrw: 20_000,
    coverSvg: covers.sunsetKeys,
    assets: [
      createScoreFile('Jazz piano from zero.pdf', 'Jazz Piano from Zero', 12),
      createScoreFile('Daily warm-up.pdf', 'Daily Warm-up', 2),
    ],
    createdDaysAgo: 115,
    outcome: { status: 'approved' },
  },
  fridayScores: {
    productId: 'friday-scores',
    type: 'pdf',
    title: 'Friday scores, volume 1',
    descriptionHtml:
      '<p>The pieces you asked for most from the Friday videos, <strong>exactly as I play them</strong>.</p><ul><li><p>Eight pages, late beginner to intermediate</p></li><li><p>No stretch wider than an octave</p></li></ul>',
    priceKrw: 15_000,
    coverSvg: covers.record,
    assets: [createScoreFile('Friday scores 1.pdf', 'Friday Scores, Volume 1', 8)],
    createdDaysAgo: 111,
    outcome: { status: 'approved' },
  },
  seoulAfterDark: {
    productId: 'seoul-after-dark',
    type: 'pdf',
    title: 'Seoul after dark',
    descriptionHtml:
      '<p>A slow ballad written on the last train home. The left hand stays simple, so the melody can <em>take its time</em>.</p><p>Four pages in C major, with chord symbols.</p>',
    priceKrw: 5_500,
    coverSvg: covers.citySkyline,
    isStampEnabled: true,
    assets: [createScoreFile('Seoul after dark.pdf', 'Seoul After Dark', 4)],
    createdDaysAgo: 103,
    outcome: { status: 'approved' },
  },
  twoHands: {
    productId: 'two-hands-one-groove',
    type: 'pdf',
    title: 'Two hands, one groove',
    descriptionHtml:
      '<p>Six pages for hands that keep copying each other.</p><h3>How to practise</h3><ol><li><p>Play the left hand until it is boring</p></li><li><p>Sing the melody over it</p></li><li><p>Add the right hand at half speed</p></li></ol>',
    priceKrw: 9_900,
    coverSvg: covers.overlappingCircles,
    assets: [createScoreFile('Two hands.pdf', 'Two Hands, One Groove', 6)],
    createdDaysAgo: 98,
    outcome: { status: 'approved' },
  },
  firstSnow: {
    productId: 'first-snow',
    type: 'pdf',
    title: 'First snow',
    descriptionHtml: '<p>A quiet winter piece, on sale for <strong>one season</strong> a year.</p>',
    priceKrw: 4_000,
    coverSvg: covers.snowyPines,
    assets: [createScoreFile('First snow.pdf', 'First Snow', 3)],
    createdDaysAgo: 120,
    outcome: { status: 'hidden' },
  },
  practicePlan: {
    productId: 'practice-in-20-minutes',
    type: 'pdf',
    title: 'Practice in 20 minutes',
    descriptionHtml:
      '<p>A daily routine for busy people, in two files:</p><ul><li><p>The exercises</p></li><li><p>A four-week practice log</p></li></ul>',
    priceKrw: 12_000,
    coverSvg: covers.metronome,
    assets: [createScoreFile('Exercises.pdf', 'Practice in 20 Minutes', 5)],
    createdDaysAgo: 1.5,
    outcome: { status: 'rejected', reason: 'Missing file: the practice log is not attached.' },
  },
  autumnWalk: {
    productId: 'autumn-walk',
    type: 'pdf',
    title: 'Autumn walk',
    descriptionHtml:
      '<p>An easy swing tune at walking pace, and a good <strong>first piece with chord symbols</strong>.</p><p>Three pages in C major.</p>',
    priceKrw: 4_500,
    coverSvg: covers.flowingStaff,
    assets: [createScoreFile('Autumn walk.pdf', 'Autumn Walk', 3)],
    createdDaysAgo: 1,
    outcome: { status: 'in_review' },
  },
  seasideBossa: {
    productId: 'seaside-bossa',
    type: 'pdf',
    title: 'Seaside bossa',
    descriptionHtml: '<p>A light bossa nova from a weekend in Gangneung.</p>',
    priceKrw: 5_000,
    coverSvg: covers.waves,
    assets: [createScoreFile('Seaside bossa.pdf', 'Seaside Bossa', 2)],
    createdDaysAgo: 0.2,
    outcome: { status: 'draft' },
  },
} satisfies Record<string, SeedProduct>;
