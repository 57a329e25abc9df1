import {
  addHubDays,
  MAX_DAYS_AHEAD,
  MAX_RENTAL_DAYS,
  SECOND_MS,
  toHubDate,
  type Period,
  type UnavailablePeriod,
} from '@zoji/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Row } from '@/components/common/row';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useServerNow } from '@/hooks/use-server-now';

import { HandoverTimeField } from './handover-time-field';
import { MonthCalendar } from './month-calendar';
import { useRideSelection } from './use-ride-selection';

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

interface RidePickerProps {
  ride: Period | null;
  /** Receives null while a new pickup day has no return yet. */
  onChange: (ride: Period | null) => void;
  /** Omit when no vehicle is chosen or its availability is unknown. */
  unavailable?: readonly UnavailablePeriod[];
  /** True while `unavailable` is being fetched. */
  isLoading?: boolean;
  /** The minimum time until pickup, if not the renter's. */
  leadMs?: number;
  /** Every day selected is then a return, for extending a ride that has started. */
  isPickupFixed?: boolean;
  minReturnAt?: number;
}

/** Offers only the days and times that the server accepts, by the server's clock. */
export function RidePicker({
  ride,
  onChange,
  unavailable,
  isLoading,
  leadMs,
  isPickupFixed = false,
  minReturnAt = 0,
}: RidePickerProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const constraints = { unavailable: unavailable ?? [], now, leadMs };
  const selection = useRideSelection({ ride, onChange, constraints, isPickupFixed, minReturnAt });
  const { pickupAt, restartReason } = selection;
  const hasPickup = pickupAt !== undefined;
  const today = toHubDate(now);

  return (
    <View style={styles.picker}>
      <MonthCalendar
        range={hasPickup ? { from: toHubDate(pickupAt), to: ride && toHubDate(ride.end) } : null}
        today={today}
        maxDate={addHubDays(today, MAX_DAYS_AHEAD + (hasPickup ? MAX_RENTAL_DAYS : 0))}
        unavailable={unavailable}
        isLoading={isLoading}
        isDayEnabled={selection.isDayEnabled}
        onDayPress={selection.selectDay}
      />
      {restartReason && (
        <Banner
          tone="warn"
          message={t(`vehicle.picker.restart.${restartReason}`, { maxDays: MAX_RENTAL_DAYS })}
        />
      )}
      <Row align="stretch">
        <HandoverTimeField
          kind="pickup"
          value={pickupAt}
          slots={selection.pickupSlots}
          isActive={!hasPickup}
          isReadOnly={isPickupFixed}
          onChange={selection.selectPickupSlot}
        />
        <HandoverTimeField
          kind="return"
          value={ride?.end}
          slots={selection.returnSlots}
          isActive={hasPickup}
          onChange={selection.selectReturnSlot}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
});
