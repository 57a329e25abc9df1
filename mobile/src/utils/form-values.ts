// Forms hold text. These schemas convert it, and are piped into the contract's schemas.
import { replaceEqualDeep } from '@tanstack/react-query';
import { formatRupees, normalizeDigits, parseRupees } from '@zoji/core';
import { z } from 'zod';

/** A decimal keypad offers a comma in some regions. Three digits after one are a thousands group. */
function parseNumber(text: string): number | null {
  const normalized = normalizeDigits(text)
    .replace(/,(?=\d{3}$)/, '')
    .replace(',', '.')
    .replace(/\s*%$/, '');
  return /^\d+(\.\d*)?$/.test(normalized) ? Number(normalized) : null;
}

const requiredTextSchema = z.string().trim().min(1);

/** Typed rupees to paise. */
export const rupeeTextSchema = requiredTextSchema
  .transform(parseRupees)
  .pipe(z.number('invalid_amount'));

export const numberTextSchema = requiredTextSchema
  .transform(parseNumber)
  .pipe(z.number('catalogue.form.invalidNumber'));

export const integerTextSchema = numberTextSchema.pipe(z.int('catalogue.form.invalidInteger'));

/** Blank text becomes null. Any other text must satisfy `schema`. */
export function createOptionalSchema<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

export function formatRupeeInput(paise: number | undefined): string {
  return paise === undefined ? '' : formatRupees(paise).replace('₹', '');
}

/** Sending only these fields keeps a colleague's concurrent edit of any other field. */
export function pickChangedFields<Fields extends object>(
  saved: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in edited) {
    const isUnchanged = replaceEqualDeep(saved[name], edited[name]) === saved[name];
    if (!isUnchanged) changes[name] = edited[name];
  }
  return changes;
}
