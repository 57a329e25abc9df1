import type { GearSelection, Trip } from '@zoji/core';
import { type EntityManager, In } from 'typeorm';

import type { AvailabilityQuery } from '../availability/availability-query';
import { findGearShortages } from '../availability/gear-stock';
import { isVehicleAvailable } from '../availability/unavailable-periods';
import { GearItemEntity } from '../db/entities/gear-item';
import { VehicleEntity } from '../db/entities/vehicle';
import { ApiError, createNotFoundError } from '../http/api-error';

type TripSelection = Pick<Trip, 'vehicleId' | 'gear'>;

/** Catalogue rows, either locked (a `LockScope`) or read for a preview. */
export interface CatalogueRows {
  vehicles: VehicleEntity[];
  gearItems: GearItemEntity[];
}

/** The catalogue rows that one trip uses. */
export interface TripResources {
  vehicle: VehicleEntity;
  gear: (GearSelection & { item: GearItemEntity })[];
}

/** Reads without locks, for quotes and previews. */
export async function readCatalogueRows(
  manager: EntityManager,
  trip: TripSelection,
): Promise<CatalogueRows> {
  const gearItemIds = trip.gear.map((line) => line.gearItemId);
  return {
    vehicles: await manager.findBy(VehicleEntity, { id: trip.vehicleId }),
    gearItems:
      gearItemIds.length > 0 ? await manager.findBy(GearItemEntity, { id: In(gearItemIds) }) : [],
  };
}

/** Picks the trip's rows, or throws `not_found` for an unknown id. */
export function selectTripResources(
  { vehicles, gearItems }: CatalogueRows,
  trip: TripSelection,
): TripResources {
  const vehicle = vehicles.find(({ id }) => id === trip.vehicleId);
  if (!vehicle) throw createNotFoundError('Vehicle', trip.vehicleId);

  const gear = trip.gear.map(({ gearItemId, qty }) => {
    const item = gearItems.find(({ id }) => id === gearItemId);
    if (!item) throw createNotFoundError('Gear item', gearItemId);
    return { gearItemId, qty, item };
  });
  return { vehicle, gear };
}

/** Returns the refusal for a vehicle that is not available, or null. */
export async function findVehicleConflict(
  manager: EntityManager,
  vehicle: VehicleEntity,
  query: AvailabilityQuery,
): Promise<ApiError | null> {
  if (await isVehicleAvailable(manager, vehicle, query)) return null;
  return new ApiError(
    'vehicle_unavailable',
    `Vehicle ${vehicle.id} is not available for the requested period.`,
  );
}

/** Returns the refusal for gear that is not available, or null. */
export async function findGearConflict(
  manager: EntityManager,
  gear: TripResources['gear'],
  query: AvailabilityQuery,
): Promise<ApiError | null> {
  const shortages = await findGearShortages(
    manager,
    gear.map((line) => line.item),
    gear,
    query,
  );
  if (shortages.length === 0) return null;
  const summary = shortages.map(({ name, available }) => `${name} (${available} free)`).join(', ');
  return new ApiError('gear_unavailable', `Not enough gear for the requested period: ${summary}.`, {
    gear: shortages,
  });
}

/** Returns the refusal for a trip whose vehicle or gear is not available, or null. */
export async function findTripConflict(
  manager: EntityManager,
  { vehicle, gear }: TripResources,
  query: AvailabilityQuery,
): Promise<ApiError | null> {
  const vehicleConflict = await findVehicleConflict(manager, vehicle, query);
  return vehicleConflict ?? findGearConflict(manager, gear, query);
}
