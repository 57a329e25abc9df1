import { formatBookingCode } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/button';
import { StackHeader } from '@/components/common/stack-header';
import { getRenterName } from '@/components/counter/renter-name';
import { useOpenStaffBooking } from '@/components/counter/use-open-staff-booking';
import { useTranslation } from '@/context/language-context';

export function HandoverHeader({
  title,
  booking,
}: {
  title: string;
  booking?: Booking;
}): ReactNode {
  const { t } = useTranslation();
  const openStaffBooking = useOpenStaffBooking();
  return (
    <StackHeader
      title={title}
      subtitle={booking && `${formatBookingCode(booking.code)} · ${getRenterName(booking, t)}`}
      fallbackHref="/today"
      trailing={
        booking && (
          <Button
            size="small"
            variant="outline"
            title={t('counter.openBooking')}
            onPress={() => openStaffBooking(booking)}
          />
        )
      }
    />
  );
}
