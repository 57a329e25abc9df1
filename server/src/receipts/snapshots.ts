import { calculateIncludedGst, sumBy } from '@zoji/core';

import type { BookingEntity } from '../db/entities/booking';
import type { BookingGearEntity } from '../db/entities/booking-gear';
import type { CounterRecordEntity } from '../db/entities/counter-record';
import type { PaymentEntity } from '../db/entities/payment';
import type { ReceiptEntity } from '../db/entities/receipt';
import type {
  AdvanceSnapshot,
  InvoicePayment,
  InvoiceSnapshot,
  RefundSnapshot,
  SnapshotHeader,
} from '../db/entities/receipt-snapshot';
import type { SettingsEntity } from '../db/entities/settings';

export type IssuedReceipt = Pick<ReceiptEntity, 'paymentId' | 'number' | 'amount' | 'issuedAt'>;

/** The records of one booking. `payments` are in creation order. */
export interface SnapshotSource {
  settings: SettingsEntity;
  booking: BookingEntity;
  payments: PaymentEntity[];
  receipts: IssuedReceipt[];
}

function getPaymentReceipt({ receipts }: SnapshotSource, paymentId: string): IssuedReceipt {
  const receipt = receipts.find((candidate) => candidate.paymentId === paymentId);
  if (!receipt) throw new Error(`Payment ${paymentId} has no receipt to cite.`);
  return receipt;
}

function buildHeader({ settings, booking }: SnapshotSource): SnapshotHeader {
  const { gstin, serviceCode } = settings;
  return {
    hub: { name: settings.hubName, address: settings.hubAddress, phone: settings.supportPhone },
    taxRegistration: gstin && serviceCode ? { gstin, serviceCode } : null,
    renterName: booking.renterName,
    bookingCode: booking.code,
    vehicleModel: booking.vehicleModel,
    pickupAt: booking.pickupAt.toISOString(),
    returnAt: booking.returnAt.toISOString(),
    gstRatePercent: booking.gstRatePercent,
  };
}

export function buildAdvanceSnapshot(
  source: SnapshotSource,
  { amount, method, providerOrderId, isApplied }: PaymentEntity,
): AdvanceSnapshot {
  const { total, balance, deposit, gstRatePercent } = source.booking;
  return {
    ...buildHeader(source),
    kind: 'advance',
    amount,
    gst: calculateIncludedGst(amount, gstRatePercent),
    method,
    providerOrderId,
    price: isApplied ? { total, balance, deposit } : null,
  };
}

/** Works on the running total, so that refunds in parts reverse exactly the advance's GST. */
function calculateRefundGst({ booking, payments }: SnapshotSource, refund: PaymentEntity): number {
  const earlierRefunds = payments.filter(
    ({ sourcePaymentId, sequence }) =>
      sourcePaymentId === refund.sourcePaymentId && sequence < refund.sequence,
  );
  const refundedBefore = sumBy(earlierRefunds, ({ amount }) => amount);
  return (
    calculateIncludedGst(refundedBefore + refund.amount, booking.gstRatePercent) -
    calculateIncludedGst(refundedBefore, booking.gstRatePercent)
  );
}

export function buildRefundSnapshot(source: SnapshotSource, refund: PaymentEntity): RefundSnapshot {
  const { id, amount, method, providerOrderId, sourcePaymentId, refundReason } = refund;
  if (!sourcePaymentId || !refundReason) {
    throw new Error(`Refund ${id} lacks sourcePaymentId or refundReason.`);
  }
  const cited = getPaymentReceipt(source, sourcePaymentId);
  return {
    ...buildHeader(source),
    kind: 'refund',
    amount,
    gst: calculateRefundGst(source, refund),
    method,
    providerOrderId,
    reason: refundReason,
    sourceReceipt: {
      number: cited.number,
      issuedAt: cited.issuedAt.toISOString(),
      amount: cited.amount,
    },
  };
}

/** Leaves out duplicate and late payments, which were refunded without paying for the ride. */
function listInvoicePayments(
  source: SnapshotSource,
  record: CounterRecordEntity,
): InvoicePayment[] {
  const advanceId = source.payments.find(({ isApplied }) => isApplied)?.id;
  const payments: InvoicePayment[] = source.payments
    .filter(({ id, sourcePaymentId }) => (sourcePaymentId ?? id) === advanceId)
    .map(({ id, kind, method, amount }) => ({
      type: kind,
      method,
      amount: kind === 'refund' ? -amount : amount,
      receiptNumber: getPaymentReceipt(source, id).number,
    }));
  if (record.balanceCollected > 0) {
    payments.push({
      type: 'balance',
      method: record.balanceMethod,
      amount: record.balanceCollected,
    });
  }
  if (record.extensionCollected > 0 && record.extensionMethod) {
    payments.push({
      type: 'extension',
      method: record.extensionMethod,
      amount: record.extensionCollected,
    });
  }
  return payments;
}

export function buildInvoiceSnapshot(
  source: SnapshotSource,
  gearLines: BookingGearEntity[],
  record: CounterRecordEntity,
): InvoiceSnapshot {
  const { total, gst, vehiclePlate, days, rental } = source.booking;
  return {
    ...buildHeader(source),
    kind: 'invoice',
    amount: total,
    gst,
    vehiclePlate,
    days,
    rental,
    gear: gearLines.map(({ name, qty, lineTotal }) => ({ name, qty, lineTotal })),
    payments: listInvoicePayments(source, record),
    deposit: { collected: record.depositCollected, returned: record.depositReturned ?? 0 },
  };
}
