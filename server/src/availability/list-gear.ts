import type { AvailableGearItem, Parsed, User } from '@zoji/core/contract';

import type { ServerContext } from '../context';
import { GearItemEntity } from '../db/entities/gear-item';
import { toGearItem } from './catalogue-views';
import { parseQueryRange } from './date-validation';
import { addFreeStock } from './gear-stock';

export async function listGear(
  { dataSource: { manager }, clock }: ServerContext,
  viewer: User | null,
  query: Parsed<'GET /gear', 'query'>,
): Promise<{ items: AvailableGearItem[] }> {
  const range = parseQueryRange(query);
  const entities = await manager.find(GearItemEntity, {
    where: { active: true },
    order: { sequence: 'ASC' },
  });
  const items = entities.map(toGearItem);
  if (!range) return { items: items.map((item) => ({ ...item, available: item.stock })) };

  const { excludeBookingId } = query;
  return {
    items: await addFreeStock(manager, items, { range, now: clock(), viewer, excludeBookingId }),
  };
}
