// The wording of each document. It reads nothing but the stored receipt.
import {
  formatBookingCode,
  formatPhone,
  formatRupees,
  HUB_UTC_OFFSET,
  type PaymentMethod,
  type RefundReason,
  sumBy,
} from '@zoji/core';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import type { ReceiptEntity } from '../../db/entities/receipt';
import type {
  AdvanceSnapshot,
  InvoicePayment,
  InvoiceSnapshot,
  ReceiptSnapshot,
  RefundSnapshot,
} from '../../db/entities/receipt-snapshot';
import type { ReceiptBody, ReceiptContent, Table, TableRow } from './content-types';

const METHOD_NAMES: Record<PaymentMethod, string> = {
  online: 'online',
  cash: 'in cash',
  upi: 'by UPI',
  card: 'by card',
};

const REFUND_REASONS: Record<RefundReason, string> = {
  renter_cancelled: 'The renter cancelled the booking.',
  hub_cancelled: 'The hub cancelled the booking.',
  late_payment: 'The payment arrived after the hold had ended.',
  duplicate_payment: 'The advance had already been paid.',
  wrong_amount: 'The payment did not match the advance.',
  price_reduced: 'A change lowered the price of the booking.',
};

function formatInstant(instant: Date | string): string {
  return formatInTimeZone(instant, HUB_UTC_OFFSET, 'd MMM yyyy, HH:mm');
}

function listTaxRows({ taxRegistration, gst, gstRatePercent }: ReceiptSnapshot): TableRow[] {
  if (!taxRegistration) return [{ label: `GST at ${gstRatePercent}%`, amount: gst }];
  return ['CGST', 'SGST'].map((name) => ({
    label: `${name} at ${gstRatePercent / 2}%`,
    amount: gst / 2,
  }));
}

/** The rows from the amount before tax down to the document's total. */
function listTotalRows(snapshot: ReceiptSnapshot, totalLabel: string): TableRow[] {
  const { amount, gst, taxRegistration } = snapshot;
  return [
    {
      label: taxRegistration ? 'Taxable value' : 'Amount before GST',
      amount: amount - gst,
      style: 'subtotal',
    },
    ...listTaxRows(snapshot),
    { label: totalLabel, amount, style: 'total' },
  ];
}

function describeAdvance(snapshot: AdvanceSnapshot): ReceiptBody {
  const { price, amount, method, providerOrderId } = snapshot;
  const summaryLines = [`Paid ${METHOD_NAMES[method]} as an advance on this booking.`];
  if (providerOrderId) summaryLines.push(`Payment reference ${providerOrderId}`);
  const tables: Table[] = [
    { heading: 'Advance for vehicle rental', rows: listTotalRows(snapshot, 'Total received') },
  ];
  if (price) {
    tables.push({
      heading: 'To pay at pickup',
      rows: [
        { label: 'Booking total, with GST', amount: price.total },
        { label: 'This advance', amount: -amount },
        { label: 'Balance', amount: price.balance, style: 'subtotal' },
        { label: 'Refundable deposit', amount: price.deposit },
        { label: 'Bring to the hub', amount: price.balance + price.deposit, style: 'total' },
      ],
    });
  } else {
    summaryLines.push('It could not be used for the booking and is refunded in full.');
  }
  return {
    title: 'Advance receipt',
    renterHeading: 'Received from',
    amountHeading: 'Received',
    summaryLines,
    tables,
  };
}

function describeRefund(snapshot: RefundSnapshot): ReceiptBody {
  const { number, issuedAt, amount } = snapshot.sourceReceipt;
  return {
    title: 'Refund voucher',
    renterHeading: 'Refund to',
    amountHeading: 'Refund',
    summaryLines: [
      `Against receipt ${number}`,
      `${formatRupees(amount)} was received on ${formatInstant(issuedAt)}.`,
      REFUND_REASONS[snapshot.reason],
      snapshot.method === 'online'
        ? 'The refund goes back the way it was paid.'
        : 'The refund is paid out by the hub.',
    ],
    tables: [{ heading: 'Refund of advance', rows: listTotalRows(snapshot, 'Total refund') }],
  };
}

function describePayment({ type, method, receiptNumber }: InvoicePayment): string {
  return {
    advance: `Advance, paid ${METHOD_NAMES[method]} (${receiptNumber})`,
    refund: `Refund (${receiptNumber})`,
    balance: `Balance, paid ${METHOD_NAMES[method]} at pickup`,
    extension: `Extension, paid ${METHOD_NAMES[method]} at return`,
  }[type];
}

function describeInvoice(snapshot: InvoiceSnapshot): ReceiptBody {
  const { vehicleModel, vehiclePlate, days, rental, gear, payments, deposit } = snapshot;
  const duration = days === 1 ? '1 day' : `${days} days`;
  const kept = deposit.collected - deposit.returned;
  const depositOutcome =
    kept === 0
      ? 'returned in full'
      : `${formatRupees(deposit.returned)} returned, ${formatRupees(kept)} kept`;
  return {
    title: snapshot.taxRegistration ? 'Tax invoice' : 'Invoice',
    renterHeading: 'Billed to',
    amountHeading: 'Total',
    summaryLines: [
      'Paid in full. Thank you for riding with us.',
      `Deposit of ${formatRupees(deposit.collected)}: ${depositOutcome}.`,
      'The deposit is not part of this total.',
    ],
    tables: [
      {
        heading: 'Charges',
        rows: [
          {
            label: `Rental of ${vehicleModel} (${vehiclePlate})`,
            detail: duration,
            amount: rental,
          },
          ...gear.map(({ name, qty, lineTotal }) => ({
            label: name,
            detail: `${qty} × ${duration}`,
            amount: lineTotal,
          })),
          ...listTotalRows(snapshot, 'Total'),
        ],
      },
      {
        heading: 'Payments',
        rows: [
          ...payments.map((payment) => ({
            label: describePayment(payment),
            amount: payment.amount,
          })),
          { label: 'Total paid', amount: sumBy(payments, ({ amount }) => amount), style: 'total' },
        ],
      },
    ],
  };
}

function describeBody(snapshot: ReceiptSnapshot): ReceiptBody {
  if (snapshot.kind === 'advance') return describeAdvance(snapshot);
  return snapshot.kind === 'refund' ? describeRefund(snapshot) : describeInvoice(snapshot);
}

export function describeReceipt({
  number,
  issuedAt,
  snapshot,
}: Pick<ReceiptEntity, 'number' | 'issuedAt' | 'snapshot'>): ReceiptContent {
  const { hub, taxRegistration: tax } = snapshot;
  return {
    ...describeBody(snapshot),
    number,
    issuedAt: `${formatInstant(issuedAt)} IST`,
    amount: snapshot.amount,
    hubName: hub.name,
    hubLines: [
      hub.address.replace(/[\s,]*\n\s*/g, ', '),
      formatPhone(hub.phone),
      ...(tax ? [`GSTIN ${tax.gstin}`] : []),
    ],
    renterName: snapshot.renterName ?? 'Deleted account',
    renterLines: [`Booking ${formatBookingCode(snapshot.bookingCode)}`],
    facts: [
      { heading: 'Vehicle', value: snapshot.vehicleModel },
      { heading: 'Pickup', value: formatInstant(snapshot.pickupAt) },
      { heading: 'Return', value: formatInstant(snapshot.returnAt) },
    ],
    // A GSTIN starts with the code of the state in which it is registered.
    notes: tax
      ? [
          `Service code (SAC) ${tax.serviceCode} · Place of supply: state code ${tax.gstin.slice(0, 2)} · Reverse charge: no`,
        ]
      : [],
  };
}
