import type { Booking, User } from '@zoji/core/contract';
import type { EntityManager } from 'typeorm';

import type { ServerContext } from '../context';
import { createNotFoundError } from '../http/api-error';
import { type BookingRow, toBooking, type ViewOptions } from './booking-view';

export const BOOKING_ROWS_SQL = `
  SELECT booking.*,
    (SELECT photos FROM vehicle WHERE vehicle.id = booking."vehicleId"),
    (SELECT coalesce(json_agg(booking_gear ORDER BY name), '[]')
       FROM booking_gear WHERE "bookingId" = booking.id) AS gear,
    (SELECT coalesce(json_agg(json_build_object(
         'id', id, 'kind', kind, 'number', number, 'amount', amount, 'issuedAt', "issuedAt"
       ) ORDER BY receipt.sequence), '[]')
       FROM receipt WHERE "bookingId" = booking.id) AS receipts,
    (SELECT coalesce(json_agg(payment ORDER BY payment.sequence), '[]')
       FROM payment WHERE "bookingId" = booking.id) AS payments,
    (SELECT coalesce(json_agg(booking_change ORDER BY booking_change.sequence), '[]')
       FROM booking_change WHERE "bookingId" = booking.id) AS changes,
    (SELECT to_json(counter_record)
       FROM counter_record WHERE "bookingId" = booking.id) AS "counterRecord"
  FROM booking
  WHERE id = ANY($1)
  ORDER BY array_position($1, id)`;

export function loadBookingRows(
  manager: EntityManager,
  ids: readonly string[],
): Promise<BookingRow[]> {
  return manager.query<BookingRow[]>(BOOKING_ROWS_SQL, [ids]);
}

/** Loads the bookings with `ids`, in that order and in one query. It checks no access. */
export async function loadBookings(
  manager: EntityManager,
  ids: readonly string[],
  options: ViewOptions,
): Promise<Booking[]> {
  if (ids.length === 0) return [];
  const rows = await loadBookingRows(manager, ids);
  return rows.map((row) => toBooking(row, options));
}

/** Loads a booking for its renter or for staff. For anyone else it does not exist. */
export async function loadBooking(
  { dataSource, clock }: ServerContext,
  user: User,
  bookingId: string,
): Promise<Booking> {
  const [booking] = await loadBookings(dataSource.manager, [bookingId], {
    now: clock(),
    role: user.role,
  });
  if (!booking || (booking.userId !== user.id && user.role !== 'staff')) {
    throw createNotFoundError('Booking', bookingId);
  }
  return booking;
}
