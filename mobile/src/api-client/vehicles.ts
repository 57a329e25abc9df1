import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { VehicleType } from '@zoji/core';
import type { Calendar, RouteReply, Vehicle } from '@zoji/core/contract';
import { useCallback } from 'react';

import { useApi } from './provider';
import { AVAILABILITY_SCOPE, CATALOGUE_SCOPE } from './query-scopes';
import { getListCacheOptions, type ListOptions, type RangeFilter } from './range-filter';

type VehicleList = RouteReply<'GET /vehicles'>;

interface VehicleFilter extends RangeFilter {
  type?: VehicleType;
}

/**
 * Lists the vehicles that are free over the range, or the persisted catalogue without one. The
 * type is filtered on the device, so changing it is immediate and works offline.
 */
export function useVehicles(
  { type, ...range }: VehicleFilter = {},
  { enabled }: ListOptions = {},
): UseQueryResult<Vehicle[]> {
  const api = useApi();
  const selectByType = useCallback(
    ({ items }: VehicleList) => (type ? items.filter((vehicle) => vehicle.type === type) : items),
    [type],
  );
  return useQuery({
    ...getListCacheOptions('vehicles', range),
    queryFn: ({ signal }) => api.request('GET /vehicles', { query: range, signal }),
    select: selectByType,
    enabled,
  });
}

/** Starts with the catalogue's copy, so `data` is present at once, and offline beside `error`. */
export function useVehicle(id: string | undefined): UseQueryResult<Vehicle> {
  const api = useApi();
  const queryClient = useQueryClient();
  const catalogueKey = getListCacheOptions('vehicles').queryKey;
  return useQuery({
    queryKey: [CATALOGUE_SCOPE, 'vehicle', id],
    queryFn: id
      ? ({ signal }) => api.request('GET /vehicles/:id', { params: { id }, signal })
      : skipToken,
    initialData: () =>
      queryClient.getQueryData<VehicleList>(catalogueKey)?.items.find((item) => item.id === id),
    initialDataUpdatedAt: 0,
  });
}

/** The periods that no new ride may overlap, for the whole bookable year. */
export function useVehicleAvailability(
  id: string | undefined,
  query: Pick<RangeFilter, 'excludeBookingId' | 'purpose'> = {},
): UseQueryResult<Pick<Calendar, 'unavailable'>> {
  const api = useApi();
  return useQuery({
    queryKey: [AVAILABILITY_SCOPE, 'vehicle', id, query],
    queryFn: id
      ? ({ signal }) =>
          api.request('GET /vehicles/:id/availability', { params: { id }, query, signal })
      : skipToken,
    staleTime: 0,
  });
}
