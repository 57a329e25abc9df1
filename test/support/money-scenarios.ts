import { addHubDays, COUNTER_METHODS, toInstant, toIsoString } from '@zoji/core';
import type { Booking, RouteBody } from '@zoji/core/contract';

import type { Account, Hub } from './hub';

type PickupFields = Partial<RouteBody<'POST /staff/bookings/:id/pickup'>>;

const FIRST_TEST_YEAR = 2021;
const MODELS = [
  'Himalayan 450',
  'Classic 350',
  'XPulse 200',
  'Meteor 350',
  'Scram 411',
  'Hunter 350',
];

/**
 * Totals span the whole database, which tests share. Other tests work near the present, so this
 * returns the first day of a past month that has no takings yet.
 */
async function findUnusedMonth(staff: Account) {
  for (let monthIndex = 0; ; monthIndex++) {
    const from = toIsoString(Date.UTC(FIRST_TEST_YEAR, monthIndex)).slice(0, 10);
    const { total } = await staff.api.request('GET /staff/money', { query: { from, to: from } });
    if (total.advances === 0) return from;
  }
}

/** Actions on numbered days of an unused month. A scenario must book something on day 1. */
async function createMonthActions(hub: Hub) {
  const [staff, renter] = await Promise.all([hub.createStaff(), hub.createRenter()]);
  const firstDate = await findUnusedMonth(staff);
  const getDate = (day: number) => addHubDays(firstDate, day - 1);
  const getInstant = (day: number) => toIsoString(toInstant(getDate(day), '10:00'));
  const setDay = (day: number) => hub.setClock(getInstant(day));

  async function bookRide(day: number, pickupDay: number, returnDay: number, vehicleId?: string) {
    await setDay(day);
    return hub.createPaidBooking(renter, {
      vehicleId,
      pickupAt: getInstant(pickupDay),
      returnAt: getInstant(returnDay),
    });
  }

  async function startRide({ id, pickupAt, balance, deposit }: Booking, fields: PickupFields = {}) {
    await hub.setClock(pickupAt);
    await staff.api.request('POST /staff/bookings/:id/pickup', {
      params: { id },
      body: {
        licenceCategory: 'MCWG',
        idType: 'passport',
        balanceCollected: balance,
        depositCollected: deposit,
        ...fields,
      },
    });
  }

  async function endRide({ id, returnAt, deposit }: Booking, depositKept = 0) {
    await hub.setClock(returnAt);
    return staff.api.request('POST /staff/bookings/:id/return', {
      params: { id },
      body: { depositReturned: deposit - depositKept, notes: depositKept ? 'Broken mirror' : '' },
    });
  }

  return { staff, renter, getDate, getInstant, setDay, bookRide, startRide, endRide };
}

/**
 * One ride of ₹5,310. Day 1: ₹1,328 online. Day 2: ₹3,982 by UPI and a ₹5,000 cash deposit.
 * Day 5, where the clock is left: ₹4,200 of the deposit is returned.
 */
export async function createFinishedRide(hub: Hub) {
  const month = await createMonthActions(hub);
  const confirmed = await month.bookRide(1, 2, 5);
  await month.startRide(confirmed, { balanceMethod: 'upi' });
  return { ...month, booking: await month.endRide(confirmed, 80_000) };
}

/** A month with every kind of entry. The clock is left on day 27. */
export async function createBusyMonth(hub: Hub) {
  const month = await createMonthActions(hub);
  const { staff, renter } = month;

  for (const [index, model] of MODELS.entries()) {
    const { id } = await hub.createVehicle({ model, dayRate: 220_000 - index * 22_000 });
    const balanceMethod = COUNTER_METHODS[index % COUNTER_METHODS.length];
    const firstRide = await month.bookRide(1 + index, 3 + 2 * index, 10 + index + (index % 3), id);
    await month.startRide(firstRide, { balanceMethod });
    await month.endRide(firstRide);

    const startsOnLastDay = index < 3;
    const secondRide = await (startsOnLastDay
      ? month.bookRide(16 + index, 27, 30, id)
      : month.bookRide(15 + index, 15 + 2 * index, 27, id));
    await month.startRide(secondRide, { balanceMethod });
    await month.endRide(secondRide, index === 3 ? 80_000 : 0);
  }

  const { id: vehicleId } = await hub.createVehicle({ model: 'Bullet 350' });
  const lateCancellation = await month.bookRide(22, 28, 30, vehicleId);
  await month.setDay(27);
  await renter.api.request('POST /bookings/:id/cancel', { params: { id: lateCancellation.id } });

  const { pickupAt, returnAt } = lateCancellation;
  const walkIn = await staff.api.request('POST /staff/bookings', {
    body: {
      vehicleId,
      pickupAt,
      returnAt,
      name: 'Sample renter B',
      dateOfBirth: '1990-01-01',
      phone: renter.user.phone,
      advanceMethod: 'cash',
    },
  });
  await staff.api.request('POST /staff/bookings/:id/cancel', {
    params: { id: walkIn.id },
    body: { reason: 'hub' },
  });
  return month;
}
