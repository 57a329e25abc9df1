// pdfkit has no font fallback and no bidirectional layout, so text is split into runs here.
import { findFontFamily, type FontFamily, PRIMARY_FAMILY } from './fonts';

/** Adjacent characters that share a font. */
export interface TextRun {
  text: string;
  family: FontFamily;
  /** True for Arabic and Indic scripts, whose glyphs are joined and reordered. */
  isShaped: boolean;
}

const RIGHT_TO_LEFT_FAMILY: FontFamily = 'Noto Sans Arabic';
const SHAPED_SCRIPTS = /[\u0600-\u0dff]/;
/** Control and format characters, except the joiners that select a letter's form. */
const INVISIBLE_CHARACTERS = /(?!\u200c|\u200d)[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export function splitGraphemes(text: string): string[] {
  const visibleText = text.normalize().replace(INVISIBLE_CHARACTERS, '');
  return Array.from(graphemeSegmenter.segment(visibleText), ({ segment }) => segment);
}

export function isPrintable(text: string): boolean {
  return splitGraphemes(text).every(findFontFamily);
}

function formatCodePoints(grapheme: string): string {
  return [...grapheme]
    .map(
      (character) => `[U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}]`,
    )
    .join('');
}

/** Reverses each sequence of right-to-left words. The font shapes the letters within a word. */
function toVisualOrder(runs: TextRun[]): TextRun[] {
  const isRightToLeft = (index: number): boolean => runs[index]?.family === RIGHT_TO_LEFT_FAMILY;
  const ordered: TextRun[] = [];
  let insertionIndex = 0;
  for (const [index, run] of runs.entries()) {
    const isInnerSpace = run.text === ' ' && isRightToLeft(index - 1) && isRightToLeft(index + 1);
    if (isRightToLeft(index) || isInnerSpace) {
      ordered.splice(insertionIndex, 0, run);
    } else {
      ordered.push(run);
      insertionIndex = ordered.length;
    }
  }
  return ordered;
}

/** Splits one line into runs, left to right. A character in no font becomes its code point. */
export function splitRuns(line: string): TextRun[] {
  const runs: TextRun[] = [];
  for (const grapheme of splitGraphemes(line)) {
    const family = findFontFamily(grapheme);
    const run: TextRun = family
      ? { text: grapheme, family, isShaped: SHAPED_SCRIPTS.test(grapheme) }
      : { text: formatCodePoints(grapheme), family: PRIMARY_FAMILY, isShaped: false };
    const previous = runs.at(-1);
    // A run is shaped by the rules of its first script, so Devanagari cannot share one with Latin.
    const isContinuation =
      previous?.family === run.family && (previous.isShaped === run.isShaped || grapheme === ' ');
    if (isContinuation) previous.text += run.text;
    else runs.push(run);
  }
  return toVisualOrder(runs);
}
