import type { Vehicle } from '@zoji/core/contract';
import type { DataSource } from 'typeorm';

import { VehicleEntity } from '../db/entities/vehicle';
import { toPublicVehicle } from './catalogue-views';

/**
 * Selects `fleetVersion`. PostgreSQL sets a row's `xmin` to the id of the transaction that wrote
 * it, so the sum changes with every edit of a vehicle, whichever instance makes it.
 */
export const FLEET_VERSION_SQL = 'SELECT sum(xmin::text::bigint) AS "fleetVersion" FROM vehicle';

export interface FleetVersion {
  fleetVersion: string | null;
}

const cachedFleets = new WeakMap<DataSource, FleetVersion & { vehicles: Vehicle[] }>();

export async function readFleetVersion(dataSource: DataSource): Promise<FleetVersion> {
  const [version] = await dataSource.query<[FleetVersion]>(FLEET_VERSION_SQL);
  return version;
}

/** Returns the active vehicles, from memory unless `fleetVersion` shows that they have changed. */
export async function listActiveVehicles(
  dataSource: DataSource,
  { fleetVersion }: FleetVersion,
): Promise<readonly Vehicle[]> {
  const cached = cachedFleets.get(dataSource);
  if (cached?.fleetVersion === fleetVersion) return cached.vehicles;

  const entities = await dataSource.manager.find(VehicleEntity, {
    where: { active: true },
    order: { sequence: 'ASC' },
  });
  const vehicles = entities.map(toPublicVehicle);
  cachedFleets.set(dataSource, { fleetVersion, vehicles });
  return vehicles;
}
