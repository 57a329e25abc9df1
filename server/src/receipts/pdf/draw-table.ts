import { formatRupees, PAISE_PER_RUPEE } from '@zoji/core';

import type { Table, TableRow } from './content-types';
import { COLORS, CONTENT, FOOTER_TOP, PAGE, TEXT_STYLES } from './page-style';
import { drawText, measureTextHeight, type Pdf } from './text-block';

const LABEL_COLUMN = { x: CONTENT.x, width: 300 };
const DETAIL_COLUMN = { x: CONTENT.x + 305, width: 90, align: 'right' } as const;
const AMOUNT_COLUMN = { ...CONTENT, align: 'right' } as const;
const ROW_PADDING = 2.5;
const RULE_MARGIN = 3;
/** The height of a heading and four rows: no table starts, or splits its totals, in less. */
const MIN_SECTION_HEIGHT = 112;

/** Always has two decimals, so that the column lines up. */
function formatAmount(paise: number): string {
  return formatRupees(paise) + (paise % PAISE_PER_RUPEE === 0 ? '.00' : '');
}

function hasSpace(top: number, height: number): boolean {
  return top + height <= FOOTER_TOP;
}

/** Returns `top`, or the top of a new page if `height` does not fit below it. */
export function reserveSpace(pdf: Pdf, top: number, height: number): number {
  if (hasSpace(top, height)) return top;
  pdf.addPage();
  return PAGE.margin;
}

export function drawRule(pdf: Pdf, top: number, color: string = COLORS.line): number {
  pdf.rect(CONTENT.x, top + RULE_MARGIN, CONTENT.width, 0.75).fill(color);
  return top + 2 * RULE_MARGIN;
}

function drawHeading(pdf: Pdf, heading: string, top: number): number {
  const y = reserveSpace(pdf, top, MIN_SECTION_HEIGHT);
  return drawRule(pdf, drawText(pdf, heading, TEXT_STYLES.strong, CONTENT, y), COLORS.ink);
}

function drawRow(pdf: Pdf, { label, detail = '', amount, style }: TableRow, top: number): number {
  const textStyle = style === 'total' ? TEXT_STYLES.strong : TEXT_STYLES.body;
  const y = top + ROW_PADDING;
  const bottom = drawText(pdf, label, textStyle, LABEL_COLUMN, y);
  drawText(pdf, detail, { ...textStyle, color: COLORS.soft }, DETAIL_COLUMN, y);
  drawText(pdf, formatAmount(amount), textStyle, AMOUNT_COLUMN, y);
  return bottom + ROW_PADDING;
}

function measureRequiredHeight(pdf: Pdf, row: TableRow): number {
  if (row.style === 'subtotal') return MIN_SECTION_HEIGHT;
  const textHeight = measureTextHeight(pdf, row.label, TEXT_STYLES.body, LABEL_COLUMN.width);
  return textHeight + 2 * (ROW_PADDING + RULE_MARGIN);
}

/** Draws a table over as many pages as it needs, and returns the y coordinate of its bottom. */
export function drawTable(pdf: Pdf, { heading, rows }: Table, top: number): number {
  let y = drawHeading(pdf, heading, top);
  for (const [index, row] of rows.entries()) {
    if (index > 0 && !hasSpace(y, measureRequiredHeight(pdf, row))) {
      pdf.addPage();
      y = drawHeading(pdf, `${heading}, continued`, PAGE.margin);
    } else if (index > 0 && row.style) {
      y = drawRule(pdf, y);
    }
    y = drawRow(pdf, row, y);
  }
  return y;
}
