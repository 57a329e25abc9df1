import { getRidePeriod } from './period';

export interface GearSelection {
  gearItemId: string;
  qty: number;
}

/** What a renter selects: the fields common to a draft, a quote and a booking. */
export interface Trip {
  vehicleId: string;
  pickupAt: Date | string;
  returnAt: Date | string;
  gear: readonly GearSelection[];
}

/** Sums repeated items, drops zero quantities and sorts by id. */
export function normalizeGear(gear: readonly GearSelection[]): GearSelection[] {
  const quantities = new Map<string, number>();
  for (const { gearItemId, qty } of gear) {
    quantities.set(gearItemId, (quantities.get(gearItemId) ?? 0) + qty);
  }
  return Array.from(quantities, ([gearItemId, qty]) => ({ gearItemId, qty }))
    .filter((line) => line.qty > 0)
    .sort((first, second) => (first.gearItemId < second.gearItemId ? -1 : 1));
}

function serializeTrip(trip: Trip): string {
  return JSON.stringify([trip.vehicleId, getRidePeriod(trip), normalizeGear(trip.gear)]);
}

export function isSameTrip(first: Trip, second: Trip): boolean {
  return serializeTrip(first) === serializeTrip(second);
}
