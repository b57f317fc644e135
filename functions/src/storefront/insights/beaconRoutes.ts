import { Hono } from 'hono';

import { BEACON_PATH } from './beaconScript';
import { beaconSchema, getBeaconTraffic } from './getBeaconTraffic';
import { protectForm } from '../middleware';
import type { StorefrontEnv } from '../StorefrontEnv';

/** A well-formed beacon gets 204 whether or not it counts. */
export const beaconRoutes = new Hono<StorefrontEnv>().post(BEACON_PATH, protectForm, async (c) => {
  const { catalog, eventCounter } = c.var;
  const beacon = beaconSchema.safeParse(await c.req.json().catch(() => null)).data;
  if (!beacon) return c.text('The body is not a beacon in JSON.', 400);
  if (!eventCounter.admitRequest(c)) return c.body(null, 204);

  const page = await catalog.findPage(beacon.handle);
  const traffic = page && (await getBeaconTraffic(c, page, beacon));
  if (traffic) await eventCounter.recordTraffic(page.ownerId, traffic);
  return c.body(null, 204);
});
