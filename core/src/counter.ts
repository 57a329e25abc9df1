import type { BookingStatus } from './enums';
import { toHubDate } from './hub-time';
import { isOverdue, type Occupancy } from './occupancy';
import { getBookedPeriod } from './vehicle-availability';

export const MAX_ODOMETER_KM = 999_999;

/** The values of `reason` when the server refuses a pickup, a return or a no-show. */
export const COUNTER_REFUSALS = [
  'wrong_day',
  'wrong_licence',
  'wrong_balance',
  'wrong_deposit',
  'vehicle_out',
  'vehicle_not_free',
  'gear_not_free',
  'insurance_lapses',
  'registration_lapses',
  'pollution_lapses',
  'wrong_extension',
  'wrong_gear',
  'deposit_exceeded',
  'note_required',
  'pickup_day_not_over',
] as const;
export type CounterRefusal = (typeof COUNTER_REFUSALS)[number];

interface ScheduledPickup {
  status: BookingStatus;
  pickupAt: Date | string | number;
}

interface CounterAmounts {
  status: BookingStatus;
  balance: number;
  deposit: number;
  counterRecord: { balanceCollected: number } | null;
}

function getPickupDate(booking: ScheduledPickup): string {
  return toHubDate(new Date(booking.pickupAt).getTime());
}

export function isPickupDue(booking: ScheduledPickup, now: number): boolean {
  return booking.status === 'confirmed' && getPickupDate(booking) === toHubDate(now);
}

export function isNoShow(booking: ScheduledPickup, now: number): boolean {
  return booking.status === 'confirmed' && getPickupDate(booking) < toHubDate(now);
}

/** What changes after pickup have added to the balance. The return collects it. */
export function calculateExtensionDue({ status, balance, counterRecord }: CounterAmounts): number {
  if (status !== 'picked_up' || !counterRecord) return 0;
  return Math.max(0, balance - counterRecord.balanceCollected);
}

/** What staff collect at the booking's next handover. */
export function calculateAmountToCollect(booking: CounterAmounts): number {
  return booking.status === 'confirmed'
    ? booking.balance + booking.deposit
    : calculateExtensionDue(booking);
}

export function findDepositRefusal(
  { depositReturned, notes }: { depositReturned: number; notes: string },
  depositCollected: number,
): 'deposit_exceeded' | 'note_required' | null {
  if (depositReturned > depositCollected) return 'deposit_exceeded';
  return depositReturned < depositCollected && notes === '' ? 'note_required' : null;
}

/** Whether `ride` is overdue or was returned late, and its service buffer covers `pickupAt`. */
export function isDelayingPickup(ride: Occupancy, pickupAt: number, now: number): boolean {
  const isLate = isOverdue(ride, now) || (ride.returnedAt ?? 0) > ride.returnAt;
  const period = getBookedPeriod(ride, now);
  return isLate && period !== null && period.end > Math.max(pickupAt, now);
}
