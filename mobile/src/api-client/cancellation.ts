import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryKey, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { Booking, CancelPreview, RouteBody } from '@zoji/core/contract';

import type { ApiError } from './api-error';
import { bookingKeys, storeBooking } from './booking-cache';
import { useApi } from './provider';

function getPreviewKey(id: string): QueryKey {
  return ['bookings', 'cancel-preview', id];
}

export function useCancelPreview(id: string): UseQueryResult<CancelPreview> {
  const api = useApi();
  return useQuery({
    queryKey: getPreviewKey(id),
    queryFn: ({ signal }) =>
      api.request('GET /bookings/:id/cancel-preview', { params: { id }, signal }),
    // The refund depends on the time, so an earlier preview must never be shown again.
    gcTime: 0,
    staleTime: 0,
  });
}

/** On `refund_changed`, the preview is replaced with the one in the error. */
export function useCancelBooking(
  id: string,
): UseMutationResult<Booking, ApiError, RouteBody<'POST /bookings/:id/cancel'>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.request('POST /bookings/:id/cancel', { params: { id }, body }),
    onSuccess: (booking) => storeBooking(queryClient, booking),
    onError: ({ body }) => {
      if (body?.preview) queryClient.setQueryData(getPreviewKey(id), body.preview);
      // The status may have changed, also through this request if only its response was lost.
      void queryClient.invalidateQueries({ queryKey: bookingKeys.getDetail(id) });
    },
  });
}
