/**
 * Positive bars rise from the baseline and negative ones hang from it, on one scale. `baseline` is
 * its distance from the bottom, and `unitHeight` the height of the value 1.
 */
export function calculateScale(values: number[], chartHeight: number) {
  const lowest = Math.min(0, ...values);
  const unitHeight = chartHeight / (Math.max(0, ...values) - lowest || 1);
  return { baseline: Math.abs(lowest) * unitHeight, unitHeight };
}

/** A finger that has left the chart stays on the first or the last bar. */
export function findBarIndex(x: number, chartWidth: number, barCount: number): number {
  return Math.max(0, Math.min(barCount - 1, Math.floor((x / chartWidth) * barCount)));
}
