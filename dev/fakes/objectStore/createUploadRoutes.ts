import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import * as z from 'zod';

import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import type { UploadedPart } from '@/functions/src/adapters/ObjectStore';

import { writeFileAtomically, type StorePaths } from './diskFiles';
import { createObject } from './storedObjects';
import { uploadedPartsSchema } from './uploadedPartsSchema';

/** S3's minimum for every part except the last. */
const MIN_PART_BYTES = 5 * BYTES_PER_MEGABYTE;

const completionSchema = z.object({ storageKey: z.string(), parts: uploadedPartsSchema });

function listParts(directory: string): UploadedPart[] {
  const parts = readdirSync(directory)
    .filter((fileName) => /^\d+$/.test(fileName))
    .map((fileName) => {
      const { size, mtimeMs } = statSync(path.join(directory, fileName));
      return { partNumber: Number(fileName), bytes: size, etag: `"${size}-${mtimeMs}"` };
    });
  return parts.sort((left, right) => left.partNumber - right.partNumber);
}

function assertCompletable(parts: UploadedPart[], storedParts: UploadedPart[]): void {
  parts.forEach(({ partNumber, etag }, index) => {
    const storedPart = storedParts.find((part) => part.partNumber === partNumber);
    if (storedPart?.etag !== etag) {
      throw new HTTPException(400, { message: `No part ${partNumber} has etag ${etag}.` });
    }
    if (index < parts.length - 1 && storedPart.bytes < MIN_PART_BYTES) {
      const message = `Part ${partNumber} has ${storedPart.bytes} bytes; the minimum is ${MIN_PART_BYTES}.`;
      throw new HTTPException(400, { message });
    }
  });
}

export function createUploadRoutes(paths: StorePaths) {
  function requireUploadDirectory(multipartId: string): string {
    const directory = paths.getUploadDirectory(multipartId);
    if (existsSync(directory)) return directory;
    throw new HTTPException(404, { message: `Multipart upload ${multipartId} does not exist.` });
  }

  return new Hono<{ Bindings: HttpBindings }>()
    .post('/', async (context) => {
      const multipartId = randomUUID();
      await mkdir(paths.getUploadDirectory(multipartId));
      return context.text(multipartId);
    })
    .get('/:id', (context) => {
      return context.json(listParts(requireUploadDirectory(context.req.param('id'))));
    })
    .put('/:id/:partNumber{\\d+}', async (context) => {
      const { id, partNumber } = context.req.param();
      const signedBytes = context.req.query('bytes');
      const contentLength = context.req.header('Content-Length');
      if (contentLength !== signedBytes) {
        const message = `Content-Length is ${String(contentLength)}; expected ${String(signedBytes)}.`;
        return context.text(message, 403);
      }
      const partPath = path.join(requireUploadDirectory(id), partNumber);
      await writeFileAtomically(partPath, context.env.incoming);
      return context.body(null, 200);
    })
    .post('/:id', async (context) => {
      const { storageKey, parts } = completionSchema.parse(await context.req.json());
      const directory = requireUploadDirectory(context.req.param('id'));
      assertCompletable(parts, listParts(directory));
      const partNumbers = parts.map(({ partNumber }) => partNumber);
      createObject(paths.getObjectPath(storageKey), directory, partNumbers);
      return context.body(null, 204);
    })
    .delete('/:id', async (context) => {
      await rm(paths.getUploadDirectory(context.req.param('id')), { recursive: true, force: true });
      return context.body(null, 204);
    });
}
