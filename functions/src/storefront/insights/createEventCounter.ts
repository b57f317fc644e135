import { isbot } from 'isbot';
import { LRUCache } from 'lru-cache';

import type { ServerContext } from '../../context';
import { createEventRecorder } from '../../insights/createEventRecorder';
import { getClientAddress } from '../getClientAddress';
import type { RequestContext } from '../StorefrontEnv';

/** High enough for the visitors who share one address of a mobile carrier. */
export const MAX_EVENTS_PER_MINUTE = 120;
const MAX_CLIENT_COUNT = 20_000;

export type EventCounter = ReturnType<typeof createEventCounter>;

/** The counting state of one instance. An IP address stays in its memory for one minute. */
export function createEventCounter(context: ServerContext) {
  const clients = new LRUCache<string, { eventCount: number }>({
    max: MAX_CLIENT_COUNT,
    ttl: 60_000,
    ttlResolution: 0,
    ttlAutopurge: true,
    perf: { now: () => context.clock.getCurrentTime().getTime() },
  });

  /** Returns whether the request comes from a person's browser, within its address's rate limit. */
  function admitRequest(c: RequestContext): boolean {
    const userAgent = c.req.header('User-Agent');
    if (!userAgent || isbot(userAgent)) return false;

    const address = getClientAddress(c);
    const client = clients.get(address) ?? { eventCount: 0 };
    clients.set(address, client, { noUpdateTTL: client.eventCount > 0 });
    client.eventCount += 1;
    return client.eventCount <= MAX_EVENTS_PER_MINUTE;
  }

  return { admitRequest, ...createEventRecorder(context) };
}
