import {
  COUNTER_METHODS,
  findDepositRefusal,
  ID_TYPES,
  isLicenceSufficient,
  LICENCE_CATEGORIES,
  MAX_ODOMETER_KM,
  normalizeDigits,
} from '@zoji/core';
import { type Booking, noteSchema, pickupInputSchema } from '@zoji/core/contract';
import { z } from 'zod';

import type { TranslationKey } from '@/locales';
import { createOptionalSchema, rupeeTextSchema } from '@/utils/form-values';

const CHOOSE_ONE: TranslationKey = 'counter.handover.chooseOne';
/** Whole kilometres, with optional grouping, tenths and unit: "12,480.6 km". */
const ODOMETER_READING = /^(\d[\d,]*)(?:\.\d)?(?:km)?$/i;

function parseOdometer(text: string): number | null {
  const compactText = normalizeDigits(text).replace(/\s/g, '');
  const digits = ODOMETER_READING.exec(compactText)?.[1];
  return digits ? Number(digits.replaceAll(',', '')) : null;
}

const conditionSchema = z.object({
  odometerKm: createOptionalSchema(
    z
      .string()
      .transform(parseOdometer)
      .pipe(z.number('counter.handover.invalidOdometer').max(MAX_ODOMETER_KM)),
  ),
  fuelPercent: pickupInputSchema.shape.fuelPercent,
});
export type ConditionValues = z.input<typeof conditionSchema>;

const pickupFormSchema = conditionSchema.extend({
  licenceCategory: z.enum(LICENCE_CATEGORIES, CHOOSE_ONE),
  idType: z.enum(ID_TYPES, CHOOSE_ONE),
  balanceMethod: z.enum(COUNTER_METHODS, CHOOSE_ONE),
  depositMethod: z.enum(COUNTER_METHODS, CHOOSE_ONE),
  existingMarks: noteSchema,
});
export type PickupValues = z.input<typeof pickupFormSchema>;

export function createPickupSchema(booking: Booking): typeof pickupFormSchema {
  return pickupFormSchema.extend({
    licenceCategory: pickupFormSchema.shape.licenceCategory.refine(
      (presented) => isLicenceSufficient(presented, booking.vehicle.licenceCategory),
      'counter.refusal.wrong_licence',
    ),
  });
}

const returnFormSchema = conditionSchema.extend({
  /** Quantities by gear item id. An item with no entry came back in full. */
  missingGear: z.record(z.string(), z.number()),
  extensionMethod: z.enum(COUNTER_METHODS).nullish(),
  depositReturned: rupeeTextSchema,
  depositReturnMethod: z.enum(COUNTER_METHODS),
  notes: noteSchema,
});
export type ReturnValues = z.input<typeof returnFormSchema>;

export function createReturnSchema(
  depositCollected: number,
  extensionDue: number,
): typeof returnFormSchema {
  return returnFormSchema
    .refine((values) => extensionDue === 0 || values.extensionMethod, {
      path: ['extensionMethod'],
      error: CHOOSE_ONE,
    })
    .refine((values) => findDepositRefusal(values, depositCollected) !== 'deposit_exceeded', {
      path: ['depositReturned'],
      error: 'counter.refusal.deposit_exceeded',
    })
    .refine((values) => findDepositRefusal(values, depositCollected) !== 'note_required', {
      path: ['notes'],
      error: 'counter.refusal.note_required',
    });
}
