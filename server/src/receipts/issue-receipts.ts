import { formatReceiptNumber, getFinancialYear, type ReceiptKind } from '@zoji/core';
import type { EntityManager } from 'typeorm';

import { BookingEntity } from '../db/entities/booking';
import { BookingGearEntity } from '../db/entities/booking-gear';
import { CounterRecordEntity } from '../db/entities/counter-record';
import { PaymentEntity } from '../db/entities/payment';
import { ReceiptEntity } from '../db/entities/receipt';
import type { ReceiptSnapshot } from '../db/entities/receipt-snapshot';
import { loadSettings } from '../settings/read-settings';
import {
  buildAdvanceSnapshot,
  buildInvoiceSnapshot,
  buildRefundSnapshot,
  type SnapshotSource,
} from './snapshots';

// Every transaction locks the series in this order, which rules out deadlocks between them.
const DUE_RECEIPTS_SQL = `
  SELECT id AS "paymentId", CASE kind WHEN 'advance' THEN 1 ELSE 2 END AS "lockOrder", sequence
  FROM payment
  WHERE "bookingId" = $1 AND (status = 'paid' OR kind = 'refund')
    AND NOT EXISTS (SELECT FROM receipt WHERE "paymentId" = payment.id)
  UNION ALL
  SELECT NULL, 3, 0
  FROM booking
  WHERE id = $1 AND status = 'returned'
    AND NOT EXISTS (SELECT FROM receipt WHERE "bookingId" = $1 AND kind = 'invoice')
  ORDER BY "lockOrder", sequence`;

const NEXT_SERIAL_SQL = `
  INSERT INTO receipt_series (kind, "financialYear", "lastSerial") VALUES ($1, $2, 1)
  ON CONFLICT (kind, "financialYear") DO UPDATE SET "lastSerial" = receipt_series."lastSerial" + 1
  RETURNING "lastSerial"`;

/** Locks the series until the transaction ends. A rollback releases the number for reuse. */
async function allocateNumber(
  manager: EntityManager,
  kind: ReceiptKind,
  now: number,
): Promise<string> {
  const financialYear = getFinancialYear(now);
  const [{ lastSerial }] = await manager.query<[{ lastSerial: number }]>(NEXT_SERIAL_SQL, [
    kind,
    financialYear,
  ]);
  return formatReceiptNumber(kind, financialYear, lastSerial);
}

async function loadSource(manager: EntityManager, bookingId: string): Promise<SnapshotSource> {
  return {
    settings: await loadSettings(manager),
    booking: await manager.findOneByOrFail(BookingEntity, { id: bookingId }),
    payments: await manager.find(PaymentEntity, {
      where: { bookingId },
      order: { sequence: 'ASC' },
    }),
    receipts: await manager.findBy(ReceiptEntity, { bookingId }),
  };
}

/** A `paymentId` of null selects the final invoice. */
async function buildSnapshot(
  manager: EntityManager,
  source: SnapshotSource,
  paymentId: string | null,
): Promise<ReceiptSnapshot> {
  const payment = source.payments.find(({ id }) => id === paymentId);
  if (payment?.kind === 'advance') return buildAdvanceSnapshot(source, payment);
  if (payment?.kind === 'refund') return buildRefundSnapshot(source, payment);

  const where = { bookingId: source.booking.id };
  const gearLines = await manager.find(BookingGearEntity, { where, order: { name: 'ASC' } });
  const record = await manager.findOneByOrFail(CounterRecordEntity, where);
  return buildInvoiceSnapshot(source, gearLines, record);
}

/**
 * Issues a receipt for each paid advance, refund and return of the booking that has none yet.
 * Idempotent. The caller must hold the booking's locks and take no other lock afterwards.
 */
export async function issueDueReceipts(
  manager: EntityManager,
  bookingId: string,
  now: number,
): Promise<void> {
  const dueReceipts = await manager.query<{ paymentId: string | null }[]>(DUE_RECEIPTS_SQL, [
    bookingId,
  ]);
  if (dueReceipts.length === 0) return;

  const source = await loadSource(manager, bookingId);
  for (const { paymentId } of dueReceipts) {
    const snapshot = await buildSnapshot(manager, source, paymentId);
    const { kind, amount } = snapshot;
    const number = await allocateNumber(manager, kind, now);
    const receipt = {
      bookingId,
      paymentId,
      kind,
      number,
      amount,
      issuedAt: new Date(now),
      snapshot,
    };
    await manager.insert(ReceiptEntity, receipt);
    source.receipts.push(receipt);
  }
}
