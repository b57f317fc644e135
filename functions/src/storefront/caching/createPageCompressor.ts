import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { accepts } from 'hono/accepts';
import { createMiddleware } from 'hono/factory';
import { LRUCache } from 'lru-cache';

import { BYTES_PER_MEGABYTE } from '@/domain/limits';

import type { StorefrontEnv } from '../StorefrontEnv';

/** In the order of preference. Above quality 9, Brotli takes up to a second for a long page. */
const compressors = {
  br: (html: ArrayBuffer) =>
    promisify(brotliCompress)(html, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gzip: (html: ArrayBuffer) => promisify(gzip)(html, { level: constants.Z_BEST_COMPRESSION }),
};

/**
 * Compresses each response whose route sets `reusableUntil`, once for each ETag and encoding. It
 * must be registered before the middleware that computes the ETag.
 */
export function createPageCompressor() {
  const bodies = new LRUCache<string, Uint8Array<ArrayBuffer>, () => Promise<Buffer>>({
    maxSize: 16 * BYTES_PER_MEGABYTE,
    sizeCalculation: (body) => body.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleBody, { context: compress }) =>
      new Uint8Array(await compress()),
  });

  return createMiddleware<StorefrontEnv>(async (c, next) => {
    await next();
    if (!c.var.reusableUntil || c.res.status !== 200) return;
    const isAccepted = (name: string) =>
      accepts(c, { header: 'Accept-Encoding', supports: [name], default: '' }) === name;
    const [encoding, compress] =
      Object.entries(compressors).find(([name]) => isAccepted(name)) ?? [];
    if (!encoding || !compress) return;

    const response = c.res;
    const body = await bodies.forceFetch(`${encoding} ${response.headers.get('ETag')}`, {
      context: async () => compress(await response.arrayBuffer()),
    });
    c.res = new Response(body, response);
    c.res.headers.set('Content-Encoding', encoding);
  });
}
