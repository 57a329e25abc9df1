import { DAY_MS, HOUR_MS, MINUTE_MS } from './hub-time';
import { HUB_HOURS, isWithinHours } from './opening-hours';
import type { Period } from './period';

export const MAX_RENTAL_DAYS = 30;
export const MAX_DAYS_AHEAD = 365;
export const MIN_LEAD_MS = 2 * HOUR_MS;
export const HOLD_DURATION_MS = 15 * MINUTE_MS;
export const DEFAULT_HANDOVER_TIME = '10:00';

export const DATE_ERRORS = [
  'empty_range',
  'too_long',
  'outside_hours',
  'too_soon',
  'too_far',
] as const;
export type DateError = (typeof DATE_ERRORS)[number];

export function countRentalDays(ride: Period): number {
  return Math.ceil((ride.end - ride.start) / DAY_MS);
}

export function findDurationError(ride: Period): DateError | null {
  if (ride.end <= ride.start) return 'empty_range';
  if (countRentalDays(ride) > MAX_RENTAL_DAYS) return 'too_long';
  return null;
}

export function findPickupError(
  pickupAt: number,
  now: number,
  leadMs = MIN_LEAD_MS,
): DateError | null {
  if (pickupAt < now + leadMs) return 'too_soon';
  if (pickupAt > now + MAX_DAYS_AHEAD * DAY_MS) return 'too_far';
  if (!isWithinHours(pickupAt, HUB_HOURS)) return 'outside_hours';
  return null;
}

export function findReturnError(ride: Period): DateError | null {
  return findDurationError(ride) ?? (isWithinHours(ride.end, HUB_HOURS) ? null : 'outside_hours');
}

/** Checks the dates of a new ride. Counter bookings pass a shorter `leadMs`. */
export function findDateError(ride: Period, now: number, leadMs = MIN_LEAD_MS): DateError | null {
  return findReturnError(ride) ?? findPickupError(ride.start, now, leadMs);
}
