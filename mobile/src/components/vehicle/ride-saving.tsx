import {
  calculatePrice,
  countRentalDays,
  findCheaperLongerRide,
  findDaySavingReturn,
  formatRupees,
  getRidePeriod,
  type Period,
} from '@zoji/core';
import type { Quote } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

import { SavingOffer } from './saving-offer';

interface RideSavingProps {
  quote: Quote;
  /** Undefined when availability is unknown. A longer ride is then not offered. */
  unavailable: readonly Period[] | undefined;
  onAccept: (ride: Period) => void;
}

/** Offers the earlier return and the longer ride, each only if it lowers the total. */
export function RideSaving({ quote, unavailable, onAccept }: RideSavingProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormat();
  const ride = getRidePeriod(quote);
  const pricing = { vehicle: quote, gear: quote.gear, gstRatePercent: quote.gstRatePercent };

  const longer = unavailable && findCheaperLongerRide(ride, pricing, unavailable);
  const earlierReturn = findDaySavingReturn(ride);
  const shorterDays = quote.days - 1;
  // Six days at the day rate can cost more than seven at the week rate.
  const earlierSaving = quote.total - calculatePrice({ ...pricing, days: shorterDays }).total;

  return (
    <>
      {earlierReturn !== null && earlierSaving > 0 && (
        <SavingOffer
          title={t('vehicle.savings.earlierTitle', { time: formatTime(earlierReturn) })}
          message={t('vehicle.savings.earlierMessage', {
            duration: t('common.days', { count: shorterDays }),
            amount: formatRupees(earlierSaving),
          })}
          onAccept={() => onAccept({ start: ride.start, end: earlierReturn })}
        />
      )}
      {longer && (
        <SavingOffer
          title={t('vehicle.savings.longerTitle', {
            duration: t('common.days', { count: countRentalDays(longer.ride) }),
            amount: formatRupees(longer.saving),
          })}
          message={t('vehicle.savings.longerMessage', { time: formatDateTime(longer.ride.end) })}
          onAccept={() => onAccept(longer.ride)}
        />
      )}
    </>
  );
}
