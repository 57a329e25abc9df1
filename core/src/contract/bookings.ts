import { z } from 'zod';

import { BOOKING_TABS } from '../enums';
import { bookingSchema, cancelPreviewSchema } from './booking-model';
import { amountSchema, createPageSchema, cursorSchema, idParamsSchema } from './fields';
import { tripSchema } from './quotes';
import type { RouteDefinitions } from './route-definition';

const MAX_NOTIFICATION_BYTES = 100 * 1024;

const paymentOrderSchema = z.object({ orderId: z.string(), amount: amountSchema });
export type PaymentOrder = z.infer<typeof paymentOrderSchema>;

/** The amounts that the app showed. The request is refused if either has changed. */
export const expectedPriceSchema = z.object({
  expectedTotal: amountSchema.optional(),
  expectedDeposit: amountSchema.optional(),
});
export type ExpectedPrice = z.infer<typeof expectedPriceSchema>;

export const bookingRoutes = {
  'POST /bookings': {
    summary: "Hold a trip, replacing the caller's other hold",
    access: 'user',
    body: tripSchema.extend(expectedPriceSchema.shape),
    reply: bookingSchema,
  },
  'GET /bookings/mine': {
    summary: "List the caller's bookings: upcoming and active by pickup, others newest first",
    access: 'user',
    query: z.object({ tab: z.enum(BOOKING_TABS).optional(), cursor: cursorSchema.optional() }),
    reply: createPageSchema(bookingSchema),
  },
  'GET /bookings/:id': {
    summary: 'Read a booking as its renter or as staff, after checking its unpaid orders',
    access: 'user',
    params: idParamsSchema,
    reply: bookingSchema,
  },
  'POST /bookings/:id/pay': {
    summary: 'Create or reuse the payment order for the advance',
    access: 'user',
    params: idParamsSchema,
    reply: paymentOrderSchema,
  },
  'GET /bookings/:id/cancel-preview': {
    summary: 'Read the refund for cancelling now',
    access: 'user',
    params: idParamsSchema,
    reply: cancelPreviewSchema,
  },
  'POST /bookings/:id/cancel': {
    summary: 'Cancel a hold or a confirmed booking',
    access: 'user',
    params: idParamsSchema,
    body: z.object({
      expectedRefund: amountSchema.optional(),
      /** Keeps the release of a hold from cancelling a booking that was paid in the meantime. */
      expectedStatus: z.literal('held').optional(),
    }),
    reply: bookingSchema,
  },
  'POST /payments/notify': {
    summary: "Receive the payment provider's notification",
    access: 'public',
    rawBody: { maxBytes: MAX_NOTIFICATION_BYTES },
  },
} as const satisfies RouteDefinitions;
