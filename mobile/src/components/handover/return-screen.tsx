import { SERVICE_BUFFER_MS } from '@zoji/core';
import type { ReactNode } from 'react';

import { useBooking } from '@/api-client/bookings';
import { COUNTER_REFRESH_MS, useRecordReturn } from '@/api-client/counter';
import { QueryState } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { StaffBookingSkeleton } from '@/components/counter/staff-booking-skeleton';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

import { HandoverHeader } from './handover-header';
import { HandoverOutcome } from './handover-outcome';
import { ReturnForm } from './return-form';
import { StockCorrection } from './stock-correction';

export function ReturnScreen({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const bookingQuery = useBooking(bookingId, { refetchInterval: COUNTER_REFRESH_MS });
  const mutation = useRecordReturn(bookingId);
  const booking = bookingQuery.data;
  const title = t('common.return');

  if (!booking) {
    return (
      <Screen header={<HandoverHeader title={title} />}>
        <QueryState query={bookingQuery} skeleton={<StaffBookingSkeleton />} />
      </Screen>
    );
  }
  const { counterRecord, returnedAt } = booking;
  if (!counterRecord)
    return <HandoverOutcome title={title} booking={booking} error={mutation.error} />;
  if (!returnedAt)
    return <ReturnForm booking={booking} pickupRecord={counterRecord} mutation={mutation} />;

  const time = formatDateTime(Date.parse(returnedAt) + SERVICE_BUFFER_MS);
  const success = {
    title: t('counter.return.done'),
    message: t('counter.return.doneHint', { time }),
  };
  return (
    <HandoverOutcome title={title} booking={booking} success={success} error={mutation.error}>
      {/* Offered only to whoever recorded the return, so that one loss is not deducted twice. */}
      {mutation.isSuccess && counterRecord.missingGear.length > 0 && (
        <StockCorrection missingGear={counterRecord.missingGear} />
      )}
    </HandoverOutcome>
  );
}
