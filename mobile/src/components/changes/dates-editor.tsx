import {
  getLeadMs,
  getRidePeriod,
  MAX_RENTAL_DAYS,
  type Role,
  subtractPeriods,
  type UnavailablePeriod,
} from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import { useState, type ReactNode } from 'react';

import { useVehicleAvailability } from '@/api-client/vehicles';
import { RidePicker } from '@/components/calendar/ride-picker';
import { useUnavailablePeriods } from '@/components/calendar/unavailable-periods';
import { Banner } from '@/components/common/banner';
import { Checkbox } from '@/components/common/checkbox';
import { QueryState } from '@/components/common/query-view';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { getServerNow } from '@/hooks/use-server-now';

import { CalendarSkeleton } from './calendar-skeleton';
import type { ChangeDraft } from './use-change-draft';

/** The booked period stays the booking's own, even where an overdue ride now overlaps it. */
function excludeBookedPeriod(periods: UnavailablePeriod[], booking: Booking): UnavailablePeriod[] {
  return periods.flatMap((period) =>
    subtractPeriods(period, [getRidePeriod(booking)]).map((part) => ({ ...period, ...part })),
  );
}

interface DatesEditorProps {
  booking: Booking;
  role: Role;
  draft: ChangeDraft;
}

export function DatesEditor({ booking, role, draft }: DatesEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const [isPickupKept, setIsPickupKept] = useState(false);
  const [isAnyDayAllowed, setIsAnyDayAllowed] = useState(false);
  const availabilityQuery = useVehicleAvailability(draft.vehicleId, {
    excludeBookingId: booking.id,
  });
  const periods = useUnavailablePeriods(availabilityQuery.data);
  if (!periods) return <QueryState query={availabilityQuery} skeleton={<CalendarSkeleton />} />;

  const bookedRide = getRidePeriod(booking);
  const isUnderWay = booking.status === 'picked_up';
  const isExtension = isUnderWay && role === 'renter';
  const isOwnPeriod = isUnderWay || draft.vehicleId === booking.vehicleId;
  const unavailable = isOwnPeriod ? excludeBookedPeriod(periods, booking) : periods;

  function changePickupKept(isKept: boolean): void {
    setIsPickupKept(isKept);
    if (isKept && draft.ride?.start !== bookedRide.start) draft.updateDraft({ ride: bookedRide });
  }

  return (
    <>
      {isExtension && (
        <Banner
          icon="clock-plus-outline"
          title={t('changes.dueBack', { returnAt: formatDateTime(booking.returnAt) })}
          message={t('changes.extensionHint', { maxDays: MAX_RENTAL_DAYS })}
        />
      )}
      {!isUnderWay && (
        <Checkbox
          label={t('changes.keepPickup')}
          checked={isPickupKept}
          onChange={changePickupKept}
        />
      )}
      <RidePicker
        ride={draft.ride}
        onChange={(ride) => draft.updateDraft({ ride })}
        unavailable={isAnyDayAllowed ? undefined : unavailable}
        leadMs={getLeadMs(role)}
        isPickupFixed={isUnderWay || isPickupKept}
        minReturnAt={Math.max(getServerNow(), isExtension ? bookedRide.end : 0)}
      />
      {!isExtension && unavailable.length > 0 && (
        <Checkbox
          label={t('changes.allowAnyDay')}
          description={t('changes.allowAnyDayHint')}
          checked={isAnyDayAllowed}
          onChange={setIsAnyDayAllowed}
        />
      )}
    </>
  );
}
