import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import type { ReceiptEntity } from '../../db/entities/receipt';
import type { ReceiptContent } from './content-types';
import { drawOverview } from './draw-overview';
import { drawRule, drawTable, reserveSpace } from './draw-table';
import { CONTENT, FOOTER_TOP, PAGE, TEXT_STYLES } from './page-style';
import { describeReceipt } from './receipt-content';
import { drawText, measureTextHeight, type Pdf } from './text-block';
import { isPrintable } from './text-runs';

const SECTION_GAP = 20;
const CODE_POINT_NOTE =
  'Letters that this document cannot print appear as their Unicode numbers, in square brackets.';

function drawNotes(pdf: Pdf, content: ReceiptContent, top: number): void {
  const notes = isPrintable(JSON.stringify(content))
    ? content.notes
    : [...content.notes, CODE_POINT_NOTE];
  if (notes.length === 0) return;
  const text = notes.join('\n');
  const height = measureTextHeight(pdf, text, TEXT_STYLES.caption, CONTENT.width);
  drawText(pdf, text, TEXT_STYLES.caption, CONTENT, reserveSpace(pdf, top, height));
}

function drawFooters(pdf: Pdf, { title, number }: ReceiptContent): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    const y = drawRule(pdf, FOOTER_TOP) + 4;
    const pageLabel = `Page ${pageIndex + 1} of ${pageCount}`;
    drawText(pdf, `${title} ${number} · Issued electronically`, TEXT_STYLES.caption, CONTENT, y);
    drawText(pdf, pageLabel, TEXT_STYLES.caption, { ...CONTENT, align: 'right' }, y);
  }
}

/** Deterministic: the same receipt always gives the same bytes. */
export function renderReceipt(
  receipt: Pick<ReceiptEntity, 'number' | 'issuedAt' | 'snapshot'>,
): Promise<Buffer> {
  const content = describeReceipt(receipt);
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    bufferPages: true,
    pdfVersion: '1.5',
    lang: 'en-IN',
    displayTitle: true,
    // pdfkit derives the file identifier from `info`, whose date would default to the present.
    info: {
      Title: `${content.title} ${content.number}`,
      Author: content.hubName,
      Subject: `${content.renterHeading} ${content.renterName}`,
      Creator: 'Zoji',
      CreationDate: receipt.issuedAt,
    },
  });

  let y = drawOverview(pdf, content);
  for (const table of content.tables) y = drawTable(pdf, table, y + SECTION_GAP);
  drawNotes(pdf, content, y + SECTION_GAP / 2);
  drawFooters(pdf, content);
  pdf.end();
  return buffer(pdf);
}
