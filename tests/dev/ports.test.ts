import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

import { LOOPBACK_HOST, ports } from '@/dev/addresses';
import { assertPortsFree } from '@/dev/launcher/network';
import devConfig from '@/firebase.dev.json';

let server: Server;
let port: number;

beforeEach(async () => {
  server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  port = (server.address() as AddressInfo).port;
});

afterEach(() => void server.close());

test('a busy port is reported with its number and its service', async () => {
  await expect(assertPortsFree({ Metro: port }, LOOPBACK_HOST)).rejects.toThrow(
    `Port ${port} (Metro) is in use`,
  );
});

test('a free port passes the check', async () => {
  await once(server.close(), 'close');

  await expect(assertPortsFree({ Metro: port }, LOOPBACK_HOST)).resolves.toBeUndefined();
});

test.each(['auth', 'firestore', 'functions'] as const)(
  'the %s emulator listens on the port that clients use',
  (name) => {
    expect(devConfig.emulators[name].port).toBe(ports[name]);
  },
);
