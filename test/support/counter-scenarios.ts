import { DAY_MS, toIsoString } from '@zoji/core';
import type { Booking, RouteBody } from '@zoji/core/contract';

import type { Account, Hub } from './hub';

type TripFields = Partial<RouteBody<'POST /bookings'>>;

export function recordPickup(staff: Account, booking: Booking) {
  return staff.api.request('POST /staff/bookings/:id/pickup', {
    params: { id: booking.id },
    body: {
      licenceCategory: 'MCWG',
      idType: 'passport',
      balanceCollected: booking.balance,
      depositCollected: booking.deposit,
      odometerKm: 12_480,
      fuelPercent: 100,
      existingMarks: 'Scratch on the left of the tank',
    },
  });
}

export function readBooking(account: Account, { id }: Booking) {
  return account.api.request('GET /bookings/:id', { params: { id } });
}

/** A paid booking of a new bike and one jacket: balance ₹4,381, deposit ₹5,000. */
export async function createFutureBooking(hub: Hub, trip: TripFields = {}) {
  const [staff, renter] = await Promise.all([hub.createStaff(), hub.createRenter()]);
  const gear = trip.gear ?? [
    { gearItemId: (await hub.createGear({ name: 'Touring jacket' })).id, qty: 1 },
  ];
  return { staff, renter, booking: await hub.createPaidBooking(renter, { ...trip, gear }) };
}

/** Leaves the clock at the booked pickup time. */
export async function createDuePickup(hub: Hub, trip?: TripFields) {
  const scenario = await createFutureBooking(hub, trip);
  await hub.setClock(scenario.booking.pickupAt);
  return scenario;
}

/** Leaves the clock `lateByMs` after the booked return time. */
export async function createDueReturn(hub: Hub, lateByMs = 0, trip?: TripFields) {
  const scenario = await createDuePickup(hub, trip);
  const booking = await recordPickup(scenario.staff, scenario.booking);
  await hub.setClock(Date.parse(booking.returnAt) + lateByMs);
  return { ...scenario, booking };
}

/** Leaves the clock one day after the booked pickup time. */
export async function createNoShow(hub: Hub, trip?: TripFields) {
  const scenario = await createFutureBooking(hub, trip);
  await hub.setClock(Date.parse(scenario.booking.pickupAt) + DAY_MS);
  return scenario;
}

/** A booking that is due for pickup while the previous ride of its bike is a day overdue. */
export async function createThreatenedPickup(hub: Hub, trip?: TripFields) {
  const { staff, booking: overdueRide } = await createDueReturn(hub, 0, trip);
  const booking = await hub.createPaidBooking(await hub.createRenter({ name: 'Sample renter B' }), {
    vehicleId: overdueRide.vehicleId,
    pickupAt: toIsoString(Date.parse(overdueRide.returnAt) + DAY_MS),
  });
  await hub.setClock(booking.pickupAt);
  return { staff, booking, overdueRide };
}

/** The default ride, extended by a day after pickup: ₹1,947 is due at the return. */
export async function createExtendedRide(hub: Hub) {
  const { staff, renter, booking } = await createDuePickup(hub);
  await recordPickup(staff, booking);
  await renter.api.request('POST /bookings/:id/change', {
    params: { id: booking.id },
    body: { returnAt: toIsoString(Date.parse(booking.returnAt) + DAY_MS) },
  });
  return { staff, booking };
}
