import { DAY_MS, isNoShow, toIsoString } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';

import { drawBoolean, drawItem } from '../random';
import type { RunState } from '../run-state';
import { getOperationTime } from '../schedule';
import {
  drawBooking,
  drawGear,
  drawTrip,
  getRenterToken,
  type Outcome,
  refreshBooking,
  sendBookingRequest,
  sendTransition,
  toOutcome,
} from './requests';

export async function holdTrip(run: RunState): Promise<Outcome> {
  const token = drawItem([...run.renterTokens.values()])!;
  const holds = await sendBookingRequest(run, 'POST /bookings', token, drawTrip(run));
  return toOutcome(holds.length > 0);
}

export async function cancelAsRenter(run: RunState): Promise<Outcome> {
  const booking = drawBooking(
    run,
    ({ status, createdBy }) => ['held', 'confirmed'].includes(status) && createdBy === null,
  );
  if (!booking) return 'skipped';
  const route = `POST /bookings/${booking.id}/cancel`;
  const isAccepted = await sendTransition(run, route, getRenterToken(run, booking)!, {});
  if (!isAccepted) await refreshBooking(run, booking.id);
  return toOutcome(isAccepted);
}

export async function cancelAsStaff(run: RunState): Promise<Outcome> {
  const noShow = drawBooking(run, (booking) =>
    isNoShow(booking, getOperationTime(run.operationIndex)),
  );
  const booking = noShow ?? drawBooking(run, ({ status }) => status === 'confirmed');
  if (!booking) return 'skipped';
  const route = `POST /staff/bookings/${booking.id}/cancel`;
  const body = { reason: noShow ? 'no_show' : 'hub' };
  const isAccepted = await sendTransition(run, route, run.staffToken, body);
  if (!isAccepted) await refreshBooking(run, booking.id);
  return toOutcome(isAccepted);
}

function drawChange(run: RunState, booking: Booking) {
  return drawItem([
    drawTrip(run),
    { vehicleId: drawItem(run.vehicleIds) },
    { gear: drawGear(run) },
    { returnAt: toIsoString(Date.parse(booking.returnAt) + DAY_MS) },
  ]);
}

export async function changeBooking(run: RunState): Promise<Outcome> {
  const booking = drawBooking(run, ({ status }) => ['confirmed', 'picked_up'].includes(status));
  if (!booking) return 'skipped';
  const renterToken = drawBoolean(0.5) ? getRenterToken(run, booking) : undefined;
  const [changed] = await sendBookingRequest(
    run,
    `POST /bookings/${booking.id}/change`,
    renterToken ?? run.staffToken,
    {
      ...drawChange(run, booking),
      cause: !renterToken && drawBoolean(0.25) ? 'hub' : 'renter',
      renterAgreed: true,
    },
  );
  return toOutcome(changed !== undefined && changed.changes.length > booking.changes.length);
}
