import {
  addHubDays,
  COUNTER_LEAD_MS,
  countRentalDays,
  listReturnSlots,
  type Period,
} from '@zoji/core';
import { dateSchema, type Vehicle } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useVehicleAvailability } from '@/api-client/vehicles';
import { RidePicker } from '@/components/calendar/ride-picker';
import { findPickup, findRide } from '@/components/calendar/ride-selection';
import { useUnavailablePeriods } from '@/components/calendar/unavailable-periods';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Footer } from '@/components/common/footer';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Screen } from '@/components/common/screen';
import { VehicleRow } from '@/components/vehicle/vehicle-row';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { getServerNow } from '@/hooks/use-server-now';

import { StartTodayChips } from './start-today-chips';

/** A one-day ride from `date`, or null if `date` is missing, invalid or not free. */
function findInitialRide(date: string | undefined, unavailable: readonly Period[]): Period | null {
  const pickupDate = dateSchema.safeParse(date).data;
  if (!pickupDate) return null;
  const pickupAt = findPickup(pickupDate, {
    unavailable,
    now: getServerNow(),
    leadMs: COUNTER_LEAD_MS,
  });
  if (pickupAt === undefined) return null;
  const findRideTo = (returnDate: string): Period | undefined =>
    findRide(pickupAt, returnDate, listReturnSlots(returnDate, pickupAt, unavailable));
  return findRideTo(addHubDays(pickupDate, 1)) ?? findRideTo(pickupDate) ?? null;
}

interface DatesStepProps {
  header: ReactNode;
  /** The vehicle whose availability the calendar shows. */
  vehicle: Vehicle | undefined;
  initialDate: string | undefined;
  /** Undefined until the first selection. */
  ride: Period | null | undefined;
  onChange: (ride: Period | null) => void;
  onContinue: (ride: Period) => void;
}

export function DatesStep({
  header,
  vehicle,
  initialDate,
  ride: selectedRide,
  onChange,
  onContinue,
}: DatesStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const availabilityQuery = useVehicleAvailability(vehicle?.id, { purpose: 'walk_in' });
  const unavailable = useUnavailablePeriods(availabilityQuery.data);
  const ride =
    selectedRide === undefined ? findInitialRide(initialDate, unavailable ?? []) : selectedRide;

  return (
    <Screen
      header={header}
      footer={
        <Footer
          amount={ride ? t('common.days', { count: countRentalDays(ride) }) : undefined}
          caption={ride ? formatDateRange(ride.start, ride.end) : undefined}
          note={ride ? undefined : t('walkIn.chooseDates')}
        >
          <Button
            title={t('common.continue')}
            disabled={!ride}
            onPress={() => ride && onContinue(ride)}
          />
        </Footer>
      }
    >
      <OfflineBanner message={t('common.offline.actionDisabled')} />
      {vehicle && (
        <Card>
          <VehicleRow vehicle={vehicle} subtitle={vehicle.plate} />
        </Card>
      )}
      <StartTodayChips ride={ride} unavailable={unavailable ?? []} onChange={onChange} />
      <RidePicker
        ride={ride}
        onChange={onChange}
        unavailable={unavailable}
        leadMs={COUNTER_LEAD_MS}
      />
    </Screen>
  );
}
