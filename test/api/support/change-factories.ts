import { createVehicle } from './factories';

export function postChange(client, booking, changes) {
  return client.post(`/bookings/${booking.id}/change`).send(changes);
}

export function postChangePreview(client, booking, changes) {
  return client.post(`/bookings/${booking.id}/change-preview`).send(changes);
}

/** Applies `changes`, which must be accepted, and returns the changed booking. */
export async function changeBooking(client, booking, changes) {
  return (await postChange(client, booking, changes).expect(200)).body;
}

/** Returns the move options by vehicle id. */
export async function listMoveOptions(client, booking, changes = {}) {
  const { body } = await client
    .post(`/bookings/${booking.id}/move-options`)
    .send(changes)
    .expect(200);
  return Object.fromEntries(body.items.map((option) => [option.vehicle.id, option]));
}

export function createPremiumVehicle(overrides = {}) {
  return createVehicle({
    model: 'Himalayan 450',
    dayRate: 220_000,
    weekRate: 1_300_000,
    deposit: 800_000,
    ...overrides,
  });
}

export function createScooter() {
  return createVehicle({
    model: 'Activa 125',
    type: 'scooter',
    licenceCategory: 'MCWOG',
    dayRate: 30_000,
    weekRate: 180_000,
    deposit: 200_000,
  });
}
