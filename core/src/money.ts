import { normalizeDigits } from './digits';

export const PAISE_PER_RUPEE = 100;

const BASIS_POINTS_PER_PERCENT = 100;
const BASIS_POINTS_PER_UNIT = 10_000;

/**
 * Returns `percent` of `paise`, rounded half up to a whole rupee. `percent` may have two decimals;
 * it is converted to basis points so that the arithmetic stays in integers.
 */
export function calculateRoundedPercent(paise: number, percent: number): number {
  const oneRupee = PAISE_PER_RUPEE * BASIS_POINTS_PER_UNIT;
  const scaled = paise * Math.round(percent * BASIS_POINTS_PER_PERCENT) + oneRupee / 2;
  return (scaled - (scaled % oneRupee)) / BASIS_POINTS_PER_UNIT;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Formats with Indian digit grouping (₹1,23,456), and with paise only when they are not zero. */
export function formatRupees(paise: number): string {
  const magnitude = Math.abs(paise);
  const rupees = String(Math.floor(magnitude / PAISE_PER_RUPEE));
  const grouped = rupees.replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
  const remainder = magnitude % PAISE_PER_RUPEE;
  const fraction = remainder === 0 ? '' : `.${String(remainder).padStart(2, '0')}`;
  return `${paise < 0 ? '−' : ''}₹${grouped}${fraction}`;
}

// Commas must be Indian or Western grouping, so that a decimal comma ("15,50") is not read as 1550.
const RUPEE_AMOUNT =
  /^(?:₹|rs\.?|inr)?(\d{1,12}|\d{1,3}(?:,\d{2,3}){0,3},\d{3})(?:\.(\d{0,2}))?(?:\/-)?$/i;

/** Parses a typed rupee amount ("1,500", "₹1500", "Rs. 1500.00/-") to paise, or returns null. */
export function parseRupees(text: string): number | null {
  const match = RUPEE_AMOUNT.exec(normalizeDigits(text).replace(/\s/g, ''));
  if (!match) return null;
  const [, rupees = '', fraction = ''] = match;
  return Number(rupees.replaceAll(',', '')) * PAISE_PER_RUPEE + Number(fraction.padEnd(2, '0'));
}
