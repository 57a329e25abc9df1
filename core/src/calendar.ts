import type { DayStatus } from './enums';
import { DAY_MS, getDatesPeriod, toHubDate, toInstant } from './hub-time';
import { HUB_HOURS, isWithinHours } from './opening-hours';
import { hasOverlap, type Period, subtractPeriods } from './period';
import type { UnavailablePeriod } from './vehicle-availability';

function roundUpToHubHours(instant: number): number {
  if (isWithinHours(instant, HUB_HOURS)) return instant;
  const opening = toInstant(toHubDate(instant), HUB_HOURS.opensAt);
  return instant < opening ? opening : opening + DAY_MS;
}

function roundDownToHubHours(instant: number): number {
  if (isWithinHours(instant, HUB_HOURS)) return instant;
  const closing = toInstant(toHubDate(instant), HUB_HOURS.closesAt);
  return instant > closing ? closing : closing - DAY_MS;
}

/** For each free gap in `range`, the longest ride whose ends both fall within hub hours. */
function listLongestRides(range: Period, unavailable: readonly Period[]): Period[] {
  return subtractPeriods(range, unavailable)
    .map((gap) => ({ start: roundUpToHubHours(gap.start), end: roundDownToHubHours(gap.end) }))
    .filter((ride) => ride.start < ride.end);
}

/** `unavailable` must include the periods of the day before and the day after `date`. */
export function getDayStatus(date: string, unavailable: readonly UnavailablePeriod[]): DayStatus {
  const day = getDatesPeriod(date);
  const overlapping = unavailable.filter((period) => hasOverlap(period, day));
  if (overlapping.length === 0) return 'free';
  if (overlapping.some((period) => period.kind === 'block')) return 'blocked';

  const opening = toInstant(date, HUB_HOURS.opensAt);
  const closing = toInstant(date, HUB_HOURS.closesAt);
  const rides = listLongestRides({ start: day.start - DAY_MS, end: day.end + DAY_MS }, unavailable);
  if (rides.some((ride) => ride.start <= opening && ride.end >= closing)) return 'free';
  // Inclusive comparisons: a ride may end at opening time or start at closing time.
  return rides.some((ride) => ride.start <= closing && ride.end >= opening) ? 'partial' : 'booked';
}
