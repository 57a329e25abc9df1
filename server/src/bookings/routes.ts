import type { RouteHandlers } from '../http/route-handlers';
import { cancelBooking, previewCancellation } from './cancel-booking';
import { createOrder } from './create-order';
import { holdBooking } from './hold-booking';
import { listMyBookings } from './list-my-bookings';
import { quoteTrip } from './quote-trip';
import { handleNotification, loadReconciledBooking } from './reconcile-orders';

export const bookingHandlers = {
  'POST /quotes': (context, { user, body }) => quoteTrip(context, user, body),
  'POST /bookings': (context, { user, body }) => holdBooking(context, user, body),
  'GET /bookings/mine': (context, { user, query }) => listMyBookings(context, user, query),
  'GET /bookings/:id': (context, { user, params }) =>
    loadReconciledBooking(context, user, params.id),
  'POST /bookings/:id/pay': (context, { user, params }) => createOrder(context, user, params.id),
  'GET /bookings/:id/cancel-preview': (context, { user, params }) =>
    previewCancellation(context, user, params.id),
  'POST /bookings/:id/cancel': (context, { user, params, body }) =>
    cancelBooking(context, user, params.id, body),
  'POST /payments/notify': (context, { body, request }) =>
    handleNotification(context, body, request.headers),
} satisfies Partial<RouteHandlers>;
