import { Agent } from 'node:http';
import { connect, type NetConnectOpts, Socket } from 'node:net';

import NodeXmlHttpRequest from 'xhr2';

import { LOOPBACK_HOST } from '@/dev/addresses';

/** Returns the network globals of a phone whose connection a test can cut. */
export function createTestNetwork() {
  let isConnected = true;

  const agent = new Agent();
  agent.createConnection = (options) => {
    if (isConnected) return connect(options as NetConnectOpts);
    const socket = new Socket();
    setImmediate(() => socket.destroy(new Error('The test network is disconnected.')));
    return socket;
  };

  class XMLHttpRequest extends NodeXmlHttpRequest {
    nodejsHttpAgent = agent;

    // Firestore sends '' as the body of a GET, for which xhr2 prints a warning.
    override send(body?: string | null): void {
      super.send(body || null);
    }
  }

  // After a failure, Firestore probes a Google host to classify it. No test may leave the machine.
  const fetchIfConnected: typeof fetch = async (input, init) => {
    const { hostname } = new URL(input instanceof Request ? input.url : input);
    if (!isConnected || hostname !== LOOPBACK_HOST) throw new TypeError('Network request failed');
    const request = new Request(input, init);
    request.headers.set('Connection', 'close');
    return fetch(request);
  };

  return {
    globals: {
      fetch: fetchIfConnected,
      Headers,
      Request,
      Response,
      AbortController,
      XMLHttpRequest,
    },
    setConnected(isNowConnected: boolean) {
      isConnected = isNowConnected;
      if (!isConnected) agent.destroy();
    },
  };
}
