/** What the 14 KB of a page leave after its markup, styles, icons and headers. */
const MAX_INLINE_AVATAR_BYTES = 5_500;

/** Three times the 88 px at which the page draws the avatar. */
const MAX_SIZE = 264;

/** From the sharpest to the smallest. The last is within the limit even for random pixels. */
const ENCODINGS = [
  { size: MAX_SIZE, quality: 75 },
  { size: 220, quality: 70 },
  { size: 176, quality: 70 },
  { size: 176, quality: 55 },
  { size: 176, quality: 40 },
  { size: 132, quality: 45 },
  { size: 88, quality: 45 },
  { size: 48, quality: 45 },
];

/** Returns a data URL of the sharpest square WebP of `source` that is within the limit. */
export async function createInlineAvatar(source: Uint8Array): Promise<string> {
  // All functions share one bundle, so a static import would slow every cold start.
  const { default: sharp } = await import('sharp');
  const square = await sharp(source, { autoOrient: true })
    .resize(MAX_SIZE, MAX_SIZE)
    .flatten({ background: 'white' })
    .png()
    .toBuffer();

  for (const { size, quality } of ENCODINGS) {
    const webp = await sharp(square)
      .resize(size)
      .webp({ quality, effort: 6, smartSubsample: true })
      .toBuffer();
    if (webp.length <= MAX_INLINE_AVATAR_BYTES) {
      return `data:image/webp;base64,${webp.toString('base64')}`;
    }
  }
  throw new Error(`No encoding of the avatar is within ${MAX_INLINE_AVATAR_BYTES} bytes.`);
}
