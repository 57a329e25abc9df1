// Sums are cast to float8, which pg returns as a number and which is exact below 2^53 paise.
import type { PaymentMethod } from '@zoji/core';
import type { Liability, MoneyReport, VehicleEarnings } from '@zoji/core/contract';
import type { EntityManager } from 'typeorm';

import { buildEnumCheck } from '../db/check-constraints';
import { ON_ROAD_PERIOD_SQL } from '../db/entities/booking';
import {
  type Bounds,
  type EntryType,
  HUB_TIMESTAMP_SQL,
  LEDGER_SQL,
  TAKINGS_TYPES,
} from './ledger';

export interface LedgerTotal {
  date: string;
  type: EntryType;
  method: PaymentMethod | null;
  amount: number;
}

export interface LedgerTotals {
  totals: LedgerTotal[];
  takingsByVehicleId: Map<string, number>;
}

/** A row has either `vehicleId` or `date`, `type` and `method`. */
type LedgerTotalRow = LedgerTotal & { vehicleId: string | null; takings: number | null };

// Grouping sets give both totals from one pass over the ledger, which is most of a report's cost.
const LEDGER_TOTALS_SQL = `
  SELECT ${HUB_TIMESTAMP_SQL}::date AS date, type, method, "vehicleId",
    sum(amount)::float8 AS amount,
    (sum(amount) FILTER (WHERE ${buildEnumCheck('type', TAKINGS_TYPES)}))::float8 AS takings
  FROM (${LEDGER_SQL}) ledger
  GROUP BY GROUPING SETS ((date, type, method), ("vehicleId"))`;

const DAYS_ON_ROAD_SQL = `
  WITH ride AS (
    SELECT id, "vehicleId", "pickedUpAt", "occupiedFrom", "returnedAt"
    FROM booking
    WHERE "pickedUpAt" IS NOT NULL AND ${ON_ROAD_PERIOD_SQL} && tstzrange($1, $2)
  ), segment ("vehicleId", "startedAt", "endedAt") AS (
    SELECT "vehicleId", greatest("pickedUpAt", "occupiedFrom"), coalesce("returnedAt", $3) FROM ride
    UNION ALL
    SELECT swap."vehicleId", greatest("pickedUpAt", swap."occupiedFrom"), swap."returnedAt"
    FROM ride JOIN vehicle_swap swap ON swap."bookingId" = ride.id
  ), ridden AS (
    SELECT "vehicleId" AS id, sum(least("endedAt", $2) - greatest("startedAt", $1)) AS duration
    FROM segment
    WHERE greatest("startedAt", $1) < least("endedAt", $2)
    GROUP BY 1
  )
  SELECT id, model, plate,
    coalesce(round(extract(epoch FROM duration)::numeric / 86400, 1), 0)::float8 AS "daysOnRoad"
  FROM vehicle LEFT JOIN ridden USING (id)
  WHERE active OR id = ANY($4) OR ridden.id IS NOT NULL
  ORDER BY "daysOnRoad" DESC, model, plate`;

// A ride was out at the end of the period if it covers the period's last microsecond.
const DEPOSITS_HELD_SQL = `
  SELECT count(*)::integer, coalesce(sum(
    (SELECT "depositCollected" FROM counter_record WHERE "bookingId" = booking.id)
  ), 0)::float8 AS amount
  FROM booking
  WHERE "pickedUpAt" IS NOT NULL
    AND ${ON_ROAD_PERIOD_SQL} @> ($1::timestamptz - INTERVAL '1 microsecond')`;

const REFUNDS_OWED_SQL = `
  SELECT count(*)::integer, coalesce(sum(amount), 0)::float8 AS amount
  FROM payment
  WHERE kind = 'refund' AND status = 'pending' AND (method = 'online') = $1`;

export async function loadLedgerTotals(
  manager: EntityManager,
  bounds: Bounds,
): Promise<LedgerTotals> {
  const rows = await manager.query<LedgerTotalRow[]>(LEDGER_TOTALS_SQL, bounds);
  const takingsByVehicleId = new Map<string, number>();
  for (const { vehicleId, takings } of rows) {
    if (vehicleId !== null && takings !== null) takingsByVehicleId.set(vehicleId, takings);
  }
  return { totals: rows.filter(({ vehicleId }) => vehicleId === null), takingsByVehicleId };
}

/** A ride counts for each vehicle that it used, and until `now` while it is under way. */
export async function loadVehicleEarnings(
  manager: EntityManager,
  bounds: Bounds,
  now: number,
  takingsByVehicleId: Map<string, number>,
): Promise<VehicleEarnings[]> {
  const vehicles = await manager.query<Omit<VehicleEarnings, 'earnings'>[]>(DAYS_ON_ROAD_SQL, [
    ...bounds,
    new Date(now),
    [...takingsByVehicleId.keys()],
  ]);
  return vehicles
    .map((vehicle) => ({ ...vehicle, earnings: takingsByVehicleId.get(vehicle.id) ?? 0 }))
    .sort((first, second) => second.earnings - first.earnings);
}

export async function loadDepositsHeld(
  manager: EntityManager,
  [, end]: Bounds,
): Promise<Liability> {
  const [held] = await manager.query<[Liability]>(DEPOSITS_HELD_SQL, [end]);
  return held;
}

export async function loadRefundsOwed(manager: EntityManager): Promise<MoneyReport['refundsOwed']> {
  const [online] = await manager.query<[Liability]>(REFUNDS_OWED_SQL, [true]);
  const [counter] = await manager.query<[Liability]>(REFUNDS_OWED_SQL, [false]);
  return { online, counter };
}
