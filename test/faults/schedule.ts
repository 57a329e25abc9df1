// Simulated time is a function of the operation index, so neither the hour at which the run starts
// nor the speed of the machine changes what it covers.
import { addHubDays, SECOND_MS, toInstant } from '@zoji/core';

/** Even a short run passes 1 April, when receipt numbers restart. */
export const FIRST_DATE = '2031-03-28';
/** The Money report covers at most a year, which MAX_OPERATION_COUNT operations stay within. */
export const LAST_DATE = addHubDays(FIRST_DATE, 365);
export const MAX_OPERATION_COUNT = 50_000;
const SLOT_TIMES = ['08:00', '12:00', '16:00'];
const OPERATIONS_PER_SLOT = 50;
const OPERATION_DURATION_MS = 10 * SECOND_MS;

/** The start of the slot that is `slotOffset` slots after that of `operationIndex`. */
export function getSlotStart(operationIndex: number, slotOffset = 0) {
  const slotIndex = Math.floor(operationIndex / OPERATIONS_PER_SLOT) + slotOffset;
  const date = addHubDays(FIRST_DATE, Math.floor(slotIndex / SLOT_TIMES.length));
  return toInstant(date, SLOT_TIMES[slotIndex % SLOT_TIMES.length]);
}

/** A hold outlasts its own slot, and expires at the jump to the next one. */
export function getOperationTime(operationIndex: number) {
  const offsetMs = (operationIndex % OPERATIONS_PER_SLOT) * OPERATION_DURATION_MS;
  return getSlotStart(operationIndex) + offsetMs;
}
