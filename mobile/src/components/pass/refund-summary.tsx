import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useTranslation } from '@/context/language-context';
import { listRefunds, sumRefunds } from '@/utils/booking-payments';

import { RefundAmount } from './refund-amount';

export function RefundSummary({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const refunds = listRefunds(booking);
  const isSent = refunds.every(({ status }) => status === 'refunded');
  const isOnline = refunds.some(({ method }) => method === 'online');

  if (refunds.length === 0) return null;
  return (
    <RefundAmount
      tone={isSent ? 'good' : 'warn'}
      label={t(isSent ? 'bookings.refund.sent' : 'bookings.refund.pending')}
      amount={sumRefunds(booking)}
      caption={t(isOnline ? 'bookings.refund.online' : 'bookings.refund.atHub')}
    />
  );
}
