import { addHubDays, MINUTE_MS, toInstant } from './hub-time';
import { HUB_HOURS } from './opening-hours';
import type { Period } from './period';
import { findPickupError, findReturnError } from './ride-dates';
import { isRideAvailable } from './vehicle-availability';

const SLOT_INTERVAL_MS = 30 * MINUTE_MS;
/** The lead time for staff. It is negative so that the slot under way can be booked. */
export const COUNTER_LEAD_MS = 1 - SLOT_INTERVAL_MS;

export interface SlotConstraints {
  unavailable: readonly Period[];
  now: number;
  leadMs?: number;
}

/** Lists the instants on `date` that the time pickers can show. */
function listHubSlots(date: string): number[] {
  const closing = toInstant(date, HUB_HOURS.closesAt);
  const slots: number[] = [];
  for (let slot = toInstant(date, HUB_HOURS.opensAt); slot <= closing; slot += SLOT_INTERVAL_MS) {
    slots.push(slot);
  }
  return slots;
}

function* iteratePickupSlots(
  date: string,
  { unavailable, now, leadMs }: SlotConstraints,
): Generator<number> {
  const slots = listHubSlots(date);
  for (const [index, start] of slots.entries()) {
    const end = slots[index + 1] ?? toInstant(addHubDays(date, 1), HUB_HOURS.opensAt);
    const isValid = findPickupError(start, now, leadMs) === null;
    if (isValid && isRideAvailable({ start, end }, unavailable)) yield start;
  }
}

/** Lists the valid pickups on `date` for which at least one return is available. */
export function listPickupSlots(date: string, constraints: SlotConstraints): number[] {
  return [...iteratePickupSlots(date, constraints)];
}

/** Stops at the first valid pickup, because a calendar calls it for every day on each tap. */
export function hasPickupSlot(date: string, constraints: SlotConstraints): boolean {
  return !iteratePickupSlots(date, constraints).next().done;
}

/** Lists the valid returns on `date` for a ride that starts at `pickupAt`. */
export function listReturnSlots(
  date: string,
  pickupAt: number,
  unavailable: readonly Period[],
): number[] {
  return listHubSlots(date).filter((slot) => {
    const ride = { start: pickupAt, end: slot };
    return findReturnError(ride) === null && isRideAvailable(ride, unavailable);
  });
}
