import { error as logError } from 'firebase-functions/logger';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { secureHeaders } from 'hono/secure-headers';
import { LRUCache } from 'lru-cache';

import { storageKeySchema } from '@/domain/files';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import { IMAGE_WIDTHS } from '@/domain/storefrontUrls';

import type { ServerContext } from '../context';
import { getCompletedUpload } from '../media/uploads';

const MAX_HEIGHT_RATIO = 3;

/** The output has no metadata, so the EXIF orientation is applied to the pixels. */
async function resizeImage(source: Uint8Array, width: number): Promise<Uint8Array<ArrayBuffer>> {
  // Loading sharp takes longer than rendering a page, so an instance defers it.
  const { default: sharp } = await import('sharp');
  const jpeg = await sharp(source, { autoOrient: true })
    .resize({ width, height: width * MAX_HEIGHT_RATIO, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 84, mozjpeg: true })
    .toBuffer();
  return new Uint8Array(jpeg);
}

export function createMediaRoutes({ firestore, objectStore }: ServerContext) {
  const images = new LRUCache<string, Uint8Array<ArrayBuffer>, { key: string; width: number }>({
    maxSize: 32 * BYTES_PER_MEGABYTE,
    sizeCalculation: (image) => image.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: async (_path, _staleImage, { context: { key, width } }) =>
      resizeImage(await objectStore.readObject(key), width),
  });

  return new Hono()
    .use(cors(), secureHeaders({ crossOriginResourcePolicy: 'cross-origin' }))
    .get('/:width/image/:ownerId/:uploadId', async (c) => {
      const width = IMAGE_WIDTHS.find((candidate) => String(candidate) === c.req.param('width'));
      const key = `image/${c.req.param('ownerId')}/${c.req.param('uploadId')}`;
      const isValid = width !== undefined && storageKeySchema.safeParse(key).success;
      const upload = isValid && (await getCompletedUpload(firestore, key));
      if (!upload || upload.takedownIds.length > 0) return c.body(null, 404);

      const image = await images.forceFetch(`${width}/${key}`, { context: { key, width } });
      return c.body(image, 200, {
        'Content-Type': 'image/jpeg',
        // `s-maxage` bounds how long a shared cache serves an image after its takedown.
        'Cache-Control': 'public, max-age=31536000, s-maxage=86400, immutable',
      });
    })
    .all('*', (c) => c.body(null, 404))
    .onError((error, c) => {
      logError(`${c.req.method} ${c.req.path} failed.`, error);
      return c.body(null, 500);
    });
}
