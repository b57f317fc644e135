import type { ObjectStore } from '@/functions/src/adapters/ObjectStore';
import { getRangeHeaders } from '@/functions/src/adapters/s3/getRangeHeaders';

import { fetchOrThrow } from '../fetchOrThrow';
import { signUrl } from './signedUrls';
import { uploadedPartsSchema } from './uploadedPartsSchema';

const REQUEST_EXPIRY_SECONDS = 60;

/** The client of the disk store that the fakes server runs at `fakesUrl`. */
export function createFakeObjectStore(fakesUrl: string): ObjectStore {
  const uploadsUrl = `${fakesUrl}/object-store/uploads`;

  function getObjectUrl(storageKey: string): string {
    const encodedKey = storageKey.split('/').map(encodeURIComponent).join('/');
    return `${fakesUrl}/object-store/objects/${encodedKey}`;
  }

  function sendRequest(method: string, url: string, init?: RequestInit): Promise<Response> {
    return fetchOrThrow(signUrl(method, url, REQUEST_EXPIRY_SECONDS), { ...init, method });
  }

  async function findResource(method: string, url: string): Promise<Response | null> {
    const response = await fetch(signUrl(method, url, REQUEST_EXPIRY_SECONDS), { method });
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`${method} ${url} returned status ${response.status}.`);
    return response;
  }

  const store: ObjectStore = {
    async createMultipartUpload(storageKey) {
      const response = await sendRequest('POST', uploadsUrl);
      return { storageKey, multipartId: await response.text() };
    },
    signPartUrl({ multipartId }, { partNumber, bytes, expiresInSeconds }) {
      const url = `${uploadsUrl}/${multipartId}/${partNumber}`;
      return Promise.resolve(signUrl('PUT', url, expiresInSeconds, { bytes: String(bytes) }));
    },
    async listParts({ multipartId }) {
      const response = await findResource('GET', `${uploadsUrl}/${multipartId}`);
      return response ? uploadedPartsSchema.parse(await response.json()) : [];
    },
    async completeMultipartUpload({ storageKey, multipartId }, parts) {
      const body = JSON.stringify({ storageKey, parts });
      await sendRequest('POST', `${uploadsUrl}/${multipartId}`, { body });
    },
    async abortMultipartUpload({ multipartId }) {
      await sendRequest('DELETE', `${uploadsUrl}/${multipartId}`);
    },
    async putObject(storageKey, content) {
      const upload = await store.createMultipartUpload(storageKey);
      const part = {
        partNumber: 1,
        bytes: content.length,
        expiresInSeconds: REQUEST_EXPIRY_SECONDS,
      };
      const body = new Uint8Array(content);
      await fetchOrThrow(await store.signPartUrl(upload, part), { method: 'PUT', body });
      await store.completeMultipartUpload(upload, await store.listParts(upload));
    },
    async getObjectSize(storageKey) {
      const response = await findResource('HEAD', getObjectUrl(storageKey));
      return response && Number(response.headers.get('Content-Length'));
    },
    async readObject(storageKey, range) {
      const headers = getRangeHeaders(range);
      const response = await sendRequest('GET', getObjectUrl(storageKey), { headers });
      return new Uint8Array(await response.arrayBuffer());
    },
    signDownloadUrl(storageKey, { fileName, contentType, expiresInSeconds }) {
      const url = getObjectUrl(storageKey);
      return Promise.resolve(signUrl('GET', url, expiresInSeconds, { fileName, contentType }));
    },
    async deleteObject(storageKey) {
      await sendRequest('DELETE', getObjectUrl(storageKey));
    },
  };
  return store;
}
