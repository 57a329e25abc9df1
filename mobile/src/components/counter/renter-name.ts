import type { Booking } from '@zoji/core/contract';

import type { Translate } from '@/locales';

export function getRenterName(booking: Booking, t: Translate): string {
  return booking.renter?.name ?? t('counter.deletedAccount');
}
