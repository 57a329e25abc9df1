import type { UnavailablePeriod } from '@zoji/core';
import type { Calendar } from '@zoji/core/contract';
import { useMemo } from 'react';

/** Converts the data of `useVehicleAvailability` to the periods that core and the pickers take. */
export function useUnavailablePeriods(
  availability: Pick<Calendar, 'unavailable'> | undefined,
): UnavailablePeriod[] | undefined {
  return useMemo(
    () =>
      availability?.unavailable.map(({ from, to, kind }) => ({
        kind,
        start: Date.parse(from),
        end: Date.parse(to),
      })),
    [availability],
  );
}
