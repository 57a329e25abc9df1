import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { QueryKey, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { Booking, ChangePreview, RouteBody, VehicleOption } from '@zoji/core/contract';

import { ApiError } from './api-error';
import { bookingKeys, storeBooking } from './booking-cache';
import { useApi } from './provider';
import { invalidateAvailability } from './query-scopes';

export type TripChanges = RouteBody<'POST /bookings/:id/change-preview'>;
type ChangeRequest = RouteBody<'POST /bookings/:id/change'>;

const CHANGES_SCOPE = 'changes';
const UNCACHED = { staleTime: 0, gcTime: 0 };

/** Includes the history's length, because a reply depends on the booking as it stands. */
function getQueryKey(booking: Booking, resource: string, changes?: TripChanges): QueryKey {
  return [CHANGES_SCOPE, booking.id, booking.status, booking.changes.length, resource, changes];
}

/** Idle without `changes`. While a new preview loads, `data` is the previous one. */
export function useChangePreview(
  booking: Booking,
  changes: TripChanges | undefined,
): UseQueryResult<ChangePreview> {
  const api = useApi();
  const queryClient = useQueryClient();

  async function fetchPreview(body: TripChanges, signal: AbortSignal): Promise<ChangePreview> {
    const params = { id: booking.id };
    try {
      return await api.request('POST /bookings/:id/change-preview', { params, body, signal });
    } catch (error) {
      // The pickers offered this selection, so their availability may be out of date.
      if (error instanceof ApiError && error.status === 409) invalidateAvailability(queryClient);
      throw error;
    }
  }

  return useQuery({
    ...UNCACHED,
    queryKey: getQueryKey(booking, 'preview', changes),
    queryFn: changes ? ({ signal }) => fetchPreview(changes, signal) : skipToken,
    placeholderData: changes && keepPreviousData,
  });
}

export function useMoveOptions(
  booking: Booking,
  { vehicleId, ...body }: TripChanges,
): UseQueryResult<VehicleOption[]> {
  const api = useApi();
  const params = { id: booking.id };
  return useQuery({
    ...UNCACHED,
    queryKey: getQueryKey(booking, 'move-options', body),
    queryFn: ({ signal }) =>
      api.request('POST /bookings/:id/move-options', { params, body, signal }),
    select: ({ items }) => items,
  });
}

export function useChangeBooking(id: string): UseMutationResult<Booking, Error, ChangeRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.request('POST /bookings/:id/change', { params: { id }, body }),
    onSuccess: (booking) => storeBooking(queryClient, booking),
    // A refusal means that the booking, its price or the availability on screen is out of date.
    onError: () => {
      void queryClient.invalidateQueries({ queryKey: bookingKeys.getDetail(id) });
      void queryClient.invalidateQueries({ queryKey: [CHANGES_SCOPE, id] });
      invalidateAvailability(queryClient);
    },
  });
}
