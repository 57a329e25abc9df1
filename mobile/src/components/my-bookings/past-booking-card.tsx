import { formatRupees } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { BookingStatusBadge } from '@/components/booking/booking-status-badge';
import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { VehicleRow } from '@/components/vehicle/vehicle-row';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import type { Translate } from '@/locales';
import { openBooking } from '@/utils/booking-navigation';
import { calculateNetPaid, sumRefunds } from '@/utils/booking-payments';

function formatSettlement(booking: Booking, t: Translate): string {
  const refund = sumRefunds(booking);
  if (booking.status !== 'returned' && refund > 0) {
    return t('bookings.settlement.refund', { amount: formatRupees(refund) });
  }
  const paid = calculateNetPaid(booking);
  return t(paid > 0 ? 'bookings.settlement.paid' : 'bookings.settlement.none', {
    amount: formatRupees(paid),
  });
}

export function PastBookingCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatPattern } = useFormat();
  const { pickupAt, returnAt } = booking;

  return (
    <Card testID="booking-card" onPress={() => openBooking(booking.id)}>
      <VehicleRow
        vehicle={booking.vehicle}
        subtitle={`${formatDateRange(pickupAt, returnAt)} ${formatPattern(returnAt, 'yyyy')}`}
        trailing={<Icon name="chevron-right" color="textSoft" />}
      />
      <Row wrap justify="space-between">
        <BookingStatusBadge booking={booking} />
        <Text variant="label" weight="medium">
          {formatSettlement(booking, t)}
        </Text>
      </Row>
    </Card>
  );
}
