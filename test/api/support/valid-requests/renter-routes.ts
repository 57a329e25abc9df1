import { randomUUID } from 'node:crypto';

import { createPhoneNumber } from '../../../support/insert-account';
import {
  createConfirmedBooking,
  createHold,
  createRenter,
  createSampleTrip,
  createVehicle,
} from '../factories';
import { uploadSamplePhoto } from '../sample-photo';
import { server } from '../test-server';
import { createThread, DATES, PROFILE, type RequestBuilders } from './shared';

const SAMPLE_PRICE = { expectedTotal: 584_100, expectedDeposit: 500_000 };

async function buildBookingRequest() {
  const { renter, booking } = await createConfirmedBooking();
  return { client: renter, id: booking.id };
}

async function buildChangeRequest() {
  const body = { ...(await createSampleTrip()), cause: 'renter', renterAgreed: true };
  return { ...(await buildBookingRequest()), body };
}

export const RENTER_REQUEST_BUILDERS: RequestBuilders = {
  'POST /auth/otp': () => ({ body: { phone: createPhoneNumber() } }),
  'POST /auth/verify': async (staff) => {
    const phone = createPhoneNumber();
    await staff.post('/auth/otp').send({ phone }).expect(204);
    return { body: { phone, code: server.smsSender.lastCodes.get(phone), ...PROFILE } };
  },
  'PATCH /me': async () => ({ client: (await createConfirmedBooking()).renter, body: PROFILE }),

  'GET /vehicles': () => ({ query: { ...DATES, type: 'classic' } }),
  'GET /vehicles/:id': async () => ({ id: (await createVehicle()).id }),
  'GET /vehicles/:id/calendar': async () => ({
    id: (await createVehicle()).id,
    query: { month: '2027-06' },
  }),
  'GET /vehicles/:id/availability': async () => ({
    id: (await createVehicle()).id,
    query: { purpose: 'walk_in' },
  }),
  'GET /gear': () => ({ query: DATES }),
  'GET /photos/:id': async (staff) => ({
    id: (await uploadSamplePhoto(staff)).split('/').at(-1),
    query: { size: 'thumb' },
  }),
  'POST /quotes': async () => ({ body: await createSampleTrip() }),

  'POST /bookings': async () => ({
    client: await createRenter(),
    body: { ...(await createSampleTrip()), ...SAMPLE_PRICE },
  }),
  'GET /bookings/mine': () => ({ query: { tab: 'upcoming', cursor: '1' } }),
  'GET /bookings/:id': buildBookingRequest,
  'POST /bookings/:id/pay': async () => {
    const { renter, booking } = await createHold();
    return { client: renter, id: booking.id };
  },
  'GET /bookings/:id/cancel-preview': buildBookingRequest,
  'POST /bookings/:id/cancel': async () => ({
    ...(await buildBookingRequest()),
    body: { expectedRefund: 146_000 },
  }),
  'POST /bookings/:id/change-preview': buildChangeRequest,
  'POST /bookings/:id/change': buildChangeRequest,
  'POST /bookings/:id/move-options': buildChangeRequest,
  'GET /receipts/:id': async () => ({
    id: (await createConfirmedBooking()).booking.receipts[0].id,
  }),

  'GET /support/messages': () => ({ query: { cursor: '1' } }),
  'POST /support/messages': async () => {
    const { client, id } = await buildBookingRequest();
    return { client, body: { id: randomUUID(), text: 'Hello', bookingId: id } };
  },
  'POST /support/read': async (staff) => {
    const { renter, answer } = await createThread(staff);
    return { client: renter, body: { messageId: answer.id } };
  },
};
