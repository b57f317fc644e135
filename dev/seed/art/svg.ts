import sharp from 'sharp';

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

type Gradient = [startColor: string, endColor: string];

function drawImage(frame: string, gradient: Gradient, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" ${frame}>
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${gradient[0]}"/><stop offset="1" stop-color="${gradient[1]}"/>
    </linearGradient>
    <rect width="100%" height="112%" fill="url(#background)"/>${shapes}</svg>`;
}

/** The cover shows x from 0 to 1200 and y from 45 to 720, and a square one x from 263 to 937. */
export function drawCover(gradient: Gradient, shapes: string): string {
  return drawImage('width="1280" height="720" viewBox="0 45 1200 675"', gradient, shapes);
}

/** The canvas is 600 × 600. */
export function drawAvatar(gradient: Gradient, shapes: string): string {
  return drawImage('width="600" height="600"', gradient, shapes);
}

export function renderJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg({ quality: 92, chromaSubsampling: '4:4:4' }).toBuffer();
}
