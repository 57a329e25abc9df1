import { formatRupees, type Trip } from '@zoji/core';
import type { ReactNode } from 'react';

import type { ApiError } from '@/api-client/api-error';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Footer } from '@/components/common/footer';
import type { LoadedDraft } from '@/components/draft/draft-trip-loader';
import { InvalidDatesFooter } from '@/components/draft/invalid-dates-footer';
import { openCalendar } from '@/components/draft/open-calendar';
import { RefusalFooter } from '@/components/draft/refusal-footer';
import { SignedOutHoldFooter, useHasSignedOutHold } from '@/components/draft/signed-out-hold';
import { limitQuantities } from '@/components/gear/gear-selection';
import { useTranslation } from '@/context/language-context';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import { setDraftGear } from '@/services/draft-store';
import { usePaymentGateway } from '@/services/payment-gateway';
import { openNewBooking } from '@/utils/booking-navigation';

import { BookingProblemBanner } from './booking-problem-banner';
import { CallHubFooter } from './call-hub-footer';
import type { DraftQuote } from './use-draft-quote';
import type { BookingFailure } from './use-trip-booking';

function GearShortageFooter({ trip, refusal }: { trip: Trip; refusal: ApiError }): ReactNode {
  const { t } = useTranslation();
  const shortages = refusal.body?.gear ?? [];
  const getAvailable = (id: string): number =>
    shortages.find(({ gearItemId }) => gearItemId === id)?.available ?? Infinity;
  const lines = shortages.map(
    ({ name, available }) =>
      `${name}: ${available === 0 ? t('gear.unavailable') : t('gear.remaining', { count: available })}`,
  );

  return (
    <RefusalFooter
      title={t('quote.refusal.gearTitle')}
      message={lines.join('\n')}
      actionTitle={t('gear.keepAvailable')}
      onAction={() => setDraftGear(limitQuantities(trip.gear, getAvailable))}
    />
  );
}

interface QuoteFooterProps {
  draft: LoadedDraft;
  draftQuote: DraftQuote;
  failure: BookingFailure | undefined;
  isPending: boolean;
  onBook: () => Promise<void>;
}

export function QuoteFooter({
  draft: { trip, settings },
  draftQuote: { quote, refusal, hold, confirmedBooking },
  failure,
  isPending,
  onBook,
}: QuoteFooterProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const gateway = usePaymentGateway();
  const hasSignedOutHold = useHasSignedOutHold();

  if (hasSignedOutHold) return <SignedOutHoldFooter />;
  if (confirmedBooking) {
    return (
      <>
        <Banner tone="good" message={t('quote.booked.message')} />
        <Button
          title={t('quote.booked.action')}
          onPress={() => openNewBooking(confirmedBooking.id)}
        />
      </>
    );
  }
  if (refusal?.code === 'invalid_dates') {
    return <InvalidDatesFooter trip={trip} message={getErrorMessage(refusal)} />;
  }
  if (refusal?.code === 'vehicle_unavailable') {
    return (
      <RefusalFooter
        message={getErrorMessage(refusal)}
        actionTitle={t('quote.refusal.seeAlternatives')}
        onAction={() => openCalendar(trip)}
      />
    );
  }
  if (refusal?.code === 'gear_unavailable')
    return <GearShortageFooter trip={trip} refusal={refusal} />;
  if (!gateway) return <CallHubFooter phone={settings.supportPhone} />;

  const holdTitle = failure?.kind === 'payment' ? t('quote.retryPayment') : t('quote.payAdvance');
  return (
    <>
      <BookingProblemBanner refusal={refusal} failure={failure} />
      <Footer
        amount={formatRupees(quote.advance)}
        caption={t('quote.payNow')}
        note={isOffline ? t('quote.offline') : undefined}
      >
        <Button
          title={hold ? holdTitle : t('quote.book')}
          disabled={isOffline}
          loading={isPending}
          onPress={onBook}
        />
      </Footer>
    </>
  );
}
