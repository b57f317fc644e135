import { getImageTransform } from '@/services/media/getImageTransform';

test('an avatar is the centred square, reduced to 600 pixels', () => {
  expect(getImageTransform({ width: 4032, height: 3024 }, 'avatar')).toEqual({
    crop: { originX: 504, originY: 0, width: 3024, height: 3024 },
    outputSize: { width: 600, height: 600 },
  });
});

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 800, height: 450 },
    { width: 800, height: 450 },
  ],
  [
    { width: 10_000, height: 1 },
    { width: 1600, height: 1 },
  ],
])('a cover of %j becomes %j', (sourceSize, expectedSize) => {
  expect(getImageTransform(sourceSize, 'cover').outputSize).toEqual(expectedSize);
});
