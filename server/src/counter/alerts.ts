import {
  addHubDays,
  isDelayingPickup,
  isNoShow,
  listLapsedPapers,
  PAPER_WARNING_DAYS,
  SERVICE_BUFFER_MS,
  toHubDate,
  toIsoString,
  VEHICLE_PAPERS,
} from '@zoji/core';
import type { LapsingPaper, ThreatenedBooking } from '@zoji/core/contract';
import { type EntityManager, type FindOptionsWhere, LessThan, MoreThanOrEqual, Not } from 'typeorm';

import { findVehicleCandidates } from '../availability/candidates';
import { PaymentEntity } from '../db/entities/payment';
import { VehicleEntity } from '../db/entities/vehicle';
import { MAX_BACKLOG_ROWS } from './day-schedule';

/** A single failure is usually transient, and the job retries it within seconds. */
const MIN_FAILED_ATTEMPTS = 2;

export type RefundRow = Pick<PaymentEntity, 'id' | 'bookingId'>;

interface Threat extends Pick<ThreatenedBooking, 'lateRide'> {
  bookingId: string;
}

/** Lists the pickups that fall in the service buffer of an overdue or late ride, earliest first. */
export async function findThreats(manager: EntityManager, now: number): Promise<Threat[]> {
  const range = { start: now, end: now + SERVICE_BUFFER_MS };
  const { bookings: candidates } = await findVehicleCandidates(manager, range, now, null);
  return candidates
    .filter(
      ({ status, occupiedFrom }) =>
        status === 'confirmed' && !isNoShow({ status, pickupAt: occupiedFrom }, now),
    )
    .sort((first, second) => first.occupiedFrom - second.occupiedFrom)
    .flatMap(({ id, vehicleId, occupiedFrom }) => {
      const lateRide = candidates.find(
        (ride) => ride.vehicleId === vehicleId && isDelayingPickup(ride, occupiedFrom, now),
      );
      if (!lateRide) return [];
      const returnedAt = lateRide.returnedAt === null ? null : toIsoString(lateRide.returnedAt);
      return { bookingId: id, lateRide: { id: lateRide.id, returnedAt } };
    });
}

function findPendingRefunds(
  manager: EntityManager,
  where: FindOptionsWhere<PaymentEntity>,
): Promise<RefundRow[]> {
  return manager.find(PaymentEntity, {
    select: { id: true, bookingId: true },
    where: { ...where, kind: 'refund', status: 'pending' },
    order: { sequence: 'ASC' },
    take: MAX_BACKLOG_ROWS,
  });
}

export function findFailingRefunds(manager: EntityManager): Promise<RefundRow[]> {
  return findPendingRefunds(manager, { attemptCount: MoreThanOrEqual(MIN_FAILED_ATTEMPTS) });
}

export function findDuePayouts(manager: EntityManager): Promise<RefundRow[]> {
  return findPendingRefunds(manager, { method: Not('online') });
}

/** Lists the papers of active vehicles that have lapsed or expire within the warning period. */
export async function findLapsingPapers(
  manager: EntityManager,
  now: number,
): Promise<LapsingPaper[]> {
  const dayAfterWarning = addHubDays(toHubDate(now), PAPER_WARNING_DAYS + 1);
  const vehicles = await manager.find(VehicleEntity, {
    where: VEHICLE_PAPERS.map((paper) => ({
      active: true,
      [`${paper}ExpiresOn`]: LessThan(dayAfterWarning),
    })),
    order: { sequence: 'ASC' },
  });
  return vehicles
    .flatMap((vehicle) =>
      listLapsedPapers(vehicle, dayAfterWarning).map((expiry) => ({
        ...expiry,
        vehicleId: vehicle.id,
        model: vehicle.model,
        plate: vehicle.plate,
      })),
    )
    .sort((first, second) => first.expiresOn.localeCompare(second.expiresOn));
}
