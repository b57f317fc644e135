// The functions marked 'worklet' also run on the UI thread, during gestures.

export interface ImageSize {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Independent of resolution, so a crop chosen on a reduced copy applies to the original. */
export interface Crop {
  /** At 1, the image just covers the frame. */
  zoom: number;
  /** The point of the image at the frame's centre, from 0 to 1 on each axis. */
  center: Point;
}

/** Both sizes may have any unit. A distance passed with the layout has the unit of `frame`. */
export interface CropLayout {
  image: ImageSize;
  frame: ImageSize;
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 5;
export const CENTERED_CROP: Crop = { zoom: MIN_ZOOM, center: { x: 0.5, y: 0.5 } };

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getDisplayedSize({ image, frame }: CropLayout, zoom: number): ImageSize {
  'worklet';
  const scale = zoom * Math.max(frame.width / image.width, frame.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

/** Moves the image by `distance`, and stops where its edge meets the frame's. */
export function panCrop(layout: CropLayout, { zoom, center }: Crop, distance: Point): Crop {
  'worklet';
  const { width, height } = getDisplayedSize(layout, zoom);
  const marginX = layout.frame.width / width / 2;
  const marginY = layout.frame.height / height / 2;
  return {
    zoom,
    center: {
      x: clampValue(center.x - distance.x / width, marginX, 1 - marginX),
      y: clampValue(center.y - distance.y / height, marginY, 1 - marginY),
    },
  };
}

/** Multiplies the zoom by `factor`. The image stays fixed at `focus`, relative to the frame's centre. */
export function zoomCrop(layout: CropLayout, crop: Crop, factor: number, focus: Point): Crop {
  'worklet';
  const zoom = clampValue(crop.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const shift = 1 - zoom / crop.zoom;
  return panCrop(layout, { zoom, center: crop.center }, { x: focus.x * shift, y: focus.y * shift });
}

/** Returns the framed rectangle in whole pixels of `layout.image`. It is always inside the image. */
export function getCropRectangle(layout: CropLayout, { zoom, center }: Crop) {
  const { image, frame } = layout;
  const scale = image.width / getDisplayedSize(layout, zoom).width;
  const width = clampValue(Math.round(frame.width * scale), 1, image.width);
  const height = clampValue(Math.round(frame.height * scale), 1, image.height);
  return {
    originX: clampValue(Math.round(center.x * image.width - width / 2), 0, image.width - width),
    originY: clampValue(Math.round(center.y * image.height - height / 2), 0, image.height - height),
    width,
    height,
  };
}

/** Returns the largest size with the aspect ratio of `shape` that fits in `bounds`. */
export function getFittedSize(shape: ImageSize, bounds: ImageSize): ImageSize {
  const scale = Math.min(bounds.width / shape.width, bounds.height / shape.height);
  return { width: shape.width * scale, height: shape.height * scale };
}
