import type { CounterEntry, RunState } from '../run-state';
import { FIRST_DATE, LAST_DATE } from '../schedule';

const METHODS = ['online', 'cash', 'upi', 'card'];
const CASH_FLOW_FIELDS = [
  'advances',
  'balances',
  'extensions',
  'refunds',
  'depositsCollected',
  'depositsReturned',
];

// `retained` is what remains of a paid advance after its refunds.
const MISALLOCATED_ADVANCES_SQL = `
  SELECT format('Advance %s retains %s paise; expected %s.', payment.id, retained, expected) AS violation
  FROM payment JOIN booking ON booking.id = "bookingId",
    LATERAL (
      SELECT payment.amount - coalesce(sum(refund.amount), 0) AS retained
      FROM payment refund WHERE refund."sourcePaymentId" = payment.id
    ) actual,
    LATERAL (
      SELECT CASE
        WHEN NOT "isApplied" THEN 0
        WHEN booking.status IN ('confirmed', 'picked_up', 'returned') THEN advance
        WHEN "endReason" = 'no_show' THEN advance
        WHEN "endReason" = 'renter' AND "pickupAt" - "endedAt" < interval '24 hours' THEN advance
        WHEN "endReason" = 'renter' AND "pickupAt" - "endedAt" < interval '48 hours' THEN advance / 2
        ELSE 0
      END AS expected
    ) rule
  WHERE kind = 'advance' AND payment.status = 'paid' AND retained <> expected

  UNION ALL
  SELECT format('Booking %s was confirmed without a paid advance.', id)
  FROM booking
  WHERE "confirmedAt" IS NOT NULL AND NOT EXISTS (
    SELECT FROM payment WHERE "bookingId" = booking.id AND "isApplied" AND payment.status = 'paid')

  UNION ALL
  SELECT format('The payments of returned booking %s do not add up to its total.', id)
  FROM booking JOIN counter_record ON "bookingId" = id
  WHERE status = 'returned' AND advance + "balanceCollected" + "extensionCollected" <> total`;

export async function findMisallocatedAdvances({ pool }: RunState): Promise<string[]> {
  return (await pool.query(MISALLOCATED_ADVANCES_SQL)).rows.map((row) => row.violation);
}

function listPaidOrders({ provider }: RunState) {
  return [...provider.orders]
    .map(([orderId, order]) => ({ orderId, ...order }))
    .filter(({ status }) => status === 'paid');
}

/** Compares the provider's payments and refunds with the server's, one by one, in both directions. */
export async function findProviderMismatches(run: RunState) {
  const { rows } = await run.pool.query(
    `SELECT * FROM payment WHERE method = 'online' AND (status = 'paid' OR kind = 'refund')`,
  );
  const serverRecords = rows.map(({ id, kind, status, amount, providerOrderId }) =>
    kind === 'advance'
      ? `${amount} paise paid on ${providerOrderId}`
      : `${amount} paise ${status} on ${providerOrderId} with key ${id}`,
  );
  const providerRecords = [
    ...listPaidOrders(run).map(({ orderId, amount }) => `${amount} paise paid on ${orderId}`),
    ...[...run.provider.refunds].map(
      ([key, { orderId, amount }]) => `${amount} paise refunded on ${orderId} with key ${key}`,
    ),
  ];
  return [
    ...providerRecords
      .filter((record) => !serverRecords.includes(record))
      .map((record) => `Only the provider has ${record}.`),
    ...serverRecords
      .filter((record) => !providerRecords.includes(record))
      .map((record) => `Only the server has ${record}.`),
  ];
}

/** The totals by method, from the provider's records and the driver's count at the counter. */
export function calculateExpectedTotals(run: RunState) {
  const entries: CounterEntry[] = [
    ...listPaidOrders(run).map(({ amount }) => ({ method: 'online', advances: amount })),
    ...[...run.provider.refunds.values()].map(({ amount }) => ({
      method: 'online',
      refunds: amount,
    })),
    ...run.counterEntries.values(),
  ];
  const totals = Object.fromEntries(
    METHODS.map((method) => [
      method,
      Object.fromEntries(CASH_FLOW_FIELDS.map((field) => [field, 0])),
    ]),
  );
  for (const { method, ...amounts } of entries) {
    for (const [field, amount] of Object.entries(amounts)) totals[method][field] += amount;
  }
  return totals;
}

export async function findReportMismatches(run: RunState) {
  const route = `GET /staff/money?from=${FIRST_DATE}&to=${LAST_DATE}`;
  const { byMethod } = (await run.cluster.request(route, run.staffToken)).body;
  const expected = calculateExpectedTotals(run);
  return METHODS.flatMap((method) =>
    CASH_FLOW_FIELDS.filter((field) => byMethod[method][field] !== expected[method][field]).map(
      (field) =>
        `${method} ${field} is ${byMethod[method][field]} paise; expected ${expected[method][field]}.`,
    ),
  );
}
