import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookingSummary } from '@/components/booking/booking-summary';
import { TicketPerforation } from '@/components/booking/ticket-perforation';
import { Banner } from '@/components/common/banner';
import { Card } from '@/components/common/card';
import { Text } from '@/components/common/text';
import { HoldCountdown } from '@/components/payment/hold-countdown';
import { PaymentDelayedBanner } from '@/components/payment/payment-delayed-banner';
import { PaymentFailedBanner } from '@/components/payment/payment-failed-banner';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { hasFailedPayment } from '@/utils/booking-payments';
import { formatBookingExplanation, type BookingState } from '@/utils/booking-text';

import { BookingQrCode } from './booking-qr-code';
import { RefundSummary } from './refund-summary';
import { TicketHeader } from './ticket-header';

export function Ticket({
  state,
  hasQrCode,
}: {
  state: BookingState;
  hasQrCode: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { booking, phase, now } = state;
  const isOffline = useIsOffline();
  const explanation = formatBookingExplanation(state, t, isOffline);
  const isPolling = phase === 'confirming' && !isOffline;

  return (
    <Card padded={false} testID="ticket">
      <TicketHeader {...state} />
      <View style={styles.body}>
        {phase === 'held' && hasFailedPayment(booking) && <PaymentFailedBanner />}
        {isPolling && <PaymentDelayedBanner booking={booking} now={now} />}
        {explanation && <Text color="textSoft">{explanation}</Text>}
        {(phase === 'held' || isPolling) && <HoldCountdown booking={booking} />}
        {booking.endNote ? (
          <Banner
            icon="message-text-outline"
            title={t('bookings.hubNote')}
            message={booking.endNote}
          />
        ) : null}
        {booking.endedAt && <RefundSummary booking={booking} />}
        {hasQrCode && <BookingQrCode booking={booking} />}
      </View>
      <TicketPerforation />
      <View style={styles.summary}>
        <BookingSummary booking={booking} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  summary: { padding: spacing.lg, paddingTop: spacing.xs },
});
