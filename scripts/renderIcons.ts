import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { ROOT_DIRECTORY } from './paths';

const ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
const CANVAS_SIZE = 1024;

interface Icon {
  fileName: string;
  size: number;
  /** The corner radius of the gradient tile in canvas units, or `null` for no tile. */
  tileRadius: number | null;
  markScale: number;
}

const icons: Icon[] = [
  { fileName: 'icon.png', size: 1024, tileRadius: 0, markScale: 1 },
  // Android shows the central two thirds of an adaptive icon.
  { fileName: 'adaptive-icon.png', size: 1024, tileRadius: null, markScale: 2 / 3 },
  { fileName: 'splash-icon.png', size: 1024, tileRadius: 290, markScale: 1 },
  // Android uses only the alpha channel of a notification icon.
  { fileName: 'notification-icon.png', size: 96, tileRadius: null, markScale: 1.6 },
  { fileName: 'logo.png', size: 192, tileRadius: 290, markScale: 1 },
];

function drawIcon({ tileRadius, markScale }: Icon): string {
  const mark = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const markOffset = (CANVAS_SIZE * (1 - markScale)) / 2;
  const tile = `<rect width="100%" height="100%" rx="${tileRadius ?? 0}" fill="url(#emerald)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
    <linearGradient id="emerald" x2="1" y2="1">
      <stop stop-color="#047857"/><stop offset="1" stop-color="#10B981"/>
    </linearGradient>
    ${tileRadius === null ? '' : tile}
    <g transform="translate(${markOffset} ${markOffset}) scale(${markScale})">${mark}</g>
  </svg>`;
}

async function renderIcon(icon: Icon): Promise<void> {
  const image = sharp(Buffer.from(drawIcon(icon))).resize(icon.size);
  // App Store Connect refuses an app icon that has an alpha channel.
  if (icon.tileRadius === 0) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, icon.fileName));
}

void Promise.all(icons.map(renderIcon));
