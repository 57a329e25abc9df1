import { z } from 'zod';

import { GEAR_ICON_NAMES } from '../enums';
import { MAX_GEAR_LINES, MAX_GEAR_STOCK } from '../limits';
import { normalizeGear } from '../trip';
import { amountSchema, idSchema, instantSchema, rateSchema } from './fields';
import type { RouteDefinitions } from './route-definition';

export const gearSelectionSchema = z
  .array(z.object({ gearItemId: idSchema, qty: z.int().min(0).max(MAX_GEAR_STOCK) }))
  .max(MAX_GEAR_LINES)
  .transform(normalizeGear);

export const tripSchema = z.object({
  vehicleId: idSchema,
  pickupAt: instantSchema,
  returnAt: instantSchema,
  gear: gearSelectionSchema.default([]),
});

export const gearLineSchema = z.object({
  gearItemId: idSchema,
  name: z.string(),
  icon: z.enum(GEAR_ICON_NAMES),
  dayRate: rateSchema,
  qty: z.int(),
  lineTotal: amountSchema,
});
export type GearLine = z.infer<typeof gearLineSchema>;

/** A priced trip. A booking has all of these fields too. */
export const quoteSchema = z.object({
  vehicleId: idSchema,
  pickupAt: instantSchema,
  returnAt: instantSchema,
  gear: z.array(gearLineSchema),
  dayRate: rateSchema,
  weekRate: rateSchema,
  gstRatePercent: z.number(),
  freeCancelHours: z.int(),
  halfRefundHours: z.int(),
  days: z.int(),
  rental: amountSchema,
  gearTotal: amountSchema,
  gst: amountSchema,
  total: amountSchema,
  deposit: amountSchema,
  advance: amountSchema,
  balance: amountSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

export const quoteRoutes = {
  'POST /quotes': {
    summary: 'Check and price a trip',
    access: 'public',
    body: tripSchema,
    reply: quoteSchema,
  },
} as const satisfies RouteDefinitions;
