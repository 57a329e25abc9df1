import { formatBookingCode } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BookingStatusBadge } from '@/components/booking/booking-status-badge';
import { Card } from '@/components/common/card';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { getRenterName } from '@/components/counter/renter-name';
import { getNextStepHref, useOpenStaffBooking } from '@/components/counter/use-open-staff-booking';
import { VehicleRow } from '@/components/vehicle/vehicle-row';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { preventWrap } from '@/utils/prevent-wrap';

export function SearchResultCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const openStaffBooking = useOpenStaffBooking();
  const { vehicle, code, pickupAt, returnAt } = booking;

  return (
    <Card onPress={() => openStaffBooking(booking, getNextStepHref(booking))} style={styles.card}>
      <VehicleRow
        vehicle={vehicle}
        title={getRenterName(booking, t)}
        subtitle={`${vehicle.model} · ${preventWrap(vehicle.plate)}`}
      />
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" weight="medium">
          {formatDateRange(pickupAt, returnAt)} · {preventWrap(formatBookingCode(code))}
        </Text>
        <BookingStatusBadge booking={booking} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
