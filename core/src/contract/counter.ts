import { z } from 'zod';

import { MAX_ODOMETER_KM } from '../counter';
import { GEAR_ICON_NAMES, ID_TYPES, LICENCE_CATEGORIES } from '../enums';
import { MAX_GEAR_LINES, MAX_GEAR_STOCK, MAX_NAME_LENGTH } from '../limits';
import { VEHICLE_PAPERS } from '../vehicle-papers';
import { bookingSchema, counterMethodSchema, paymentSchema } from './booking-model';
import { errorBodySchema } from './errors';
import {
  amountSchema,
  createListSchema,
  createTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  noteSchema,
} from './fields';
import type { RouteDefinitions } from './route-definition';

export const MAX_SEARCH_RESULTS = 20;

const vehicleReadingsSchema = z.object({
  odometerKm: z.int().min(0).max(MAX_ODOMETER_KM).nullish(),
  fuelPercent: z.int().min(0).max(100).nullish(),
});

export const pickupInputSchema = vehicleReadingsSchema.extend({
  licenceCategory: z.enum(LICENCE_CATEGORIES),
  idType: z.enum(ID_TYPES),
  balanceCollected: amountSchema,
  balanceMethod: counterMethodSchema.default('cash'),
  depositCollected: amountSchema,
  depositMethod: counterMethodSchema.default('cash'),
  existingMarks: noteSchema.default(''),
});

const returnInputSchema = vehicleReadingsSchema.extend({
  depositReturned: amountSchema,
  /** Defaults to the method by which the deposit was collected. */
  depositReturnMethod: counterMethodSchema.optional(),
  /** The extension that the app showed. The return is refused if another amount is due. */
  extensionCollected: amountSchema.optional(),
  extensionMethod: counterMethodSchema.default('cash'),
  notes: noteSchema.default(''),
  /** The quantities that came back; an unlisted item is missing. Without `gear`, all came back. */
  gear: z
    .array(z.object({ gearItemId: idSchema, qty: z.int().min(0).max(MAX_GEAR_STOCK) }))
    .max(MAX_GEAR_LINES)
    .optional(),
});

const threatenedBookingSchema = z.object({
  booking: bookingSchema,
  /** The earlier ride of the same vehicle. `returnedAt` is null while it is overdue. */
  lateRide: z.object({ id: idSchema, returnedAt: instantSchema.nullable() }),
});
export type ThreatenedBooking = z.infer<typeof threatenedBookingSchema>;

const pendingRefundSchema = z.object({ refund: paymentSchema, booking: bookingSchema });
export type PendingRefund = z.infer<typeof pendingRefundSchema>;

const lapsingPaperSchema = z.object({
  vehicleId: idSchema,
  model: z.string(),
  plate: z.string(),
  paper: z.enum(VEHICLE_PAPERS),
  expiresOn: dateSchema,
});
export type LapsingPaper = z.infer<typeof lapsingPaperSchema>;

const packingLineSchema = z.object({
  gearItemId: idSchema,
  name: z.string(),
  icon: z.enum(GEAR_ICON_NAMES),
  qty: z.int(),
});
export type PackingLine = z.infer<typeof packingLineSchema>;

/** `pickups`, `returns` and `packingList` describe `date`; the other lists describe the present. */
const hubDaySchema = z.object({
  date: dateSchema,
  pickups: z.array(bookingSchema),
  returns: z.array(bookingSchema),
  packingList: z.array(packingLineSchema),
  overdue: z.array(bookingSchema),
  threatened: z.array(threatenedBookingSchema),
  noShows: z.array(bookingSchema),
  failingRefunds: z.array(pendingRefundSchema),
  duePayouts: z.array(pendingRefundSchema),
  lapsingPapers: z.array(lapsingPaperSchema),
});
export type HubDay = z.infer<typeof hubDaySchema>;

export const counterRoutes = {
  'GET /staff/today': {
    summary: "Read one day's pickups and returns, and everything that needs attention",
    access: 'staff',
    query: z.object({ date: dateSchema.optional() }),
    reply: hubDaySchema,
  },
  'GET /staff/bookings': {
    summary: 'Search bookings by code, name, phone or plate, live ones first',
    access: 'staff',
    query: z.object({ q: createTextSchema(MAX_NAME_LENGTH).default('') }),
    reply: createListSchema(bookingSchema),
  },
  'GET /staff/bookings/:id/pickup-preview': {
    summary: 'Read what would prevent a pickup now, before any money is taken',
    access: 'staff',
    params: idParamsSchema,
    reply: z.object({ refusal: errorBodySchema.nullable() }),
  },
  'POST /staff/bookings/:id/pickup': {
    summary: 'Record the document check, the balance and the deposit, and mark picked up',
    access: 'staff',
    params: idParamsSchema,
    body: pickupInputSchema,
    reply: bookingSchema,
  },
  'POST /staff/bookings/:id/return': {
    summary: 'Record the gear check-in and the deposit returned, and mark returned',
    access: 'staff',
    params: idParamsSchema,
    body: returnInputSchema,
    reply: bookingSchema,
  },
  'POST /staff/bookings/:id/cancel': {
    summary: 'Cancel with a full refund, or release a no-show with none',
    access: 'staff',
    params: idParamsSchema,
    body: z.object({ reason: z.enum(['hub', 'no_show']), note: noteSchema.optional() }),
    reply: bookingSchema,
  },
  'POST /staff/refunds/:id/retry': {
    summary: 'Send a pending online refund to the provider again',
    access: 'staff',
    params: idParamsSchema,
    reply: bookingSchema,
  },
  'POST /staff/refunds/:id/payout': {
    summary: 'Record the payout of a refund whose advance was taken at the counter',
    access: 'staff',
    params: idParamsSchema,
    body: z.object({ method: counterMethodSchema }),
    reply: bookingSchema,
  },
} as const satisfies RouteDefinitions;
