// Instants are epoch milliseconds. Dates (YYYY-MM-DD), months (YYYY-MM) and times (HH:mm) are
// strings in hub time. India has no daylight saving, so Asia/Kolkata is a fixed offset.
import type { Period } from './period';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const HUB_UTC_OFFSET = '+05:30';
const HUB_UTC_OFFSET_MS = 5.5 * HOUR_MS;

export function toIsoString(instant: number): string {
  return new Date(instant).toISOString();
}

export function toHubDate(instant: number): string {
  return toIsoString(instant + HUB_UTC_OFFSET_MS).slice(0, 10);
}

export function toHubMonth(instant: number): string {
  return toHubDate(instant).slice(0, 7);
}

export function toHubTime(instant: number): string {
  return toIsoString(instant + HUB_UTC_OFFSET_MS).slice(11, 16);
}

/** Returns the milliseconds since midnight at the hub. */
export function getTimeOfDay(instant: number): number {
  return (instant + HUB_UTC_OFFSET_MS) % DAY_MS;
}

export function toInstant(date: string, time = '00:00'): number {
  return Date.parse(`${date}T${time}:00${HUB_UTC_OFFSET}`);
}

export function addHubDays(date: string, dayCount: number): string {
  return toHubDate(toInstant(date) + dayCount * DAY_MS);
}

export function addHubMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01T00:00:00Z`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

/** Returns the whole hub days from `firstDate` to `lastDate`, both included. */
export function getDatesPeriod(firstDate: string, lastDate = firstDate): Period {
  return { start: toInstant(firstDate), end: toInstant(lastDate) + DAY_MS };
}

export function getMonthPeriod(month: string): Period {
  return { start: toInstant(`${month}-01`), end: toInstant(`${addHubMonths(month, 1)}-01`) };
}

/** Lists every hub date that `period` touches. */
export function listHubDates(period: Period): string[] {
  const dates: string[] = [];
  for (
    let midnight = toInstant(toHubDate(period.start));
    midnight < period.end;
    midnight += DAY_MS
  ) {
    dates.push(toHubDate(midnight));
  }
  return dates;
}
