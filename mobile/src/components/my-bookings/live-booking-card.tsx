import { formatBookingCode } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookingStatusBadge } from '@/components/booking/booking-status-badge';
import { RideDates } from '@/components/booking/ride-dates';
import { TicketPerforation } from '@/components/booking/ticket-perforation';
import { Badge } from '@/components/common/badge';
import { Card } from '@/components/common/card';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { WrapItem } from '@/components/common/wrap-item';
import { HoldCountdown } from '@/components/payment/hold-countdown';
import { PayHoldButton } from '@/components/payment/pay-hold-button';
import { VehiclePhoto } from '@/components/vehicle/vehicle-photo';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useBookingPhase } from '@/hooks/use-booking-phase';
import { useFormat } from '@/hooks/use-format';
import { openBooking } from '@/utils/booking-navigation';
import { formatBookingTiming } from '@/utils/booking-text';

export function LiveBookingCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormat();
  const state = { booking, ...useBookingPhase(booking) };
  const openPass = (): void => openBooking(booking.id);

  return (
    // Pay is a sibling of the pressable area, because a button may not contain another.
    <Card padded={false}>
      {state.phase === 'held' && (
        <View style={styles.hold}>
          <HoldCountdown booking={booking} />
          <PayHoldButton booking={booking} onFinish={openPass} />
        </View>
      )}
      <Card padded={false} fill="card" testID="booking-card" onPress={openPass}>
        <VehiclePhoto vehicle={booking.vehicle} size="card" />
        <View style={styles.status}>
          <BookingStatusBadge booking={booking} />
        </View>
        <Row wrap justify="space-between" style={styles.heading}>
          <WrapItem minWidth={140}>
            <Text variant="subheading">{booking.vehicle.model}</Text>
            <Text variant="label" color="textSoft">
              {formatBookingTiming(state, t, formatters)}
            </Text>
          </WrapItem>
          {booking.confirmedAt && <Badge icon="qrcode" label={formatBookingCode(booking.code)} />}
        </Row>
        <TicketPerforation />
        <View style={styles.dates}>
          <RideDates booking={booking} />
        </View>
      </Card>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  hold: { gap: spacing.sm, padding: spacing.md },
  dates: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
