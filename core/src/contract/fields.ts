import { z } from 'zod';

import { MAX_AMOUNT, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_RATE } from '../limits';

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

/** PostgreSQL cannot store NUL, and UTF-8 cannot encode an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

/** Adds the seconds and the offset's colon, which ISO 8601 allows a client to omit. */
function normalizeInstant(text: string): string {
  return text.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const instantSchema = z
  .string()
  .overwrite(normalizeInstant)
  .check(z.iso.datetime({ offset: true, error: 'invalid_date' }))
  .refine(hasSupportedYear, 'invalid_date');
export const dateSchema = z.iso.date('invalid_date').refine(hasSupportedYear, 'invalid_date');
export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'invalid_date')
  .refine(hasSupportedYear, 'invalid_date');

export const amountSchema = z.int().min(0).max(MAX_AMOUNT);
export const rateSchema = z.int().min(0).max(MAX_RATE);

/** Trimmed text in any script. Add `.min(1)` to require it. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength).refine(isStorableText, 'invalid');
}

/** Required single-line text, with runs of white space collapsed. */
export const nameSchema = createTextSchema(MAX_NAME_LENGTH)
  .min(1)
  .overwrite((text) => text.replace(/\s+/g, ' '));
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export function createListSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

export function createPageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A cursor is the `sequence` of the last row of the previous page. Clients treat it as opaque. */
export const cursorSchema = z.string().regex(/^\d{1,9}$/);
