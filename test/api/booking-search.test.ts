import { formatBookingCode } from '@zoji/core';
import { beforeAll, expect, test } from 'vitest';

import { createReturnedBooking } from './support/counter-factories';
import {
  buildTrip,
  createConfirmedBooking,
  createHold,
  createRenter,
  createStaff,
  createVehicle,
} from './support/factories';
import { queryDatabase, setClock, setUpTestServer } from './support/test-server';

setUpTestServer();

let staff;
let target;

beforeAll(async () => {
  staff = await createStaff();
  await createConfirmedBooking();
  const renter = await createRenter({ name: 'Sample Visitor कश्मीर', phone: '+919160912345' });
  const vehicle = await createVehicle({ plate: 'JK02 CD 4810' });
  target = (await createReturnedBooking(buildTrip(vehicle), renter)).booking;
});

async function searchIds(q: string) {
  const { body } = await staff.get('/staff/bookings').query({ q }).expect(200);
  return body.items.map(({ id }) => id);
}

test.each([
  'visitor',
  '  VISIT   sample ',
  'कश्मीर',
  '9160912345',
  '+91 91609 12345',
  '091609-12345',
  '\u202a+91 91609 12345\u202c',
  '९१६०९१२३४५',
  '091609',
  '12345',
  'JK02 CD 4810',
  'jk-02-cd4810',
  '4810',
])('finds the booking by %j', async (query) => {
  expect(await searchIds(query)).toEqual([target.id]);
});

test('a code is found in lower case and with spaces', async () => {
  expect(await searchIds(` ${formatBookingCode(target.code).toLowerCase()} `)).toEqual([target.id]);
});

test('the start of a code is found', async () => {
  expect(await searchIds(target.code.slice(0, 6))).toEqual([target.id]);
});

test('an exact code finds an expired hold', async () => {
  const { booking } = await createHold();
  setClock('06-02 10:00');
  expect(await searchIds(booking.code)).toEqual([booking.id]);
});

test.each(['', '%', '_', '\\', 'Vis_tor', '48%10', "' OR 1=1 --"])(
  '%j is text that matches nothing',
  async (query) => {
    expect(await searchIds(query)).toEqual([]);
  },
);

test('a name that contains % is found by it', async () => {
  const { booking } = await createConfirmedBooking(
    undefined,
    await createRenter({ name: 'Sample 100% renter' }),
  );
  expect(await searchIds('100%')).toEqual([booking.id]);
});

test('live bookings come first by pickup, then past ones newest first', async () => {
  const renter = await createRenter({ name: 'Sample regular' });
  const vehicle = await createVehicle();
  const oldest = await createReturnedBooking(
    buildTrip(vehicle, '06-02 10:00', '06-03 10:00'),
    renter,
  );
  const recent = await createReturnedBooking(
    buildTrip(vehicle, '06-05 10:00', '06-06 10:00'),
    renter,
  );
  const later = await createConfirmedBooking(
    buildTrip(vehicle, '06-20 10:00', '06-21 10:00'),
    renter,
  );
  const next = await createConfirmedBooking(buildTrip(vehicle), renter);
  expect(await searchIds('regular')).toEqual(
    [next, later, recent, oldest].map(({ booking }) => booking.id),
  );
});

test('an old booking is found behind more than a thousand newer ones', async () => {
  const trip = buildTrip(await createVehicle(), '07-01 10:00', '07-02 10:00');
  const { booking } = await createReturnedBooking(trip);
  await queryDatabase(
    `INSERT INTO booking SELECT clone.* FROM booking, generate_series(1, 1100) AS number,
       jsonb_populate_record(booking, jsonb_build_object('id', gen_random_uuid(), 'code', number)) AS clone
     WHERE booking.id = $1`,
    [booking.id],
  );
  expect(await searchIds('visitor')).toEqual([target.id]);
});
