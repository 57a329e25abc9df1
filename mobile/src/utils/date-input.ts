import { normalizeDigits } from '@zoji/core';

const ISO_DATE = /^(\d{4})-(\d{2})-(\d{2})$/;
const TYPED_DATE = /^(\d{2})\/(\d{2})\/(\d{4})$/;
const TYPED_DATE_IN_EDIT = /^\d{0,2}\/\d{0,2}\/\d{1,4}$/;
const SINGLE_DIGIT_PART = /\b(\d)(?=[^\d])/g;

function padParts(text: string): string {
  return text.replace(SINGLE_DIGIT_PART, '0$1');
}

/** Formats typed or pasted text as DD/MM/YYYY: "1/6/1998", "01061998" and "1998-06-01" agree. */
export function maskDateInput(input: string): string {
  const text = normalizeDigits(input).trimStart();
  // Regrouping during a correction of the day or month would shift digits between the parts.
  if (TYPED_DATE_IN_EDIT.test(text)) return text;

  const dayFirstText = ISO_DATE.test(text.trim()) ? text.trim().replace(ISO_DATE, '$3$2$1') : text;
  const digits = padParts(dayFirstText).replace(/\D/g, '');
  return [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4, 8)].filter(Boolean).join('/');
}

/** Converts DD/MM/YYYY to YYYY-MM-DD. Incomplete text is returned as is, and fails validation. */
export function parseDateInput(text: string): string {
  const paddedText = padParts(text);
  return TYPED_DATE.test(paddedText) ? paddedText.replace(TYPED_DATE, '$3-$2-$1') : text;
}
