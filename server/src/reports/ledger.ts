import { getDatesPeriod, HUB_UTC_OFFSET } from '@zoji/core';
import type { ReportRange } from '@zoji/core/contract';

export const TAKINGS_TYPES = ['advance', 'balance', 'extension', 'refund'] as const;

/** Money received earlier that the hub came to keep. Nothing changes hands. */
export const KEPT_TYPES = ['cancellation_kept', 'no_show_kept', 'deposit_kept'] as const;

/** Entries of type `refund` and `deposit_returned` have negative amounts. */
export type EntryType =
  | (typeof TAKINGS_TYPES)[number]
  | 'deposit_collected'
  | 'deposit_returned'
  | (typeof KEPT_TYPES)[number]
  | 'invoice';

/** Converts an entry's `at` to a timestamp in hub time, whatever the session's time zone. */
export const HUB_TIMESTAMP_SQL = `(ledger.at AT TIME ZONE INTERVAL '${HUB_UTC_OFFSET}')`;

/**
 * The one definition of the entries in `[$1, $2)`, behind both the report and the CSV export.
 * `step` orders the entries that a booking has at one instant. Each branch starts from an index on
 * its timestamp; OFFSET 0 keeps the joins as index lookups, where the planner would otherwise hash
 * a whole table.
 */
export const LEDGER_SQL = `
  SELECT at, CASE kind WHEN 'advance' THEN 1 ELSE 2 END AS step, kind AS type, method,
    CASE kind WHEN 'advance' THEN amount ELSE -amount END AS amount,
    "bookingId", (SELECT "vehicleId" FROM booking WHERE id = "bookingId"),
    id AS "paymentId", "providerOrderId"
  FROM payment
  WHERE status IN ('paid', 'refunded') AND at >= $1 AND at < $2

  UNION ALL
  SELECT "pickedUpAt", entry.*, booking.id, "vehicleId", NULL, NULL
  FROM booking,
    LATERAL (SELECT * FROM counter_record WHERE "bookingId" = booking.id OFFSET 0) record,
    LATERAL (VALUES
      (3, 'balance', "balanceMethod", "balanceCollected"),
      (4, 'deposit_collected', "depositMethod", "depositCollected")
    ) entry (step, type, method, amount)
  WHERE "pickedUpAt" >= $1 AND "pickedUpAt" < $2 AND entry.amount <> 0

  UNION ALL
  SELECT "returnedAt", entry.*, booking.id, "vehicleId", NULL, NULL
  FROM booking,
    LATERAL (SELECT * FROM counter_record WHERE "bookingId" = booking.id OFFSET 0) record,
    LATERAL (VALUES
      (5, 'extension', "extensionMethod", "extensionCollected"),
      (6, 'deposit_returned', "depositReturnMethod", -"depositReturned"),
      (7, 'deposit_kept', "depositMethod", "depositCollected" - "depositReturned"),
      (8, 'invoice', NULL, total)
    ) entry (step, type, method, amount)
  WHERE "returnedAt" >= $1 AND "returnedAt" < $2 AND entry.amount <> 0

  UNION ALL
  SELECT "endedAt", 9,
    CASE "endReason" WHEN 'no_show' THEN 'no_show_kept' ELSE 'cancellation_kept' END,
    kept.method, kept.amount, booking.id, "vehicleId", NULL, NULL
  FROM booking,
    LATERAL (
      SELECT method, amount - (
        SELECT coalesce(sum(amount), 0)::integer FROM payment refund
        WHERE "bookingId" = booking.id AND "sourcePaymentId" = applied.id
      ) AS amount
      FROM payment applied WHERE "bookingId" = booking.id AND "isApplied" OFFSET 0
    ) kept
  WHERE status = 'cancelled' AND "endedAt" >= $1 AND "endedAt" < $2 AND kept.amount <> 0`;

/** `$1` and `$2` of `LEDGER_SQL`. */
export type Bounds = [start: Date, end: Date];

export function getLedgerBounds({ from, to }: ReportRange): Bounds {
  const { start, end } = getDatesPeriod(from, to);
  return [new Date(start), new Date(end)];
}
