import { z } from 'zod';

import { DAY_MS, toInstant } from '../hub-time';
import { dateSchema } from './fields';

/** Whole hub days, both ends included. */
export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'invalid_range' });

export function createLimitedDateRangeSchema(maxDayCount: number): typeof dateRangeSchema {
  return dateRangeSchema.refine(
    ({ from, to }) => toInstant(to) - toInstant(from) < maxDayCount * DAY_MS,
    { path: ['to'], error: 'too_large' },
  );
}
