import type { CounterRefusal } from '@zoji/core';

import { ApiError } from '../http/api-error';

export function createCounterError(reason: CounterRefusal, message: string): ApiError {
  return new ApiError('counter_check_failed', message, { reason });
}
