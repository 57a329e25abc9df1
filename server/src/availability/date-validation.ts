import {
  type DateError,
  findDurationError,
  formatOpeningHours,
  HOUR_MS,
  HUB_HOURS,
  MAX_DAYS_AHEAD,
  MAX_RENTAL_DAYS,
  MIN_LEAD_MS,
  type Period,
} from '@zoji/core';

import { ApiError, createFieldError } from '../http/api-error';

const DATE_ERROR_MESSAGES: Record<DateError, string> = {
  empty_range: 'The end of the range must be after its start.',
  too_long: `The range must not exceed ${MAX_RENTAL_DAYS} days.`,
  outside_hours: `pickupAt and returnAt must fall within ${formatOpeningHours(HUB_HOURS)} hub time.`,
  too_soon: `pickupAt is too early; a renter must book at least ${MIN_LEAD_MS / HOUR_MS} hours ahead.`,
  too_far: `pickupAt must be at most ${MAX_DAYS_AHEAD} days ahead.`,
};

export function assertNoDateError(dateError: DateError | null): void {
  if (dateError)
    throw new ApiError('invalid_dates', DATE_ERROR_MESSAGES[dateError], { reason: dateError });
}

/** Returns null if the query has neither `from` nor `to`. */
export function parseQueryRange({ from, to }: { from?: string; to?: string }): Period | null {
  if (!from && !to) return null;
  if (!from || !to)
    throw createFieldError(from ? 'to' : 'from', 'required', 'from and to must be given together.');
  const range = { start: Date.parse(from), end: Date.parse(to) };
  assertNoDateError(findDurationError(range));
  return range;
}
