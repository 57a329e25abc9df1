import { getRidePeriod, type Trip } from '@zoji/core';
import { router } from 'expo-router';

import { setDraftRide } from '@/services/draft-store';

/** Returns to the trip's vehicle with its dates selected, also if that screen was never open. */
export function openCalendar(trip: Trip): void {
  setDraftRide(getRidePeriod(trip));
  router.dismissTo({ pathname: '/vehicle/[id]', params: { id: trip.vehicleId } });
}
