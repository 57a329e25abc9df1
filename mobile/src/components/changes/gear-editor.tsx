import { countRentalDays, getRidePeriod, toIsoString } from '@zoji/core';
import type { AvailableGearItem, Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useGear } from '@/api-client/gear';
import { QueryView } from '@/components/common/query-view';
import { RowsSkeleton } from '@/components/common/rows-skeleton';
import { GearPicker } from '@/components/gear/gear-picker';
import { getQuantity } from '@/components/gear/gear-selection';

import type { ChangeDraft } from './use-change-draft';

export function GearEditor({
  booking,
  draft,
}: {
  booking: Booking;
  draft: ChangeDraft;
}): ReactNode {
  const bookedRide = getRidePeriod(booking);
  const ride = draft.ride ?? bookedRide;
  const isWithinBookedRide = ride.start >= bookedRide.start && ride.end <= bookedRide.end;
  const gearQuery = useGear({
    from: toIsoString(ride.start),
    to: toIsoString(ride.end),
    excludeBookingId: booking.id,
  });

  const isBooked = (item: AvailableGearItem): boolean => getQuantity(booking.gear, item.id) > 0;

  /** An item on the booking keeps its rate, and its quantity for the booked period. */
  function applyBookedTerms(item: AvailableGearItem): AvailableGearItem {
    const line = booking.gear.find(({ gearItemId }) => gearItemId === item.id);
    if (!line) return item;
    const available = isWithinBookedRide ? Math.max(item.available, line.qty) : item.available;
    return { ...item, name: line.name, dayRate: line.dayRate, available };
  }

  return (
    <QueryView query={gearQuery} skeleton={<RowsSkeleton />}>
      {(items) => (
        <GearPicker
          items={[
            ...items.filter(isBooked).map(applyBookedTerms),
            ...items.filter((item) => !isBooked(item)),
          ]}
          value={draft.gear}
          days={countRentalDays(ride)}
          onChange={(gear) => draft.updateDraft({ gear })}
        />
      )}
    </QueryView>
  );
}
