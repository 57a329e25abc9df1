import {
  DEFAULT_HANDOVER_TIME,
  findDurationError,
  findReturnError,
  HUB_HOURS,
  isRideAvailable,
  listPickupSlots,
  toHubDate,
  toHubTime,
  toInstant,
  type Period,
  type SlotConstraints,
} from '@zoji/core';

/** Why a later day could not be the return, and became the pickup instead. */
export type RestartReason = 'too_long' | 'unavailable';

function findNearestSlot(slots: readonly number[], target: number): number | undefined {
  return [...slots].sort(
    (first, second) => Math.abs(first - target) - Math.abs(second - target),
  )[0];
}

/** Lists the pickups on `date` that form a valid ride with `returnAt`. */
export function listPickupSlotsForReturn(
  date: string,
  returnAt: number,
  constraints: SlotConstraints,
): number[] {
  return listPickupSlots(date, constraints).filter((start) => {
    const ride = { start, end: returnAt };
    return findReturnError(ride) === null && isRideAvailable(ride, constraints.unavailable);
  });
}

/** The valid pickup on `date` that is nearest to `preferredTime`. */
export function findPickup(
  date: string,
  constraints: SlotConstraints,
  preferredTime = DEFAULT_HANDOVER_TIME,
): number | undefined {
  return findNearestSlot(listPickupSlots(date, constraints), toInstant(date, preferredTime));
}

/**
 * The ride from `pickupAt` to one of `returnSlots`. It prefers the pickup's time of day,
 * which bills whole days, or at closing time for a same-day ride.
 */
export function findRide(
  pickupAt: number,
  returnDate: string,
  returnSlots: readonly number[],
): Period | undefined {
  const isSameDay = returnDate === toHubDate(pickupAt);
  const target = toInstant(returnDate, isSameDay ? HUB_HOURS.closesAt : toHubTime(pickupAt));
  const end = findNearestSlot(returnSlots, target);
  return end === undefined ? undefined : { start: pickupAt, end };
}

/** Explains a `returnDate` for which `findRide` found nothing. An earlier date needs no reason. */
export function getRestartReason(pickupAt: number, returnDate: string): RestartReason | undefined {
  if (returnDate <= toHubDate(pickupAt)) return undefined;
  const shortestRide = { start: pickupAt, end: toInstant(returnDate, HUB_HOURS.opensAt) };
  return findDurationError(shortestRide) === 'too_long' ? 'too_long' : 'unavailable';
}
