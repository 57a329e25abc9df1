import type { ChangeError } from '@zoji/core';
import type { ErrorCode } from '@zoji/core/contract';

import { ApiError } from '../http/api-error';

const CHANGE_ERROR_DETAILS: Record<ChangeError, { code: ErrorCode; message: string }> = {
  change_window_closed: {
    code: 'wrong_status',
    message:
      'A renter can change the dates or vehicle only while cancellation is free, and gear only until pickup.',
  },
  ride_under_way: {
    code: 'wrong_status',
    message: 'After pickup, pickupAt is fixed and a renter can only set a later returnAt.',
  },
  return_passed: { code: 'invalid_dates', message: 'returnAt must be after the current time.' },
  licence_insufficient: {
    code: 'counter_check_failed',
    message: 'The vehicle requires a licence category that this booking does not cover.',
  },
  papers_lapse: {
    code: 'counter_check_failed',
    message: "One of the vehicle's papers expires before returnAt.",
  },
  hub_price_increase: {
    code: 'counter_check_failed',
    message: 'A change with cause "hub" must not increase the total or the deposit.',
  },
  agreement_required: {
    code: 'counter_check_failed',
    message: 'The change increases the total or the deposit, so renterAgreed must be true.',
  },
};

export function createChangeError(reason: ChangeError): ApiError {
  const { code, message } = CHANGE_ERROR_DETAILS[reason];
  return new ApiError(code, message, { reason });
}
