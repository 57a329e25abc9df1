import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS } from '@zoji/core';
import type { RouteBody, StaffVehicle } from '@zoji/core/contract';

import type { ApiError } from './api-error';
import type { ApiClient } from './client';
import { useApi } from './provider';
import { STAFF_SCOPE } from './query-scopes';
import { storeCatalogueRecord } from './staff-catalogue';

type VehicleInput = RouteBody<'POST /staff/vehicles'>;

const STAFF_VEHICLES_KEY = [STAFF_SCOPE, 'vehicles'];
/** Enough for a 4 MB photo over a 200 kbit/s uplink. */
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

/** Every vehicle, retired ones included. */
export function useStaffVehicles(): UseQueryResult<StaffVehicle[]> {
  const api = useApi();
  return useQuery({
    queryKey: STAFF_VEHICLES_KEY,
    queryFn: async ({ signal }) => (await api.request('GET /staff/vehicles', { signal })).items,
    staleTime: 0,
  });
}

export function useCreateVehicle(): UseMutationResult<StaffVehicle, ApiError, VehicleInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: VehicleInput) => api.request('POST /staff/vehicles', { body }),
    onSuccess: (vehicle) => storeCatalogueRecord(queryClient, STAFF_VEHICLES_KEY, vehicle),
  });
}

export function useUpdateVehicle(
  id: string,
): UseMutationResult<StaffVehicle, ApiError, Partial<VehicleInput>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Partial<VehicleInput>) =>
      api.request('PATCH /staff/vehicles/:id', { params: { id }, body }),
    onSuccess: (vehicle) => storeCatalogueRecord(queryClient, STAFF_VEHICLES_KEY, vehicle),
  });
}

/** Resolves to the stored photo's relative address. */
export async function uploadPhoto(api: ApiClient, image: ArrayBuffer): Promise<string> {
  const { url } = await api.request('POST /staff/photos', {
    body: image,
    // Android refuses to send a request body that has no Content-Type.
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return url;
}
