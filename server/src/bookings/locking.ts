import type { EntityManager } from 'typeorm';

import type { Clock, ServerContext } from '../context';
import { BookingEntity } from '../db/entities/booking';
import { BookingGearEntity } from '../db/entities/booking-gear';
import { GearItemEntity } from '../db/entities/gear-item';
import { UserEntity } from '../db/entities/user';
import { VehicleEntity } from '../db/entities/vehicle';
import { createNotFoundError } from '../http/api-error';
import { issueDueReceipts } from '../receipts/issue-receipts';
import { expireHoldsOnResources } from './expire-holds';

export interface ResourceIds {
  userId?: string;
  vehicleIds?: readonly string[];
  gearItemIds?: readonly string[];
}

/** A transaction that holds its locks. An id that does not exist has no row here. */
export interface LockScope {
  manager: EntityManager;
  /** Read after the locks were acquired, so waiting for them cannot revive an expired hold. */
  now: number;
  renter: UserEntity | null;
  vehicles: VehicleEntity[];
  gearItems: GearItemEntity[];
}

export interface BookingLockScope extends LockScope {
  booking: BookingEntity;
  gearLines: BookingGearEntity[];
}

/** The lock mode excludes other lockers, but not the foreign key checks of unrelated inserts. */
async function lockRows<Row>(
  manager: EntityManager,
  entity: new () => Row,
  ids: readonly string[],
): Promise<Row[]> {
  if (ids.length === 0) return [];
  const { tableName } = manager.dataSource.getMetadata(entity);
  return manager.query(
    `SELECT * FROM ${tableName} WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`,
    [ids],
  );
}

/** Locks the renter, then vehicles, then gear, each in id order, which rules out deadlocks. */
export async function lockResources(
  manager: EntityManager,
  clock: Clock,
  { userId, vehicleIds = [], gearItemIds = [] }: ResourceIds,
): Promise<LockScope> {
  const [renter = null] = await lockRows(manager, UserEntity, userId ? [userId] : []);
  const vehicles = await lockRows(manager, VehicleEntity, vehicleIds);
  const gearItems = await lockRows(manager, GearItemEntity, gearItemIds);
  const now = clock();
  await expireHoldsOnResources(manager, { userId: userId ?? null, vehicleIds, gearItemIds }, now);
  return { manager, now, renter, vehicles, gearItems };
}

/**
 * Runs `work` in a transaction that holds the locks on `ids`. `work` must use only the scope's
 * manager, and must not call an adapter.
 */
export function withLocks<Result>(
  { dataSource, clock }: ServerContext,
  ids: ResourceIds,
  work: (scope: LockScope) => Promise<Result>,
): Promise<Result> {
  return dataSource.transaction(async (manager) => work(await lockResources(manager, clock, ids)));
}

/**
 * Like `withLocks`, for the renter, vehicle and gear of a booking, plus `additionalIds`. Before the
 * commit it issues the receipt of any payment, refund or return that `work` recorded.
 */
export function withBookingLocks<Result>(
  { dataSource, clock }: ServerContext,
  bookingId: string,
  work: (scope: BookingLockScope) => Promise<Result>,
  additionalIds: Omit<ResourceIds, 'userId'> = {},
): Promise<Result> {
  return dataSource.transaction(async (manager) => {
    const owner = await manager.findOne(BookingEntity, {
      where: { id: bookingId },
      select: { userId: true },
    });
    if (!owner) throw createNotFoundError('Booking', bookingId);

    // A booking's vehicle and gear change only under its renter's lock, so they are read after it.
    await lockRows(manager, UserEntity, [owner.userId]);
    const { vehicleId } = await manager.findOneOrFail(BookingEntity, {
      where: { id: bookingId },
      select: { vehicleId: true },
    });
    const gearLines = await manager.findBy(BookingGearEntity, { bookingId });

    const scope = await lockResources(manager, clock, {
      userId: owner.userId,
      vehicleIds: [vehicleId, ...(additionalIds.vehicleIds ?? [])],
      gearItemIds: [
        ...gearLines.map((line) => line.gearItemId),
        ...(additionalIds.gearItemIds ?? []),
      ],
    });
    const booking = await manager.findOneByOrFail(BookingEntity, { id: bookingId });
    const result = await work({ ...scope, booking, gearLines });
    await issueDueReceipts(manager, bookingId, scope.now);
    return result;
  });
}
