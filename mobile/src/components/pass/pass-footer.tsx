import { findDateError, getRidePeriod } from '@zoji/core';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/button';
import { Footer } from '@/components/common/footer';
import { PayHoldButton } from '@/components/payment/pay-hold-button';
import { useTranslation } from '@/context/language-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { restoreDraft } from '@/services/draft-store';
import type { BookingState } from '@/utils/booking-text';

import { CancelSheet } from './cancel-sheet';
import { ReleaseHoldSheet } from './release-hold-sheet';

export function PassFooter({ booking, phase, now }: BookingState): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'release'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const supportButtonProps = {
    title: t('common.tabs.support'),
    onPress: () => router.push({ pathname: '/support-chat', params: { bookingId: booking.id } }),
  };

  function bookAgain(): void {
    const areDatesBookable = !findDateError(getRidePeriod(booking), now);
    if (areDatesBookable) {
      restoreDraft(booking);
      router.push('/booking/quote');
    } else {
      router.push({ pathname: '/vehicle/[id]', params: { id: booking.vehicleId } });
    }
  }

  if (phase === 'held') {
    return (
      <>
        <Footer note={isOffline ? t('common.offline.actionDisabled') : undefined}>
          <Button
            variant="outline"
            title={t('bookings.cancel.release')}
            disabled={isOffline}
            onPress={() => setOpenSheet('release')}
          />
          <PayHoldButton booking={booking} />
        </Footer>
        {openSheet === 'release' && <ReleaseHoldSheet booking={booking} onClose={closeSheet} />}
      </>
    );
  }
  if (booking.status === 'confirmed') {
    return (
      <>
        <Footer note={isOffline ? t('bookings.cancel.offline') : undefined}>
          <Button
            variant="outline"
            title={t('common.cancel')}
            disabled={isOffline}
            onPress={() => setOpenSheet('cancel')}
          />
          <Button {...supportButtonProps} />
        </Footer>
        {openSheet === 'cancel' && <CancelSheet booking={booking} onClose={closeSheet} />}
      </>
    );
  }
  if (phase === 'confirming' || booking.status === 'picked_up') {
    return (
      <Button {...supportButtonProps} variant={phase === 'confirming' ? 'outline' : 'primary'} />
    );
  }
  return (
    <Footer>
      <Button {...supportButtonProps} variant="outline" />
      <Button title={t('bookings.pass.bookAgain')} onPress={bookAgain} />
    </Footer>
  );
}
