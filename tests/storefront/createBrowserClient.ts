import type { ServerContext } from '@/functions/src/context';
import { createStorefrontApp } from '@/functions/src/storefront/createStorefrontApp';
import type { TestUser } from '@/tests/support/server/userFactories';

type FormFields = Record<string, string> | [name: string, value: string][];

/** A client that keeps its cookies, and removes the path prefix as a proxy does. */
export function createBrowserClient(context: ServerContext) {
  const { baseUrl } = context.storefront;
  const app = createStorefrontApp(context);
  const cookies = new Map<string, string>();

  async function sendRequest(url: string, headers: Record<string, string>, init: RequestInit = {}) {
    const cookie = [...cookies.values()].join('; ');
    const path = url.replace(baseUrl, '');
    const response = await app.request(path, { ...init, headers: { cookie, ...headers } });
    for (const header of response.headers.getSetCookie()) {
      cookies.set(header.replace(/=.*/, ''), header.replace(/;.*/, ''));
    }
    const bytes = Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      headers: response.headers,
      location: response.headers.get('location') ?? '',
      bytes,
      html: bytes.toString(),
    };
  }

  function post(url: string, form: FormFields = {}, headers = {}) {
    const init = { method: 'POST', body: new URLSearchParams(form) };
    return sendRequest(url, { origin: new URL(baseUrl).origin, ...headers }, init);
  }

  return {
    get: (url: string, headers: Record<string, string> = {}) => sendRequest(url, headers),
    post,
    signIn: ({ email, password }: TestUser) => post('/-/sign-in', { email, password }),
  };
}
