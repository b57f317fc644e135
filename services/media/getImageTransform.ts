import { CENTERED_CROP, getCropRectangle, type ImageSize } from './cropGeometry';

export interface ImageTransform {
  crop: ImageSize & { originX: number; originY: number };
  outputSize: ImageSize;
}

export type CroppedUsage = 'avatar' | 'cover';
export type ImageUsage = CroppedUsage | 'preview';

export const ASPECT_RATIOS: Record<CroppedUsage, ImageSize> = {
  avatar: { width: 1, height: 1 },
  cover: { width: 16, height: 9 },
};

const MAX_SIDE_PIXELS: Record<ImageUsage, number> = { avatar: 600, cover: 1600, preview: 2000 };

/** A `preview` keeps the aspect ratio of `source`. Never enlarges. */
export function getImageTransform(
  source: ImageSize,
  usage: ImageUsage,
  crop = CENTERED_CROP,
): ImageTransform {
  const frame = usage === 'preview' ? source : ASPECT_RATIOS[usage];
  const rectangle = getCropRectangle({ image: source, frame }, crop);
  const scale = Math.min(1, MAX_SIDE_PIXELS[usage] / Math.max(rectangle.width, rectangle.height));
  return {
    crop: rectangle,
    outputSize: {
      width: Math.max(1, Math.round(rectangle.width * scale)),
      height: Math.max(1, Math.round(rectangle.height * scale)),
    },
  };
}
