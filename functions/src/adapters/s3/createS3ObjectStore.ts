import * as z from 'zod';

import type { ObjectStore, UploadedPart } from '../ObjectStore';
import { createS3Client, type S3Config } from './createS3Client';
import { formatContentDisposition } from './formatContentDisposition';
import { getRangeHeaders } from './getRangeHeaders';

const createUploadResponseSchema = z.object({
  InitiateMultipartUploadResult: z.object({ UploadId: z.string() }),
});

const partSchema = z
  .object({ PartNumber: z.coerce.number(), Size: z.coerce.number(), ETag: z.string() })
  .transform((part) => ({ partNumber: part.PartNumber, bytes: part.Size, etag: part.ETag }));

/** One response holds 1,000 parts, and a 4 GB file has 512. */
const listPartsResponseSchema = z.object({
  ListPartsResult: z.object({ Part: z.array(partSchema).default([]) }),
});

function formatCompletionXml(parts: UploadedPart[]): string {
  const partElements = parts.map(
    (part) => `<Part><PartNumber>${part.partNumber}</PartNumber><ETag>${part.etag}</ETag></Part>`,
  );
  return `<CompleteMultipartUpload>${partElements.join('')}</CompleteMultipartUpload>`;
}

export function createS3ObjectStore(config: S3Config): ObjectStore {
  const { sendRequest, fetchXml, signUrl } = createS3Client(config);
  return {
    async createMultipartUpload(storageKey) {
      const xml = await fetchXml({ method: 'POST', storageKey, query: { uploads: '' } });
      const { UploadId } = createUploadResponseSchema.parse(xml).InitiateMultipartUploadResult;
      return { storageKey, multipartId: UploadId };
    },
    signPartUrl({ storageKey, multipartId }, { partNumber, bytes, expiresInSeconds }) {
      const query = { uploadId: multipartId, partNumber: String(partNumber) };
      const headers = { 'Content-Length': String(bytes) };
      return signUrl({ method: 'PUT', storageKey, query, headers }, expiresInSeconds);
    },
    async listParts({ storageKey, multipartId }) {
      const query = { uploadId: multipartId };
      const xml = await fetchXml({ method: 'GET', storageKey, query }, 404);
      if (xml === null) return [];
      const parts = listPartsResponseSchema.parse(xml).ListPartsResult.Part;
      // Some servers list a part once for each time that it was sent.
      return [...new Map(parts.map((part) => [part.partNumber, part])).values()];
    },
    async completeMultipartUpload({ storageKey, multipartId }, parts) {
      await fetchXml({
        method: 'POST',
        storageKey,
        query: { uploadId: multipartId },
        headers: { 'Content-Type': 'application/xml' },
        body: formatCompletionXml(parts),
      });
    },
    async abortMultipartUpload({ storageKey, multipartId }) {
      await sendRequest({ method: 'DELETE', storageKey, query: { uploadId: multipartId } }, 404);
    },
    async putObject(storageKey, content) {
      await sendRequest({ method: 'PUT', storageKey, body: new Uint8Array(content) });
    },
    async getObjectSize(storageKey) {
      const response = await sendRequest({ method: 'HEAD', storageKey }, 404);
      return response.ok ? Number(response.headers.get('Content-Length')) : null;
    },
    async readObject(storageKey, range) {
      const headers = getRangeHeaders(range);
      const response = await sendRequest({ method: 'GET', storageKey, headers });
      return new Uint8Array(await response.arrayBuffer());
    },
    signDownloadUrl(storageKey, { fileName, contentType, expiresInSeconds }) {
      const query = {
        'response-content-type': contentType,
        'response-content-disposition': formatContentDisposition(fileName),
      };
      return signUrl({ method: 'GET', storageKey, query }, expiresInSeconds);
    },
    async deleteObject(storageKey) {
      await sendRequest({ method: 'DELETE', storageKey }, 404);
    },
  };
}
