import { getRidePeriod, priceTrip, repriceBooking } from '@zoji/core';
import type { Quote } from '@zoji/core/contract';

import type { TripResources } from '../bookings/trip-resources';
import type { RequestedChange } from './requested-change';

export interface PricedChange {
  quote: Quote;
  /** The part of the advance that exceeds the new total. */
  refund: number;
}

/** The booking keeps its tax rate, its cancellation terms and the rate of each item on it. */
export function priceChange(
  { booking, trip, cause }: RequestedChange,
  resources: TripResources,
): PricedChange {
  const { gstRatePercent, freeCancelHours, halfRefundHours } = booking;
  const { vehicle } = resources;
  const gear = resources.gear.map((line) => ({
    ...line,
    item: booking.gear.find(({ gearItemId }) => gearItemId === line.gearItemId) ?? line.item,
  }));
  const baseQuote = priceTrip({ vehicle, gear }, getRidePeriod(trip), gstRatePercent);
  const { refund, ...price } = repriceBooking(booking, { ...baseQuote, vehicle }, cause);
  return { quote: { ...baseQuote, ...price, freeCancelHours, halfRefundHours }, refund };
}
