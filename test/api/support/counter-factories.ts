import { createConfirmedBooking, createStaff } from './factories';
import { advanceClock, server } from './test-server';

function moveClockTo(instant: string) {
  advanceClock(Date.parse(instant) - server.context.clock());
}

/** Sends a pickup that passes every check, unless `overrides` changes it. */
export function postPickup(staff, booking, overrides = {}) {
  return staff.post(`/staff/bookings/${booking.id}/pickup`).send({
    licenceCategory: 'MCWG',
    idType: 'passport',
    balanceCollected: booking.balance,
    depositCollected: booking.deposit,
    ...overrides,
  });
}

/** Sends a return with all gear and the whole deposit, unless `overrides` changes it. */
export function postReturn(staff, booking, overrides = {}) {
  return staff
    .post(`/staff/bookings/${booking.id}/return`)
    .send({ depositReturned: booking.deposit, ...overrides });
}

/** Leaves the clock at the booked pickup time. */
export async function createPickedUpBooking(trip?, renter?, pickupOverrides = {}) {
  const confirmed = await createConfirmedBooking(trip, renter);
  const staff = await createStaff();
  moveClockTo(confirmed.booking.pickupAt);
  const { body: booking } = await postPickup(staff, confirmed.booking, pickupOverrides).expect(200);
  return { ...confirmed, staff, booking };
}

/** Leaves the clock at the booked return time. */
export async function createReturnedBooking(trip?, renter?, returnOverrides = {}) {
  const ride = await createPickedUpBooking(trip, renter);
  moveClockTo(ride.booking.returnAt);
  const { body: booking } = await postReturn(ride.staff, ride.booking, returnOverrides).expect(200);
  return { ...ride, booking };
}
