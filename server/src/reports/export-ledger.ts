import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { formatBookingCode, MINUTE_MS, PAISE_PER_RUPEE, type PaymentMethod } from '@zoji/core';
import { getExportFileName, type ReportRange } from '@zoji/core/contract';
import { type Options, stringify } from 'csv-stringify';
import type { Response } from 'express';

import type { ServerContext } from '../context';
import { withConcurrencyLimit } from '../http/limits';
import {
  type EntryType,
  getLedgerBounds,
  HUB_TIMESTAMP_SQL,
  KEPT_TYPES,
  LEDGER_SQL,
} from './ledger';

/** Closes a download that has stopped reading, which would otherwise keep a pooled connection. */
const IDLE_TIMEOUT_MS = MINUTE_MS;

interface ExportRow {
  date: string;
  time: string;
  type: EntryType;
  method: PaymentMethod | null;
  amount: number;
  providerOrderId: string | null;
  receiptNumber: string | null;
  code: string;
  renterName: string | null;
  vehicleModel: string;
  vehiclePlate: string;
  gst: number;
}

const EXPORT_SQL = `
  SELECT ${HUB_TIMESTAMP_SQL}::date AS date, to_char(${HUB_TIMESTAMP_SQL}, 'HH24:MI') AS time,
    type, method, amount, "providerOrderId", code, "renterName", "vehicleModel", "vehiclePlate", gst,
    CASE type
      WHEN 'invoice' THEN (SELECT number FROM receipt WHERE "bookingId" = booking.id AND kind = 'invoice')
      ELSE (SELECT number FROM receipt WHERE "paymentId" = ledger."paymentId")
    END AS "receiptNumber"
  FROM (${LEDGER_SQL}) ledger,
    LATERAL (SELECT * FROM booking WHERE id = ledger."bookingId" OFFSET 0) booking
  ORDER BY ledger.at, booking.sequence, step`;

const ENTRY_NAMES: Record<EntryType, string> = {
  advance: 'Advance',
  refund: 'Refund',
  balance: 'Balance',
  extension: 'Extension',
  deposit_collected: 'Deposit collected',
  deposit_returned: 'Deposit returned',
  cancellation_kept: 'Kept from cancellation',
  no_show_kept: 'Kept from no-show',
  deposit_kept: 'Kept from deposit',
  invoice: 'Invoice',
};

const METHOD_NAMES: Record<PaymentMethod, string> = {
  online: 'Online',
  cash: 'Cash',
  upi: 'UPI',
  card: 'Card',
};

const COLUMNS = [
  'Date',
  'Time',
  'Entry',
  'Method',
  'Amount',
  'Kept',
  'Invoice total',
  'Invoice GST',
  'Document',
  'Booking',
  'Renter',
  'Vehicle',
  'Plate',
  'Payment reference',
] as const;

/** Every number in a record is an amount in paise. */
type CsvRecord = Record<(typeof COLUMNS)[number], string | number | null>;

const CSV_OPTIONS: Options = {
  columns: COLUMNS,
  header: true,
  // Excel reads a file as UTF-8 only if it starts with a byte order mark.
  bom: true,
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_string: true,
  cast: { number: (paise) => (paise / PAISE_PER_RUPEE).toFixed(2) },
};

/** Each entry fills one of Amount, Kept and Invoice total, so that every column can be summed. */
function toCsvRecord(row: ExportRow): CsvRecord {
  const isKept = KEPT_TYPES.some((type) => type === row.type);
  const isInvoice = row.type === 'invoice';
  return {
    Date: row.date,
    Time: row.time,
    Entry: ENTRY_NAMES[row.type],
    Method: row.method && METHOD_NAMES[row.method],
    Amount: isKept || isInvoice ? null : row.amount,
    Kept: isKept ? row.amount : null,
    'Invoice total': isInvoice ? row.amount : null,
    'Invoice GST': isInvoice ? row.gst : null,
    Document: row.receiptNumber,
    Booking: formatBookingCode(row.code),
    Renter: row.renterName,
    Vehicle: row.vehicleModel,
    Plate: row.vehiclePlate,
    'Payment reference': row.providerOrderId,
  };
}

async function* mapToCsvRecords(rows: AsyncIterable<ExportRow>): AsyncGenerator<CsvRecord> {
  for await (const row of rows) yield toCsvRecord(row);
}

function isClientDisconnect(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
}

/** Streams from a database cursor at the client's pace, so memory use is independent of `range`. */
async function streamLedger(
  { dataSource }: ServerContext,
  range: ReportRange,
  response: Response,
): Promise<void> {
  const queryRunner = dataSource.createQueryRunner();
  let rows: Readable | undefined;
  try {
    rows = await queryRunner.stream(EXPORT_SQL, getLedgerBounds(range));
    response.attachment(getExportFileName(range)).setTimeout(IDLE_TIMEOUT_MS);
    await pipeline(rows, mapToCsvRecords, stringify(CSV_OPTIONS), response);
  } catch (error) {
    if (!isClientDisconnect(error)) throw error;
  } finally {
    // `pipeline` may reject an already closed response without closing its source, and an open
    // cursor would block the next user of the connection.
    rows?.destroy();
    await queryRunner.release();
  }
}

export function exportLedger(
  context: ServerContext,
  range: ReportRange,
  response: Response,
): Promise<void> {
  return withConcurrencyLimit(context.limiters.concurrentExports, () =>
    streamLedger(context, range, response),
  );
}
