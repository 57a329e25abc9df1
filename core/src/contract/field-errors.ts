import type { z } from 'zod';

/** The values of `fields` in an error body. The app maps each code to localized text. */
export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_long',
  'too_small',
  'too_large',
  'invalid_phone',
  'invalid_code',
  'invalid_date',
  'invalid_range',
  'invalid_amount',
  'invalid_plate',
  'duplicate',
  'read_only',
] as const;
export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** A zod error map: pass it as `{ error: getFieldErrorCode }` to `parse` or to `zodResolver`. */
export function getFieldErrorCode(issue: z.core.$ZodRawIssue): FieldErrorCode {
  if (issue.input === undefined || issue.input === '') return 'required';
  if (issue.code === 'too_big') return issue.origin === 'string' ? 'too_long' : 'too_large';
  if (issue.code === 'too_small') return 'too_small';
  return 'invalid';
}
