import type { Vehicle } from '@zoji/core/contract';

import type { ServerContext } from '../context';
import { VehicleEntity } from '../db/entities/vehicle';
import { createNotFoundError } from '../http/api-error';
import { toPublicVehicle } from './catalogue-views';

export async function readVehicle({ dataSource }: ServerContext, id: string): Promise<Vehicle> {
  const vehicle = await dataSource.manager.findOneBy(VehicleEntity, { id, active: true });
  if (!vehicle) throw createNotFoundError('Active vehicle', id);
  return toPublicVehicle(vehicle);
}
