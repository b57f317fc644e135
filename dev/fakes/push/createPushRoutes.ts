import { appendFileSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Hono } from 'hono';
import * as z from 'zod';

import { pushMessageSchema } from '@/domain/notification';

const sentMessageSchema = z.object({ token: z.string(), message: pushMessageSchema });

/** Keeps every sent message in one JSON Lines file, from which the app's fake polls its own. */
export function createPushRoutes({ dataDirectory }: { dataDirectory: string }) {
  const logPath = path.join(dataDirectory, 'messages.jsonl');
  mkdirSync(dataDirectory, { recursive: true });
  const sentMessages = readFileSync(logPath, { encoding: 'utf8', flag: 'a+' })
    .split('\n')
    .filter((line) => line !== '')
    .map((line) => sentMessageSchema.parse(JSON.parse(line)));

  return new Hono()
    .post('/devices/:token/messages', async (context) => {
      const token = context.req.param('token');
      const { data: message, error } = pushMessageSchema.safeParse(await context.req.json());
      if (error) return context.text(z.prettifyError(error), 400);

      sentMessages.push({ token, message });
      appendFileSync(logPath, `${JSON.stringify({ token, message })}\n`);
      console.log(`Push message to ${token}: ${message.title} | ${message.body}`);
      return context.body(null, 204);
    })
    .get('/devices/:token/messages', (context) => {
      const deviceMessages = sentMessages.filter(
        ({ token }) => token === context.req.param('token'),
      );
      return context.json(deviceMessages.map(({ message }) => message));
    });
}
