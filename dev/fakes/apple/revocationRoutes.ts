import { Hono } from 'hono';
import * as z from 'zod';

const revocationSchema = z.object({
  providerId: z.literal('apple.com'),
  tokenType: z.literal('CODE'),
  token: z.string().min(1),
  idToken: z.string().min(1),
  redirectUri: z.url().optional(),
});

/** By authorization code: the redirect URI or the bundle id that identified the client. */
const clientsByCode = new Map<string, string>();

/** Stands in for Firebase's `accounts:revokeToken`, which the Auth emulator does not implement. */
export const revocationRoutes = new Hono()
  .post('/', async (c) => {
    const request = revocationSchema.safeParse(await c.req.json()).data;
    const client = request?.redirectUri ?? c.req.header('X-Ios-Bundle-Identifier');
    if (!request || !client) return c.json({ error: { message: 'INVALID_ARGUMENT' } }, 400);
    clientsByCode.set(request.token, client);
    return c.json({});
  })
  .get('/:code', (c) => c.json({ client: clientsByCode.get(c.req.param('code')) ?? null }));
