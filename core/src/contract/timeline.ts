import { z } from 'zod';

import { DAY_MS, toInstant } from '../hub-time';
import { vehicleSchema } from './availability';
import { blockSchema } from './catalogue';
import { dateSchema, idSchema, instantSchema } from './fields';
import type { RouteDefinitions } from './route-definition';

const MAX_TIMELINE_DAYS = 62;

export const RIDE_STATES = ['confirmed', 'picked_up', 'overdue', 'held', 'returned'] as const;
export type RideState = (typeof RIDE_STATES)[number];

/** `from` and `to` bound the time with the renter. The service buffer starts at `to`. */
const timelineRideSchema = z.object({
  bookingId: idSchema,
  state: z.enum(RIDE_STATES),
  /** Null once the account has been deleted. */
  renterName: z.string().nullable(),
  from: instantSchema,
  to: instantSchema,
});
export type TimelineRide = z.infer<typeof timelineRideSchema>;

const timelineVehicleSchema = vehicleSchema
  .pick({ id: true, model: true, type: true, plate: true, photos: true, active: true })
  .extend({ rides: z.array(timelineRideSchema), blocks: z.array(blockSchema) });
export type TimelineVehicle = z.infer<typeof timelineVehicleSchema>;

/** Whole hub days, both ends included. */
const timelineRangeSchema = z.object({ from: dateSchema, to: dateSchema });
export type TimelineRange = z.infer<typeof timelineRangeSchema>;

const timelineSchema = timelineRangeSchema.extend({
  /** A retired vehicle is listed only if it has a ride. `photos` holds at most the first photo. */
  items: z.array(timelineVehicleSchema),
});
export type Timeline = z.infer<typeof timelineSchema>;

export const timelineRoutes = {
  'GET /staff/timeline': {
    summary: `List each vehicle's rides and blocks that affect up to ${MAX_TIMELINE_DAYS} hub days`,
    access: 'staff',
    query: timelineRangeSchema
      .refine(({ from, to }) => from <= to, { path: ['to'], error: 'invalid_range' })
      .refine(({ from, to }) => toInstant(to) - toInstant(from) < MAX_TIMELINE_DAYS * DAY_MS, {
        path: ['to'],
        error: 'too_large',
      }),
    reply: timelineSchema,
  },
} as const satisfies RouteDefinitions;
