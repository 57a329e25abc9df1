import { getDatesPeriod } from './hub-time';
import { getUsagePeriod, type Occupancy, SERVICE_BUFFER_MS } from './occupancy';
import { hasOverlap, type Period } from './period';

/** Time that no new ride of one vehicle may overlap. */
export interface UnavailablePeriod extends Period {
  kind: 'booking' | 'block';
}

/** Adds a buffer at both ends: one follows this ride, the other follows any earlier ride. */
export function addServiceBuffers(ride: Period): Period {
  return { start: ride.start - SERVICE_BUFFER_MS, end: ride.end + SERVICE_BUFFER_MS };
}

export function getBookedPeriod(occupancy: Occupancy, now: number): UnavailablePeriod | null {
  const usage = getUsagePeriod(occupancy, now);
  return usage && { kind: 'booking', ...addServiceBuffers(usage) };
}

/** A block gets no buffers, because it may overlap the buffer of a ride. */
export function getBlockedPeriod(block: { from: string; to: string }): UnavailablePeriod {
  return { kind: 'block', ...getDatesPeriod(block.from, block.to) };
}

export function isRideAvailable(ride: Period, unavailable: readonly Period[]): boolean {
  return !unavailable.some((period) => hasOverlap(ride, period));
}
