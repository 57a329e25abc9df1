import { toHubDate } from '@zoji/core';
import type { Booking, HubDay, PendingRefund } from '@zoji/core/contract';

import { loadBookings } from '../bookings/load-bookings';
import type { ServerContext } from '../context';
import {
  findDuePayouts,
  findFailingRefunds,
  findLapsingPapers,
  findThreats,
  type RefundRow,
} from './alerts';
import { buildPackingList, findScheduleRows, type ScheduleRow } from './day-schedule';

type BookingsById = ReadonlyMap<string, Booking>;

function selectBookings(
  bookings: BookingsById,
  rows: readonly ScheduleRow[],
  list: ScheduleRow['list'],
): Booking[] {
  return rows.filter((row) => row.list === list).flatMap((row) => bookings.get(row.id) ?? []);
}

function selectRefunds(bookings: BookingsById, rows: readonly RefundRow[]): PendingRefund[] {
  return rows.flatMap((row) => {
    const booking = bookings.get(row.bookingId);
    const refund = booking?.payments.find((payment) => payment.id === row.id);
    return booking && refund ? { refund, booking } : [];
  });
}

export async function readHubDay(
  { dataSource: { manager }, clock }: ServerContext,
  requestedDate?: string,
): Promise<HubDay> {
  const now = clock();
  const date = requestedDate ?? toHubDate(now);
  const [rows, threats, failingRefunds, duePayouts, lapsingPapers] = await Promise.all([
    findScheduleRows(manager, date, now),
    findThreats(manager, now),
    findFailingRefunds(manager),
    findDuePayouts(manager),
    findLapsingPapers(manager, now),
  ]);

  const bookingIds = [
    ...rows.map((row) => row.id),
    ...[...threats, ...failingRefunds, ...duePayouts].map((row) => row.bookingId),
  ];
  const loaded = await loadBookings(manager, bookingIds, { now, role: 'staff' });
  const bookings = new Map(loaded.map((booking) => [booking.id, booking]));
  const pickups = selectBookings(bookings, rows, 'pickups');

  return {
    date,
    pickups,
    returns: selectBookings(bookings, rows, 'returns'),
    packingList: buildPackingList(pickups),
    overdue: selectBookings(bookings, rows, 'overdue'),
    threatened: threats.flatMap(({ bookingId, lateRide }) => {
      const booking = bookings.get(bookingId);
      return booking ? { booking, lateRide } : [];
    }),
    noShows: selectBookings(bookings, rows, 'noShows'),
    failingRefunds: selectRefunds(bookings, failingRefunds),
    duePayouts: selectRefunds(bookings, duePayouts),
    lapsingPapers,
  };
}
