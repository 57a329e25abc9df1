import { DAY_MS, HOUR_MS } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';

/** A whole day keeps the cancellation reminder at the pickup's time of day, never at night. */
const LEAD_TIMES_MS = { free_cancellation: DAY_MS, pickup: 2 * HOUR_MS, return: 2 * HOUR_MS };

type ReminderKind = keyof typeof LEAD_TIMES_MS;
type ReminderInput = Pick<Booking, 'status' | 'pickupAt' | 'returnAt' | 'freeCancelHours'>;

export interface Reminder {
  kind: ReminderKind;
  /** The deadline or handover that the reminder is about. */
  eventAt: number;
  triggerAt: number;
}

/** The return is scheduled before pickup, since a phone with no signal never learns of the pickup. */
const KINDS_BY_STATUS: Partial<Record<Booking['status'], ReminderKind[]>> = {
  confirmed: ['free_cancellation', 'pickup', 'return'],
  picked_up: ['return'],
};

export function listReminders(booking: ReminderInput, now: number): Reminder[] {
  const pickupAt = Date.parse(booking.pickupAt);
  const eventTimes = {
    free_cancellation: pickupAt - booking.freeCancelHours * HOUR_MS,
    pickup: pickupAt,
    return: Date.parse(booking.returnAt),
  };
  return (KINDS_BY_STATUS[booking.status] ?? [])
    .map((kind) => ({
      kind,
      eventAt: eventTimes[kind],
      triggerAt: eventTimes[kind] - LEAD_TIMES_MS[kind],
    }))
    .filter(({ triggerAt }) => triggerAt > now);
}
