import { createSession } from '@zoji/server/auth/sessions';
import { createGearItem as insertGearItem } from '@zoji/server/catalogue/gear';
import { createVehicle as insertVehicle } from '@zoji/server/catalogue/vehicles';
import { expect } from 'vitest';

import { insertUser } from '../../../dev/server/seed-users';
import { VALID_SIGNATURE } from '../../stand-ins/memory-payment-provider';
import { createClient, server, toIso } from './test-server';

/** Sessions are stamped this far ahead so that moving the clock never expires them. */
const SESSION_LAST_USED_AT = Date.parse('2100-01-01T00:00:00Z');

let sequence = 0;

/** Returns a signed-in supertest agent with `user` and `token` attached. */
export async function createRenter(overrides = {}) {
  const user = await insertUser(server.context, {
    phone: `+9198${String(++sequence).padStart(8, '0')}`,
    name: `Sample renter ${sequence}`,
    dateOfBirth: '1995-04-20',
    role: 'renter',
    ...overrides,
  });
  const token = await createSession(
    server.context.dataSource.manager,
    user.id,
    SESSION_LAST_USED_AT,
  );
  return Object.assign(createClient(token), { user, token });
}

export function createStaff(overrides = {}) {
  return createRenter({ role: 'staff', name: 'Sample staff', ...overrides });
}

export function createVehicle(overrides = {}) {
  return insertVehicle(server.context, {
    model: 'Himalayan 411',
    type: 'adventure',
    licenceCategory: 'MCWG',
    plate: `JK01 AB ${String(++sequence).padStart(4, '0')}`,
    dayRate: 150_000,
    weekRate: 800_000,
    deposit: 500_000,
    ...overrides,
  });
}

export function createGearItem(overrides = {}) {
  return insertGearItem(server.context, {
    name: 'Riding jacket',
    group: 'riding',
    dayRate: 15_000,
    stock: 2,
    ...overrides,
  });
}

/** `gear` is a list of [item, quantity] pairs. */
export function buildTrip(vehicle, pickup = '06-10 10:00', dropOff = '06-13 10:00', gear = []) {
  return {
    vehicleId: vehicle.id,
    pickupAt: toIso(pickup),
    returnAt: toIso(dropOff),
    gear: gear.map(([item, qty]) => ({ gearItemId: item.id, qty })),
  };
}

/** A new bike and jacket from 10 to 13 June: total ₹5,841, advance ₹1,460, deposit ₹5,000. */
export async function createSampleTrip() {
  return buildTrip(await createVehicle(), '06-10 10:00', '06-13 10:00', [
    [await createGearItem(), 1],
  ]);
}

/** Holds `trip` (default: the sample) for `renter` (default: a new one). */
export async function createHold(trip?, renter?) {
  trip ??= await createSampleTrip();
  renter ??= await createRenter();
  const { body: booking } = await renter.post('/bookings').send(trip).expect(200);
  return { trip, renter, booking };
}

export async function createHoldWithOrder(trip?, renter?) {
  const hold = await createHold(trip, renter);
  const { body } = await hold.renter.post(`/bookings/${hold.booking.id}/pay`).expect(200);
  return { ...hold, orderId: body.orderId };
}

export function sendNotification(orderId: string) {
  return createClient().post('/payments/notify').set(VALID_SIGNATURE).send({ orderId });
}

export async function payOrder(orderId: string, changes = {}) {
  server.provider.updateOrder(orderId, { status: 'paid', ...changes });
  await sendNotification(orderId).expect(204);
}

export async function readBooking(client, bookingId: string) {
  return (await client.get(`/bookings/${bookingId}`).expect(200)).body;
}

export async function createConfirmedBooking(trip?, renter?) {
  const hold = await createHoldWithOrder(trip, renter);
  await payOrder(hold.orderId);
  return { ...hold, booking: await readBooking(hold.renter, hold.booking.id) };
}

export function expectError(response, status: number, code: string, details = {}) {
  expect({ status: response.status, body: response.body }).toMatchObject({
    status,
    body: { code, message: expect.any(String), ...details },
  });
}
