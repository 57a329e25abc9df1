// Stored snapshots are never migrated, so a field added to these types must be optional.
import type { PaymentMethod, RefundReason } from '@zoji/core';

export interface SnapshotHeader {
  hub: { name: string; address: string; phone: string };
  /** Null unless Settings held both values at the time of issue. */
  taxRegistration: { gstin: string; serviceCode: string } | null;
  renterName: string | null;
  bookingCode: string;
  vehicleModel: string;
  pickupAt: string;
  returnAt: string;
  gstRatePercent: number;
}

interface PaymentSnapshot extends SnapshotHeader {
  amount: number;
  /** The GST included in `amount`. */
  gst: number;
  method: PaymentMethod;
  providerOrderId: string | null;
}

export interface AdvanceSnapshot extends PaymentSnapshot {
  kind: 'advance';
  /** Null for a payment that did not confirm the booking and is refunded. */
  price: { total: number; balance: number; deposit: number } | null;
}

export interface RefundSnapshot extends PaymentSnapshot {
  kind: 'refund';
  reason: RefundReason;
  sourceReceipt: { number: string; issuedAt: string; amount: number };
}

export interface InvoicePayment {
  type: 'advance' | 'refund' | 'balance' | 'extension';
  method: PaymentMethod;
  /** Negative for a refund. */
  amount: number;
  receiptNumber?: string;
}

export interface InvoiceSnapshot extends SnapshotHeader {
  kind: 'invoice';
  amount: number;
  gst: number;
  vehiclePlate: string;
  days: number;
  rental: number;
  gear: { name: string; qty: number; lineTotal: number }[];
  payments: InvoicePayment[];
  deposit: { collected: number; returned: number };
}

/** Everything that a receipt's PDF prints, besides its number and time of issue. */
export type ReceiptSnapshot = AdvanceSnapshot | RefundSnapshot | InvoiceSnapshot;
