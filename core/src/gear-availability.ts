import { hasOverlap, type Period } from './period';

export interface GearUsage extends Period {
  qty: number;
}

/** Returns the highest quantity in use at any single instant of `range`. */
function calculatePeakUsage(usages: readonly GearUsage[], range: Period): number {
  const events = usages
    .filter((usage) => hasOverlap(usage, range))
    .flatMap((usage) => [
      { at: usage.start, delta: usage.qty },
      { at: usage.end, delta: -usage.qty },
    ])
    // Periods are half-open, so a return sorts before a pickup at the same instant.
    .sort((first, second) => first.at - second.at || first.delta - second.delta);

  let inUse = 0;
  let peak = 0;
  for (const event of events) {
    inUse += event.delta;
    peak = Math.max(peak, inUse);
  }
  return peak;
}

export function calculateFreeStock(
  stock: number,
  usages: readonly GearUsage[],
  range: Period,
): number {
  return Math.max(0, stock - calculatePeakUsage(usages, range));
}

/** Lists the usages that include an instant of `range` at which more than `stock` is in use. */
export function findOverbookedUsages<Usage extends GearUsage>(
  stock: number,
  usages: readonly Usage[],
  range: Period,
): Usage[] {
  const usagesInRange = usages.filter((usage) => hasOverlap(usage, range));
  return usagesInRange.filter((usage) => calculatePeakUsage(usagesInRange, usage) > stock);
}
