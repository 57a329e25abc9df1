import { DAY_MS } from './hub-time';
import type { Period } from './period';
import { calculatePrice, type PriceInput } from './pricing';
import { countRentalDays, findDateError, MAX_DAYS_AHEAD, MAX_RENTAL_DAYS } from './ride-dates';
import type { SlotConstraints } from './time-slots';
import { isRideAvailable } from './vehicle-availability';

/** Shifts `ride` by the fewest whole days that make it bookable. A tie goes to the later ride. */
export function findNearestAvailableRide(
  ride: Period,
  { unavailable, now, leadMs }: SlotConstraints,
): Period | null {
  for (let dayCount = 0; dayCount <= MAX_DAYS_AHEAD; dayCount += 1) {
    for (const offset of [dayCount * DAY_MS, -dayCount * DAY_MS]) {
      const shifted = { start: ride.start + offset, end: ride.end + offset };
      if (isRideAvailable(shifted, unavailable) && findDateError(shifted, now, leadMs) === null) {
        return shifted;
      }
    }
  }
  return null;
}

/** Returns the earlier return that avoids paying for a partly used last day, if there is one. */
export function findDaySavingReturn(ride: Period): number | null {
  const wholeDays = Math.floor((ride.end - ride.start) / DAY_MS);
  const hasPartialDay = wholeDays < countRentalDays(ride);
  return hasPartialDay && wholeDays > 0 ? ride.start + wholeDays * DAY_MS : null;
}

/** Finds the shortest available extension of `ride` whose total is lower, due to the week rate. */
export function findCheaperLongerRide(
  ride: Period,
  pricing: Omit<PriceInput, 'days'>,
  unavailable: readonly Period[],
): { ride: Period; saving: number } | null {
  const currentDays = countRentalDays(ride);
  const currentTotal = calculatePrice({ ...pricing, days: currentDays }).total;
  for (let days = currentDays + 1; days <= MAX_RENTAL_DAYS; days += 1) {
    const longer = { start: ride.start, end: ride.start + days * DAY_MS };
    if (!isRideAvailable(longer, unavailable)) return null;
    const saving = currentTotal - calculatePrice({ ...pricing, days }).total;
    if (saving > 0) return { ride: longer, saving };
  }
  return null;
}
