import { z } from 'zod';

import { vehicleSchema } from './availability';
import { blockSchema } from './catalogue';
import { createLimitedDateRangeSchema, dateRangeSchema } from './date-range';
import { idSchema, instantSchema } from './fields';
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

export type TimelineRange = z.infer<typeof dateRangeSchema>;

const timelineSchema = dateRangeSchema.safeExtend({
  /** A retired vehicle is listed only if it has a ride. `photos` holds at most the first photo. */
  items: z.array(timelineVehicleSchema),
});
export type Timeline = z.infer<typeof timelineSchema>;

export const timelineRoutes = {
  'GET /staff/timeline': {
    summary: `List each vehicle's rides and blocks that affect up to ${MAX_TIMELINE_DAYS} hub days`,
    access: 'staff',
    query: createLimitedDateRangeSchema(MAX_TIMELINE_DAYS),
    reply: timelineSchema,
  },
} as const satisfies RouteDefinitions;
