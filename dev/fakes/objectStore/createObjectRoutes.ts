import { rm } from 'node:fs/promises';
import { Readable } from 'node:stream';

import { Hono } from 'hono';

import { formatContentDisposition } from '@/functions/src/adapters/s3/formatContentDisposition';

import type { StorePaths } from './diskFiles';
import { type ByteRange, listSegments, readSegments } from './storedObjects';

/** Returns `null` for a header that is not one byte range. HTTP lets a server ignore it. */
function parseRange(header: string, size: number): ByteRange | null {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header) ?? [];
  if (first) return { start: Number(first), end: Math.min(last ? Number(last) : size, size - 1) };
  if (last) return { start: Math.max(size - Number(last), 0), end: size - 1 };
  return null;
}

export function createObjectRoutes(paths: StorePaths) {
  return new Hono()
    .get('/:key{.+}', (context) => {
      const storageKey = context.req.param('key');
      const segments = listSegments(paths.getObjectPath(storageKey));
      if (!segments) return context.text(`Object ${storageKey} does not exist.`, 404);

      const size = segments.reduce((sum, segment) => sum + segment.size, 0);
      const range = parseRange(context.req.header('Range') ?? '', size);
      if (range && range.start > range.end) {
        return context.body(null, 416, { 'Content-Range': `bytes */${size}` });
      }

      const { fileName, contentType } = context.req.query();
      context.header('Accept-Ranges', 'bytes');
      context.header('Content-Type', contentType ?? 'application/octet-stream');
      context.header('Content-Length', String(range ? range.end - range.start + 1 : size));
      if (fileName) context.header('Content-Disposition', formatContentDisposition(fileName));
      if (range) context.header('Content-Range', `bytes ${range.start}-${range.end}/${size}`);
      // Hono routes HEAD to this handler and discards the body without closing it.
      if (context.req.method === 'HEAD') return context.body(null);

      const chunks = readSegments(segments, range ?? { start: 0, end: size - 1 });
      const stream = Readable.toWeb(Readable.from(chunks, { objectMode: false }));
      return context.body(stream as ReadableStream, range ? 206 : 200);
    })
    .delete('/:key{.+}', async (context) => {
      await rm(paths.getObjectPath(context.req.param('key')), { recursive: true, force: true });
      return context.body(null, 204);
    });
}
