import { findDateError, SECOND_MS, toIsoString, type DateError, type Period } from '@zoji/core';

import type { RangeFilter } from '@/api-client/range-filter';
import { useServerNow } from '@/hooks/use-server-now';
import { useDraft } from '@/services/draft-store';

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

/** Why the server would now refuse `ride`. Saved dates become invalid as time passes. */
export function useDateError(ride: Period | null): DateError | null {
  const now = useServerNow(CLOCK_INTERVAL_MS);
  return ride && findDateError(ride, now);
}

/** The chosen dates, or null once the server would refuse them. */
export function useDraftRide(): Period | null {
  const ride = useDraft((draft) => draft.ride);
  return useDateError(ride) ? null : ride;
}

export function toRangeFilter(ride: Period | null): RangeFilter {
  return ride ? { from: toIsoString(ride.start), to: toIsoString(ride.end) } : {};
}
