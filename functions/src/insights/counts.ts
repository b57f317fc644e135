import type { TrafficTotals } from '@/domain/insights';

import type { Counts, Traffic } from './collections';

export function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0);
}

/** Returns a `Map`, because a block or a product can have an id such as `constructor`. */
export function mergeCounts(addends: (Counts | undefined)[]): Map<string, number> {
  const sums = new Map<string, number>();
  for (const [key, count] of addends.flatMap((counts) => Object.entries(counts ?? {}))) {
    sums.set(key, (sums.get(key) ?? 0) + count);
  }
  return sums;
}

export function mergeTraffic(addends: Partial<Traffic>[]): Traffic {
  const mergeField = (field: keyof Traffic) =>
    Object.fromEntries(mergeCounts(addends.map((traffic) => traffic[field])));
  return {
    visitsBySource: mergeField('visitsBySource'),
    tapsByBlock: mergeField('tapsByBlock'),
    tapsBySocialLink: mergeField('tapsBySocialLink'),
    viewsByProduct: mergeField('viewsByProduct'),
  };
}

export function getTrafficTotals(traffic: Traffic): TrafficTotals {
  const { visitsBySource, tapsByBlock, tapsBySocialLink } = traffic;
  return {
    visitCount: sumNumbers(Object.values(visitsBySource)),
    tapCount: sumNumbers([tapsByBlock, tapsBySocialLink].flatMap((taps) => Object.values(taps))),
  };
}
