import * as fc from 'fast-check';

import {
  CENTERED_CROP,
  getCropRectangle,
  getFittedSize,
  panCrop,
  zoomCrop,
} from '@/services/media/cropGeometry';

const FRAME_CENTER = { x: 0, y: 0 };
/** At zoom 1, one point of the frame is 10 pixels of the image. */
const layout = { image: { width: 4000, height: 3000 }, frame: { width: 300, height: 300 } };

test('dragging the image to the right selects a region further left', () => {
  const crop = panCrop(layout, CENTERED_CROP, { x: 20, y: 0 });

  expect(getCropRectangle(layout, crop)).toMatchObject({ originX: 300, originY: 0 });
});

test('a drag back from the edge moves the image at once', () => {
  const cropAtEdge = panCrop(layout, CENTERED_CROP, { x: 9_999, y: 0 });

  const crop = panCrop(layout, cropAtEdge, { x: -10, y: 0 });

  expect(getCropRectangle(layout, crop).originX).toBe(100);
});

test('zooming keeps the point below the fingers fixed', () => {
  const crop = zoomCrop(layout, CENTERED_CROP, 2, { x: -150, y: -150 });

  expect(getCropRectangle(layout, crop)).toEqual({
    originX: 500,
    originY: 0,
    width: 1500,
    height: 1500,
  });
});

test.each([
  [0.1, 1],
  [100, 5],
])('a zoom factor of %d stops at %d', (factor, expectedZoom) => {
  expect(zoomCrop(layout, CENTERED_CROP, factor, FRAME_CENTER).zoom).toBe(expectedZoom);
});

test('the frame fits a canvas that is wider than it is high', () => {
  expect(getFittedSize({ width: 1, height: 1 }, { width: 350, height: 200 })).toEqual({
    width: 200,
    height: 200,
  });
});

test('no sequence of gestures moves the crop outside the image', () => {
  const side = fc.integer({ min: 1, max: 12_000 });
  const coordinate = fc.integer({ min: -2_000, max: 2_000 });
  const point = fc.record({ x: coordinate, y: coordinate });
  const gesture = fc.record({
    distance: point,
    focus: point,
    factor: fc.double({ min: 0.1, max: 10, noNaN: true }),
  });
  const layouts = fc.record({
    image: fc.record({ width: side, height: side }),
    frame: fc.constantFrom({ width: 350, height: 350 }, { width: 320, height: 180 }),
  });

  fc.assert(
    fc.property(layouts, fc.array(gesture), (anyLayout, gestures) => {
      const crop = gestures.reduce(
        (previousCrop, { distance, factor, focus }) =>
          zoomCrop(anyLayout, panCrop(anyLayout, previousCrop, distance), factor, focus),
        CENTERED_CROP,
      );
      const { originX, originY, width, height } = getCropRectangle(anyLayout, crop);

      expect(Math.min(originX, originY, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(originX + width).toBeLessThanOrEqual(anyLayout.image.width);
      expect(originY + height).toBeLessThanOrEqual(anyLayout.image.height);
    }),
    { seed: 1 },
  );
});
