import {
  calculatePrice,
  countRentalDays,
  findDurationError,
  getRidePeriod,
  hasBlockingPaper,
} from '@zoji/core';
import type { Parsed, VehicleOption } from '@zoji/core/contract';

import { toVehicleForRole } from '../availability/catalogue-views';
import { assertNoDateError } from '../availability/date-validation';
import type { ServerContext } from '../context';
import { loadSettings } from '../settings/read-settings';
import { findFreeVehicles } from './free-vehicles';

/** For a ride that starts today, leaves out a vehicle whose papers would fail the pickup. */
export async function listWalkInOptions(
  { dataSource: { manager }, clock }: ServerContext,
  dates: Parsed<'GET /staff/walk-in-options', 'query'>,
): Promise<{ items: VehicleOption[] }> {
  const range = getRidePeriod(dates);
  const now = clock();
  assertNoDateError(findDurationError(range));

  const days = countRentalDays(range);
  const { gstRatePercent } = await loadSettings(manager);
  const vehicles = await findFreeVehicles(manager, { range, now });
  const items = vehicles
    .filter((vehicle) => !hasBlockingPaper(vehicle, range, now))
    .map((vehicle) => {
      const { total, deposit } = calculatePrice({ days, vehicle, gear: [], gstRatePercent });
      return { vehicle: toVehicleForRole(vehicle, 'staff'), total, deposit };
    });
  return { items };
}
