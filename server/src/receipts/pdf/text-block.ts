import { sumBy } from '@zoji/core';

import { type FontWeight, loadFont } from './fonts';
import { splitGraphemes, splitRuns, type TextRun } from './text-runs';

export type Pdf = PDFKit.PDFDocument;

export interface TextStyle {
  size: number;
  weight: FontWeight;
  color: string;
}

export interface Column {
  x: number;
  width: number;
  align?: 'left' | 'right';
}

const LINE_HEIGHT = 1.5;
const BASELINE_OFFSET = 1.1;

function selectFont(pdf: Pdf, { family }: TextRun, { weight, size }: TextStyle): Pdf {
  return pdf.font(loadFont(family, weight), size);
}

function measureRuns(pdf: Pdf, runs: TextRun[], style: TextStyle): number {
  return sumBy(runs, (run) => selectFont(pdf, run, style).widthOfString(run.text));
}

/** Wraps at spaces, and between graphemes only within a word that is wider than the column. */
function wrapParagraph(paragraph: string, isWithinWidth: (line: string) => boolean): string[] {
  if (paragraph && isWithinWidth(paragraph)) return [paragraph];

  const lines: string[] = [];
  let line = '';
  for (const word of paragraph.trim().split(/\s+/)) {
    const pieces = isWithinWidth(word) ? [word] : splitGraphemes(word);
    for (const [index, piece] of pieces.entries()) {
      const extended = index === 0 && line ? `${line} ${piece}` : line + piece;
      if (line && !isWithinWidth(extended)) {
        lines.push(line);
        line = piece;
      } else {
        line = extended;
      }
    }
  }
  return line ? [...lines, line] : lines;
}

function wrapText(pdf: Pdf, text: string, style: TextStyle, width: number): string[] {
  const isWithinWidth = (line: string): boolean =>
    measureRuns(pdf, splitRuns(line), style) <= width;
  return text.split('\n').flatMap((paragraph) => wrapParagraph(paragraph, isWithinWidth));
}

export function measureTextHeight(pdf: Pdf, text: string, style: TextStyle, width: number): number {
  return wrapText(pdf, text, style, width).length * style.size * LINE_HEIGHT;
}

/** Readers position a span by the transform at its end, so that must be the one of its glyphs. */
function endSpan(pdf: Pdf): void {
  const flipYAxis = (): Pdf => pdf.transform(1, 0, 0, -1, 0, pdf.page.height);
  flipYAxis();
  pdf.endMarkedContent();
  flipYAxis();
}

function drawRun(pdf: Pdf, run: TextRun, style: TextStyle, x: number, baseline: number): void {
  // Shaped glyphs do not map back to characters, so copy and search need the source text.
  if (run.isShaped) pdf.markContent('Span', { actual: run.text });
  selectFont(pdf, run, style)
    .fillColor(style.color)
    .text(run.text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
  if (run.isShaped) endSpan(pdf);
}

/** Draws wrapped text with its top at `top`, and returns the y coordinate of its bottom. */
export function drawText(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  column: Column,
  top: number,
): number {
  let y = top;
  for (const line of wrapText(pdf, text, style, column.width)) {
    const runs = splitRuns(line);
    let x = column.x;
    if (column.align === 'right') x += column.width - measureRuns(pdf, runs, style);
    for (const run of runs) {
      drawRun(pdf, run, style, x, y + style.size * BASELINE_OFFSET);
      x += measureRuns(pdf, [run], style);
    }
    y += style.size * LINE_HEIGHT;
  }
  return y;
}
