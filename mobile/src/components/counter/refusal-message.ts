import { COUNTER_REFUSALS } from '@zoji/core';

import { ApiError } from '@/api-client/api-error';
import type { Translate } from '@/locales';
import { getErrorMessage } from '@/utils/error-message';

/** Like `getErrorMessage`, with the counter's own words for each `CounterRefusal`. */
export function getRefusalMessage(error: ApiError, t: Translate): string {
  const refusal = COUNTER_REFUSALS.find((candidate) => candidate === error.body?.reason);
  if (!refusal) return getErrorMessage(error, t);
  const gearNames = error.body?.gear?.map((item) => item.name) ?? [];
  return t(`counter.refusal.${refusal}`, { gear: gearNames.join(', ') });
}
