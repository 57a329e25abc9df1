import { maskPlate, type Role } from '@zoji/core';
import type { GearItem, Vehicle } from '@zoji/core/contract';

import type { GearItemEntity } from '../db/entities/gear-item';
import type { VehicleEntity } from '../db/entities/vehicle';

export function toPublicVehicle(vehicle: VehicleEntity): Vehicle {
  return {
    id: vehicle.id,
    model: vehicle.model,
    type: vehicle.type,
    licenceCategory: vehicle.licenceCategory,
    plate: maskPlate(vehicle.plate),
    photos: vehicle.photos,
    dayRate: vehicle.dayRate,
    weekRate: vehicle.weekRate,
    deposit: vehicle.deposit,
    active: vehicle.active,
    engineCc: vehicle.engineCc,
    seatHeightMm: vehicle.seatHeightMm,
    tankLitres: vehicle.tankLitres,
    weightKg: vehicle.weightKg,
  };
}

export function toVehicleForRole(vehicle: VehicleEntity, role: Role): Vehicle {
  const publicVehicle = toPublicVehicle(vehicle);
  return role === 'staff' ? { ...publicVehicle, plate: vehicle.plate } : publicVehicle;
}

export function toGearItem({ sequence, ...item }: GearItemEntity): GearItem {
  return item;
}
