import {
  hasPickupSlot,
  listPickupSlots,
  listReturnSlots,
  toHubDate,
  toHubTime,
  type Period,
  type SlotConstraints,
} from '@zoji/core';
import { useState } from 'react';

import {
  findPickup,
  findRide,
  getRestartReason,
  listPickupSlotsForReturn,
  type RestartReason,
} from './ride-selection';

interface RideSelectionOptions {
  ride: Period | null;
  onChange: (ride: Period | null) => void;
  constraints: SlotConstraints;
  isPickupFixed: boolean;
  minReturnAt: number;
}

interface RideSelection {
  pickupAt: number | undefined;
  restartReason: RestartReason | undefined;
  pickupSlots: number[];
  returnSlots: number[];
  isDayEnabled: (date: string) => boolean;
  selectDay: (date: string) => void;
  selectPickupSlot: (slot: number) => void;
  selectReturnSlot: (slot: number) => void;
}

/** The first day selected is the pickup and the second the return. A third starts again. */
export function useRideSelection({
  ride,
  onChange,
  constraints,
  isPickupFixed,
  minReturnAt,
}: RideSelectionOptions): RideSelection {
  const [pending, setPending] = useState<{ pickupAt: number; restartReason?: RestartReason }>();
  const [preferredTime, setPreferredTime] = useState(ride ? toHubTime(ride.start) : undefined);
  const [previousStart, setPreviousStart] = useState(ride?.start);
  if (ride?.start !== previousStart) {
    setPreviousStart(ride?.start);
    if (ride) setPending(undefined);
  }

  // The clock or new availability can invalidate a pickup while its return is being chosen.
  const pendingPickupAt =
    pending && findPickup(toHubDate(pending.pickupAt), constraints, toHubTime(pending.pickupAt));
  const pickupAt = ride?.start ?? pendingPickupAt;
  const isChoosingReturn = pickupAt !== undefined && (isPickupFixed || !ride);

  const listSelectableReturns = (date: string, start: number): number[] =>
    listReturnSlots(date, start, constraints.unavailable).filter((slot) => slot >= minReturnAt);
  const findRideTo = (date: string): Period | undefined =>
    isChoosingReturn ? findRide(pickupAt, date, listSelectableReturns(date, pickupAt)) : undefined;

  function selectDay(date: string): void {
    const completedRide = findRideTo(date);
    if (completedRide) return onChange(completedRide);

    const nextPickupAt = isPickupFixed ? undefined : findPickup(date, constraints, preferredTime);
    if (nextPickupAt === undefined) return;
    const restartReason = isChoosingReturn ? getRestartReason(pickupAt, date) : undefined;
    setPending({ pickupAt: nextPickupAt, restartReason });
    onChange(null);
  }

  function selectPickupSlot(slot: number): void {
    setPreferredTime(toHubTime(slot));
    if (ride) onChange({ start: slot, end: ride.end });
    else setPending({ pickupAt: slot });
  }

  function listSelectablePickups(): number[] {
    if (pickupAt === undefined) return [];
    const date = toHubDate(pickupAt);
    return ride
      ? listPickupSlotsForReturn(date, ride.end, constraints)
      : listPickupSlots(date, constraints);
  }

  return {
    pickupAt,
    restartReason: pending?.restartReason,
    pickupSlots: listSelectablePickups(),
    returnSlots: ride ? listSelectableReturns(toHubDate(ride.end), ride.start) : [],
    isDayEnabled: (date) =>
      (!isPickupFixed && hasPickupSlot(date, constraints)) || findRideTo(date) !== undefined,
    selectDay,
    selectPickupSlot,
    selectReturnSlot: (slot) => onChange(ride && { start: ride.start, end: slot }),
  };
}
