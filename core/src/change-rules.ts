import { isNoShow } from './counter';
import { isLicenceSufficient } from './eligibility';
import type { BookingStatus, ChangeCause, LicenceCategory, Role } from './enums';
import { getRidePeriod } from './period';
import { getRefundTier, type RefundInput } from './refund';
import { type DateError, findPickupError, findReturnError, MIN_LEAD_MS } from './ride-dates';
import { COUNTER_LEAD_MS } from './time-slots';
import { isSameTrip, type Trip } from './trip';

export const TRIP_FIELDS = ['vehicleId', 'pickupAt', 'returnAt', 'gear'] as const;
export type TripField = (typeof TRIP_FIELDS)[number];

export const CHANGEABLE_STATUSES: readonly BookingStatus[] = ['confirmed', 'picked_up'];

/** The values of `reason` when a change is refused by a rule of its own. */
export const CHANGE_ERRORS = [
  'change_window_closed',
  'ride_under_way',
  'return_passed',
  'licence_insufficient',
  'papers_lapse',
  'hub_price_increase',
  'agreement_required',
] as const;
export type ChangeError = (typeof CHANGE_ERRORS)[number];

export interface ChangeableBooking extends Trip, RefundInput {
  status: BookingStatus;
}

export function applyTripChanges(trip: Trip, changes: Partial<Trip>): Trip {
  return {
    vehicleId: changes.vehicleId ?? trip.vehicleId,
    pickupAt: changes.pickupAt ?? trip.pickupAt,
    returnAt: changes.returnAt ?? trip.returnAt,
    gear: changes.gear ?? trip.gear,
  };
}

export function listChangedFields(before: Trip, after: Trip): TripField[] {
  return TRIP_FIELDS.filter((field) => !isSameTrip(before, { ...before, [field]: after[field] }));
}

/** Lists what `role` may change at `now`. An empty list means that the booking is final. */
export function listChangeableFields(
  booking: ChangeableBooking,
  role: Role,
  now: number,
): readonly TripField[] {
  if (booking.status === 'picked_up') {
    return role === 'staff' ? ['vehicleId', 'returnAt', 'gear'] : ['returnAt'];
  }
  if (booking.status !== 'confirmed') return [];
  if (role === 'staff' || getRefundTier(booking, now).rule === 'full') return TRIP_FIELDS;
  return isNoShow(booking, now) ? [] : ['gear'];
}

export function getLeadMs(role: Role): number {
  return role === 'staff' ? COUNTER_LEAD_MS : MIN_LEAD_MS;
}

/** Checks that `role` may turn `booking` into `trip` at `now`. */
export function findPermissionError(
  booking: ChangeableBooking,
  trip: Trip,
  role: Role,
  now: number,
): ChangeError | null {
  const changeable = listChangeableFields(booking, role, now);
  const isPermitted = listChangedFields(booking, trip).every((field) => changeable.includes(field));
  if (booking.status !== 'picked_up') return isPermitted ? null : 'change_window_closed';

  const isShortened = getRidePeriod(trip).end < getRidePeriod(booking).end;
  return !isPermitted || (isShortened && role === 'renter') ? 'ride_under_way' : null;
}

/** Checks the dates of a changed booking. An unchanged pickup is exempt from the lead time. */
export function findChangedDateError(
  booking: Trip,
  trip: Trip,
  role: Role,
  now: number,
): DateError | null {
  const ride = getRidePeriod(trip);
  const isPickupMoved = ride.start !== getRidePeriod(booking).start;
  const pickupError = isPickupMoved ? findPickupError(ride.start, now, getLeadMs(role)) : null;
  return findReturnError(ride) ?? pickupError;
}

/**
 * A hub-caused move may not need a licence that the booking did not, and a swap after pickup may
 * not need one that staff did not see.
 */
export function isMoveLicensed(
  booking: {
    licenceCategory: LicenceCategory;
    counterRecord: { licenceCategory: LicenceCategory } | null;
  },
  required: LicenceCategory,
  cause: ChangeCause,
): boolean {
  if (cause === 'hub' && !isLicenceSufficient(booking.licenceCategory, required)) return false;
  const { counterRecord } = booking;
  return counterRecord === null || isLicenceSufficient(counterRecord.licenceCategory, required);
}
