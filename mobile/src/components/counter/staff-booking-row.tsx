import { formatBookingCode } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/list-row';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import type { PressHandler } from '@/hooks/use-single-press';

import { getRenterName } from './renter-name';

interface StaffBookingRowProps {
  booking: Booking;
  trailing?: ReactNode;
  onPress?: PressHandler;
}

export function StaffBookingRow({ booking, ...rowProps }: StaffBookingRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const dates = formatDateRange(booking.pickupAt, booking.returnAt);
  return (
    <ListRow
      title={getRenterName(booking, t)}
      subtitle={`${booking.vehicle.model}\n${dates} · ${formatBookingCode(booking.code)}`}
      {...rowProps}
    />
  );
}
