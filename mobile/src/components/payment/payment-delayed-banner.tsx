import { SECOND_MS } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { Banner } from '@/components/common/banner';
import { useTranslation } from '@/context/language-context';
import { useAwaitedPayment } from '@/services/awaited-payment';

import { PayHoldButton } from './pay-hold-button';

const DELAY_THRESHOLD_MS = 30 * SECOND_MS;

/** Offers another attempt once a payment's result has been unknown for `DELAY_THRESHOLD_MS`. */
export function PaymentDelayedBanner({
  booking,
  now,
}: {
  booking: Booking;
  now: number;
}): ReactNode {
  const { t } = useTranslation();
  const payment = useAwaitedPayment();

  if (!payment || now - payment.submittedAt < DELAY_THRESHOLD_MS) return null;
  return (
    <Banner title={t('payment.delayed.title')} message={t('payment.delayed.message')}>
      <PayHoldButton booking={booking} title={t('payment.payAgain')} />
    </Banner>
  );
}
