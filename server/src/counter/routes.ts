import type { RouteHandlers } from '../http/route-handlers';
import { cancelAsStaff } from './cancel-as-staff';
import { readHubDay } from './read-hub-day';
import { previewPickup, recordPickup } from './record-pickup';
import { recordReturn } from './record-return';
import { searchBookings } from './search-bookings';
import { recordPayout, retryRefund } from './settle-refund';

export const counterHandlers = {
  'GET /staff/today': (context, { query }) => readHubDay(context, query.date),
  'GET /staff/bookings': (context, { query }) => searchBookings(context, query.q),
  'GET /staff/bookings/:id/pickup-preview': (context, { user, params }) =>
    previewPickup(context, user, params.id),
  'POST /staff/bookings/:id/pickup': (context, { user, params, body }) =>
    recordPickup(context, user, params.id, body),
  'POST /staff/bookings/:id/return': (context, { user, params, body }) =>
    recordReturn(context, user, params.id, body),
  'POST /staff/bookings/:id/cancel': (context, { user, params, body }) =>
    cancelAsStaff(context, user, params.id, body),
  'POST /staff/refunds/:id/retry': (context, { user, params }) =>
    retryRefund(context, user, params.id),
  'POST /staff/refunds/:id/payout': (context, { user, params, body }) =>
    recordPayout(context, user, params.id, body.method),
} satisfies Partial<RouteHandlers>;
