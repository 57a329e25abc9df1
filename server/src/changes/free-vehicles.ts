import { type EntityManager, In, Not } from 'typeorm';

import type { AvailabilityQuery } from '../availability/availability-query';
import { findUnavailablePeriods } from '../availability/unavailable-periods';
import { VehicleEntity } from '../db/entities/vehicle';

export async function findFreeVehicles(
  manager: EntityManager,
  query: AvailabilityQuery,
): Promise<VehicleEntity[]> {
  const unavailable = await findUnavailablePeriods(manager, null, query);
  return manager.find(VehicleEntity, {
    where: { active: true, id: Not(In(unavailable.map((period) => period.vehicleId))) },
    order: { sequence: 'ASC' },
  });
}
