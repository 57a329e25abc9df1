import { ERROR_STATUSES, type ErrorBody } from '@zoji/core/contract';
import type { NextFunction, Request, Response } from 'express';

import { isConstraintViolation } from '../db/constraint-errors';
import { NO_OVERLAP_CONSTRAINT } from '../db/entities/booking';
import { ApiError } from './api-error';

const UNAVAILABLE: ErrorBody = {
  code: 'unavailable',
  message: 'The server could not complete the request. Retry shortly.',
};

/** Express and its body parsers report a malformed request as an error with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number; limit?: number } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function toErrorBody(error: unknown): ErrorBody {
  if (error instanceof ApiError) return error.body;
  if (isConstraintViolation(error, NO_OVERLAP_CONSTRAINT)) {
    return {
      code: 'vehicle_unavailable',
      message: 'The period overlaps another booking of the vehicle.',
    };
  }
  if (!isClientError(error)) return UNAVAILABLE;
  if (error.status === ERROR_STATUSES.too_large) {
    return {
      code: 'too_large',
      message: `The request body exceeds the limit of ${error.limit} bytes.`,
    };
  }
  return { code: 'invalid_request', message: `Malformed request: ${error.message}` };
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const body = toErrorBody(error);
  if (body.code === 'unavailable') request.log.error({ error }, 'Request failed');
  if (response.headersSent) {
    // Closing the socket stops the client from taking a partial stream as complete.
    response.destroy();
    return;
  }
  if (body.retryAfterSeconds) response.set('Retry-After', String(body.retryAfterSeconds));
  response.status(ERROR_STATUSES[body.code]).type('json').json(body);
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}.`);
}
