import { useQueryClient } from '@tanstack/react-query';
import type { Trip } from '@zoji/core';
import type { Quote } from '@zoji/core/contract';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';

import { ApiError } from '@/api-client/api-error';
import { invalidateCatalogue } from '@/api-client/query-scopes';
import { useVehicleAvailability } from '@/api-client/vehicles';
import { openCalendar } from '@/components/draft/open-calendar';
import { useSession } from '@/context/session-context';
import { useCheckout } from '@/hooks/use-checkout';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';
import { openNewBooking } from '@/utils/booking-navigation';

/** How the last attempt ended, if it left the renter on Quote. */
export type BookingFailure = { kind: 'payment' } | { kind: 'request'; error: unknown };

interface TripBooking {
  bookQuote: (quote: Quote) => Promise<void>;
  isPending: boolean;
  failure: BookingFailure | undefined;
  clearFailure: () => void;
}

export function useTripBooking(trip: Trip): TripBooking {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { user } = useSession();
  const { book, isPending } = useCheckout();
  const openSignIn = useOpenSignIn();
  const { refetch: refetchCalendar } = useVehicleAvailability(trip.vehicleId);
  const [failure, setFailure] = useState<BookingFailure>();
  const clearFailure = useCallback(() => setFailure(undefined), []);
  // The cause, such as a mistyped date of birth, may have been corrected on another screen.
  useFocusEffect(clearFailure);

  async function handleError(error: unknown): Promise<void> {
    const code = error instanceof ApiError ? error.code : undefined;
    if (code === 'unauthenticated') return openSignIn();

    setFailure({ kind: 'request', error });
    invalidateCatalogue(queryClient);
    if (code !== 'vehicle_unavailable') return;
    await refetchCalendar({ cancelRefetch: false });
    if (navigation.isFocused()) openCalendar(trip);
  }

  async function bookQuote(quote: Quote): Promise<void> {
    if (!user) return openSignIn();
    setFailure(undefined);
    try {
      const { booking, outcome } = await book(quote);
      if (outcome === 'failed') setFailure({ kind: 'payment' });
      else openNewBooking(booking.id);
    } catch (error) {
      await handleError(error);
    }
  }

  return { bookQuote, isPending, failure, clearFailure };
}
