import sharp from 'sharp';

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

type Gradient = [startColor: string, endColor: string];

function drawImage(width: number, height: number, gradient: Gradient, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${gradient[0]}"/><stop offset="1" stop-color="${gradient[1]}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>${shapes}</svg>`;
}

/** The canvas is 1200 × 750. A square thumbnail shows x from 225 to 975. */
export function drawCover(gradient: Gradient, shapes: string): string {
  return drawImage(1200, 750, gradient, shapes);
}

/** The canvas is 600 × 600. */
export function drawAvatar(gradient: Gradient, shapes: string): string {
  return drawImage(600, 600, gradient, shapes);
}

export function renderJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg({ quality: 92, chromaSubsampling: '4:4:4' }).toBuffer();
}
