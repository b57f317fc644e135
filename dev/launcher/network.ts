import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { LOOPBACK_HOST } from '../addresses';
import { LauncherError } from './LauncherError';

export interface Network {
  /** The address that the servers listen on. */
  bindAddress: string;
  /** The address that clients connect to. */
  host: string;
}

export const loopbackNetwork: Network = { bindAddress: LOOPBACK_HOST, host: LOOPBACK_HOST };

export function getLanNetwork(): Network {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  const host = process.env.DEV_HOST ?? lanInterface?.address;
  if (host === undefined) {
    throw new LauncherError(
      '--lan needs a network connection, but no interface has an IPv4 address.',
    );
  }
  return { bindAddress: '0.0.0.0', host };
}

function isPortFree(port: number, bindAddress: string): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, bindAddress, () => server.close(() => resolve(true)));
  });
}

/** `portsByName` maps each service's name to the port that it needs. */
export async function assertPortsFree(
  portsByName: Record<string, number>,
  bindAddress: string,
): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortFree(port, bindAddress)) continue;
    throw new LauncherError(
      `Port ${port} (${name}) is in use: stop the program that listens on it, such as a running "npm run dev".`,
    );
  }
}
