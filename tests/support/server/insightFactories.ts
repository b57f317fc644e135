import { getSeoulIsoDate } from '@/domain/dates';
import type { ServerContext } from '@/functions/src/context';
import type { Traffic } from '@/functions/src/insights/collections';
import { incrementTraffic, readTraffic } from '@/functions/src/insights/traffic';

/** Adds counts without beacons. `isoDate` defaults to today in Seoul. */
export function addTraffic(
  { firestore, clock }: ServerContext,
  ownerId: string,
  {
    isoDate = getSeoulIsoDate(clock.getCurrentTime()),
    ...traffic
  }: Partial<Traffic> & { isoDate?: string },
): Promise<void> {
  return incrementTraffic(firestore, { ownerId, isoDate }, [traffic]);
}

export function getTodaysTraffic({ firestore, clock }: ServerContext, ownerId: string) {
  return readTraffic(firestore, { ownerId, isoDate: getSeoulIsoDate(clock.getCurrentTime()) });
}
