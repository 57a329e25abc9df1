import { randomInt, randomUUID } from 'node:crypto';

import { createPhoneNumber } from '../../../support/insert-account';
import { createPickedUpBooking } from '../counter-factories';
import {
  createConfirmedBooking,
  createGearItem,
  createSampleTrip,
  createVehicle,
} from '../factories';
import { setClock, toIso } from '../test-server';
import { createThread, DATES, postJson, PROFILE, type RequestBuilders } from './shared';

const READINGS = { odometerKm: 1200, fuelPercent: 80 };
const GEAR_FIELDS = {
  name: 'Tent',
  group: 'camping',
  dayRate: 30_000,
  stock: 1,
  icon: 'tent',
  active: true,
};

function buildVehicleFields() {
  return {
    model: 'Classic 350',
    type: 'classic',
    licenceCategory: 'MCWG',
    plate: `JK02 ${randomInt(1e9)}`,
    dayRate: 120_000,
    weekRate: 700_000,
    deposit: 400_000,
    photos: [],
    active: true,
    engineCc: 349,
    tankLitres: 13.5,
    insuranceExpiresOn: '2028-01-31',
  };
}

async function buildWalkIn() {
  return {
    ...(await createSampleTrip()),
    ...PROFILE,
    phone: createPhoneNumber(),
    advanceMethod: 'cash',
  };
}

async function buildBlock() {
  return { vehicleId: (await createVehicle()).id, ...DATES, reason: 'Service' };
}

async function createRefundId(staff, booking) {
  const { payments } = await postJson(staff, `/staff/bookings/${booking.id}/cancel`, {
    reason: 'hub',
  });
  return payments.at(-1).id;
}

export const STAFF_REQUEST_BUILDERS: RequestBuilders = {
  'GET /staff/threads': () => ({ query: { cursor: '1-1' } }),
  'GET /staff/threads/:id': async (staff) => ({ id: (await createThread(staff)).id }),
  'GET /staff/threads/:id/messages': async (staff) => ({
    id: (await createThread(staff)).id,
    query: { cursor: '1' },
  }),
  'POST /staff/threads/:id/messages': async () => {
    const { booking } = await createConfirmedBooking();
    return { id: booking.userId, body: { id: randomUUID(), text: 'Hello', bookingId: booking.id } };
  },
  'POST /staff/threads/:id/read': async (staff) => {
    const { id, question } = await createThread(staff);
    return { id, body: { messageId: question.id } };
  },

  'POST /staff/vehicles': () => ({ body: buildVehicleFields() }),
  'PATCH /staff/vehicles/:id': async () => ({
    id: (await createVehicle()).id,
    body: buildVehicleFields(),
  }),
  'POST /staff/gear': () => ({ body: GEAR_FIELDS }),
  'PATCH /staff/gear/:id': async () => ({ id: (await createGearItem()).id, body: GEAR_FIELDS }),
  'GET /staff/blocks': async () => ({ query: { vehicleId: (await createVehicle()).id } }),
  'POST /staff/blocks': async () => ({ body: await buildBlock() }),
  'DELETE /staff/blocks/:id': async (staff) => ({
    id: (await postJson(staff, '/staff/blocks', await buildBlock())).id,
  }),
  'PATCH /staff/settings': () => ({
    body: {
      hubName: 'Zoji hub',
      hubAddress: 'Srinagar',
      hubLatitude: 34.07,
      hubLongitude: 74.83,
      supportPhone: '+919160912345',
      supportHours: '08:00–22:00',
      gstRatePercent: 18,
      notice: { text: 'The pass is closed.', ...DATES },
      gstin: '01ABCDE1234F1Z5',
      serviceCode: '997311',
    },
  }),

  'GET /staff/walk-in-options': () => ({
    query: { pickupAt: toIso('06-10 10:00'), returnAt: toIso('06-13 10:00') },
  }),
  'POST /staff/quotes': async () => ({ body: await createSampleTrip() }),
  'POST /staff/bookings': async () => ({ body: await buildWalkIn() }),
  'GET /staff/today': () => ({ query: { date: DATES.from } }),
  'GET /staff/bookings': () => ({ query: { q: 'Sample' } }),
  'GET /staff/bookings/:id/pickup-preview': async () => ({
    id: (await createConfirmedBooking()).booking.id,
  }),
  'POST /staff/bookings/:id/pickup': async () => {
    const { id, balance, deposit } = (await createConfirmedBooking()).booking;
    setClock('06-10 10:00');
    const documents = { licenceCategory: 'MCWG', idType: 'passport' };
    const payment = { balanceCollected: balance, depositCollected: deposit, balanceMethod: 'upi' };
    return { id, body: { ...documents, ...payment, ...READINGS, existingMarks: 'None' } };
  },
  'POST /staff/bookings/:id/return': async () => {
    const { booking, trip } = await createPickedUpBooking();
    const payment = { depositReturned: 400_000, extensionCollected: 0 };
    return { id: booking.id, body: { ...payment, ...READINGS, gear: trip.gear, notes: 'Mirror' } };
  },
  'POST /staff/bookings/:id/cancel': async () => ({
    id: (await createConfirmedBooking()).booking.id,
    body: { reason: 'hub', note: 'Road closed' },
  }),
  'POST /staff/refunds/:id/retry': async (staff) => ({
    id: await createRefundId(staff, (await createConfirmedBooking()).booking),
  }),
  'POST /staff/refunds/:id/payout': async (staff) => {
    const walkIn = await postJson(staff, '/staff/bookings', await buildWalkIn());
    return { id: await createRefundId(staff, walkIn), body: { method: 'cash' } };
  },

  'GET /staff/timeline': () => ({ query: DATES }),
  'GET /staff/money': () => ({ query: DATES }),
  'GET /staff/money/export': () => ({ query: DATES }),
};
