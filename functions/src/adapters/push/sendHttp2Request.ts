import { connect, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';

const HTTP2_RESPONSE_TIMEOUT_MS = 15_000;

/** Opens a connection for each request: an idle instance gets no CPU to keep one alive. */
export async function sendHttp2Request(
  origin: string,
  headers: OutgoingHttpHeaders,
  body: string,
): Promise<{ status: number; body: string }> {
  const session = connect(origin);
  try {
    return await new Promise((resolve, reject) => {
      session.on('error', reject);
      const request = session.request(headers, {
        signal: AbortSignal.timeout(HTTP2_RESPONSE_TIMEOUT_MS),
      });
      let status = 0;
      request.on('response', (responseHeaders) => {
        status = responseHeaders[':status'] ?? 0;
      });
      text(request).then((responseBody) => resolve({ status, body: responseBody }), reject);
      request.end(body);
    });
  } finally {
    session.destroy();
  }
}
