import { randomInt, randomUUID } from 'node:crypto';

import {
  BOOKING_CODE_ALPHABET,
  BOOKING_CODE_LENGTH,
  HOLD_DURATION_MS,
  SERVICE_BUFFER_MS,
} from '@zoji/core';
import type { GearLine, Quote, User } from '@zoji/core/contract';
import type { EntityManager } from 'typeorm';

import { BookingEntity } from '../db/entities/booking';
import { BookingGearEntity } from '../db/entities/booking-gear';
import type { VehicleEntity } from '../db/entities/vehicle';
import type { LockScope } from './locking';

interface NewBooking {
  renter: Pick<User, 'id' | 'name' | 'phone' | 'dateOfBirth'>;
  vehicle: VehicleEntity;
  quote: Quote;
  /** The staff member who makes a counter booking. */
  staff?: User;
}

function generateBookingCode(): string {
  return Array.from({ length: BOOKING_CODE_LENGTH }, () =>
    BOOKING_CODE_ALPHABET.charAt(randomInt(BOOKING_CODE_ALPHABET.length)),
  ).join('');
}

/** The columns that a booking copies from its vehicle. */
export function toVehicleColumns(vehicle: VehicleEntity): Partial<BookingEntity> {
  return {
    vehicleModel: vehicle.model,
    vehicleType: vehicle.type,
    vehiclePlate: vehicle.plate,
    licenceCategory: vehicle.licenceCategory,
  };
}

/** The columns that a booking copies or derives from its quote. */
export function toQuoteColumns({
  gear,
  pickupAt,
  returnAt,
  ...pricing
}: Quote): Partial<BookingEntity> {
  return {
    ...pricing,
    pickupAt: new Date(pickupAt),
    returnAt: new Date(returnAt),
    occupiedFrom: new Date(pickupAt),
    bufferEndsAt: new Date(Date.parse(returnAt) + SERVICE_BUFFER_MS),
  };
}

export async function insertGearLines(
  manager: EntityManager,
  bookingId: string,
  lines: readonly GearLine[],
): Promise<void> {
  await manager.insert(
    BookingGearEntity,
    lines.map((line) => ({ ...line, bookingId })),
  );
}

/** Inserts a booking and returns its id. The caller has checked the quote under `scope`. */
export async function insertBooking(
  { manager, now }: LockScope,
  { renter, vehicle, quote, staff }: NewBooking,
): Promise<string> {
  const bookingId = randomUUID();
  await manager.insert(BookingEntity, {
    ...toQuoteColumns(quote),
    ...toVehicleColumns(vehicle),
    id: bookingId,
    code: generateBookingCode(),
    // A counter booking is never held, because the account may already have its one live hold.
    status: staff ? 'confirmed' : 'held',
    userId: renter.id,
    renterName: renter.name,
    renterPhone: renter.phone,
    renterDateOfBirth: renter.dateOfBirth,
    createdAt: new Date(now),
    createdById: staff?.id ?? null,
    createdBy: staff?.name ?? null,
    holdExpiresAt: new Date(now + HOLD_DURATION_MS),
  });
  await insertGearLines(manager, bookingId, quote.gear);
  return bookingId;
}
