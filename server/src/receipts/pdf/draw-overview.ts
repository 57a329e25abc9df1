import { BRAND_MARK, formatRupees } from '@zoji/core';

import type { ReceiptContent } from './content-types';
import { COLORS, CONTENT, PAGE, TEXT_STYLES } from './page-style';
import { type Column, drawText, measureTextHeight, type Pdf } from './text-block';

const BANNER_HEIGHT = 112;
const RIDGE_PATH = 'M120 112L196 66L222 82L276 36L318 78L344 62L420 112Z';
const MARK_SIZE = 48;
const GAP = 18;
const SUMMARY_PADDING = 16;
const AMOUNT_WIDTH = 190;
const AMOUNT_HEIGHT = 46;

function getColumn(index: number, columnCount: number): Column {
  const pitch = (CONTENT.width + GAP) / columnCount;
  return { x: CONTENT.x + index * pitch, width: pitch - GAP };
}

function drawBanner(pdf: Pdf, { title, number, issuedAt }: ReceiptContent): void {
  const { gridSize, peaksPath, sun } = BRAND_MARK;
  pdf.rect(0, 0, PAGE.width, BANNER_HEIGHT).fill(COLORS.ink);
  pdf.path(RIDGE_PATH).fill(COLORS.ridge);
  pdf.rect(0, BANNER_HEIGHT - 1, PAGE.width, 4).fill(COLORS.saffron);

  pdf
    .save()
    .translate(CONTENT.x, 31)
    .scale(MARK_SIZE / gridSize);
  pdf.circle(sun.cx, sun.cy, sun.r).fill(COLORS.saffron);
  pdf.path(peaksPath).fill(COLORS.snow).restore();
  drawText(pdf, 'Zoji', TEXT_STYLES.wordmark, { x: CONTENT.x + MARK_SIZE + 10, width: 100 }, 38);

  const rightColumn = { ...CONTENT, align: 'right' } as const;
  let y = drawText(pdf, title, TEXT_STYLES.title, rightColumn, 28);
  y = drawText(pdf, number, TEXT_STYLES.number, rightColumn, y);
  drawText(pdf, issuedAt, TEXT_STYLES.issuedAt, rightColumn, y);
}

function drawParties(pdf: Pdf, content: ReceiptContent, top: number): number {
  const parties = [
    { heading: content.renterHeading, name: content.renterName, lines: content.renterLines },
    { heading: 'Issued by', name: content.hubName, lines: content.hubLines },
  ];
  const bottoms = parties.map(({ heading, name, lines }, index) => {
    const column = getColumn(index, parties.length);
    let y = drawText(pdf, heading, TEXT_STYLES.heading, column, top);
    y = drawText(pdf, name, TEXT_STYLES.strong, column, y + 2);
    return drawText(pdf, lines.join('\n'), TEXT_STYLES.caption, column, y + 1);
  });
  return Math.max(...bottoms);
}

function drawSummary(pdf: Pdf, content: ReceiptContent, top: number): number {
  const amountColumn = { x: CONTENT.x + SUMMARY_PADDING + 4, width: AMOUNT_WIDTH };
  const rightHalf = getColumn(1, 2);
  const textColumn = { ...rightHalf, width: rightHalf.width - SUMMARY_PADDING };
  const [lead = '', ...otherLines] = content.summaryLines;
  const details = otherLines.join('\n');
  const textHeight =
    measureTextHeight(pdf, lead, TEXT_STYLES.body, textColumn.width) +
    measureTextHeight(pdf, details, TEXT_STYLES.caption, textColumn.width);
  const height = Math.max(textHeight, AMOUNT_HEIGHT) + 2 * SUMMARY_PADDING;
  const middle = top + height / 2;

  pdf.roundedRect(CONTENT.x, top, CONTENT.width, height, 16).fill(COLORS.tint);
  const amountTop = drawText(
    pdf,
    content.amountHeading,
    TEXT_STYLES.heading,
    amountColumn,
    middle - AMOUNT_HEIGHT / 2,
  );
  drawText(pdf, formatRupees(content.amount), TEXT_STYLES.amount, amountColumn, amountTop - 1);
  const detailsTop = drawText(pdf, lead, TEXT_STYLES.body, textColumn, middle - textHeight / 2);
  drawText(pdf, details, TEXT_STYLES.caption, textColumn, detailsTop);
  return top + height;
}

function drawFacts(pdf: Pdf, { facts }: ReceiptContent, top: number): number {
  const bottoms = facts.map(({ heading, value }, index) => {
    // The first fact takes the left half of the page, and the others a quarter each.
    const column = index === 0 ? getColumn(0, 2) : getColumn(index + 1, 4);
    const valueTop = drawText(pdf, heading, TEXT_STYLES.heading, column, top);
    return drawText(pdf, value, TEXT_STYLES.body, column, valueTop + 1);
  });
  return Math.max(...bottoms);
}

/** Draws everything above the tables, and returns the y coordinate of its bottom. */
export function drawOverview(pdf: Pdf, content: ReceiptContent): number {
  drawBanner(pdf, content);
  let y = drawParties(pdf, content, BANNER_HEIGHT + 26);
  y = drawSummary(pdf, content, y + GAP);
  return drawFacts(pdf, content, y + GAP);
}
