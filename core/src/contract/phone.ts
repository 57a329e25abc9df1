import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

import { normalizeDigits } from '../digits';

const MAX_TYPED_LENGTH = 40;
/** Contact apps wrap a copied number in invisible direction marks. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const INDIAN_MOBILE = /^\+91[6-9]\d{9}$/;

/** Converts a typed or pasted number to E.164. A number with no country code is Indian. */
export function parsePhone(text: string): string | null {
  const cleaned = normalizeDigits(text)
    .replace(DIRECTION_MARKS, '')
    .replace(/[\s()]/g, '');
  const parsed = parsePhoneNumberFromString(cleaned, { defaultCountry: 'IN', extract: false });
  return parsed?.isValid() && !parsed.ext ? parsed.number : null;
}

/** Any valid number, as E.164. */
export const phoneSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_TYPED_LENGTH, 'invalid_phone')
  .transform(parsePhone)
  .pipe(z.string('invalid_phone'));

export const indianMobileSchema = phoneSchema.pipe(
  z.string().regex(INDIAN_MOBILE, 'invalid_phone'),
);
