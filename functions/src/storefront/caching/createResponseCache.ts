import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from 'node:http';

import { RETAINED_304_HEADERS } from 'hono/etag';
import { createMiddleware } from 'hono/factory';
import { LRUCache } from 'lru-cache';

import { BYTES_PER_MEGABYTE } from '@/domain/limits';

import type { Clock } from '../../context';
import type { StorefrontEnv } from '../StorefrontEnv';

interface CachedResponse {
  headers: OutgoingHttpHeaders;
  etag: string;
  body: Buffer;
  expiresAt: Date;
}

/** The query is left out: Instagram adds a different one to each visit. */
function getCacheKey(url: string, acceptLanguage = '', acceptEncoding = ''): string {
  return `${url.split('?', 1)[0]}\n${acceptLanguage}\n${acceptEncoding}`;
}

function getNotModifiedHeaders({ headers }: CachedResponse): OutgoingHttpHeaders {
  return Object.fromEntries(
    Object.entries(headers).filter(([name]) => RETAINED_304_HEADERS.includes(name)),
  );
}

/**
 * Keeps the finished bytes of each response whose route sets `reusableUntil`. They are replayed on
 * Node's own objects, because constructing a Fetch `Response` costs more than sending it.
 */
export function createResponseCache(clock: Clock) {
  const responses = new LRUCache<string, CachedResponse>({
    max: 2_000,
    maxSize: 32 * BYTES_PER_MEGABYTE,
    sizeCalculation: ({ body }) => body.length,
  });

  const storeResponse = createMiddleware<StorefrontEnv>(async (c, next) => {
    await next();
    const expiresAt = c.var.reusableUntil;
    const etag = c.res.headers.get('ETag');
    if (!expiresAt || !etag || c.res.status !== 200 || c.req.method !== 'GET') return;

    const body = Buffer.from(await c.res.clone().arrayBuffer());
    const headers = { ...Object.fromEntries(c.res.headers), 'content-length': body.length };
    const { pathname } = new URL(c.req.url);
    const key = getCacheKey(
      pathname,
      c.req.header('Accept-Language'),
      c.req.header('Accept-Encoding'),
    );
    responses.set(key, { headers, etag, body, expiresAt });
  });

  /** Returns `false`, and sends nothing, if no current response is stored for `request`. */
  function sendStoredResponse(request: IncomingMessage, response: ServerResponse): boolean {
    const { method, url = '', headers } = request;
    const key = getCacheKey(url, headers['accept-language'], headers['accept-encoding']);
    const cached = method === 'GET' && responses.get(key);
    if (!cached || cached.expiresAt.getTime() <= clock.getCurrentTime().getTime()) return false;

    if (headers['if-none-match']?.includes(cached.etag)) {
      response.writeHead(304, getNotModifiedHeaders(cached)).end();
    } else {
      response.writeHead(200, cached.headers).end(cached.body);
    }
    return true;
  }

  return { storeResponse, sendStoredResponse };
}
