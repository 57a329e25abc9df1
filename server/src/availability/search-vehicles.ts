import type { Parsed, User, Vehicle } from '@zoji/core/contract';

import type { ServerContext } from '../context';
import type { VehicleEntity } from '../db/entities/vehicle';
import { toPublicVehicle } from './catalogue-views';
import { parseQueryRange } from './date-validation';
import { findUnavailablePeriods } from './unavailable-periods';

export async function searchVehicles(
  { dataSource, clock }: ServerContext,
  viewer: User | null,
  query: Parsed<'GET /vehicles', 'query'>,
): Promise<{ items: Vehicle[] }> {
  const range = parseQueryRange(query);
  const { type = null, excludeBookingId } = query;
  const unavailable = range
    ? await findUnavailablePeriods(dataSource.manager, null, {
        range,
        now: clock(),
        viewer,
        excludeBookingId,
      })
    : [];

  // Plain rows, because entity hydration would dominate the time of this route.
  const vehicles = await dataSource.query<VehicleEntity[]>(
    `SELECT * FROM vehicle
     WHERE active AND ($1::text IS NULL OR type = $1) AND id <> ALL($2)
     ORDER BY sequence`,
    [type, unavailable.map((period) => period.vehicleId)],
  );
  return { items: vehicles.map(toPublicVehicle) };
}
