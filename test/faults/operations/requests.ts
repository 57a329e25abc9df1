import { randomInt } from 'node:crypto';

import { toIsoString } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';

import { drawBoolean, drawItem } from '../random';
import type { RunState } from '../run-state';
import { getSlotStart } from '../schedule';

const DUPLICATE_PROBABILITY = 0.25;

/** `skipped` means that there was nothing to act on, and that no request was sent. */
export type Outcome = 'accepted' | 'refused' | 'skipped';

export function toOutcome(isAccepted: boolean): Outcome {
  return isAccepted ? 'accepted' : 'refused';
}

export function drawGear(run: RunState) {
  return run.gearItemIds
    .filter(() => drawBoolean(0.35))
    .map((gearItemId) => ({ gearItemId, qty: 1 }));
}

/** A ride of up to a day that starts within four days, so that every refund tier occurs. */
export function drawTrip(run: RunState) {
  const pickupOffset = randomInt(1, 13);
  return {
    vehicleId: drawItem(run.vehicleIds),
    pickupAt: toIsoString(getSlotStart(run.operationIndex, pickupOffset)),
    returnAt: toIsoString(getSlotStart(run.operationIndex, pickupOffset + randomInt(1, 4))),
    gear: drawGear(run),
  };
}

export function drawBooking(run: RunState, isEligible: (booking: Booking) => boolean) {
  return drawItem([...run.bookings.values()].filter(isEligible));
}

/** Returns undefined for a walk-in, whose renter has never signed in. */
export function getRenterToken(run: RunState, booking: Booking) {
  return run.renterTokens.get(booking.renter!.phone);
}

function recordBooking(run: RunState, booking: Booking) {
  run.bookings.set(booking.id, booking);
  run.acknowledgedBookings.push(booking);
}

export async function refreshBooking(run: RunState, bookingId: string): Promise<Booking> {
  const { ok, status, body } = await run.cluster.request(
    `GET /bookings/${bookingId}`,
    run.staffToken,
  );
  if (!ok) throw new Error(`The acknowledged booking ${bookingId} answered ${status}.`);
  recordBooking(run, body);
  return body;
}

/** Sends a request, at times to both instances at once. Returns the booking of each 2xx reply. */
export async function sendBookingRequest(
  run: RunState,
  route: string,
  token: string,
  body: object,
) {
  const isDuplicated = drawBoolean(DUPLICATE_PROBABILITY);
  if (isDuplicated) run.faultCounters.increment('request sent twice at once');
  const replies = await Promise.all(
    Array.from({ length: isDuplicated ? 2 : 1 }, () => run.cluster.request(route, token, body)),
  );
  const bookings = replies.filter(({ ok }) => ok).map((reply): Booking => reply.body);
  for (const booking of bookings) recordBooking(run, booking);
  return bookings;
}

/** Sends a request that the server may accept only once. Returns whether it was accepted. */
export async function sendTransition(run: RunState, route: string, token: string, body: object) {
  const bookings = await sendBookingRequest(run, route, token, body);
  // A renter's and the hub's cancellation of one booking are the same transition.
  run.acknowledgedTransitions.push(...bookings.map(() => route.replace('/staff', '')));
  return bookings.length > 0;
}
