import { isPickupDue, MINUTE_MS } from '@zoji/core';
import type { ReactNode } from 'react';

import { useBooking } from '@/api-client/bookings';
import { COUNTER_REFRESH_MS, useRecordPickup } from '@/api-client/counter';
import { QueryState } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { StaffBookingSkeleton } from '@/components/counter/staff-booking-skeleton';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-now';

import { HandoverHeader } from './handover-header';
import { HandoverOutcome } from './handover-outcome';
import { PickupForm } from './pickup-form';

export function PickupScreen({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const now = useServerNow(MINUTE_MS);
  const bookingQuery = useBooking(bookingId, { refetchInterval: COUNTER_REFRESH_MS });
  const mutation = useRecordPickup(bookingId);
  const booking = bookingQuery.data;
  const title = t('common.pickup');

  if (!booking) {
    return (
      <Screen header={<HandoverHeader title={title} />}>
        <QueryState query={bookingQuery} skeleton={<StaffBookingSkeleton />} />
      </Screen>
    );
  }
  if (isPickupDue(booking, now)) return <PickupForm booking={booking} mutation={mutation} />;

  const message = t('counter.pickup.doneHint', { time: formatDateTime(booking.returnAt) });
  const success = booking.pickedUpAt ? { title: t('counter.pickup.done'), message } : undefined;
  return (
    <HandoverOutcome title={title} booking={booking} success={success} error={mutation.error} />
  );
}
