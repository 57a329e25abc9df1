import { type ErrorBody, type ErrorCode, type FieldErrorCode } from '@zoji/core/contract';

/** A refusal that reaches the client in the contract's error shape. */
export class ApiError extends Error {
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, details: Omit<ErrorBody, 'code' | 'message'> = {}) {
    super(message);
    this.body = { code, message, ...details };
  }
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} was not found.`);
}

export function createFieldError(field: string, code: FieldErrorCode, message: string): ApiError {
  return new ApiError('invalid_request', message, { fields: { [field]: code } });
}

export function createRateLimitError(limitName: string, retryAfterMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  return new ApiError(
    'rate_limited',
    `Rate limit ${limitName} exceeded. Retry in ${retryAfterSeconds} s.`,
    {
      reason: limitName,
      retryAfterSeconds,
    },
  );
}
