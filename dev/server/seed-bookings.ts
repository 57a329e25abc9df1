import { addHubDays, toHubDate } from '@zoji/core';
import type { User } from '@zoji/core/contract';
import { createBlock } from '@zoji/server/catalogue/blocks';
import type { ServerContext } from '@zoji/server/context';

import { SAMPLE_BLOCKS, SAMPLE_BOOKINGS } from '../sample-data/schedule';
import { type BookingEvent, createBookEvent, getVehicleId, type SeedState } from './booking-events';
import type { StandIns } from './controls';
import type { SampleCatalogue } from './seed-catalogue';
import { insertUser } from './seed-users';

const RENTER_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

async function createBookEvents(state: SeedState): Promise<BookingEvent[]> {
  const events: BookingEvent[] = [];
  for (const [renterIndex, letter] of RENTER_LETTERS.entries()) {
    const renter = await insertUser(state.context, {
      role: 'renter',
      phone: `+919000000${101 + renterIndex}`,
      name: `Sample renter ${letter}`,
      dateOfBirth: `${1978 + renterIndex}-03-12`,
    });
    const samples = SAMPLE_BOOKINGS.filter(
      (_, index) => index % RENTER_LETTERS.length === renterIndex,
    );
    events.push(...samples.map((sample) => createBookEvent(state, sample, renter)));
  }
  return events;
}

function removeEarliestEvent(events: BookingEvent[]): BookingEvent | undefined {
  return events.sort((first, second) => first.at - second.at).shift();
}

/** Runs every event up to the present in time order, so that receipt numbers follow their dates. */
async function replayEvents({ clock, now }: SeedState, events: BookingEvent[]): Promise<void> {
  let event = removeEarliestEvent(events);
  while (event && event.at <= now) {
    clock.setTime(event.at);
    const nextEvent = await event.run();
    if (nextEvent) events.push(nextEvent);
    event = removeEarliestEvent(events);
  }
  clock.setTime(null);
}

/** Goes through the server's own actions, with the clock set to when each would have happened. */
export async function seedBookings(
  context: ServerContext,
  standIns: StandIns,
  catalogue: SampleCatalogue,
  staff: User,
): Promise<void> {
  const now = context.clock();
  const state: SeedState = {
    ...catalogue,
    ...standIns,
    context,
    staff,
    now,
    today: toHubDate(now),
  };

  for (const block of SAMPLE_BLOCKS) {
    await createBlock(context, {
      vehicleId: getVehicleId(state, block.vehicleIndex),
      from: addHubDays(state.today, block.firstDayOffset),
      to: addHubDays(state.today, block.lastDayOffset),
      reason: block.reason,
    });
  }
  await replayEvents(state, await createBookEvents(state));
}
