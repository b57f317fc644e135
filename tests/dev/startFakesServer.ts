import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getRequestListener } from '@hono/node-server';

import { LOOPBACK_HOST } from '@/dev/addresses';
import { createFakesApp } from '@/dev/fakes/createFakesApp';

export interface FakesServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts a private fakes server on a free port, with empty state. */
export async function startFakesServer(): Promise<FakesServer> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'madang-fakes-'));
  const handleRequest = getRequestListener(createFakesApp(dataDirectory).fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
