import { formatRupees, getRidePeriod, sumBy } from '@zoji/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/button';
import { Footer } from '@/components/common/footer';
import type { LoadedDraft } from '@/components/draft/draft-trip-loader';
import { estimateQuote } from '@/components/draft/estimate-quote';
import { InvalidDatesFooter } from '@/components/draft/invalid-dates-footer';
import { RefusalFooter } from '@/components/draft/refusal-footer';
import { SignedOutHoldFooter, useHasSignedOutHold } from '@/components/draft/signed-out-hold';
import { useDateError } from '@/components/draft/use-draft-ride';
import { useTranslation } from '@/context/language-context';
import { setDraftGear } from '@/services/draft-store';
import { getDateErrorMessage } from '@/utils/error-message';

import { limitQuantities } from './gear-selection';

export function GearFooter({ trip, ...rates }: LoadedDraft): ReactNode {
  const { t } = useTranslation();
  const ride = getRidePeriod(trip);
  const dateError = useDateError(ride);
  const hasSignedOutHold = useHasSignedOutHold();
  if (dateError) {
    return <InvalidDatesFooter trip={trip} message={getDateErrorMessage(dateError, t)} />;
  }

  // A retired item is absent from the list, so none of it is available.
  const getAvailable = (gearItemId: string): number =>
    rates.gearItems.find(({ id }) => id === gearItemId)?.available ?? 0;
  if (trip.gear.some(({ gearItemId, qty }) => qty > getAvailable(gearItemId))) {
    if (hasSignedOutHold) return <SignedOutHoldFooter />;
    return (
      <RefusalFooter
        message={t('gear.shortage')}
        actionTitle={t('gear.keepAvailable')}
        onAction={() => setDraftGear(limitQuantities(trip.gear, getAvailable))}
      />
    );
  }

  const itemCount = sumBy(trip.gear, (line) => line.qty);
  const caption =
    itemCount === 0
      ? t('gear.bikeOnly')
      : t('gear.bikeAndItems', { items: t('common.items', { count: itemCount }) });

  return (
    <Footer amount={formatRupees(estimateQuote(rates, ride, trip.gear).total)} caption={caption}>
      <Button title={t('common.continue')} onPress={() => router.push('/booking/quote')} />
    </Footer>
  );
}
