import { randomUUID } from 'node:crypto';

import { getFakesUrl, LOOPBACK_HOST } from '@/dev/addresses';
import { createFakeObjectStore } from '@/dev/fakes/objectStore/createFakeObjectStore';
import type { MultipartUpload, ObjectRange } from '@/functions/src/adapters/ObjectStore';
import { createS3ObjectStore } from '@/functions/src/adapters/s3/createS3ObjectStore';

// The contract runs against the disk fake, or against the bucket that CONTRACT_S3_CONFIG describes.
const s3Config = process.env.CONTRACT_S3_CONFIG;
const store = s3Config
  ? createS3ObjectStore(JSON.parse(s3Config))
  : createFakeObjectStore(getFakesUrl(LOOPBACK_HOST));

const downloadOptions = {
  fileName: 'score.pdf',
  contentType: 'application/pdf',
  expiresInSeconds: 60,
};
let upload: MultipartUpload;

beforeEach(async () => {
  upload = await store.createMultipartUpload(`file/contract/${randomUUID()}`);
});

function signPartUrl(partNumber: number, bytes: number) {
  return store.signPartUrl(upload, { partNumber, bytes, expiresInSeconds: 60 });
}

async function putPart(partNumber: number, body: string) {
  await fetch(await signPartUrl(partNumber, body.length), { method: 'PUT', body });
}

async function storeObject(body: string) {
  await putPart(1, body);
  await store.completeMultipartUpload(upload, await store.listParts(upload));
}

async function readText(range?: ObjectRange) {
  return Buffer.from(await store.readObject(upload.storageKey, range)).toString();
}

describe('multipart upload', () => {
  test('a new upload has no parts', async () => {
    expect(await store.listParts(upload)).toEqual([]);
  });

  test('each part is listed once, in ascending order', async () => {
    await putPart(2, 'bb');
    await putPart(1, 'a');
    await putPart(1, 'a');

    expect(await store.listParts(upload)).toMatchObject([
      { partNumber: 1, bytes: 1 },
      { partNumber: 2, bytes: 2 },
    ]);
  });

  test('a part of a different size than was signed is refused', async () => {
    const response = await fetch(await signPartUrl(1, 3), { method: 'PUT', body: 'abcd' });

    expect(response.status).toBe(403);
  });

  test('completion joins the parts', async () => {
    const firstPart = 'a'.repeat(5 * 1024 ** 2);
    await putPart(2, 'end');

    await storeObject(firstPart);

    expect((await readText()).slice(firstPart.length - 1)).toBe('aend');
  });

  test('a range can span two parts', async () => {
    const firstPart = 'a'.repeat(5 * 1024 ** 2);
    await putPart(2, 'end');

    await storeObject(firstPart);

    expect(await readText({ offset: firstPart.length - 1, bytes: 3 })).toBe('aen');
  });

  test('an aborted upload has no parts', async () => {
    await putPart(1, 'a');

    await store.abortMultipartUpload(upload);

    expect(await store.listParts(upload)).toEqual([]);
  });

  test('a part sent after completion does not change the object', async () => {
    await storeObject('first');

    await putPart(1, 'other');

    expect(await readText()).toBe('first');
  });

  test('an aborted upload accepts no part', async () => {
    await store.abortMultipartUpload(upload);

    expect((await fetch(await signPartUrl(1, 1), { method: 'PUT', body: 'a' })).ok).toBe(false);
  });

  test('aborting a completed upload keeps the object', async () => {
    await storeObject('score');

    await store.abortMultipartUpload(upload);

    expect(await readText()).toBe('score');
  });
});

describe('object', () => {
  test('has no size before completion', async () => {
    await putPart(1, 'score');

    expect(await store.getObjectSize(upload.storageKey)).toBeNull();
  });

  test('has the size of its content', async () => {
    await storeObject('score'.repeat(1_000));

    expect(await store.getObjectSize(upload.storageKey)).toBe(5_000);
  });

  test.each([
    [{ offset: 0, bytes: 2 }, 'sc'],
    [{ offset: 0, bytes: 100 }, 'score'],
    [{ offset: 3, bytes: 100 }, 're'],
  ])('read with the range %j is %j', async (range, expectedText) => {
    await storeObject('score');

    expect(await readText(range)).toBe(expectedText);
  });

  test('can be written in one request', async () => {
    await store.putObject(upload.storageKey, Buffer.from('score'));

    expect(await readText()).toBe('score');
  });

  test('is replaced by a later write', async () => {
    await storeObject('first score');

    await store.putObject(upload.storageKey, Buffer.from('second'));

    expect(await readText()).toBe('second');
  });

  test('can be deleted twice', async () => {
    await storeObject('score');

    await store.deleteObject(upload.storageKey);
    await store.deleteObject(upload.storageKey);

    expect(await store.getObjectSize(upload.storageKey)).toBeNull();
  });
});

describe('download URL', () => {
  beforeEach(() => storeObject('score'));

  test('serves an attachment with its name and type', async () => {
    const options = { ...downloadOptions, fileName: '악보 (C+).pdf' };

    const { headers } = await fetch(await store.signDownloadUrl(upload.storageKey, options));

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': "attachment; filename*=UTF-8''%EC%95%85%EB%B3%B4%20%28C%2B%29.pdf",
    });
  });

  test('serves a range', async () => {
    const url = await store.signDownloadUrl(upload.storageKey, downloadOptions);

    expect(await (await fetch(url, { headers: { Range: 'bytes=1-3' } })).text()).toBe('cor');
  });

  test('does not allow a write', async () => {
    const url = await store.signDownloadUrl(upload.storageKey, downloadOptions);

    expect((await fetch(url, { method: 'DELETE' })).status).toBe(403);
  });

  test('is refused after it expires', async () => {
    jest.useFakeTimers({ now: Date.now() - 120_000 });
    const url = await store.signDownloadUrl(upload.storageKey, downloadOptions);
    jest.useRealTimers();

    expect((await fetch(url)).status).toBe(403);
  });
});
