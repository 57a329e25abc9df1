import type { RouteHandlers } from '../http/route-handlers';
import { bookWalkIn, quoteWalkIn } from './book-walk-in';
import { changeBooking } from './change-booking';
import { listMoveOptions } from './list-move-options';
import { listWalkInOptions } from './list-walk-in-options';
import { previewChange } from './preview-change';

export const changeHandlers = {
  'POST /bookings/:id/change-preview': (context, { user, params, body }) =>
    previewChange(context, user, params.id, body),
  'POST /bookings/:id/change': (context, { user, params, body }) =>
    changeBooking(context, user, params.id, body),
  'POST /bookings/:id/move-options': (context, { user, params, body }) =>
    listMoveOptions(context, user, params.id, body),
  'GET /staff/walk-in-options': (context, { query }) => listWalkInOptions(context, query),
  'POST /staff/quotes': (context, { body }) => quoteWalkIn(context, body),
  'POST /staff/bookings': (context, { user, body }) => bookWalkIn(context, user, body),
} satisfies Partial<RouteHandlers>;
