import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';

export interface S3Config {
  /** The bucket's address in either style: `https://host/bucket` or `https://bucket.host`. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

interface S3Request {
  method: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'DELETE';
  storageKey: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

const RETRY_COUNT = 3;

// An upload id or an ETag can look like a number, so every value stays a string.
const xmlParser = new XMLParser({
  parseTagValue: false,
  // An ETag stays escaped, as CompleteMultipartUpload's XML needs it.
  processEntities: false,
  isArray: (tagName) => tagName === 'Part',
});

export function createS3Client({ bucketUrl, ...credentials }: S3Config) {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });

  function getUrl({ storageKey, query }: S3Request): string {
    const url = new URL(`${bucketUrl}/${storageKey}`);
    url.search = new URLSearchParams(query).toString();
    return url.href;
  }

  /** Rejects for every error status except `allowedStatus`. */
  async function sendRequest(request: S3Request, allowedStatus?: number): Promise<Response> {
    const { method, storageKey, headers, body } = request;
    const response = await client.fetch(getUrl(request), { method, headers, body });
    if (response.ok || response.status === allowedStatus) return response;
    const responseBody = await response.text();
    throw new Error(`S3 ${method} ${storageKey} returned ${response.status}: ${responseBody}`);
  }

  /** Returns `null` for a response with `allowedStatus`. */
  async function fetchXml(request: S3Request, allowedStatus?: number): Promise<unknown> {
    const response = await sendRequest(request, allowedStatus);
    const xml = await response.text();
    if (!response.ok) return null;
    // CompleteMultipartUpload can report a failure in the body of a response with status 200.
    if (xml.includes('<Error>')) {
      throw new Error(`S3 ${request.method} ${request.storageKey} failed: ${xml}`);
    }
    return xmlParser.parse(xml) as unknown;
  }

  async function signUrl(request: S3Request, expiresInSeconds: number): Promise<string> {
    const query = { ...request.query, 'X-Amz-Expires': String(expiresInSeconds) };
    const { url } = await client.sign(getUrl({ ...request, query }), {
      method: request.method,
      headers: request.headers,
      // Without `allHeaders`, the signature omits Content-Length.
      aws: { signQuery: true, allHeaders: true },
    });
    // URLSearchParams encodes a space as `+`, and the signature covers it as `%20`.
    return url.replaceAll('+', '%20');
  }

  return { sendRequest, fetchXml, signUrl };
}
