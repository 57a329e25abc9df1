import { formatRupees, isRideAvailable, isSameTrip, type Period } from '@zoji/core';
import type { Vehicle } from '@zoji/core/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useGear } from '@/api-client/gear';
import { useSettings } from '@/api-client/settings';
import { Button } from '@/components/common/button';
import { Footer } from '@/components/common/footer';
import { estimateQuote } from '@/components/draft/estimate-quote';
import { RefusalFooter } from '@/components/draft/refusal-footer';
import { SignedOutHoldFooter, useHasSignedOutHold } from '@/components/draft/signed-out-hold';
import { useDateError } from '@/components/draft/use-draft-ride';
import { useTranslation } from '@/context/language-context';
import { setDraftRide, setDraftTrip, useDraft } from '@/services/draft-store';
import { getDateErrorMessage } from '@/utils/error-message';

import { RideSaving } from './ride-saving';

interface VehicleFooterProps {
  vehicle: Vehicle;
  ride: Period | null;
  unavailable: readonly Period[] | undefined;
  onShowCalendar: () => void;
  onShowAlternatives: () => void;
}

export function VehicleFooter({
  vehicle,
  ride,
  unavailable,
  onShowCalendar,
  onShowAlternatives,
}: VehicleFooterProps): ReactNode {
  const { t } = useTranslation();
  const trip = useDraft((draft) => draft.trip);
  const dateError = useDateError(useDraft((draft) => draft.ride));
  const { data: settings } = useSettings();
  const { data: gearItems = [] } = useGear();
  const hasSignedOutHold = useHasSignedOutHold();

  if (!ride) {
    return (
      <Footer
        amount={formatRupees(vehicle.dayRate)}
        caption={t('vehicle.dayRateCaption')}
        note={dateError ? getDateErrorMessage(dateError, t) : undefined}
      >
        <Button title={t('vehicle.chooseDates')} variant="outline" onPress={onShowCalendar} />
      </Footer>
    );
  }

  if (unavailable && !isRideAvailable(ride, unavailable)) {
    const selection = {
      vehicleId: vehicle.id,
      pickupAt: new Date(ride.start),
      returnAt: new Date(ride.end),
    };
    // The draft trip was available when it was chosen, so another booking has taken it since.
    const isDraftTrip = trip !== null && isSameTrip(trip, { ...trip, ...selection });
    if (isDraftTrip && hasSignedOutHold) return <SignedOutHoldFooter />;
    return (
      <RefusalFooter
        message={t(isDraftTrip ? 'errors.api.vehicle_unavailable' : 'vehicle.taken.reason')}
        actionTitle={t('quote.refusal.seeAlternatives')}
        onAction={onShowAlternatives}
      />
    );
  }

  const quote = settings && estimateQuote({ vehicle, gearItems, settings }, ride, trip?.gear ?? []);
  const captionKey = quote?.gear.length ? 'vehicle.totalWithGearCaption' : 'vehicle.totalCaption';
  const openGear = (): void => {
    setDraftTrip(vehicle.id, ride);
    router.push('/booking/gear');
  };

  return (
    <>
      {quote && <RideSaving quote={quote} unavailable={unavailable} onAccept={setDraftRide} />}
      <Footer
        amount={quote && formatRupees(quote.total)}
        caption={quote && t(captionKey, { duration: t('common.days', { count: quote.days }) })}
      >
        <Button title={t('vehicle.addGear')} onPress={openGear} />
      </Footer>
    </>
  );
}
