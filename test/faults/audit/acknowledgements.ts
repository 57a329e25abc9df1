import type { Booking } from '@zoji/core/contract';

import type { RunState } from '../run-state';

// Facts that stay true once they hold, in the format of `listAcknowledgedFacts`.
const STORED_FACTS_SQL = `
  SELECT format('booking %s %s', id, code) AS fact FROM booking
  UNION ALL SELECT format('booking %s confirmed', id) FROM booking
    WHERE "confirmedAt" IS NOT NULL AND status NOT IN ('held', 'expired')
  UNION ALL SELECT format('booking %s picked_up', id) FROM booking WHERE status = 'returned'
  UNION ALL SELECT format('booking %s %s', id, status) FROM booking
  UNION ALL SELECT format('payment %s', id) FROM payment
  UNION ALL SELECT format('payment %s %s %s', id, status, amount) FROM payment
  UNION ALL SELECT format('receipt %s %s %s', id, number, amount) FROM receipt
  UNION ALL SELECT format('change %s', id) FROM booking_change
  UNION ALL SELECT format('block %s', id) FROM block`;

function listAcknowledgedFacts(booking: Booking) {
  // Late money can still confirm an expired hold.
  const isStatusDurable = !['held', 'expired'].includes(booking.status);
  return [
    `booking ${booking.id} ${booking.code}`,
    ...(isStatusDurable ? [`booking ${booking.id} ${booking.status}`] : []),
    ...booking.payments.map(({ id, status, amount }) =>
      ['paid', 'refunded'].includes(status) ? `payment ${id} ${status} ${amount}` : `payment ${id}`,
    ),
    ...booking.receipts.map(({ id, number, amount }) => `receipt ${id} ${number} ${amount}`),
    ...booking.changes.map(({ id }) => `change ${id}`),
  ];
}

export async function findLostAcknowledgements(run: RunState) {
  const storedFacts = new Set((await run.pool.query(STORED_FACTS_SQL)).rows.map((row) => row.fact));
  const acknowledgedFacts = new Set([
    ...run.acknowledgedBookings.flatMap(listAcknowledgedFacts),
    ...run.blockIds.map((id) => `block ${id}`),
  ]);
  return [...acknowledgedFacts]
    .filter((fact) => !storedFacts.has(fact))
    .map((fact) => `Acknowledged but not stored: ${fact}.`);
}

export function findRepeatedTransitions({ acknowledgedTransitions }: RunState) {
  return acknowledgedTransitions
    .filter((route, index) => acknowledgedTransitions.indexOf(route) !== index)
    .map((route) => `${route} was accepted more than once.`);
}
