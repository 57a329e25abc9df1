import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { PriceBreakdown } from '@/components/quote/price-breakdown';
import { useTranslation } from '@/context/language-context';
import type { TranslationKey } from '@/locales';

function getAdvanceLabel({ confirmedAt, endedAt }: Booking): TranslationKey {
  if (confirmedAt) return 'payment.state.paid';
  return endedAt ? 'bookings.pass.advanceNotDue' : 'quote.price.advance';
}

function getBalanceLabel({ pickedUpAt, endedAt }: Booking): TranslationKey {
  if (pickedUpAt) return 'bookings.bring.balance';
  return endedAt ? 'bookings.pass.balanceNotDue' : 'quote.price.balance';
}

/** The breakdown, labelled so that an amount never reads as owed once it is paid or void. */
export function BookingPrice({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();

  return (
    <PriceBreakdown
      quote={booking}
      advanceLabel={t(getAdvanceLabel(booking))}
      balanceLabel={t(getBalanceLabel(booking))}
      depositLabel={t('bookings.bring.deposit')}
    />
  );
}
