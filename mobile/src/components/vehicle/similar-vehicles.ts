import { isLicenceSufficient } from '@zoji/core';
import type { Vehicle } from '@zoji/core/contract';

const MAX_SIMILAR_VEHICLES = 3;

/** Ranks by same type, then by needing no further licence, then by closeness of day rate. */
export function listSimilarVehicles(vehicle: Vehicle, candidates: readonly Vehicle[]): Vehicle[] {
  const getTypeRank = (other: Vehicle): number => Number(other.type !== vehicle.type);
  const getLicenceRank = (other: Vehicle): number =>
    Number(!isLicenceSufficient(vehicle.licenceCategory, other.licenceCategory));
  const getRateDifference = (other: Vehicle): number => Math.abs(other.dayRate - vehicle.dayRate);

  return candidates
    .filter(({ id }) => id !== vehicle.id)
    .sort(
      (first, second) =>
        getTypeRank(first) - getTypeRank(second) ||
        getLicenceRank(first) - getLicenceRank(second) ||
        getRateDifference(first) - getRateDifference(second),
    )
    .slice(0, MAX_SIMILAR_VEHICLES);
}
