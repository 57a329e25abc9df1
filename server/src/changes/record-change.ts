import { maskPlate, SERVICE_BUFFER_MS } from '@zoji/core';
import type { BookingSnapshot, Quote } from '@zoji/core/contract';
import type { EntityManager } from 'typeorm';

import { toBooking } from '../bookings/booking-view';
import { insertGearLines, toQuoteColumns, toVehicleColumns } from '../bookings/insert-booking';
import { BookingEntity } from '../db/entities/booking';
import { BookingChangeEntity } from '../db/entities/booking-change';
import { BookingGearEntity } from '../db/entities/booking-gear';
import { CounterRecordEntity } from '../db/entities/counter-record';
import type { VehicleEntity } from '../db/entities/vehicle';
import { VehicleSwapEntity } from '../db/entities/vehicle-swap';
import { recordAdvanceRefund } from '../payments/record-refund';
import type { CheckedChange } from './preview-change';
import type { RequestedChange } from './requested-change';

function toSnapshot(quote: Quote, vehicle: { model: string; plate: string }): BookingSnapshot {
  return {
    vehicleId: quote.vehicleId,
    vehicleModel: vehicle.model,
    vehiclePlate: maskPlate(vehicle.plate),
    pickupAt: quote.pickupAt,
    returnAt: quote.returnAt,
    gear: quote.gear.map(({ gearItemId, name, qty }) => ({ gearItemId, name, qty })),
    total: quote.total,
    deposit: quote.deposit,
  };
}

/** Starts the service buffer of the vehicle that came back, and moves its handover readings. */
async function recordSwap(
  manager: EntityManager,
  { booking, now }: RequestedChange,
  { pickupOdometerKm, pickupFuelPercent, existingMarks }: CounterRecordEntity,
): Promise<void> {
  await manager.insert(VehicleSwapEntity, {
    bookingId: booking.id,
    vehicleId: booking.vehicleId,
    occupiedFrom: booking.occupiedFrom,
    returnedAt: new Date(now),
    bufferEndsAt: new Date(now + SERVICE_BUFFER_MS),
    pickupOdometerKm,
    pickupFuelPercent,
    existingMarks,
  });
  // The return would otherwise compare the new vehicle with the readings of the old one.
  await manager.update(CounterRecordEntity, booking.id, {
    pickupOdometerKm: null,
    pickupFuelPercent: null,
    existingMarks: '',
  });
}

function getOccupiedFrom({ booking, trip, now }: RequestedChange): Date {
  if (booking.status !== 'picked_up') return new Date(trip.pickupAt);
  return trip.vehicleId === booking.vehicleId ? booking.occupiedFrom : new Date(now);
}

/** Writes the change, its refund and its history. Call `sendPendingRefunds` after the commit. */
export async function recordChange(
  manager: EntityManager,
  change: RequestedChange,
  vehicle: VehicleEntity,
  { quote, refund, requiresAgreement }: CheckedChange,
): Promise<void> {
  const { booking, cause, user, now } = change;
  const isMove = vehicle.id !== booking.vehicleId;

  if (isMove && booking.counterRecord) await recordSwap(manager, change, booking.counterRecord);
  await manager.update(BookingEntity, booking.id, {
    ...toQuoteColumns(quote),
    ...(isMove && toVehicleColumns(vehicle)),
    occupiedFrom: getOccupiedFrom(change),
  });
  await manager.delete(BookingGearEntity, { bookingId: booking.id });
  await insertGearLines(manager, booking.id, quote.gear);
  await recordAdvanceRefund(manager, booking.id, { amount: refund, reason: 'price_reduced', now });

  const previous = toBooking(booking, { now, role: 'staff' });
  const staff = user.role === 'staff' ? user : null;
  await manager.insert(BookingChangeEntity, {
    bookingId: booking.id,
    at: new Date(now),
    changedById: staff?.id ?? null,
    changedBy: staff?.name ?? null,
    cause,
    renterAgreed: requiresAgreement,
    before: toSnapshot(previous, previous.vehicle),
    after: toSnapshot(quote, isMove ? vehicle : previous.vehicle),
    refund,
  });
}
