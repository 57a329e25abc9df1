import type { ErrorBody, ErrorCode } from '@zoji/core/contract';
import { AxiosError, type AxiosResponse } from 'axios';

export type ApiErrorCode = ErrorCode | 'network' | 'timeout';

interface ApiErrorDetails {
  status?: number;
  body?: ErrorBody;
}

/** A failed API request. Screens choose their text by `code`; `message` is for developers. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** HTTP status, absent when no response arrived. */
  readonly status?: number;
  readonly body?: ErrorBody;
  readonly fields?: ErrorBody['fields'];
  readonly retryAfterSeconds?: number;

  constructor(code: ApiErrorCode, { status, body }: ApiErrorDetails = {}) {
    super(body?.message ?? `API request failed with code "${code}"`);
    this.code = code;
    this.status = status;
    this.body = body;
    this.fields = body?.fields;
    this.retryAfterSeconds = body?.retryAfterSeconds;
  }
}

/** An unknown or retired record is `not_found`; a link with a malformed id is `invalid_request`. */
export function isRecordMissing(error: ApiError | null): boolean {
  return error?.code === 'not_found' || error?.code === 'invalid_request';
}

function isErrorBody(data: unknown): data is ErrorBody {
  return typeof data === 'object' && data !== null && 'code' in data && 'message' in data;
}

/** A failed file download delivers its JSON error body as bytes. */
function readResponseBody({ data, headers }: AxiosResponse<unknown>): unknown {
  const isJson = String(headers['content-type']).startsWith('application/json');
  return isJson && data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
}

export function toApiError({ code, response }: AxiosError): ApiError {
  if (!response?.status) return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network');

  const { status } = response;
  const data = readResponseBody(response);
  // A reverse proxy answers with its own error page, not with the contract's error body.
  if (!isErrorBody(data)) {
    return new ApiError(status === 413 ? 'too_large' : 'unavailable', { status });
  }
  return new ApiError(data.code, { status, body: data });
}
