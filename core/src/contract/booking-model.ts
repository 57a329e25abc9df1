import { z } from 'zod';

import {
  BOOKING_STATUSES,
  COUNTER_METHODS,
  END_REASONS,
  ID_TYPES,
  LICENCE_CATEGORIES,
  PAYMENT_KINDS,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  REFUND_REASONS,
  REFUND_RULES,
} from '../enums';
import { vehicleSchema } from './availability';
import { bookingChangeSchema } from './booking-change';
import { amountSchema, dateSchema, idSchema, instantSchema } from './fields';
import { quoteSchema } from './quotes';
import { receiptSchema } from './receipts';

/** An advance goes from `pending` to `failed` or `paid`; a refund from `pending` to `refunded`. */
export const paymentSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  kind: z.enum(PAYMENT_KINDS),
  amount: amountSchema,
  providerOrderId: z.string().nullable(),
  status: z.enum(PAYMENT_STATUSES),
  method: z.enum(PAYMENT_METHODS),
  refundReason: z.enum(REFUND_REASONS).nullable(),
  /** The time of the last status change. */
  at: instantSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export const counterMethodSchema = z.enum(COUNTER_METHODS);

/** Created at pickup. The fields from `returnedBy` on keep their defaults until the return. */
export const counterRecordSchema = z.object({
  bookingId: idSchema,
  pickedUpBy: z.string(),
  licenceChecked: z.boolean(),
  licenceCategory: z.enum(LICENCE_CATEGORIES),
  idType: z.enum(ID_TYPES),
  balanceCollected: amountSchema,
  balanceMethod: counterMethodSchema,
  depositCollected: amountSchema,
  depositMethod: counterMethodSchema,
  pickupOdometerKm: z.int().nullable(),
  pickupFuelPercent: z.int().nullable(),
  existingMarks: z.string(),
  returnedBy: z.string().nullable(),
  /** What changes after pickup added to the balance, collected at the return. */
  extensionCollected: amountSchema,
  extensionMethod: counterMethodSchema.nullable(),
  depositReturned: amountSchema.nullable(),
  depositReturnMethod: counterMethodSchema.nullable(),
  returnOdometerKm: z.int().nullable(),
  returnFuelPercent: z.int().nullable(),
  missingGear: z.array(z.object({ gearItemId: idSchema, name: z.string(), qty: z.int() })),
  notes: z.string(),
});
export type CounterRecord = z.infer<typeof counterRecordSchema>;

export const bookingSchema = quoteSchema.extend({
  id: idSchema,
  code: z.string(),
  status: z.enum(BOOKING_STATUSES),
  userId: idSchema,
  /** Null once the account has been deleted. */
  renter: z.object({ name: z.string(), phone: z.string(), dateOfBirth: dateSchema }).nullable(),
  /** The plate is whole for staff, and for the renter once confirmed, unless cancelled. */
  vehicle: vehicleSchema.pick({
    id: true,
    model: true,
    type: true,
    licenceCategory: true,
    plate: true,
    photos: true,
  }),
  /** In order of issue. */
  receipts: z.array(receiptSchema),
  payments: z.array(paymentSchema),
  counterRecord: counterRecordSchema.nullable(),
  /** Oldest first. */
  changes: z.array(bookingChangeSchema),
  /** The name of the staff member who made a counter booking. */
  createdBy: z.string().nullable(),
  createdAt: instantSchema,
  holdExpiresAt: instantSchema,
  confirmedAt: instantSchema.nullable(),
  pickedUpAt: instantSchema.nullable(),
  returnedAt: instantSchema.nullable(),
  /** When the booking was cancelled or expired. */
  endedAt: instantSchema.nullable(),
  endReason: z.enum(END_REASONS).nullable(),
  /** The name of the staff member who cancelled, and their note to the renter. */
  endedBy: z.string().nullable(),
  endNote: z.string().nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const cancelPreviewSchema = z.object({ refund: amountSchema, rule: z.enum(REFUND_RULES) });
export type CancelPreview = z.infer<typeof cancelPreviewSchema>;
