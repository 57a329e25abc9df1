import { isNoShow, isOverdue, isPickupDue } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { Banner } from '@/components/common/banner';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

/** Says why a booking cannot be handed over now. It renders nothing for one that is on course. */
export function BookingNotice({ booking, now }: { booking: Booking; now: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatDuration, formatTime } = useFormat();
  const { status, endReason, endedAt } = booking;
  const date = formatDate(booking.pickupAt);

  if (endedAt && (endReason === 'renter' || endReason === 'hub' || endReason === 'no_show')) {
    const signature = [formatDateTime(endedAt), booking.endedBy].filter(Boolean).join(' · ');
    const message = [booking.endNote, signature].filter(Boolean).join('\n');
    return (
      <Banner tone="bad" title={t(`counter.booking.cancelled.${endReason}`)} message={message} />
    );
  }
  if (status === 'expired') {
    return (
      <Banner
        tone="bad"
        title={t('counter.booking.expired')}
        message={t('counter.booking.expiredHint')}
      />
    );
  }
  if (status === 'held') {
    const message = t('counter.booking.heldHint', { time: formatTime(booking.holdExpiresAt) });
    return <Banner tone="warn" title={t('counter.booking.held')} message={message} />;
  }
  if (isOverdue(booking, now)) {
    const duration = formatDuration(now - Date.parse(booking.returnAt));
    return (
      <Banner
        tone="bad"
        icon="clock-alert-outline"
        title={t('counter.booking.overdue', { duration })}
        message={t('counter.booking.dueBack', { time: formatDateTime(booking.returnAt) })}
      />
    );
  }
  if (status !== 'confirmed' || isPickupDue(booking, now)) return null;

  const noticeName = isNoShow(booking, now) ? 'pickupMissed' : 'pickupLater';
  return (
    <Banner
      tone="warn"
      icon="calendar-alert"
      title={t(`counter.booking.${noticeName}`, { date })}
      message={t(`counter.booking.${noticeName}Hint`)}
    />
  );
}
