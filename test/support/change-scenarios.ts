import type { Booking } from '@zoji/core/contract';

import type { Account, Hub } from './hub';

/** Converts a hub time in 2027, "06-10 10:00", to an ISO instant. */
export function toHubInstant(hubTime: string) {
  return `2027-${hubTime.replace(' ', 'T')}:00+05:30`;
}

async function findOrCreateJacket(hub: Hub) {
  const name = 'Touring jacket';
  const { items } = await hub.guestApi.request('GET /gear');
  return items.find((item) => item.name === name) ?? hub.createGear({ name, stock: 100 });
}

/** A bike and a jacket from 10 to 13 June for ₹5,841, with the clock stopped on 1 June. */
export async function createJuneBooking(hub: Hub) {
  await hub.setClock(toHubInstant('06-01 10:00'));
  const renter = await hub.createRenter();
  const staff = await hub.createStaff();
  const vehicle = await hub.createVehicle({ model: 'Classic 350' });
  const jacket = await findOrCreateJacket(hub);
  const booking = await hub.createPaidBooking(renter, {
    vehicleId: vehicle.id,
    pickupAt: toHubInstant('06-10 10:00'),
    gear: [{ gearItemId: jacket.id, qty: 1 }],
  });
  return { renter, staff, booking };
}

/** The same booking after its pickup, with the clock stopped on 11 June. */
export async function createJuneRide(hub: Hub) {
  const { renter, staff, booking } = await createJuneBooking(hub);
  await hub.setClock(booking.pickupAt);
  await staff.api.request('POST /staff/bookings/:id/pickup', {
    params: { id: booking.id },
    body: {
      licenceCategory: 'MCWG',
      idType: 'passport',
      balanceCollected: booking.balance,
      depositCollected: booking.deposit,
    },
  });
  await hub.setClock(toHubInstant('06-11 12:00'));
  return { renter, staff, booking };
}

export function readBooking(account: Account, { id }: Pick<Booking, 'id'>) {
  return account.api.request('GET /bookings/:id', { params: { id } });
}
