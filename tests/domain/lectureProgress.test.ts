import { getLectureProgress, getProgressChanges } from '@/domain/lectureProgress';
import type { Asset } from '@/domain/product';
import { createAsset } from '@/tests/support/createAsset';

function createLesson(id: string, durationSec: number | null = 1_000): Asset {
  return createAsset(id, { durationSec });
}

const lessons = ['a', 'b', 'c'].map((id) => createLesson(id));

/** Returns the progress after each lesson was watched up to its position, in this order. */
function createProgress(...positions: [assetId: string, positionSec: number][]) {
  const changes = positions.map(([assetId, positionSec], index) =>
    getProgressChanges(assetId, { positionSec, savedAt: index + 1 }, 1_000),
  );
  return changes.reduce((progress, change) => ({ ...progress, ...change }), {});
}

describe('the lesson to continue with', () => {
  test.each([
    ['the first one of a new purchase', createProgress(), 'a', 0],
    ['the one that was left midway', createProgress(['b', 754.6]), 'b', 754],
    ['the one watched last, not the furthest', createProgress(['c', 20], ['a', 30]), 'a', 30],
    ['the one after a finished lesson', createProgress(['a', 1_000]), 'b', 0],
    ['the next unfinished one', createProgress(['b', 1_000], ['a', 1_000]), 'c', 0],
    ['a skipped one after the last has ended', createProgress(['a', 40], ['c', 1_000]), 'a', 40],
    ['the first one of a finished lecture', { a: 1_000, b: 1_000, c: 1_000 }, 'a', 0],
  ])('is %s', (_description, progress, id, positionSec) => {
    const { lessonToContinue } = getLectureProgress(lessons, progress);

    expect(lessonToContinue).toMatchObject({ asset: { id }, positionSec });
  });

  test('is null without lessons', () => {
    expect(getLectureProgress([], {})).toMatchObject({ lessonToContinue: null, fraction: 0 });
  });
});

describe('a lesson', () => {
  test.each([
    [984, 1_000, false],
    [985, 1_000, true],
    [37, 40, false],
    [38, 40, true],
  ])('left at %d of %d s has isFinished %s', (positionSec, durationSec, isFinished) => {
    const progress = getProgressChanges('a', { positionSec, savedAt: 1 }, durationSec);

    const [lesson] = getLectureProgress([createLesson('a', durationSec)], progress).lessons;

    expect(lesson?.isFinished).toBe(isFinished);
  });

  test('without a duration is finished at the end that the player reports, and restarts', () => {
    const progress = createProgress(['a', 1_000]);

    const [lesson] = getLectureProgress([createLesson('a', null)], progress).lessons;

    expect(lesson).toMatchObject({ isFinished: true, positionSec: 0 });
  });

  test('stays finished while it is watched again', () => {
    const [lesson] = getLectureProgress(lessons, createProgress(['a', 1_000], ['a', 60])).lessons;

    expect(lesson).toMatchObject({ isFinished: true, positionSec: 60 });
  });
});

describe('the watched fraction', () => {
  test('is weighted by duration', () => {
    const assets = [createLesson('a', 100), createLesson('b', 300)];

    expect(getLectureProgress(assets, { a: 100, b: 100 }).fraction).toBe(0.5);
  });

  test('counts lessons when no duration is known', () => {
    const assets = [createLesson('a', null), createLesson('b', null)];

    expect(getLectureProgress(assets, createProgress(['a', 1_000], ['b', 9])).fraction).toBe(0.5);
  });
});

describe('a newly approved version', () => {
  test('keeps the position of a reordered lesson', () => {
    const { lessonToContinue } = getLectureProgress(lessons.toReversed(), createProgress(['a', 9]));

    expect(lessonToContinue).toMatchObject({ index: 2, positionSec: 9 });
  });

  test('continues with the replacement of the lesson that was left midway', () => {
    const assets = [createLesson('a'), createLesson('new'), createLesson('c')];

    const progress = getLectureProgress(assets, createProgress(['a', 1_000], ['b', 754]));

    expect(progress.lessonToContinue).toMatchObject({ asset: { id: 'new' }, positionSec: 0 });
  });
});
