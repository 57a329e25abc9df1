import type { Booking, CashFlow } from '@zoji/core/contract';
import type pg from 'pg';

import type { MemoryPaymentProvider } from '../stand-ins/memory-payment-provider';
import { insertAccount } from '../support/insert-account';
import type { Cluster } from './cluster';
import { Counters } from './counters';

const RENTER_COUNT = 40;
/** The rates differ enough that a change can bring the total below the advance. */
const VEHICLE_DAY_RATES = [30_000, 55_000, 90_000, 120_100, 150_000, 150_000, 180_000, 260_000];
const GEAR_NAMES = ['Tent', 'Riding jacket'];
export const INITIAL_GEAR_STOCK = 2;

interface Services {
  cluster: Cluster;
  provider: MemoryPaymentProvider;
  pool: pg.Pool;
  clockFile: string;
  faultCounters: Counters;
}

/** Money that changed hands at the counter, as the driver's staff member counted it. */
export type CounterEntry = { method: string } & Partial<CashFlow>;

async function createCatalogue(cluster: Cluster, staffToken: string) {
  const createRecord = async (route: string, fields: object): Promise<string> =>
    (await cluster.request(route, staffToken, fields)).body.id;

  const vehicleIds = VEHICLE_DAY_RATES.map((dayRate, index) =>
    createRecord('POST /staff/vehicles', {
      model: 'Classic 350',
      type: 'classic',
      licenceCategory: 'MCWG',
      plate: `JK01 AB 100${index}`,
      dayRate,
      weekRate: 6 * dayRate,
      deposit: 3 * dayRate,
    }),
  );
  const gearItemIds = GEAR_NAMES.map((name) =>
    createRecord('POST /staff/gear', {
      name,
      group: 'riding',
      dayRate: 15_000,
      stock: INITIAL_GEAR_STOCK,
    }),
  );
  return { vehicleIds: await Promise.all(vehicleIds), gearItemIds: await Promise.all(gearItemIds) };
}

/** Returns each new renter's token by phone number. */
async function createRenters(databaseUrl: string) {
  const tokens = new Map<string, string>();
  for (let index = 0; index < RENTER_COUNT; index += 1) {
    const phone = `+91${9_700_000_000 + index}`;
    tokens.set(
      phone,
      await insertAccount(databaseUrl, { role: 'renter', name: 'Sample renter', phone }),
    );
  }
  return tokens;
}

/** Seeds the hub, and returns the driver's own records of the run. */
export async function createRunState(services: Services, databaseUrl: string) {
  const staffToken = await insertAccount(databaseUrl, { role: 'staff', name: 'Sample staff' });
  return {
    ...services,
    ...(await createCatalogue(services.cluster, staffToken)),
    staffToken,
    renterTokens: await createRenters(databaseUrl),
    operationIndex: 0,
    attemptCounters: new Counters(),
    successCounters: new Counters(),
    /** The last reply about each booking. It may be out of date, like a user's screen. */
    bookings: new Map<string, Booking>(),
    acknowledgedBookings: [] as Booking[],
    /** Each accepted request that may be accepted only once, such as a booking's pickup. */
    acknowledgedTransitions: [] as string[],
    /** Blocks that were acknowledged and that the driver has not tried to remove. */
    blockIds: [] as string[],
    unpaidOrders: [] as { orderId: string; hold: Booking }[],
    queuedNotifications: [] as { orderId: string; status: string }[],
    bookingIdsAtCounter: new Set<string>(),
    overbookings: new Set<string>(),
    counterEntries: new Map<string, CounterEntry>(),
  };
}

export type RunState = Awaited<ReturnType<typeof createRunState>>;
