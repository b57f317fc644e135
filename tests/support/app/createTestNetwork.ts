import { Agent } from 'node:http';
import { connect, type NetConnectOpts, Socket } from 'node:net';

import NodeXmlHttpRequest from 'xhr2';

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
  }

  const fetchIfConnected: typeof fetch = (input, init) =>
    isConnected ? fetch(input, init) : Promise.reject(new TypeError('Network request failed'));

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
