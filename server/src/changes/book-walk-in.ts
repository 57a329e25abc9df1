import {
  COUNTER_LEAD_MS,
  findDateError,
  getRidePeriod,
  isSameTrip,
  LIVE_STATUSES,
  type Trip,
} from '@zoji/core';
import type { Booking, Parsed, Quote, User } from '@zoji/core/contract';
import { type EntityManager, In, IsNull, Not } from 'typeorm';

import { assertPastDateOfBirth, findOrCreateUser } from '../auth/users';
import { assertNoDateError } from '../availability/date-validation';
import { assertExpectedPrice, assertOfAge } from '../bookings/booking-guards';
import { confirmBooking } from '../bookings/confirm-booking';
import { insertBooking } from '../bookings/insert-booking';
import { loadBooking } from '../bookings/load-bookings';
import { lockResources, type LockScope } from '../bookings/locking';
import { quoteAvailableTrip } from '../bookings/quote-trip';
import {
  readCatalogueRows,
  selectTripResources,
  type TripResources,
} from '../bookings/trip-resources';
import type { ServerContext } from '../context';
import { BookingEntity } from '../db/entities/booking';
import { BookingGearEntity } from '../db/entities/booking-gear';
import { PaymentEntity } from '../db/entities/payment';
import { ApiError } from '../http/api-error';

type WalkInRequest = Parsed<'POST /staff/bookings', 'body'>;

/** There is no viewer, because a counter booking replaces no hold: every hold counts. */
function quoteCounterTrip(
  manager: EntityManager,
  trip: Trip,
  resources: TripResources,
  now: number,
): Promise<Quote> {
  const range = getRidePeriod(trip);
  assertNoDateError(findDateError(range, now, COUNTER_LEAD_MS));
  return quoteAvailableTrip(manager, resources, { range, now });
}

export async function quoteWalkIn(
  { dataSource: { manager }, clock }: ServerContext,
  trip: Trip,
): Promise<Quote> {
  const resources = selectTripResources(await readCatalogueRows(manager, trip), trip);
  return quoteCounterTrip(manager, trip, resources, clock());
}

/** Returns the id of the account's live counter booking for exactly `trip`, or null. */
async function findRepeatedBooking(
  manager: EntityManager,
  userId: string,
  trip: Trip,
): Promise<string | null> {
  const booking = await manager.findOneBy(BookingEntity, {
    userId,
    vehicleId: trip.vehicleId,
    pickupAt: new Date(trip.pickupAt),
    status: In(LIVE_STATUSES),
    createdById: Not(IsNull()),
  });
  if (!booking) return null;
  const gear = await manager.findBy(BookingGearEntity, { bookingId: booking.id });
  return isSameTrip({ ...booking, gear }, trip) ? booking.id : null;
}

async function findOrCreateWalkIn(
  scope: LockScope,
  staff: User,
  request: WalkInRequest,
): Promise<string> {
  const { manager, now, renter: account } = scope;
  const { name, phone, dateOfBirth } = request;
  if (account?.phone !== phone) {
    throw new ApiError('unavailable', 'The account was deleted during the request. Retry.');
  }
  const repeatedBookingId = await findRepeatedBooking(manager, account.id, request);
  if (repeatedBookingId) return repeatedBookingId;

  const resources = selectTripResources(scope, request);
  const quote = await quoteCounterTrip(manager, request, resources, now);
  assertExpectedPrice(quote, request);

  const renter = { id: account.id, name, phone, dateOfBirth };
  const bookingId = await insertBooking(scope, {
    renter,
    vehicle: resources.vehicle,
    quote,
    staff,
  });
  const advance = await manager.save(PaymentEntity, {
    bookingId,
    kind: 'advance',
    status: 'paid',
    method: request.advanceMethod,
    amount: quote.advance,
    recordedById: staff.id,
    at: new Date(now),
  });
  await confirmBooking(scope, advance);
  return bookingId;
}

/**
 * Books and confirms at once. The name and date of birth go on the booking only, so the account's
 * profile and hold stay as they are. Idempotent: a repeated request returns the first booking.
 */
export async function bookWalkIn(
  context: ServerContext,
  staff: User,
  request: WalkInRequest,
): Promise<Booking> {
  const now = context.clock();
  assertPastDateOfBirth(request.dateOfBirth, now);
  assertOfAge(request.dateOfBirth, getRidePeriod(request).start);

  // The account is created in the same transaction, so that a refused booking stores no number.
  const bookingId = await context.dataSource.transaction(async (manager) => {
    const account = await findOrCreateUser(manager, request.phone, now);
    const scope = await lockResources(manager, context.clock, {
      userId: account.id,
      vehicleIds: [request.vehicleId],
      gearItemIds: request.gear.map((line) => line.gearItemId),
    });
    return findOrCreateWalkIn(scope, staff, request);
  });
  return loadBooking(context, staff, bookingId);
}
