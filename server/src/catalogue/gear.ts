import { DAY_MS, findOverbookedUsages, MAX_DAYS_AHEAD, MAX_RENTAL_DAYS } from '@zoji/core';
import type { GearItem, Parsed } from '@zoji/core/contract';

import { toGearItem } from '../availability/catalogue-views';
import { findBookedGear } from '../availability/gear-stock';
import { assertNoConflictingBookings } from '../bookings/conflicting-bookings';
import { type LockScope, withLocks } from '../bookings/locking';
import type { ServerContext } from '../context';
import { GearItemEntity } from '../db/entities/gear-item';
import { createNotFoundError } from '../http/api-error';

type GearInput = Parsed<'POST /staff/gear', 'body'>;

async function assertStockCoversBookings(
  scope: LockScope,
  gearItemId: string,
  stock: number,
): Promise<void> {
  const { manager, now } = scope;
  const range = { start: now, end: now + (MAX_DAYS_AHEAD + MAX_RENTAL_DAYS) * DAY_MS };
  const bookedGear = await findBookedGear(manager, [gearItemId], { range, now });
  const bookingIds = findOverbookedUsages(stock, bookedGear, range).map((usage) => usage.bookingId);
  await assertNoConflictingBookings(scope, bookingIds, 'staff');
}

export async function listStaffGear({ dataSource }: ServerContext): Promise<{ items: GearItem[] }> {
  const items = await dataSource.manager.find(GearItemEntity, { order: { sequence: 'ASC' } });
  return { items: items.map(toGearItem) };
}

export async function createGearItem(
  { dataSource }: ServerContext,
  input: GearInput,
): Promise<GearItem> {
  return toGearItem(await dataSource.manager.save(GearItemEntity, { ...input }));
}

export function updateGearItem(
  context: ServerContext,
  gearItemId: string,
  changes: Partial<GearInput>,
): Promise<GearItem> {
  return withLocks(context, { gearItemIds: [gearItemId] }, async (scope) => {
    const [item] = scope.gearItems;
    if (!item) throw createNotFoundError('Gear item', gearItemId);
    const updated = { ...item, ...changes };
    const rentableStock = updated.active ? updated.stock : 0;
    if (rentableStock < item.stock)
      await assertStockCoversBookings(scope, gearItemId, rentableStock);
    return toGearItem(await scope.manager.save(GearItemEntity, updated));
  });
}
