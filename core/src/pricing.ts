import { calculateRoundedPercent, sumBy } from './money';

export const ADVANCE_PERCENT = 25;
export const DAYS_PER_WEEK = 7;

export interface VehicleRates {
  dayRate: number;
  weekRate: number;
}

export interface GearRate {
  dayRate: number;
  qty: number;
}

export interface PriceInput {
  days: number;
  vehicle: VehicleRates & { deposit: number };
  gear: readonly GearRate[];
  gstRatePercent: number;
}

export interface Price {
  days: number;
  rental: number;
  gearTotal: number;
  gst: number;
  total: number;
  deposit: number;
  advance: number;
  balance: number;
}

/** Splits `days` into billed weeks and days. No week is billed if day rates alone cost less. */
export function splitRentalDays(
  days: number,
  rates: VehicleRates,
): { weekCount: number; dayCount: number } {
  if (DAYS_PER_WEEK * rates.dayRate < rates.weekRate) return { weekCount: 0, dayCount: days };
  return { weekCount: Math.floor(days / DAYS_PER_WEEK), dayCount: days % DAYS_PER_WEEK };
}

export function calculateRental(days: number, rates: VehicleRates): number {
  const { weekCount, dayCount } = splitRentalDays(days, rates);
  return weekCount * rates.weekRate + dayCount * rates.dayRate;
}

export function calculateLineTotal(line: GearRate, days: number): number {
  return line.qty * line.dayRate * days;
}

export function addGst(subtotal: number, gstRatePercent: number): Pick<Price, 'gst' | 'total'> {
  const gst = calculateRoundedPercent(subtotal, gstRatePercent);
  return { gst, total: subtotal + gst };
}

export function calculatePrice({ days, vehicle, gear, gstRatePercent }: PriceInput): Price {
  const rental = calculateRental(days, vehicle);
  const gearTotal = sumBy(gear, (line) => calculateLineTotal(line, days));
  const { gst, total } = addGst(rental + gearTotal, gstRatePercent);
  const advance = calculateRoundedPercent(total, ADVANCE_PERCENT);
  return {
    days,
    rental,
    gearTotal,
    gst,
    total,
    deposit: vehicle.deposit,
    advance,
    balance: total - advance,
  };
}
