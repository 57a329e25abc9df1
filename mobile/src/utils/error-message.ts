import {
  DATE_ERRORS,
  formatOpeningHours,
  HOUR_MS,
  HUB_HOURS,
  MAX_DAYS_AHEAD,
  MAX_RENTAL_DAYS,
  MIN_LEAD_MS,
  MINUTE_MS,
  SECOND_MS,
  type DateError,
} from '@zoji/core';

import { ApiError } from '@/api-client/api-error';
import type { Translate } from '@/locales';

import { formatDuration } from './format-duration';

export function getDateErrorMessage(dateError: DateError, t: Translate): string {
  return t(`errors.dates.${dateError}`, {
    maxDays: MAX_RENTAL_DAYS,
    maxDaysAhead: MAX_DAYS_AHEAD,
    leadHours: MIN_LEAD_MS / HOUR_MS,
    hubHours: formatOpeningHours(HUB_HOURS),
  });
}

/** Rounds up to the unit shown, so that a retry at the stated time is accepted. */
function roundUpDelay(delayMs: number): number {
  const unitMs = [HOUR_MS, MINUTE_MS].find((unit) => delayMs > unit) ?? SECOND_MS;
  return Math.ceil(delayMs / unitMs) * unitMs;
}

export function getErrorMessage(error: unknown, t: Translate): string {
  if (!(error instanceof ApiError)) return t('errors.unknown');

  const { code, body, retryAfterSeconds } = error;
  const dateError = DATE_ERRORS.find((candidate) => candidate === body?.reason);
  if (code === 'invalid_dates' && dateError) return getDateErrorMessage(dateError, t);
  if (code === 'wrong_code' && body?.reason === 'expired') return t('errors.codeExpired');
  if (code === 'rate_limited' && retryAfterSeconds) {
    const duration = formatDuration(roundUpDelay(retryAfterSeconds * SECOND_MS), t);
    return t('errors.retryAfter', { duration });
  }
  return t(`errors.api.${code}`);
}
