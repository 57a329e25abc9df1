import { getFieldErrorCode } from '@zoji/core/contract';
import type { z } from 'zod';

import { ApiError } from './api-error';

const MAX_REPORTED_ISSUES = 30;

/** Returns `value` validated and normalized by `schema`, or throws `invalid_request`. */
export function parseRequestPart<Output>(
  partName: string,
  schema: z.ZodType<Output>,
  value: unknown,
): Output {
  const result = schema.safeParse(value, { error: getFieldErrorCode });
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[issue.path.join('.') || partName] ??= issue.message;
  }
  const summary = Object.entries(fields).map(([path, code]) => `${path} (${code})`);
  throw new ApiError('invalid_request', `Invalid request ${partName}: ${summary.join(', ')}.`, {
    fields,
  });
}

/** Ids are opaque to clients, so a malformed one is reported like any other unknown id. */
export function parsePathParameters<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new ApiError('not_found', 'No record has the id in the path.');
  return result.data;
}

/** Treats `?type=&from=` as if those parameters were absent. */
export function omitEmptyParameters(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}
