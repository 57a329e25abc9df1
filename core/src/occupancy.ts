import type { BookingStatus } from './enums';
import { DAY_MS } from './hub-time';
import type { Period } from './period';

export const SERVICE_BUFFER_MS = DAY_MS;
export const LIVE_STATUSES: readonly BookingStatus[] = ['held', 'confirmed', 'picked_up'];

/** The fields of a booking that determine what it occupies, as epoch milliseconds. */
export interface Occupancy {
  status: BookingStatus;
  holdExpiresAt: number;
  /** The booked pickup, or the actual handover of this vehicle if that differs. */
  occupiedFrom: number;
  returnAt: number;
  returnedAt: number | null;
}

/** A hold expires at `holdExpiresAt` whether or not its stored status has been updated. */
export function getEffectiveStatus(
  booking: { status: BookingStatus; holdExpiresAt: Date | string | number },
  now: number,
): BookingStatus {
  const hasExpired = booking.status === 'held' && new Date(booking.holdExpiresAt).getTime() <= now;
  return hasExpired ? 'expired' : booking.status;
}

export function isLiveStatus(status: BookingStatus): boolean {
  return LIVE_STATUSES.includes(status);
}

export function isOverdue(
  booking: { status: BookingStatus; returnAt: Date | string | number },
  now: number,
): boolean {
  return booking.status === 'picked_up' && now > new Date(booking.returnAt).getTime();
}

/** The time that the vehicle is with the renter, or null if the booking occupies nothing. */
export function getUsagePeriod(occupancy: Occupancy, now: number): Period | null {
  const status = getEffectiveStatus(occupancy, now);
  if (status === 'cancelled' || status === 'expired') return null;
  const end = isOverdue(occupancy, now) ? now : (occupancy.returnedAt ?? occupancy.returnAt);
  return { start: occupancy.occupiedFrom, end };
}

/** Gear needs no service buffer, but overdue gear counts as out for one buffer from `now`. */
export function getGearPeriod(occupancy: Occupancy, now: number): Period | null {
  if (!isLiveStatus(getEffectiveStatus(occupancy, now))) return null;
  const end = isOverdue(occupancy, now) ? now + SERVICE_BUFFER_MS : occupancy.returnAt;
  return { start: occupancy.occupiedFrom, end };
}
