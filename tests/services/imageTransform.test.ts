import { getImageTransform } from '@/services/media/getImageTransform';

test('an avatar is the centred square, reduced to 600 pixels', () => {
  expect(getImageTransform({ width: 4032, height: 3024 }, 'avatar')).toEqual({
    crop: { originX: 504, originY: 0, width: 3024, height: 3024 },
    outputSize: { width: 600, height: 600 },
  });
});

test('a cover is the chosen 16:9 region, reduced to 1600 pixels', () => {
  const crop = { zoom: 2, center: { x: 0.25, y: 0.5 } };

  expect(getImageTransform({ width: 6400, height: 8000 }, 'cover', crop)).toEqual({
    crop: { originX: 0, originY: 3100, width: 3200, height: 1800 },
    outputSize: { width: 1600, height: 900 },
  });
});

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1500, height: 2000 },
  ],
  [
    { width: 800, height: 450 },
    { width: 800, height: 450 },
  ],
  [
    { width: 10_000, height: 1 },
    { width: 2000, height: 1 },
  ],
])('a preview of %j is uncropped and becomes %j', (sourceSize, expectedSize) => {
  expect(getImageTransform(sourceSize, 'preview')).toEqual({
    crop: { originX: 0, originY: 0, ...sourceSize },
    outputSize: expectedSize,
  });
});
