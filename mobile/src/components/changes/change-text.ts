import { CHANGE_ERRORS, formatRupees } from '@zoji/core';

import { ApiError } from '@/api-client/api-error';
import type { Translate } from '@/locales';
import { getErrorMessage } from '@/utils/error-message';

/** "₹1,947 more", "₹531 less" or "Same price". */
export function formatPriceDifference(difference: number, t: Translate): string {
  if (difference === 0) return t('changes.difference.same');
  const amount = formatRupees(Math.abs(difference));
  return t(difference > 0 ? 'changes.difference.more' : 'changes.difference.less', { amount });
}

export function getChangeErrorMessage(error: unknown, t: Translate): string {
  const body = error instanceof ApiError ? error.body : undefined;
  const reason = CHANGE_ERRORS.find((candidate) => candidate === body?.reason);
  if (reason) return t(`changes.errors.${reason}`);
  if (body?.code === 'vehicle_unavailable') return t('changes.errors.vehicle_unavailable');
  if (body?.gear) {
    const names = body.gear.map((item) => item.name).join(', ');
    return t('changes.errors.gear_unavailable', { names });
  }
  return getErrorMessage(error, t);
}

/** Staff have no lead time, so for them a pickup is too soon only once its slot has ended. */
export function getStaffErrorMessage(error: unknown, t: Translate): string {
  const isTooSoon = error instanceof ApiError && error.body?.reason === 'too_soon';
  return isTooSoon ? t('changes.errors.pickup_passed') : getChangeErrorMessage(error, t);
}
