import { addHubDays, HUB_UTC_OFFSET, toHubDate, toHubMonth, toInstant } from '@zoji/core';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';

import { createTranslator, type Language } from '../locales';

import { formatDuration } from './format-duration';

/** Epoch milliseconds, an ISO instant, a hub date (YYYY-MM-DD) or a hub month (YYYY-MM). */
export type DateValue = number | string;

/** Every date and time is in hub time, whatever the device's zone. */
export interface Formatters {
  /** "10:00" */
  formatTime: (value: DateValue) => string;
  /** "10 Jun" */
  formatShortDate: (value: DateValue) => string;
  /** "Thu 10 Jun" */
  formatDate: (value: DateValue) => string;
  /** "Thursday 10 June" */
  formatLongDate: (value: DateValue) => string;
  /** "10 Jun 2027" */
  formatDateWithYear: (value: DateValue) => string;
  /** "Thu 10 Jun, 10:00" */
  formatDateTime: (value: DateValue) => string;
  /** "10 Jun 10:00" */
  formatShortDateTime: (value: DateValue) => string;
  /** "June 2027" */
  formatMonth: (value: DateValue) => string;
  /** "Today", "Tomorrow", "Yesterday" or "Thu 10 Jun" */
  formatRelativeDate: (value: DateValue, now: number) => string;
  /** "10–13 Jun" or "30 Jun – 2 Jul" */
  formatDateRange: (from: DateValue, to: DateValue) => string;
  /** "10 Jun 10:00 – 13 Jun 10:00" */
  formatDateTimeRange: (from: DateValue, to: DateValue) => string;
  /** "14 hours" */
  formatDuration: (durationMs: number) => string;
  /** Any date-fns pattern. */
  formatPattern: (value: DateValue, pattern: string) => string;
}

const DATE_LOCALES = { en: enUS, hi };

function parseDateValue(value: DateValue): number {
  if (typeof value === 'number') return value;
  if (value.includes('T')) return Date.parse(value);
  return toInstant(value.length === 'YYYY-MM'.length ? `${value}-01` : value);
}

export function createFormatters(language: Language): Formatters {
  const t = createTranslator(language);
  const locale = DATE_LOCALES[language];

  // date-fns-tz's formatInTimeZone does the same, but bundles the whole of date-fns.
  const formatPattern = (value: DateValue, pattern: string): string =>
    format(toZonedTime(parseDateValue(value), HUB_UTC_OFFSET), pattern, { locale });
  const formatShortDate = (value: DateValue): string => formatPattern(value, 'd MMM');
  const formatDate = (value: DateValue): string => formatPattern(value, 'EEE d MMM');
  const formatShortDateTime = (value: DateValue): string => formatPattern(value, 'd MMM HH:mm');

  function formatRelativeDate(value: DateValue, now: number): string {
    const date = toHubDate(parseDateValue(value));
    const today = toHubDate(now);
    if (date === today) return t('common.today');
    if (date === addHubDays(today, 1)) return t('common.tomorrow');
    if (date === addHubDays(today, -1)) return t('common.yesterday');
    return formatDate(value);
  }

  function formatDateRange(from: DateValue, to: DateValue): string {
    const start = parseDateValue(from);
    const end = parseDateValue(to);
    if (toHubDate(start) === toHubDate(end)) return formatShortDate(end);
    if (toHubMonth(start) === toHubMonth(end))
      return `${formatPattern(start, 'd')}–${formatShortDate(end)}`;
    return `${formatShortDate(start)} – ${formatShortDate(end)}`;
  }

  return {
    formatTime: (value) => formatPattern(value, 'HH:mm'),
    formatShortDate,
    formatDate,
    formatLongDate: (value) => formatPattern(value, 'EEEE d MMMM'),
    formatDateWithYear: (value) => formatPattern(value, 'd MMM yyyy'),
    formatDateTime: (value) => formatPattern(value, 'EEE d MMM, HH:mm'),
    formatShortDateTime,
    formatMonth: (value) => formatPattern(value, 'MMMM yyyy'),
    formatRelativeDate,
    formatDateRange,
    formatDateTimeRange: (from, to) => `${formatShortDateTime(from)} – ${formatShortDateTime(to)}`,
    formatDuration: (durationMs) => formatDuration(durationMs, t),
    formatPattern,
  };
}
