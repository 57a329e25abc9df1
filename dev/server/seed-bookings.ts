import { addHubDays, DAY_MS, toHubDate, toInstant, toIsoString } from '@zoji/core';
import type { User } from '@zoji/core/contract';
import { createOrder } from '@zoji/server/bookings/create-order';
import { holdBooking } from '@zoji/server/bookings/hold-booking';
import { loadReconciledBooking } from '@zoji/server/bookings/reconcile-orders';
import { createBlock } from '@zoji/server/catalogue/blocks';
import type { ServerContext } from '@zoji/server/context';

import {
  type RelativeTime,
  SAMPLE_BLOCKS,
  SAMPLE_BOOKINGS,
  type SampleBooking,
} from '../sample-data/schedule';
import type { StandIns } from './controls';
import type { SampleCatalogue } from './seed-catalogue';
import { insertUser } from './seed-users';

interface SeedState extends SampleCatalogue, StandIns {
  context: ServerContext;
  today: string;
}

function getVehicleId({ vehicles }: SeedState, vehicleIndex: number): string {
  const vehicle = vehicles[vehicleIndex];
  if (!vehicle) throw new Error(`The sample fleet has no vehicle at index ${vehicleIndex}.`);
  return vehicle.id;
}

function resolveTime({ today }: SeedState, [dayOffset, time]: RelativeTime): number {
  return toInstant(addHubDays(today, dayOffset), time);
}

/** Goes through the server's own actions, with the clock set to when each would have happened. */
async function seedBooking(state: SeedState, renter: User, sample: SampleBooking): Promise<void> {
  const { context, clock, paymentProvider, gearItems } = state;
  const pickupAt = resolveTime(state, sample.pickup);
  const gear = gearItems.map(({ id, name }) => ({ gearItemId: id, qty: sample.gear?.[name] ?? 0 }));

  clock.setTime(Math.min(Date.now(), pickupAt - 3 * DAY_MS));
  const hold = await holdBooking(context, renter, {
    vehicleId: getVehicleId(state, sample.vehicleIndex),
    pickupAt: toIsoString(pickupAt),
    returnAt: toIsoString(resolveTime(state, sample.return)),
    gear: gear.filter((line) => line.qty > 0),
  });
  const { orderId } = await createOrder(context, renter, hold.id);
  await paymentProvider.setOrderStatus(orderId, 'paid');
  await loadReconciledBooking(context, renter, hold.id);
}

export async function seedBookings(
  context: ServerContext,
  standIns: StandIns,
  catalogue: SampleCatalogue,
): Promise<void> {
  const state: SeedState = { ...catalogue, ...standIns, context, today: toHubDate(Date.now()) };

  for (const [index, sample] of SAMPLE_BOOKINGS.entries()) {
    const renter = await insertUser(context, {
      role: 'renter',
      phone: `+919000000${101 + index}`,
      name: `Sample renter ${String.fromCharCode('A'.charCodeAt(0) + index)}`,
      dateOfBirth: `${1980 + index}-03-12`,
    });
    await seedBooking(state, renter, sample);
  }
  standIns.clock.setTime(null);

  for (const block of SAMPLE_BLOCKS) {
    await createBlock(context, {
      vehicleId: getVehicleId(state, block.vehicleIndex),
      from: addHubDays(state.today, block.firstDayOffset),
      to: addHubDays(state.today, block.lastDayOffset),
      reason: block.reason,
    });
  }
}
