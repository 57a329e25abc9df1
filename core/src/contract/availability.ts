import { z } from 'zod';

import {
  DAY_STATUSES,
  GEAR_GROUPS,
  GEAR_ICON_NAMES,
  LICENCE_CATEGORIES,
  VEHICLE_TYPES,
} from '../enums';
import { HUB_UTC_OFFSET } from '../hub-time';
import { DEFAULT_HANDOVER_TIME } from '../ride-dates';
import {
  createListSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  monthSchema,
  rateSchema,
} from './fields';
import type { RouteDefinitions } from './route-definition';

export const vehicleSchema = z.object({
  id: idSchema,
  model: z.string(),
  type: z.enum(VEHICLE_TYPES),
  licenceCategory: z.enum(LICENCE_CATEGORIES),
  /** Masked, except on staff routes. */
  plate: z.string(),
  /** Relative addresses, `/photos/:id`. */
  photos: z.array(z.string()),
  dayRate: rateSchema,
  weekRate: rateSchema,
  deposit: rateSchema,
  active: z.boolean(),
  engineCc: z.int().nullable(),
  seatHeightMm: z.int().nullable(),
  tankLitres: z.number().nullable(),
  weightKg: z.int().nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const gearItemSchema = z.object({
  id: idSchema,
  name: z.string(),
  group: z.enum(GEAR_GROUPS),
  icon: z.enum(GEAR_ICON_NAMES),
  dayRate: rateSchema,
  stock: z.int(),
  active: z.boolean(),
});
export type GearItem = z.infer<typeof gearItemSchema>;

const availableGearItemSchema = gearItemSchema.extend({ available: z.int() });
export type AvailableGearItem = z.infer<typeof availableGearItemSchema>;

const calendarSchema = z.object({
  days: z.array(z.object({ date: dateSchema, status: z.enum(DAY_STATUSES) })),
  /**
   * Half-open periods that no new ride may overlap, from a day before the month to the latest
   * return of a ride that starts in it.
   */
  unavailable: z.array(
    z.object({ from: instantSchema, to: instantSchema, kind: z.enum(['booking', 'block']) }),
  ),
});
export type Calendar = z.infer<typeof calendarSchema>;

/** Expands a bare date to the default handover time, and restores a "+" that was not URL-encoded. */
function normalizeQueryInstant(text: string): string {
  if (text.includes('T')) return text.replace(' ', '+');
  return `${text}T${DEFAULT_HANDOVER_TIME}:00${HUB_UTC_OFFSET}`;
}

const queryInstantSchema = z.string().trim().overwrite(normalizeQueryInstant).pipe(instantSchema);

const viewerQuerySchema = z.object({
  /** A booking that is being changed. Ignored unless the caller is its renter or staff. */
  excludeBookingId: idSchema.optional(),
  /** With `walk_in` the caller books for someone else, so the caller's own hold counts too. */
  purpose: z.literal('walk_in').optional(),
});

const rangeQuerySchema = z.object({
  from: queryInstantSchema.optional(),
  to: queryInstantSchema.optional(),
});

export const availabilityRoutes = {
  'GET /vehicles': {
    summary: 'List the active vehicles that are free for the whole range',
    access: 'public',
    query: rangeQuerySchema.extend({ type: z.enum(VEHICLE_TYPES).optional() }),
    reply: createListSchema(vehicleSchema),
  },
  'GET /vehicles/:id': {
    summary: 'Read one active vehicle',
    access: 'public',
    params: idParamsSchema,
    reply: vehicleSchema,
  },
  'GET /vehicles/:id/calendar': {
    summary: "Read a month of one vehicle's availability",
    access: 'public',
    params: idParamsSchema,
    query: viewerQuerySchema.extend({ month: monthSchema }),
    reply: calendarSchema,
  },
  'GET /vehicles/:id/availability': {
    summary: "List one vehicle's unavailable periods from today to the last bookable return",
    access: 'public',
    params: idParamsSchema,
    query: viewerQuerySchema,
    reply: calendarSchema.pick({ unavailable: true }),
  },
  'GET /gear': {
    summary: 'List the active gear with its free stock over the range',
    access: 'public',
    query: rangeQuerySchema.extend(viewerQuerySchema.shape),
    reply: createListSchema(availableGearItemSchema),
  },
} as const satisfies RouteDefinitions;
