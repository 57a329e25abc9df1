import { getRidePeriod, isSameTrip } from '@zoji/core';
import type { Booking, Quote } from '@zoji/core/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { ApiError, type ApiErrorCode } from '@/api-client/api-error';
import { useMyBookings } from '@/api-client/bookings';
import { useQuote } from '@/api-client/quotes';
import type { LoadedDraft } from '@/components/draft/draft-trip-loader';
import { estimateQuote } from '@/components/draft/estimate-quote';
import { useDateError } from '@/components/draft/use-draft-ride';
import { useLiveHold } from '@/hooks/use-live-hold';

const REFUSAL_CODES: readonly ApiErrorCode[] = [
  'vehicle_unavailable',
  'gear_unavailable',
  'invalid_dates',
  'under_age',
  'price_changed',
];

/** A refusal is about the trip itself, unlike an error after which the same request may succeed. */
function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && REFUSAL_CODES.includes(error.code);
}

export interface DraftQuote {
  quote: Quote;
  refusal: ApiError | undefined;
  /** The account's live hold for this trip. */
  hold: Booking | undefined;
  /** The account's live hold for another trip, which booking this one replaces. */
  otherHold: Booking | undefined;
  /** The account's confirmed booking of this trip, as after a failed order that turned paid. */
  confirmedBooking: Booking | undefined;
  isPriceUnchecked: boolean;
  refetch: () => Promise<unknown>;
}

/**
 * Selects the most authoritative price known for the draft. An estimate is safe to book: its total
 * and deposit are sent as expected values, and the server refuses them if its own differ.
 */
export function useDraftQuote({ trip, ...rates }: LoadedDraft, bookError: unknown): DraftQuote {
  const ride = getRidePeriod(trip);
  const dateError = useDateError(ride);
  const liveHold = useLiveHold();
  const hold = liveHold && isSameTrip(liveHold, trip) ? liveHold : undefined;
  const upcomingQuery = useMyBookings('upcoming');
  const confirmedBooking = upcomingQuery.data?.find(
    (booking) => booking.status === 'confirmed' && isSameTrip(booking, trip),
  );

  // An existing booking keeps its price and dates, whatever a new quote would now say.
  const booking = confirmedBooking ?? hold;
  const { data: serverQuote, error: quoteError, refetch } = useQuote(booking ? undefined : trip);
  const refetchSource = booking ? upcomingQuery.refetch : refetch;
  useFocusEffect(useCallback(() => void refetchSource({ cancelRefetch: false }), [refetchSource]));

  const dateRefusal =
    dateError &&
    new ApiError('invalid_dates', {
      body: { code: 'invalid_dates', message: `Draft dates: ${dateError}`, reason: dateError },
    });
  // Until the account's bookings load after a sign-in, a conflict may be with its own hold.
  const serverError = upcomingQuery.isLoading ? null : quoteError;
  const refusal = (booking ? [bookError] : [dateRefusal, serverError, bookError]).find(isRefusal);

  return {
    quote: booking ?? refusal?.body?.quote ?? serverQuote ?? estimateQuote(rates, ride, trip.gear),
    refusal,
    hold,
    otherHold: hold ? undefined : liveHold,
    confirmedBooking,
    isPriceUnchecked: quoteError !== null && !isRefusal(quoteError),
    refetch: () => refetchSource(),
  };
}
