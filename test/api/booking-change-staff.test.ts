import { describe, expect, test } from 'vitest';

import {
  changeBooking,
  createPremiumVehicle,
  createScooter,
  listMoveOptions,
  postChange,
} from './support/change-factories';
import {
  buildTrip,
  createConfirmedBooking,
  createHold,
  createStaff,
  createVehicle,
  expectError,
  readBooking,
} from './support/factories';
import { setClock, setUpTestServer, toIso } from './support/test-server';

setUpTestServer();

const ONE_MORE_DAY = { returnAt: toIso('06-14 10:00') };

async function createBookingAndStaff(trip?) {
  return { ...(await createConfirmedBooking(trip)), staff: await createStaff() };
}

test('staff move the dates of a booking after its pickup day', async () => {
  const { staff, booking } = await createBookingAndStaff();
  setClock('06-11 10:10');
  const changes = { pickupAt: toIso('06-11 10:00'), ...ONE_MORE_DAY };
  expect(await changeBooking(staff, booking, changes)).toMatchObject({
    ...changes,
    total: 584_100,
  });
});

test('a hub-caused move to a dearer vehicle keeps the total and deposit', async () => {
  const { staff, booking } = await createBookingAndStaff();
  const { id: vehicleId } = await createPremiumVehicle();
  expect(await changeBooking(staff, booking, { vehicleId, cause: 'hub' })).toMatchObject({
    vehicleId,
    total: 584_100,
    deposit: 500_000,
    changes: [{ cause: 'hub', changedBy: 'Sample staff', renterAgreed: false }],
  });
});

test('the rates kept in a hub-caused move apply to days added later', async () => {
  const { staff, renter, booking } = await createBookingAndStaff();
  await changeBooking(staff, booking, {
    vehicleId: (await createPremiumVehicle()).id,
    cause: 'hub',
  });
  expect((await changeBooking(renter, booking, ONE_MORE_DAY)).total).toBe(778_800);
});

test('a hub-caused move takes the cheaper rates and the lower deposit separately', async () => {
  const { staff, booking } = await createBookingAndStaff();
  const vehicle = await createVehicle({ dayRate: 100_000, deposit: 900_000 });
  const moved = await changeBooking(staff, booking, { vehicleId: vehicle.id, cause: 'hub' });
  expect(moved).toMatchObject({ rental: 300_000, deposit: 500_000 });
});

test('a hub-caused change cannot raise the total, even with agreement', async () => {
  const { staff, booking } = await createBookingAndStaff();
  const changes = { ...ONE_MORE_DAY, cause: 'hub', renterAgreed: true };
  const response = await postChange(staff, booking, changes);
  expectError(response, 409, 'counter_check_failed', { reason: 'hub_price_increase' });
});

test('a hub-caused move from a scooter neither offers nor accepts a geared bike', async () => {
  const { staff, booking } = await createBookingAndStaff(buildTrip(await createScooter()));
  const { id: vehicleId } = await createVehicle();
  expect(await listMoveOptions(staff, booking, { cause: 'hub' })).not.toHaveProperty(vehicleId);
  const response = await postChange(staff, booking, { vehicleId, cause: 'hub' });
  expectError(response, 409, 'counter_check_failed', { reason: 'licence_insufficient' });
});

test("a higher total without the renter's agreement changes nothing", async () => {
  const { staff, renter, booking } = await createBookingAndStaff();
  const response = await postChange(staff, booking, ONE_MORE_DAY);
  expectError(response, 409, 'counter_check_failed', { reason: 'agreement_required' });
  expect(await readBooking(renter, booking.id)).toEqual(booking);
});

test('a higher deposit alone needs agreement', async () => {
  const { staff, booking } = await createBookingAndStaff();
  const vehicle = await createVehicle({ deposit: 500_100 });
  const response = await postChange(staff, booking, { vehicleId: vehicle.id });
  expectError(response, 409, 'counter_check_failed', { reason: 'agreement_required' });
});

test('the renter sees the recorded agreement', async () => {
  const { staff, renter, booking } = await createBookingAndStaff();
  await changeBooking(staff, booking, { ...ONE_MORE_DAY, renterAgreed: true });
  expect((await readBooking(renter, booking.id)).changes).toMatchObject([
    { changedBy: 'Sample staff', cause: 'renter', renterAgreed: true },
  ]);
});

test('each move option carries the price that the move gives', async () => {
  const { staff, booking } = await createBookingAndStaff();
  const premium = await createPremiumVehicle();
  const scooter = await createScooter();
  expect(await listMoveOptions(staff, booking, { cause: 'hub' })).toMatchObject({
    [premium.id]: { total: 584_100, deposit: 500_000, vehicle: { plate: premium.plate } },
    [scooter.id]: { total: 159_300, deposit: 200_000 },
  });
});

test('the move options leave out the booked, held and retired vehicles', async () => {
  const { staff, booking } = await createBookingAndStaff();
  const { booking: hold } = await createHold();
  const retired = await createVehicle({ active: false });
  const options = await listMoveOptions(staff, booking);
  for (const vehicleId of [booking.vehicleId, hold.vehicleId, retired.id]) {
    expect(options).not.toHaveProperty(vehicleId);
  }
});

test("a renter's move options have today's prices and masked plates", async () => {
  const { renter, booking } = await createConfirmedBooking();
  const premium = await createPremiumVehicle({ plate: 'JK02 ZZ 4321' });
  expect((await listMoveOptions(renter, booking))[premium.id]).toMatchObject({
    total: 831_900,
    vehicle: { plate: 'JK02 •• ••21' },
  });
});

test('a vehicle can be blocked once its booking has moved', async () => {
  const { staff, booking } = await createBookingAndStaff();
  const block = {
    vehicleId: booking.vehicleId,
    from: '2027-06-11',
    to: '2027-06-12',
    reason: 'Clutch',
  };
  await staff.post('/staff/blocks').send(block).expect(409);
  await changeBooking(staff, booking, { vehicleId: (await createVehicle()).id, cause: 'hub' });
  await staff.post('/staff/blocks').send(block).expect(200);
});

test('on the pickup day, a vehicle whose paper lapses is neither offered nor accepted', async () => {
  const { staff, booking } = await createBookingAndStaff();
  const { id: vehicleId } = await createVehicle({ insuranceExpiresOn: '2027-06-12' });
  setClock('06-10 09:00');
  expect(await listMoveOptions(staff, booking, { cause: 'hub' })).not.toHaveProperty(vehicleId);
  const response = await postChange(staff, booking, { vehicleId, cause: 'hub' });
  expectError(response, 409, 'counter_check_failed', { reason: 'papers_lapse' });
});

test('before the pickup day, a paper that can still be renewed allows a move', async () => {
  const { staff, booking } = await createBookingAndStaff();
  const { id: vehicleId } = await createVehicle({ insuranceExpiresOn: '2027-06-12' });
  setClock('06-09 20:00');
  expect(await changeBooking(staff, booking, { vehicleId })).toMatchObject({ vehicleId });
});

describe('a later pickup, requested when no refund is left,', () => {
  const LATER_DATES = { pickupAt: toIso('06-20 10:00'), returnAt: toIso('06-23 10:00') };

  test('is refused to the renter', async () => {
    const { renter, booking } = await createConfirmedBooking();
    setClock('06-10 08:00');
    const response = await postChange(renter, booking, LATER_DATES);
    expectError(response, 409, 'wrong_status', { reason: 'change_window_closed' });
  });

  test('restores the refund when staff grant it', async () => {
    const { renter, staff, booking } = await createBookingAndStaff();
    setClock('06-10 08:00');
    await changeBooking(staff, booking, LATER_DATES);
    await renter
      .get(`/bookings/${booking.id}/cancel-preview`)
      .expect(200, { refund: 146_000, rule: 'full' });
  });
});
