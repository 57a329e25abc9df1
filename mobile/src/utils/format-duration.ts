import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@zoji/core';

import type { Translate } from '@/locales';

/** Formats in one rounded unit: "45 seconds", "14 hours", "3 days". Days start at 48 hours. */
export function formatDuration(durationMs: number, t: Translate): string {
  const countUnits = (unitMs: number): number => Math.round(Math.abs(durationMs) / unitMs);

  if (countUnits(SECOND_MS) < 60) return t('common.seconds', { count: countUnits(SECOND_MS) });
  if (countUnits(MINUTE_MS) < 60) return t('common.minutes', { count: countUnits(MINUTE_MS) });
  if (countUnits(HOUR_MS) < 48) return t('common.hours', { count: countUnits(HOUR_MS) });
  return t('common.days', { count: countUnits(DAY_MS) });
}

/** Formats as minutes and seconds ("14:05"), stopping at "0:00". */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
