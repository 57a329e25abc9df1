import { COUNTER_METHODS, isPickupDue } from '@zoji/core';
import type { Booking, Payment } from '@zoji/core/contract';

import { drawBoolean, drawItem } from '../random';
import type { CounterEntry, RunState } from '../run-state';
import { getOperationTime } from '../schedule';
import {
  drawBooking,
  drawTrip,
  type Outcome,
  refreshBooking,
  sendBookingRequest,
  sendTransition,
} from './requests';

const EARLY_RETURN_PROBABILITY = 0.05;
const DAMAGE_CHARGE = 25_050;

interface CounterAction {
  route: string;
  body: object;
  entry: CounterEntry;
  isApplied: (booking: Booking) => boolean;
}

function drawCounterBooking(run: RunState, isEligible: (booking: Booking) => boolean) {
  return drawBooking(
    run,
    (booking) => !run.bookingIdsAtCounter.has(booking.id) && isEligible(booking),
  );
}

/** A retry is refused if only the first reply was lost, so a refusal is checked against the booking. */
async function performCounterAction(
  run: RunState,
  bookingId: string,
  { route, body, entry, isApplied }: CounterAction,
): Promise<Outcome> {
  run.bookingIdsAtCounter.add(bookingId);
  const isRecorded =
    (await sendTransition(run, route, run.staffToken, body)) ||
    isApplied(await refreshBooking(run, bookingId));
  run.bookingIdsAtCounter.delete(bookingId);

  if (!isRecorded || run.counterEntries.has(route)) return 'refused';
  run.counterEntries.set(route, entry);
  return 'accepted';
}

export async function bookWalkIn(run: RunState): Promise<Outcome> {
  const trip = drawTrip(run);
  const phone = `+91${9_600_000_000 + run.operationIndex}`;
  const quote = await run.cluster.request('POST /staff/quotes', run.staffToken, trip);
  if (!quote.ok) return 'refused';

  const method = drawItem(COUNTER_METHODS)!;
  const [booking] = await sendBookingRequest(run, 'POST /staff/bookings', run.staffToken, {
    ...trip,
    phone,
    name: 'Sample walk-in',
    dateOfBirth: '1995-04-20',
    advanceMethod: method,
    expectedTotal: quote.body.total,
  });
  if (!booking) return 'refused';
  run.counterEntries.set(booking.id, { method, advances: quote.body.advance });
  return 'accepted';
}

export async function recordPickup(run: RunState): Promise<Outcome> {
  const now = getOperationTime(run.operationIndex);
  const booking = drawCounterBooking(run, (candidate) => isPickupDue(candidate, now));
  if (!booking) return 'skipped';

  const { id, balance, deposit } = booking;
  const method = drawItem(COUNTER_METHODS)!;
  return performCounterAction(run, id, {
    route: `POST /staff/bookings/${id}/pickup`,
    body: {
      licenceCategory: 'MCWG',
      idType: 'passport',
      balanceCollected: balance,
      balanceMethod: method,
      depositCollected: deposit,
      depositMethod: method,
    },
    entry: { method, balances: balance, depositsCollected: deposit },
    isApplied: ({ pickedUpAt }) => pickedUpAt !== null,
  });
}

export async function recordReturn(run: RunState): Promise<Outcome> {
  const now = getOperationTime(run.operationIndex);
  const isEarly = drawBoolean(EARLY_RETURN_PROBABILITY);
  const booking = drawCounterBooking(
    run,
    ({ status, returnAt }) => status === 'picked_up' && (isEarly || Date.parse(returnAt) <= now),
  );
  if (!booking) return 'skipped';

  const { balanceCollected, depositCollected } = booking.counterRecord!;
  const extensionCollected = booking.balance - balanceCollected;
  const depositReturned = depositCollected - (drawBoolean(0.2) ? DAMAGE_CHARGE : 0);
  const method = drawItem(COUNTER_METHODS)!;
  return performCounterAction(run, booking.id, {
    route: `POST /staff/bookings/${booking.id}/return`,
    body: {
      extensionCollected,
      extensionMethod: method,
      depositReturned,
      depositReturnMethod: method,
      notes: 'Inspected',
    },
    entry: { method, extensions: extensionCollected, depositsReturned: depositReturned },
    isApplied: ({ returnedAt }) => returnedAt !== null,
  });
}

function isPayoutDue({ kind, status, method }: Payment) {
  return kind === 'refund' && status === 'pending' && method !== 'online';
}

export async function recordPayout(run: RunState): Promise<Outcome> {
  const booking = drawCounterBooking(run, ({ payments }) => payments.some(isPayoutDue));
  if (!booking) return 'skipped';

  const refund = booking.payments.find(isPayoutDue)!;
  const method = drawItem(COUNTER_METHODS)!;
  return performCounterAction(run, booking.id, {
    route: `POST /staff/refunds/${refund.id}/payout`,
    body: { method },
    entry: { method, refunds: refund.amount },
    isApplied: ({ payments }) =>
      payments.some(({ id, status }) => id === refund.id && status === 'refunded'),
  });
}
