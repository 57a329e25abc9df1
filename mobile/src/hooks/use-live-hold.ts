import { getEffectiveStatus, MINUTE_MS, SECOND_MS } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';

import { useMyBookings } from '@/api-client/bookings';
import { useServerNow } from '@/hooks/use-server-now';

/** The account's one unexpired hold. It becomes undefined at expiry, without a request. */
export function useLiveHold(): Booking | undefined {
  const hold = useMyBookings('upcoming').data?.find(({ status }) => status === 'held');
  const now = useServerNow(hold ? SECOND_MS : MINUTE_MS);
  return hold && getEffectiveStatus(hold, now) === 'held' ? hold : undefined;
}
