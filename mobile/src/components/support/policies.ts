import { HOLD_DURATION_MS, MAX_RENTAL_DAYS, MIN_RENTER_AGE, MINUTE_MS } from '@zoji/core';
import type { Settings } from '@zoji/core/contract';

import type { IconName } from '@/components/common/icon';
import type { Translate } from '@/locales';

/** The texts that Support's answers and the rental terms share. */
export const POLICY_ICONS = {
  documents: 'card-account-details-outline',
  payment: 'currency-inr',
  deposit: 'shield-check-outline',
  handover: 'key-outline',
  cancellation: 'calendar-remove-outline',
  changes: 'calendar-edit',
  signal: 'airplane',
} satisfies Record<string, IconName>;

export function formatPolicy(
  policy: keyof typeof POLICY_ICONS,
  settings: Settings,
  t: Translate,
): string {
  const { advancePercent, gstRatePercent, freeCancelHours, halfRefundHours, hubHours } = settings;
  return t(`support.policies.${policy}`, {
    advancePercent,
    gstRatePercent,
    freeCancelHours,
    halfRefundHours,
    hubHours,
    minAge: MIN_RENTER_AGE,
    maxDays: MAX_RENTAL_DAYS,
    holdMinutes: HOLD_DURATION_MS / MINUTE_MS,
  });
}
