import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { type Period, toIsoString } from '@zoji/core';
import type { Booking, Quote, RouteBody, VehicleOption } from '@zoji/core/contract';

import type { ApiError } from './api-error';
import { storeBooking } from './booking-cache';
import { useApi } from './provider';
import { invalidateAvailability } from './query-scopes';

export type WalkInTrip = Required<RouteBody<'POST /staff/quotes'>>;
type WalkInRequest = RouteBody<'POST /staff/bookings'>;

const OPTIONS_KEY = ['walk-in', 'options'];
const QUOTE_KEY = ['walk-in', 'quote'];

export function useWalkInOptions(ride: Period): UseQueryResult<VehicleOption[]> {
  const api = useApi();
  const query = { pickupAt: toIsoString(ride.start), returnAt: toIsoString(ride.end) };
  return useQuery({
    queryKey: [...OPTIONS_KEY, query],
    queryFn: ({ signal }) => api.request('GET /staff/walk-in-options', { query, signal }),
    select: ({ items }) => items,
    staleTime: 0,
    gcTime: 0,
  });
}

/**
 * Refetched only after a refusal. After a timeout the booking may exist, and a new quote would
 * conflict with it and prevent the retry that finds it.
 */
export function useWalkInQuote(trip: WalkInTrip): UseQueryResult<Quote> {
  const api = useApi();
  return useQuery({
    queryKey: [...QUOTE_KEY, trip],
    queryFn: ({ signal }) => api.request('POST /staff/quotes', { body: trip, signal }),
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: true,
  });
}

export function useBookWalkIn(): UseMutationResult<Booking, ApiError, WalkInRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.request('POST /staff/bookings', { body }),
    onSuccess: (booking) => storeBooking(queryClient, booking),
    onError: ({ status }) => {
      if (status !== 409) return;
      void queryClient.invalidateQueries({ queryKey: QUOTE_KEY });
      invalidateAvailability(queryClient);
    },
  });
}
