import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK_HOST } from '@/dev/addresses';
import type { ObjectStore } from '@/functions/src/adapters/ObjectStore';
import { createS3ObjectStore } from '@/functions/src/adapters/s3/createS3ObjectStore';

const upload = { storageKey: 'file/mira/score', multipartId: 'id' };
let responses: { status?: number; body?: string }[];
let store: ObjectStore;

const server = createServer((_request, response) => {
  const { status = 200, body } = responses.shift()!;
  response.writeHead(status).end(body);
});

beforeAll(async () => {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  store = createS3ObjectStore({
    bucketUrl: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}/bucket`,
    region: 'ap-northeast-2',
    accessKeyId: 'access-key',
    secretAccessKey: 'secret-key',
  });
});

afterAll(() => {
  server.close();
});

test('an upload id that looks like a number stays as it is', async () => {
  const body =
    '<InitiateMultipartUploadResult><UploadId>001e5</UploadId></InitiateMultipartUploadResult>';
  responses = [{ body }];

  expect((await store.createMultipartUpload(upload.storageKey)).multipartId).toBe('001e5');
});

test('a part that the server lists twice is one part', async () => {
  const part = '<Part><PartNumber>1</PartNumber><ETag>"abc"</ETag><Size>5</Size></Part>';
  responses = [
    { body: `<ListPartsResult><Bucket>bucket</Bucket>${part}${part}</ListPartsResult>` },
  ];

  expect(await store.listParts(upload)).toEqual([{ partNumber: 1, bytes: 5, etag: '"abc"' }]);
});

test('an error in a response with status 200 rejects', async () => {
  responses = [{ body: '<Error><Code>InternalError</Code></Error>' }];

  await expect(store.completeMultipartUpload(upload, [])).rejects.toThrow('InternalError');
});

test('a denied request does not read as an absent object', async () => {
  responses = [{ status: 403 }];

  await expect(store.getObjectSize(upload.storageKey)).rejects.toThrow('403');
});

test('a temporary failure is retried', async () => {
  responses = [{ status: 503 }, { body: 'score' }];

  expect(await store.readObject(upload.storageKey)).toHaveLength(5);
});

test("a part URL's signature covers the content length", async () => {
  const url = await store.signPartUrl(upload, { partNumber: 1, bytes: 5, expiresInSeconds: 60 });

  expect(new URL(url).searchParams.get('X-Amz-SignedHeaders')).toBe('content-length;host');
});
