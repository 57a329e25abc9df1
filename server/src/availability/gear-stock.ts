import { calculateFreeStock, type GearSelection, type GearUsage, getGearPeriod } from '@zoji/core';
import type { AvailableGearItem, GearItem } from '@zoji/core/contract';
import type { EntityManager } from 'typeorm';

import { type AvailabilityQuery, isCounted } from './availability-query';
import { findGearCandidates } from './candidates';

export interface BookedGear extends GearUsage {
  bookingId: string;
  gearItemId: string;
}

export interface GearShortage {
  gearItemId: string;
  name: string;
  available: number;
}

export async function findBookedGear(
  manager: EntityManager,
  gearItemIds: readonly string[],
  query: AvailabilityQuery,
): Promise<BookedGear[]> {
  if (gearItemIds.length === 0) return [];
  const candidates = await findGearCandidates(manager, query.range, query.now, gearItemIds);
  return candidates.flatMap((candidate) => {
    const period = getGearPeriod(candidate, query.now);
    if (!period || !isCounted(candidate, query)) return [];
    return {
      bookingId: candidate.id,
      gearItemId: candidate.gearItemId,
      qty: candidate.qty,
      ...period,
    };
  });
}

/** Adds each item's free stock over `query.range`. A retired item has none. */
export async function addFreeStock(
  manager: EntityManager,
  items: readonly GearItem[],
  query: AvailabilityQuery,
): Promise<AvailableGearItem[]> {
  const bookedGear = await findBookedGear(
    manager,
    items.map((item) => item.id),
    query,
  );
  return items.map((item) => {
    const usages = bookedGear.filter((usage) => usage.gearItemId === item.id);
    return {
      ...item,
      available: item.active ? calculateFreeStock(item.stock, usages, query.range) : 0,
    };
  });
}

/** Lists those of `items` whose free stock is below the quantity in `selection`. */
export async function findGearShortages(
  manager: EntityManager,
  items: readonly GearItem[],
  selection: readonly GearSelection[],
  query: AvailabilityQuery,
): Promise<GearShortage[]> {
  const itemsWithStock = await addFreeStock(manager, items, query);
  return itemsWithStock
    .filter((item) =>
      selection.some((line) => line.gearItemId === item.id && line.qty > item.available),
    )
    .map(({ id, name, available }) => ({ gearItemId: id, name, available }));
}
