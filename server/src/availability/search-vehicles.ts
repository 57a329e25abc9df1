import type { Parsed, User, Vehicle } from '@zoji/core/contract';
import type { DataSource } from 'typeorm';

import type { ServerContext } from '../context';
import type { AvailabilityQuery } from './availability-query';
import {
  BLOCKS_JSON_SQL,
  BOOKING_CANDIDATES_SQL,
  buildVehicleParameters,
  type VehicleCandidates,
} from './candidates';
import { parseQueryRange } from './date-validation';
import {
  FLEET_VERSION_SQL,
  type FleetVersion,
  listActiveVehicles,
  readFleetVersion,
} from './fleet-cache';
import { listUnavailablePeriods } from './unavailable-periods';

interface SearchRow extends VehicleCandidates, FleetVersion {
  confirmedVehicleIds: string[];
}

// A confirmed candidate matched the exclusion constraint's own condition, so it needs no further
// rule. Most candidates are confirmed, and only their vehicle ids are transferred.
const SEARCH_SQL = `
  SELECT
    coalesce(json_agg("vehicleId") FILTER (WHERE status = 'confirmed'), '[]') AS "confirmedVehicleIds",
    coalesce(json_agg(candidate) FILTER (WHERE status <> 'confirmed'), '[]') AS bookings,
    (${BLOCKS_JSON_SQL}) AS blocks,
    (${FLEET_VERSION_SQL})
  FROM (${BOOKING_CANDIDATES_SQL}) candidate`;

async function listFreeVehicles(
  dataSource: DataSource,
  query: Omit<AvailabilityQuery, 'excludeBookingId'>,
): Promise<Vehicle[]> {
  const [row] = await dataSource.query<[SearchRow]>(
    SEARCH_SQL,
    buildVehicleParameters(query.range, query.now, null),
  );
  const unavailableIds = new Set(row.confirmedVehicleIds);
  for (const { vehicleId } of listUnavailablePeriods(row, query)) unavailableIds.add(vehicleId);

  const fleet = await listActiveVehicles(dataSource, row);
  return fleet.filter(({ id }) => !unavailableIds.has(id));
}

export async function searchVehicles(
  { dataSource, clock }: ServerContext,
  viewer: User | null,
  { type, ...dates }: Parsed<'GET /vehicles', 'query'>,
): Promise<{ items: Vehicle[] }> {
  const range = parseQueryRange(dates);
  const vehicles = range
    ? await listFreeVehicles(dataSource, { range, now: clock(), viewer })
    : await listActiveVehicles(dataSource, await readFleetVersion(dataSource));
  return { items: vehicles.filter((vehicle) => !type || vehicle.type === type) };
}
