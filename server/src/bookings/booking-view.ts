import { getEffectiveStatus, maskPlate, type Role } from '@zoji/core';
import type {
  Booking,
  BookingChange,
  CounterRecord,
  GearLine,
  Payment,
  Receipt,
} from '@zoji/core/contract';

import type { BookingEntity } from '../db/entities/booking';
import type { BookingGearEntity } from '../db/entities/booking-gear';
import type { CounterRecordEntity } from '../db/entities/counter-record';

/** A booking with its child rows. They come from JSON, so their instants are strings. */
export interface BookingRow extends BookingEntity {
  photos: string[];
  gear: BookingGearEntity[];
  receipts: Receipt[];
  payments: Payment[];
  counterRecord: CounterRecordEntity | null;
  changes: BookingChange[];
}

export interface ViewOptions {
  now: number;
  /** The role of the reader, which decides whether the plate is masked. */
  role: Role;
}

function toNullableIso(instant: Date | null): string | null {
  return instant?.toISOString() ?? null;
}

function toGearLine({ bookingId, ...line }: BookingGearEntity): GearLine {
  return line;
}

function toReceipt(receipt: Receipt): Receipt {
  return { ...receipt, issuedAt: new Date(receipt.issuedAt).toISOString() };
}

function toPayment(payment: Payment): Payment {
  const { id, bookingId, kind, amount, providerOrderId, status, method, refundReason } = payment;
  const at = new Date(payment.at).toISOString();
  return { id, bookingId, kind, amount, providerOrderId, status, method, refundReason, at };
}

function toBookingChange(change: BookingChange): BookingChange {
  const { id, changedBy, cause, renterAgreed, before, after, refund } = change;
  const at = new Date(change.at).toISOString();
  return { id, at, changedBy, cause, renterAgreed, before, after, refund };
}

function toCounterRecord({
  pickedUpById,
  returnedById,
  ...record
}: CounterRecordEntity): CounterRecord {
  return record;
}

function toRenter({ renterName, renterPhone, renterDateOfBirth }: BookingRow): Booking['renter'] {
  if (renterName === null || renterPhone === null || renterDateOfBirth === null) return null;
  return { name: renterName, phone: renterPhone, dateOfBirth: renterDateOfBirth };
}

function toVehicle(row: BookingRow, role: Role): Booking['vehicle'] {
  const isPlateVisible =
    role === 'staff' || (row.confirmedAt !== null && row.status !== 'cancelled');
  return {
    id: row.vehicleId,
    model: row.vehicleModel,
    type: row.vehicleType,
    licenceCategory: row.licenceCategory,
    plate: isPlateVisible ? row.vehiclePlate : maskPlate(row.vehiclePlate),
    photos: row.photos,
  };
}

export function toBooking(row: BookingRow, { now, role }: ViewOptions): Booking {
  const status = getEffectiveStatus(row, now);
  const isStaleHold = status !== row.status;
  return {
    id: row.id,
    code: row.code,
    status,
    userId: row.userId,
    renter: toRenter(row),
    vehicleId: row.vehicleId,
    vehicle: toVehicle(row, role),
    pickupAt: row.pickupAt.toISOString(),
    returnAt: row.returnAt.toISOString(),
    gear: row.gear.map(toGearLine),
    dayRate: row.dayRate,
    weekRate: row.weekRate,
    gstRatePercent: row.gstRatePercent,
    freeCancelHours: row.freeCancelHours,
    halfRefundHours: row.halfRefundHours,
    days: row.days,
    rental: row.rental,
    gearTotal: row.gearTotal,
    gst: row.gst,
    total: row.total,
    deposit: row.deposit,
    advance: row.advance,
    balance: row.balance,
    receipts: row.receipts.map(toReceipt),
    payments: row.payments.map(toPayment),
    counterRecord: row.counterRecord && toCounterRecord(row.counterRecord),
    changes: row.changes.map(toBookingChange),
    createdBy: row.createdBy,
    createdAt: row.createdAt.toISOString(),
    holdExpiresAt: row.holdExpiresAt.toISOString(),
    confirmedAt: toNullableIso(row.confirmedAt),
    pickedUpAt: toNullableIso(row.pickedUpAt),
    returnedAt: toNullableIso(row.returnedAt),
    endedAt: toNullableIso(isStaleHold ? row.holdExpiresAt : row.endedAt),
    endReason: isStaleHold ? 'timeout' : row.endReason,
    endedBy: row.endedBy,
    endNote: row.endNote,
  };
}
