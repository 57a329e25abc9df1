import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useSettings } from '@/api-client/settings';
import { HandoverRecord } from '@/components/booking/handover-record';
import { PaymentList } from '@/components/booking/payment-list';
import { ChangeHistory } from '@/components/changes/change-history';
import { ChangeLink } from '@/components/changes/change-link';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Screen } from '@/components/common/screen';
import { StackHeader } from '@/components/common/stack-header';
import { HubMap } from '@/components/map/hub-map';
import { RefundSteps } from '@/components/quote/refund-steps';
import { ReceiptList } from '@/components/receipts/receipt-list';
import { useTranslation } from '@/context/language-context';
import { useBookingPhase } from '@/hooks/use-booking-phase';
import { CAN_SCHEDULE_NOTIFICATIONS } from '@/services/local-notifications';

import { BookingPrice } from './booking-price';
import { PassFooter } from './pass-footer';
import { PickupChecklist } from './pickup-checklist';
import { ReminderCard } from './reminder-card';
import { ReturnChecklist } from './return-checklist';
import { ShareTripButton } from './share-trip-button';
import { Ticket } from './ticket';

interface BookingPassProps {
  booking: Booking;
  onRefresh: () => Promise<unknown>;
}

export function BookingPass({ booking, onRefresh }: BookingPassProps): ReactNode {
  const { t } = useTranslation();
  const hub = useSettings().data;
  const state = { booking, ...useBookingPhase(booking) };
  const isConfirmed = booking.status === 'confirmed';
  const isPickedUp = booking.status === 'picked_up';
  const isValidPass = isConfirmed || isPickedUp;

  return (
    <Screen
      header={
        <StackHeader
          title={t('bookings.title')}
          fallbackHref="/bookings"
          trailing={isValidPass && <ShareTripButton booking={booking} hub={hub} />}
        />
      }
      footer={<PassFooter {...state} />}
      onRefresh={onRefresh}
    >
      <OfflineBanner message={t(isValidPass ? 'bookings.pass.offline' : 'common.offline.saved')} />
      <Ticket state={state} hasQrCode={isValidPass} />
      {isValidPass && CAN_SCHEDULE_NOTIFICATIONS && <ReminderCard />}
      {isConfirmed && <PickupChecklist booking={booking} />}
      {isPickedUp && <ReturnChecklist booking={booking} />}
      {isValidPass && hub && <HubMap hub={hub} />}
      <ChangeLink booking={booking} />
      <HandoverRecord booking={booking} />
      <BookingPrice booking={booking} />
      <PaymentList booking={booking} />
      <ReceiptList booking={booking} />
      {(isConfirmed || state.phase === 'held') && <RefundSteps quote={booking} />}
      <ChangeHistory booking={booking} />
    </Screen>
  );
}
