import {
  DAY_MS,
  getDayStatus,
  getMonthPeriod,
  listHubDates,
  MAX_DAYS_AHEAD,
  MAX_RENTAL_DAYS,
  type Period,
  toHubDate,
  toInstant,
  toIsoString,
  type UnavailablePeriod,
} from '@zoji/core';
import type { Calendar, User } from '@zoji/core/contract';

import type { ServerContext } from '../context';
import { readVehicle } from './read-vehicle';
import { findUnavailablePeriods } from './unavailable-periods';

interface CalendarRequest {
  vehicleId: string;
  viewer: User | null;
  excludeBookingId?: string;
}

/** Lists the periods that affect a day of `pickupRange`, or any ride that starts in it. */
async function findPeriodsForPickups(
  context: ServerContext,
  { vehicleId, viewer, excludeBookingId }: CalendarRequest,
  pickupRange: Period,
): Promise<UnavailablePeriod[]> {
  const vehicle = await readVehicle(context, vehicleId);
  const range = {
    start: pickupRange.start - DAY_MS,
    end: pickupRange.end + MAX_RENTAL_DAYS * DAY_MS,
  };
  const query = { range, now: context.clock(), viewer, excludeBookingId };
  const periods = await findUnavailablePeriods(context.dataSource.manager, vehicle.id, query);
  return periods.sort((first, second) => first.start - second.start);
}

function serializePeriod({ start, end, kind }: UnavailablePeriod): Calendar['unavailable'][number] {
  return { from: toIsoString(start), to: toIsoString(end), kind };
}

export async function readCalendar(
  context: ServerContext,
  request: CalendarRequest & { month: string },
): Promise<Calendar> {
  const month = getMonthPeriod(request.month);
  const periods = await findPeriodsForPickups(context, request, month);
  return {
    days: listHubDates(month).map((date) => ({ date, status: getDayStatus(date, periods) })),
    unavailable: periods.map(serializePeriod),
  };
}

export async function readBookableYear(
  context: ServerContext,
  request: CalendarRequest,
): Promise<Pick<Calendar, 'unavailable'>> {
  const now = context.clock();
  const bookableYear = { start: toInstant(toHubDate(now)), end: now + MAX_DAYS_AHEAD * DAY_MS };
  const periods = await findPeriodsForPickups(context, request, bookableYear);
  return { unavailable: periods.map(serializePeriod) };
}
