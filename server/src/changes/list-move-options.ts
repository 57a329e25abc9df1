import type { VehicleOption, User } from '@zoji/core/contract';

import { toVehicleForRole } from '../availability/catalogue-views';
import { readCatalogueRows, selectTripResources } from '../bookings/trip-resources';
import type { ServerContext } from '../context';
import { buildNewResourceQuery, findMoveError } from './change-availability';
import { createChangeError } from './change-errors';
import { findFreeVehicles } from './free-vehicles';
import { priceChange } from './price-change';
import { loadRequestedChange, type TripChanges } from './requested-change';

/** Lists the free vehicles that the booking may move to, those of its own type first. */
export async function listMoveOptions(
  { dataSource: { manager }, clock }: ServerContext,
  user: User,
  bookingId: string,
  changes: Omit<TripChanges, 'vehicleId'>,
): Promise<{ items: VehicleOption[] }> {
  const change = await loadRequestedChange({ manager, now: clock() }, user, bookingId, changes);
  const { booking, trip, now } = change;
  const query = buildNewResourceQuery(change);
  if (query.range.end <= now) throw createChangeError('return_passed');

  const { gear } = selectTripResources(await readCatalogueRows(manager, trip), trip);
  const freeVehicles = await findFreeVehicles(manager, query);
  const vehicles = [
    ...freeVehicles.filter((vehicle) => vehicle.type === booking.vehicleType),
    ...freeVehicles.filter((vehicle) => vehicle.type !== booking.vehicleType),
  ];
  const items = vehicles
    .filter((vehicle) => vehicle.id !== booking.vehicleId && !findMoveError(change, vehicle))
    .map((vehicle) => {
      const { total, deposit } = priceChange(change, { vehicle, gear }).quote;
      return { vehicle: toVehicleForRole(vehicle, user.role), total, deposit };
    });
  return { items };
}
