interface ImageSize {
  width: number;
  height: number;
}

interface ImageTransform {
  crop: ImageSize & { originX: number; originY: number };
  outputSize: ImageSize;
}

export type ImageUsage = 'avatar' | 'cover';

const MAX_SIDE_PIXELS: Record<ImageUsage, number> = { avatar: 600, cover: 1600 };

/** An avatar is the centred square of the source; a cover keeps its aspect ratio. Never enlarges. */
export function getImageTransform(source: ImageSize, usage: ImageUsage): ImageTransform {
  const shortSide = Math.min(source.width, source.height);
  const width = usage === 'avatar' ? shortSide : source.width;
  const height = usage === 'avatar' ? shortSide : source.height;
  const scale = Math.min(1, MAX_SIDE_PIXELS[usage] / Math.max(width, height));
  return {
    crop: {
      originX: Math.floor((source.width - width) / 2),
      originY: Math.floor((source.height - height) / 2),
      width,
      height,
    },
    outputSize: {
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    },
  };
}
