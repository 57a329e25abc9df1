import { isPriceIncrease } from '@zoji/core';
import type { ChangePreview, User } from '@zoji/core/contract';
import type { EntityManager } from 'typeorm';

import { toVehicleForRole } from '../availability/catalogue-views';
import { assertTotalWithinLimit } from '../bookings/quote-trip';
import {
  readCatalogueRows,
  selectTripResources,
  type TripResources,
} from '../bookings/trip-resources';
import type { ServerContext } from '../context';
import { assertChangeAvailable } from './change-availability';
import { createChangeError } from './change-errors';
import { type PricedChange, priceChange } from './price-change';
import { loadRequestedChange, type RequestedChange, type TripChanges } from './requested-change';

export interface CheckedChange extends PricedChange {
  requiresAgreement: boolean;
}

/** Checks availability and prices the change. The preview and the locked write both use it. */
export async function checkChange(
  manager: EntityManager,
  change: RequestedChange,
  resources: TripResources,
): Promise<CheckedChange> {
  await assertChangeAvailable(manager, change, resources);
  const { quote, refund } = priceChange(change, resources);
  assertTotalWithinLimit(quote.total);

  const isIncrease = isPriceIncrease(change.booking, quote);
  if (isIncrease && change.cause === 'hub') throw createChangeError('hub_price_increase');
  return { quote, refund, requiresAgreement: isIncrease && change.user.role === 'staff' };
}

export async function previewChange(
  { dataSource: { manager }, clock }: ServerContext,
  user: User,
  bookingId: string,
  changes: TripChanges,
): Promise<ChangePreview> {
  const change = await loadRequestedChange({ manager, now: clock() }, user, bookingId, changes);
  const resources = selectTripResources(await readCatalogueRows(manager, change.trip), change.trip);
  const { quote, refund, requiresAgreement } = await checkChange(manager, change, resources);
  const vehicle = toVehicleForRole(resources.vehicle, user.role);
  return { ...quote, vehicle, refund, requiresAgreement };
}
