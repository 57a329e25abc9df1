import {
  addHubDays,
  addHubMonths,
  getMonthPeriod,
  toHubDate,
  toHubMonth,
  toInstant,
} from '@zoji/core';
import type { ReportRange } from '@zoji/core/contract';

/** The hub day `date`, or the month that contains it. */
export interface ReportPeriod {
  unit: 'day' | 'month';
  date: string;
}

export function getPeriodRange({ unit, date }: ReportPeriod): ReportRange {
  if (unit === 'day') return { from: date, to: date };
  const { start, end } = getMonthPeriod(toHubMonth(toInstant(date)));
  return { from: toHubDate(start), to: toHubDate(end - 1) };
}

/** Moves by `offset` days or months. A month opens on its last day, or on `today` if earlier. */
export function shiftPeriod(
  { unit, date }: ReportPeriod,
  offset: number,
  today: string,
): ReportPeriod {
  if (unit === 'day') return { unit, date: addHubDays(date, offset) };
  const month = addHubMonths(toHubMonth(toInstant(date)), offset);
  const { to } = getPeriodRange({ unit, date: `${month}-01` });
  return { unit, date: to < today ? to : today };
}

export function getFinancialYearRange(financialYear: number): ReportRange {
  return { from: `${financialYear}-04-01`, to: `${financialYear + 1}-03-31` };
}
