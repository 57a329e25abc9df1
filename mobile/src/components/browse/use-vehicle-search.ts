import type { Period } from '@zoji/core';
import type { Vehicle } from '@zoji/core/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useVehicles } from '@/api-client/vehicles';
import { toRangeFilter } from '@/components/draft/use-draft-ride';
import { useIsOffline } from '@/hooks/use-is-offline';

/** Whether the server has confirmed that the listed vehicles are free for the dates. */
export type DateCheck = 'none' | 'pending' | 'passed' | 'failed';

interface VehicleSearch {
  data: Vehicle[] | undefined;
  error: unknown;
  dateCheck: DateCheck;
  refetch: () => Promise<unknown>;
}

/** Lists the vehicles that are free for `ride`, or the whole catalogue until that is known. */
export function useVehicleSearch(ride: Period | null): VehicleSearch {
  const isOffline = useIsOffline();
  const catalogueQuery = useVehicles();
  const searchQuery = useVehicles(toRangeFilter(ride));

  // Browse stays mounted under other screens, while bookings and expiring holds change its list.
  const { refetch: refetchSearch } = searchQuery;
  useFocusEffect(useCallback(() => void refetchSearch({ cancelRefetch: false }), [refetchSearch]));

  function getDateCheck(): DateCheck {
    if (!ride) return 'none';
    if (isOffline || searchQuery.isError) return 'failed';
    return searchQuery.data ? 'passed' : 'pending';
  }

  const dateCheck = getDateCheck();
  return {
    data: dateCheck === 'passed' ? searchQuery.data : catalogueQuery.data,
    error: catalogueQuery.error,
    dateCheck,
    refetch: () => Promise.all([catalogueQuery.refetch(), ride && refetchSearch()]),
  };
}
