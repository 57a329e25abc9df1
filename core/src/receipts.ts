import { addHubMonths, toHubMonth } from './hub-time';

/** `advance` acknowledges money received, `refund` returns it, `invoice` closes a ride. */
export const RECEIPT_KINDS = ['advance', 'refund', 'invoice'] as const;
export type ReceiptKind = (typeof RECEIPT_KINDS)[number];

/** The limit that GST rules put on a document's number. */
export const MAX_RECEIPT_NUMBER_LENGTH = 16;

const SERIES_PREFIXES: Record<ReceiptKind, string> = {
  advance: 'ADV',
  refund: 'REF',
  invoice: 'INV',
};
const MONTHS_BEFORE_APRIL = 3;
const MIN_SERIAL_DIGITS = 5;

/** Returns the calendar year in which the April to March financial year of `instant` starts. */
export function getFinancialYear(instant: number): number {
  return Number(addHubMonths(toHubMonth(instant), -MONTHS_BEFORE_APRIL).slice(0, 4));
}

/** Formats a number such as ADV-2728-00001. Serials of up to seven digits fit the length limit. */
export function formatReceiptNumber(
  kind: ReceiptKind,
  financialYear: number,
  serial: number,
): string {
  const years = [financialYear, financialYear + 1].map((year) => String(year).slice(-2)).join('');
  return `${SERIES_PREFIXES[kind]}-${years}-${String(serial).padStart(MIN_SERIAL_DIGITS, '0')}`;
}

/**
 * Returns the GST contained in the tax-inclusive amount `paise`. The result is an even number of
 * paise, so that CGST and SGST are equal.
 */
export function calculateIncludedGst(paise: number, gstRatePercent: number): number {
  const basisPoints = Math.round(gstRatePercent * 100);
  return 2 * Math.round((paise * basisPoints) / (2 * (10_000 + basisPoints)));
}
