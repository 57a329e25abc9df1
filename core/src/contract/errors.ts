import { z } from 'zod';

import { bookingSchema, cancelPreviewSchema } from './booking-model';
import { quoteSchema } from './quotes';

export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_dates: 400,
  wrong_code: 400,
  profile_required: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  vehicle_unavailable: 409,
  gear_unavailable: 409,
  price_changed: 409,
  refund_changed: 409,
  under_age: 409,
  wrong_status: 409,
  counter_check_failed: 409,
  has_bookings: 409,
  support_closed: 409,
  too_large: 413,
  rate_limited: 429,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  message: z.string(),
  /** Field path to `FieldErrorCode`. */
  fields: z.record(z.string(), z.string()).optional(),
  /** Narrows `code`: a `DateError` for `invalid_dates`, `expired` for `wrong_code`, and so on. */
  reason: z.string().optional(),
  /** With `rate_limited`; equal to the Retry-After header. */
  retryAfterSeconds: z.int().optional(),
  /** With `gear_unavailable`: the items that are short. */
  gear: z
    .array(z.object({ gearItemId: z.string(), name: z.string(), available: z.int() }))
    .optional(),
  /** With `price_changed`. */
  quote: quoteSchema.optional(),
  /** With `refund_changed`. */
  preview: cancelPreviewSchema.optional(),
  /** With `has_bookings`: the conflicting bookings. */
  bookings: z.array(bookingSchema).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
