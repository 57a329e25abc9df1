import { PROVIDER_FAULTS } from '../provider-simulator';
import { OPERATIONS } from '../run-operations';
import type { RunState } from '../run-state';

/** Each kind of operation must succeed at least once per this many operations. */
const OPERATIONS_PER_REQUIRED_SUCCESS = 400;

const REQUIRED_FAULTS = [
  ...PROVIDER_FAULTS.map(({ name }) => name),
  'process killed',
  'database connections cut',
  'notification lost',
  'notification repeated',
  'notification reordered',
];
const REQUIRED_RESULTS = ['ended: timeout', 'refund: late_payment', 'confirmed after expiry'];

const RESULT_COUNTS_SQL = `
  SELECT result, count(*)::integer FROM (
    SELECT 'ended: ' || "endReason" AS result FROM booking
    UNION ALL SELECT 'refund: ' || "refundReason" FROM payment
    UNION ALL SELECT 'receipt: ' || left(number, 8) FROM receipt
    UNION ALL SELECT 'confirmed after expiry' FROM booking WHERE "confirmedAt" > "holdExpiresAt"
    UNION ALL SELECT 'vehicle swapped mid-ride' FROM vehicle_swap
  ) results
  WHERE result IS NOT NULL GROUP BY result ORDER BY result`;

export async function countResults({ pool }: RunState): Promise<Record<string, number>> {
  const { rows } = await pool.query(RESULT_COUNTS_SQL);
  return Object.fromEntries(rows.map(({ result, count }) => [result, count]));
}

/** A server that refused every request would pass the other checks. */
export async function findCoverageGaps(run: RunState) {
  const minSuccessCount = Math.floor(run.operationIndex / OPERATIONS_PER_REQUIRED_SUCCESS);
  const counts = { ...run.faultCounters.counts, ...(await countResults(run)) };
  return [
    ...OPERATIONS.filter(({ name }) => run.successCounters.getCount(name) < minSuccessCount).map(
      ({ name }) => `"${name}" succeeded fewer than ${minSuccessCount} times.`,
    ),
    ...[...REQUIRED_FAULTS, ...REQUIRED_RESULTS]
      .filter((name) => !counts[name])
      .map((name) => `"${name}" never occurred.`),
  ];
}
