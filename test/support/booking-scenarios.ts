import { DAY_MS, HOUR_MS } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';

import type { Hub } from './hub';

/** Builds a new renter's bookings in each phase. Those that need time to pass move the clock. */
export async function createBookingScenarios(hub: Hub) {
  const renter = await hub.createRenter();
  const readBooking = ({ id }: Booking) =>
    renter.api.request('GET /bookings/:id', { params: { id } });

  async function createOrder({ id }: Booking) {
    return (await renter.api.request('POST /bookings/:id/pay', { params: { id } })).orderId;
  }

  /** Three days and one jacket: total ₹5,841, advance ₹1,460, deposit ₹5,000. */
  async function buildTrip() {
    const vehicle = await hub.createVehicle({ model: 'Himalayan 411', type: 'adventure' });
    const jacket = await hub.createGear({ name: 'Riding jacket' });
    return { vehicleId: vehicle.id, gear: [{ gearItemId: jacket.id, qty: 1 }] };
  }

  const createHeld = async () => hub.createHold(renter, await buildTrip());
  const createConfirmed = async () => hub.createPaidBooking(renter, await buildTrip());

  async function createExpired() {
    const hold = await createHeld();
    await hub.setClock(hold.holdExpiresAt);
    return hold;
  }

  async function createLatePayment() {
    const hold = await createHeld();
    const orderId = await createOrder(hold);
    await hub.setClock(hold.holdExpiresAt);
    await hub.createHold(await hub.createRenter(), { vehicleId: hold.vehicleId });
    await hub.settleOrder(orderId, 'paid');
    return hold;
  }

  async function createCancelled() {
    const { id } = await createConfirmed();
    return renter.api.request('POST /bookings/:id/cancel', { params: { id }, body: {} });
  }

  async function createCancelledByHub() {
    const { id } = await createConfirmed();
    return (await hub.createStaff()).api.request('POST /staff/bookings/:id/cancel', {
      params: { id },
      body: { reason: 'hub', note: 'The clutch failed its check and the part is a week away.' },
    });
  }

  async function createPickupMissed() {
    const booking = await createConfirmed();
    await hub.setClock(Date.parse(booking.pickupAt) + DAY_MS);
    return booking;
  }

  async function createNoShow() {
    const { id } = await createPickupMissed();
    return (await hub.createStaff()).api.request('POST /staff/bookings/:id/cancel', {
      params: { id },
      body: { reason: 'no_show' },
    });
  }

  async function createPickedUp() {
    const { id, pickupAt, balance, deposit } = await createConfirmed();
    await hub.setClock(pickupAt);
    return (await hub.createStaff()).api.request('POST /staff/bookings/:id/pickup', {
      params: { id },
      body: {
        licenceCategory: 'MCWG',
        idType: 'passport',
        balanceCollected: balance,
        balanceMethod: 'upi',
        depositCollected: deposit,
        odometerKm: 12_480,
        fuelPercent: 100,
        existingMarks: 'Scratch on the left pannier',
      },
    });
  }

  async function createOverdue() {
    const booking = await createPickedUp();
    await hub.setClock(Date.parse(booking.returnAt) + 3 * HOUR_MS);
    return booking;
  }

  async function createReturned() {
    const { id, returnAt } = await createPickedUp();
    await hub.setClock(returnAt);
    return (await hub.createStaff()).api.request('POST /staff/bookings/:id/return', {
      params: { id },
      body: {
        depositReturned: 460_000,
        notes: 'Right mirror cracked',
        odometerKm: 13_105,
        fuelPercent: 75,
      },
    });
  }

  return {
    renter,
    readBooking,
    createOrder,
    createHeld,
    createConfirmed,
    createByPhase: {
      held: createHeld,
      confirmed: createConfirmed,
      pickup_missed: createPickupMissed,
      picked_up: createPickedUp,
      overdue: createOverdue,
      returned: createReturned,
      cancelled: createCancelled,
      cancelled_by_hub: createCancelledByHub,
      no_show: createNoShow,
      expired: createExpired,
      late_payment: createLatePayment,
    },
  };
}

/** Every phase that the server's data decides. `confirming` also depends on the device. */
export const SERVER_PHASES = [
  'held',
  'confirmed',
  'pickup_missed',
  'picked_up',
  'overdue',
  'returned',
  'cancelled',
  'cancelled_by_hub',
  'no_show',
  'expired',
  'late_payment',
] as const;
