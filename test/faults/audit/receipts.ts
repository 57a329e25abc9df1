import type { RunState } from '../run-state';

// A number is a series and a serial, such as ADV-3132 and 00001.
const RECEIPT_ERRORS_SQL = `
  SELECT format('Series %s has %s receipts and ends at %s.', series, count(*), max(serial)) AS violation
  FROM receipt,
    LATERAL (SELECT left(number, 8) AS series, split_part(number, '-', 3)::integer AS serial) parts
  GROUP BY series
  HAVING min(serial) <> 1 OR max(serial) <> count(*) OR count(DISTINCT serial) <> count(*)

  UNION ALL
  SELECT format('Payment %s has no receipt for its amount.', id)
  FROM payment
  WHERE (status = 'paid' OR kind = 'refund')
    AND NOT EXISTS (SELECT FROM receipt WHERE "paymentId" = payment.id AND amount = payment.amount)

  UNION ALL
  SELECT format('Returned booking %s has no invoice.', id)
  FROM booking
  WHERE status = 'returned'
    AND NOT EXISTS (SELECT FROM receipt WHERE "bookingId" = booking.id AND kind = 'invoice')`;

export async function findReceiptErrors({ pool }: RunState): Promise<string[]> {
  return (await pool.query(RECEIPT_ERRORS_SQL)).rows.map((row) => row.violation);
}
