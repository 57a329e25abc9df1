import type { RefundRule } from './enums';
import { HOUR_MS } from './hub-time';

export interface CancellationTerms {
  freeCancelHours: number;
  halfRefundHours: number;
}

/** The terms for new bookings. Each booking stores its own copy. */
export const CANCELLATION_TERMS: CancellationTerms = { freeCancelHours: 48, halfRefundHours: 24 };

/** The fields of a booking or quote that determine its refund. */
export interface RefundInput extends CancellationTerms {
  advance: number;
  pickupAt: Date | string;
}

export interface RefundTier {
  rule: RefundRule;
  refund: number;
  /** The last instant at which the tier applies, inclusive. Null for the final tier. */
  until: number | null;
}

const NO_REFUND: RefundTier = { rule: 'none', refund: 0, until: null };

/** Lists the tiers that have not passed at `now`, the current one first. */
export function listRefundTiers(booking: RefundInput, now: number): RefundTier[] {
  const pickupAt = new Date(booking.pickupAt).getTime();
  const tiers = [
    { rule: 'full', refund: booking.advance, until: pickupAt - booking.freeCancelHours * HOUR_MS },
    {
      rule: 'half',
      refund: Math.ceil(booking.advance / 2),
      until: pickupAt - booking.halfRefundHours * HOUR_MS,
    },
  ] as const;
  return [...tiers.filter((tier) => now <= tier.until), NO_REFUND];
}

export function getRefundTier(booking: RefundInput, now: number): RefundTier {
  return listRefundTiers(booking, now)[0] ?? NO_REFUND;
}
