import { LIVE_STATUSES, normalizeIdentifier } from '@zoji/core';
import type { Parsed, StaffVehicle } from '@zoji/core/contract';
import { type EntityManager, In } from 'typeorm';

import { assertNoConflictingBookings } from '../bookings/conflicting-bookings';
import { withLocks } from '../bookings/locking';
import type { ServerContext } from '../context';
import { isConstraintViolation } from '../db/constraint-errors';
import { BookingEntity } from '../db/entities/booking';
import { UNIQUE_PLATE_CONSTRAINT, VehicleEntity } from '../db/entities/vehicle';
import { createFieldError, createNotFoundError } from '../http/api-error';
import { assertPhotosExist } from '../photos/photo-store';

type VehicleInput = Parsed<'POST /staff/vehicles', 'body'>;

function toStaffVehicle({ sequence, normalizedPlate, ...vehicle }: VehicleEntity): StaffVehicle {
  return vehicle;
}

async function saveVehicle(
  manager: EntityManager,
  input: VehicleInput & { id?: string },
): Promise<StaffVehicle> {
  if (input.licenceCategory === 'MCWOG' && input.type !== 'scooter') {
    throw createFieldError(
      'licenceCategory',
      'invalid',
      `A vehicle of type ${input.type} is geared and requires MCWG.`,
    );
  }
  await assertPhotosExist(manager, input.photos ?? []);
  try {
    const { id } = await manager.save(VehicleEntity, {
      ...input,
      normalizedPlate: normalizeIdentifier(input.plate),
    });
    return toStaffVehicle(await manager.findOneByOrFail(VehicleEntity, { id }));
  } catch (error) {
    if (!isConstraintViolation(error, UNIQUE_PLATE_CONSTRAINT)) throw error;
    throw createFieldError('plate', 'duplicate', `Another vehicle has plate ${input.plate}.`);
  }
}

export async function listStaffVehicles({
  dataSource,
}: ServerContext): Promise<{ items: StaffVehicle[] }> {
  const vehicles = await dataSource.manager.find(VehicleEntity, { order: { sequence: 'ASC' } });
  return { items: vehicles.map(toStaffVehicle) };
}

export function createVehicle(
  { dataSource }: ServerContext,
  input: VehicleInput,
): Promise<StaffVehicle> {
  return saveVehicle(dataSource.manager, input);
}

export function updateVehicle(
  context: ServerContext,
  vehicleId: string,
  changes: Partial<VehicleInput>,
): Promise<StaffVehicle> {
  return withLocks(context, { vehicleIds: [vehicleId] }, async (scope) => {
    const [vehicle] = scope.vehicles;
    if (!vehicle) throw createNotFoundError('Vehicle', vehicleId);
    if (changes.active === false) {
      const liveBookings = await scope.manager.findBy(BookingEntity, {
        vehicleId,
        status: In(LIVE_STATUSES),
      });
      await assertNoConflictingBookings(
        scope,
        liveBookings.map(({ id }) => id),
        'staff',
      );
    }
    return saveVehicle(scope.manager, { ...vehicle, ...changes });
  });
}
