import { z } from 'zod';

import { CHANGE_CAUSES, COUNTER_METHODS } from '../enums';
import { profileSchema } from './auth';
import { vehicleSchema } from './availability';
import { bookingSchema } from './booking-model';
import { expectedPriceSchema } from './bookings';
import { amountSchema, createListSchema, idParamsSchema } from './fields';
import { phoneSchema } from './phone';
import { gearSelectionSchema, quoteSchema, tripSchema } from './quotes';
import type { RouteDefinitions } from './route-definition';

/** An omitted field keeps its booked value. `gear` replaces the whole list. */
const tripChangesSchema = tripSchema
  .extend({ gear: gearSelectionSchema })
  .partial()
  .extend({
    /** `hub` is for staff only. */
    cause: z.enum(CHANGE_CAUSES).default('renter'),
  });

const changePreviewSchema = quoteSchema.extend({
  vehicle: vehicleSchema,
  /** The part of the advance that exceeds the new total. */
  refund: amountSchema,
  /** True if the change is refused without `renterAgreed`. */
  requiresAgreement: z.boolean(),
});
export type ChangePreview = z.infer<typeof changePreviewSchema>;

const vehicleOptionSchema = z.object({
  vehicle: vehicleSchema,
  /** The booking's charges if this vehicle is chosen. */
  total: amountSchema,
  deposit: amountSchema,
});
export type VehicleOption = z.infer<typeof vehicleOptionSchema>;

export const walkInDetailsSchema = profileSchema.extend({
  phone: phoneSchema,
  advanceMethod: z.enum(COUNTER_METHODS),
});

export const changeRoutes = {
  'POST /bookings/:id/change-preview': {
    summary: 'Check and price a change to a booking, as its renter or as staff',
    access: 'user',
    params: idParamsSchema,
    body: tripChangesSchema,
    reply: changePreviewSchema,
  },
  'POST /bookings/:id/change': {
    summary: 'Change a booking, as its renter or as staff',
    access: 'user',
    params: idParamsSchema,
    body: tripChangesSchema.extend({
      ...expectedPriceSchema.shape,
      renterAgreed: z.boolean().default(false),
    }),
    reply: bookingSchema,
  },
  'POST /bookings/:id/move-options': {
    summary: 'List the other vehicles that a booking can move to, each with the resulting price',
    access: 'user',
    params: idParamsSchema,
    body: tripChangesSchema.omit({ vehicleId: true }),
    reply: createListSchema(vehicleOptionSchema),
  },
  'GET /staff/walk-in-options': {
    summary: 'List the vehicles that are free for a walk-in or phone booking, each with its price',
    access: 'staff',
    query: tripSchema.pick({ pickupAt: true, returnAt: true }),
    reply: createListSchema(vehicleOptionSchema),
  },
  'POST /staff/quotes': {
    summary: 'Check and price a trip for a walk-in or phone booking',
    access: 'staff',
    body: tripSchema,
    reply: quoteSchema,
  },
  'POST /staff/bookings': {
    summary: 'Book and confirm a trip, recording the advance taken at the counter',
    access: 'staff',
    body: tripSchema.extend({
      ...expectedPriceSchema.shape,
      ...walkInDetailsSchema.shape,
    }),
    reply: bookingSchema,
  },
} as const satisfies RouteDefinitions;
