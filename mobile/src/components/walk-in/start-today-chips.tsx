import {
  COUNTER_LEAD_MS,
  DAY_MS,
  isRideAvailable,
  listPickupSlots,
  MINUTE_MS,
  type Period,
  toHubDate,
} from '@zoji/core';
import type { ReactNode } from 'react';

import { ChoiceChips } from '@/components/common/choice-chips';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-now';

const DAY_COUNTS = [1, 2, 3, 7];

interface StartTodayChipsProps {
  ride: Period | null;
  unavailable: readonly Period[];
  onChange: (ride: Period) => void;
}

/** Selects a ride from today's earliest slot in one tap. Renders nothing if today has no slot. */
export function StartTodayChips({ ride, unavailable, onChange }: StartTodayChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const now = useServerNow(MINUTE_MS);
  const [start] = listPickupSlots(toHubDate(now), { unavailable, now, leadMs: COUNTER_LEAD_MS });
  if (start === undefined) return null;

  const buildRide = (dayCount: number): Period => ({ start, end: start + dayCount * DAY_MS });

  return (
    <ChoiceChips
      scroll
      label={t('walkIn.startToday', { time: formatTime(start) })}
      options={DAY_COUNTS.map((count) => ({
        value: count,
        label: t('common.days', { count }),
        disabled: !isRideAvailable(buildRide(count), unavailable),
      }))}
      value={ride?.start === start ? (ride.end - start) / DAY_MS : null}
      onChange={(dayCount) => onChange(buildRide(dayCount))}
    />
  );
}
