export interface TableRow {
  label: string;
  detail?: string;
  amount: number;
  style?: 'subtotal' | 'total';
}

export interface Table {
  heading: string;
  rows: TableRow[];
}

/** The parts of a document that depend on its kind. */
export interface ReceiptBody {
  title: string;
  renterHeading: string;
  amountHeading: string;
  /** Printed beside the amount. The first line is emphasized. */
  summaryLines: string[];
  tables: Table[];
}

export interface ReceiptContent extends ReceiptBody {
  number: string;
  issuedAt: string;
  amount: number;
  hubName: string;
  hubLines: string[];
  renterName: string;
  renterLines: string[];
  facts: { heading: string; value: string }[];
  notes: string[];
}
