import { addHubDays, COUNTER_METHODS, DAY_MS, HOUR_MS, toInstant, toIsoString } from '@zoji/core';
import type { Booking, User } from '@zoji/core/contract';
import { cancelBooking } from '@zoji/server/bookings/cancel-booking';
import { createOrder } from '@zoji/server/bookings/create-order';
import { holdBooking } from '@zoji/server/bookings/hold-booking';
import { loadReconciledBooking } from '@zoji/server/bookings/reconcile-orders';
import type { ServerContext } from '@zoji/server/context';
import { recordPickup } from '@zoji/server/counter/record-pickup';
import { recordReturn } from '@zoji/server/counter/record-return';

import type { RelativeTime, SampleBooking } from '../sample-data/schedule';
import type { StandIns } from './controls';
import type { SampleCatalogue } from './seed-catalogue';

const BOOKING_LEAD_MS = 4 * DAY_MS;
const ODOMETER_TODAY_KM = 14_000;
const DAILY_DISTANCE_KM = 87;

export interface SeedState extends SampleCatalogue, StandIns {
  context: ServerContext;
  staff: User;
  now: number;
  today: string;
}

/** An action at a past instant. It resolves to the booking's next event, if there is one. */
export interface BookingEvent {
  at: number;
  run: () => Promise<BookingEvent | null>;
}

export function getVehicleId({ vehicles }: SeedState, vehicleIndex: number): string {
  const vehicle = vehicles[vehicleIndex];
  if (!vehicle) throw new Error(`The sample fleet has no vehicle at index ${vehicleIndex}.`);
  return vehicle.id;
}

function resolveTime({ today }: SeedState, [dayOffset, time]: RelativeTime): number {
  return toInstant(addHubDays(today, dayOffset), time);
}

function calculateOdometer([dayOffset]: RelativeTime): number {
  return ODOMETER_TODAY_KM + dayOffset * DAILY_DISTANCE_KM;
}

function createReturnEvent(
  state: SeedState,
  sample: SampleBooking,
  booking: Booking,
): BookingEvent {
  return {
    at: Date.parse(booking.returnAt),
    run: async () => {
      await recordReturn(state.context, state.staff, booking.id, {
        depositReturned: booking.deposit - (sample.damage?.amount ?? 0),
        notes: sample.damage?.notes ?? '',
        extensionMethod: 'cash',
        odometerKm: calculateOdometer(sample.return),
        fuelPercent: 100,
      });
      return null;
    },
  };
}

function createPickupEvent(
  state: SeedState,
  sample: SampleBooking,
  booking: Booking,
): BookingEvent {
  return {
    at: Date.parse(booking.pickupAt),
    run: async () => {
      await recordPickup(state.context, state.staff, booking.id, {
        licenceCategory: booking.vehicle.licenceCategory,
        idType: 'national_id',
        balanceCollected: booking.balance,
        balanceMethod: COUNTER_METHODS[booking.days % COUNTER_METHODS.length] ?? 'cash',
        depositCollected: booking.deposit,
        depositMethod: sample.vehicleIndex % 2 === 0 ? 'cash' : 'upi',
        odometerKm: calculateOdometer(sample.pickup),
        fuelPercent: 100,
        existingMarks: '',
      });
      return sample.finalStatus === 'picked_up' ? null : createReturnEvent(state, sample, booking);
    },
  };
}

function createCancelEvent(state: SeedState, renter: User, booking: Booking): BookingEvent {
  return {
    at: Date.parse(booking.createdAt) + HOUR_MS,
    run: async () => {
      await cancelBooking(state.context, renter, booking.id);
      return null;
    },
  };
}

async function bookAndPay(state: SeedState, sample: SampleBooking, renter: User): Promise<Booking> {
  const { context, paymentProvider, gearItems } = state;
  const gear = gearItems.map(({ id, name }) => ({ gearItemId: id, qty: sample.gear?.[name] ?? 0 }));
  const hold = await holdBooking(context, renter, {
    vehicleId: getVehicleId(state, sample.vehicleIndex),
    pickupAt: toIsoString(resolveTime(state, sample.pickup)),
    returnAt: toIsoString(resolveTime(state, sample.return)),
    gear: gear.filter((line) => line.qty > 0),
  });
  const { orderId } = await createOrder(context, renter, hold.id);
  await paymentProvider.setOrderStatus(orderId, 'paid');
  return loadReconciledBooking(context, renter, hold.id);
}

export function createBookEvent(
  state: SeedState,
  sample: SampleBooking,
  renter: User,
): BookingEvent {
  // Bookings for later weeks are spread over the last few days.
  const latestTime = state.now - sample.vehicleIndex * 12 * HOUR_MS;
  return {
    at: Math.min(latestTime, resolveTime(state, sample.pickup) - BOOKING_LEAD_MS),
    run: async () => {
      const booking = await bookAndPay(state, sample, renter);
      if (sample.finalStatus === 'confirmed') return null;
      if (sample.finalStatus === 'cancelled') return createCancelEvent(state, renter, booking);
      return createPickupEvent(state, sample, booking);
    },
  };
}
