import { getBlockedPeriod, getUsagePeriod, hasOverlap, isLiveStatus, toHubDate } from '@zoji/core';
import type { Block } from '@zoji/core/contract';
import { MoreThanOrEqual } from 'typeorm';

import { findVehicleCandidates } from '../availability/candidates';
import { assertNoConflictingBookings } from '../bookings/conflicting-bookings';
import { withLocks } from '../bookings/locking';
import type { ServerContext } from '../context';
import { BlockEntity } from '../db/entities/block';
import { ApiError, createNotFoundError } from '../http/api-error';

export async function listBlocks(
  { dataSource, clock }: ServerContext,
  vehicleId: string,
): Promise<{ items: Block[] }> {
  const items = await dataSource.manager.find(BlockEntity, {
    where: { vehicleId, to: MoreThanOrEqual(toHubDate(clock())) },
    order: { from: 'ASC' },
  });
  return { items };
}

/** A block may overlap a service buffer, but not the ride of a live booking. */
export async function createBlock(
  context: ServerContext,
  input: Omit<Block, 'id'>,
): Promise<Block> {
  const { vehicleId, from, to } = input;
  if (to < from) {
    throw new ApiError('invalid_dates', `to (${to}) is before from (${from}).`, {
      reason: 'empty_range',
      fields: { to: 'invalid_range' },
    });
  }

  return withLocks(context, { vehicleIds: [vehicleId] }, async (scope) => {
    const { manager, now, vehicles } = scope;
    if (vehicles.length === 0) throw createNotFoundError('Vehicle', vehicleId);

    const blocked = getBlockedPeriod(input);
    const { bookings: candidates } = await findVehicleCandidates(manager, blocked, now, vehicleId);
    const conflicts = candidates.filter((candidate) => {
      const usage = getUsagePeriod(candidate, now);
      return isLiveStatus(candidate.status) && usage !== null && hasOverlap(usage, blocked);
    });
    await assertNoConflictingBookings(
      scope,
      conflicts.map(({ id }) => id),
      'staff',
    );
    // A retry after a lost reply must not leave a second block behind the one that staff remove.
    const identicalBlock = await manager.findOneBy(BlockEntity, input);
    return identicalBlock ?? manager.save(BlockEntity, { ...input });
  });
}

export async function deleteBlock({ dataSource }: ServerContext, blockId: string): Promise<void> {
  const { affected } = await dataSource.manager.delete(BlockEntity, blockId);
  if (affected === 0) throw createNotFoundError('Block', blockId);
}
