import {
  calculateAmountToCollect,
  formatBookingCode,
  formatPhone,
  formatRupees,
  isPickupDue,
  MINUTE_MS,
} from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useBooking } from '@/api-client/bookings';
import { COUNTER_REFRESH_MS } from '@/api-client/counter';
import { BookingStatusBadge } from '@/components/booking/booking-status-badge';
import { HandoverRecord } from '@/components/booking/handover-record';
import { PaymentList } from '@/components/booking/payment-list';
import { ChangeHistory } from '@/components/changes/change-history';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Footer } from '@/components/common/footer';
import { ListRow } from '@/components/common/list-row';
import { OfflineBanner } from '@/components/common/offline-banner';
import { QueryView } from '@/components/common/query-view';
import { Row } from '@/components/common/row';
import { Screen } from '@/components/common/screen';
import { StackHeader } from '@/components/common/stack-header';
import { BookingNotice } from '@/components/counter/booking-notice';
import { CallRenterButton } from '@/components/counter/call-renter-button';
import { GearListCard } from '@/components/counter/gear-list-card';
import { PendingRefundRow } from '@/components/counter/pending-refund-row';
import { getRenterName } from '@/components/counter/renter-name';
import { RideCard } from '@/components/counter/ride-card';
import { StaffBookingSkeleton } from '@/components/counter/staff-booking-skeleton';
import { MessageRenterButton } from '@/components/inbox/message-renter-button';
import { PriceBreakdown } from '@/components/quote/price-breakdown';
import { ReceiptList } from '@/components/receipts/receipt-list';
import { useTranslation } from '@/context/language-context';
import { useServerNow } from '@/hooks/use-server-now';

import { StaffBookingActions } from './staff-booking-actions';

function RenterCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        title={getRenterName(booking, t)}
        subtitle={booking.renter ? formatPhone(booking.renter.phone) : undefined}
        trailing={
          <Row>
            <MessageRenterButton booking={booking} />
            <CallRenterButton booking={booking} />
          </Row>
        }
      />
    </Card>
  );
}

function BookingDetails({ booking, now }: { booking: Booking; now: number }): ReactNode {
  const { t } = useTranslation();
  const pendingRefunds = booking.payments.filter(
    ({ kind, status }) => kind === 'refund' && status === 'pending',
  );
  return (
    <>
      <BookingNotice booking={booking} now={now} />
      {pendingRefunds.map((refund) => (
        <Card key={refund.id} border="accent">
          <PendingRefundRow booking={booking} refund={refund} />
        </Card>
      ))}
      <RenterCard booking={booking} />
      <RideCard booking={booking} />
      <GearListCard title={t('counter.gear')} lines={booking.gear} />
      <StaffBookingActions booking={booking} now={now} />
      <HandoverRecord booking={booking} />
      <PriceBreakdown
        quote={booking}
        advanceLabel={t('counter.booking.advance')}
        balanceLabel={t('counter.booking.balance')}
        depositLabel={t('counter.booking.deposit')}
      />
      <PaymentList booking={booking} />
      <ReceiptList booking={booking} />
      <ChangeHistory booking={booking} />
    </>
  );
}

function HandoverFooter({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const amount = calculateAmountToCollect(booking);
  const isPickup = booking.status === 'confirmed';
  return (
    <Footer amount={amount > 0 ? formatRupees(amount) : undefined} caption={t('counter.toCollect')}>
      <Button
        title={t(isPickup ? 'counter.booking.startPickup' : 'counter.booking.startReturn')}
        // Goes back to the form if it opened this screen, and otherwise replaces this screen.
        onPress={() => router.dismissTo(`/staff/${isPickup ? 'pickup' : 'return'}/${booking.id}`)}
      />
    </Footer>
  );
}

export function StaffBookingScreen({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(MINUTE_MS);
  const bookingQuery = useBooking(bookingId, { refetchInterval: COUNTER_REFRESH_MS });
  const booking = bookingQuery.data;
  const hasHandover = booking && (isPickupDue(booking, now) || booking.status === 'picked_up');

  return (
    <Screen
      header={
        <StackHeader
          title={booking ? formatBookingCode(booking.code) : t('counter.openBooking')}
          trailing={booking && <BookingStatusBadge booking={booking} />}
          fallbackHref="/today"
        />
      }
      footer={hasHandover && <HandoverFooter booking={booking} />}
      onRefresh={bookingQuery.refetch}
    >
      <OfflineBanner message={t('counter.offline')} />
      <QueryView query={bookingQuery} skeleton={<StaffBookingSkeleton />}>
        {(loadedBooking) => <BookingDetails booking={loadedBooking} now={now} />}
      </QueryView>
    </Screen>
  );
}
