import type { GearItem, Vehicle } from '@zoji/core/contract';

import { withClient } from '../../../dev/server/prepare-database';
import { createBookingFlow, type BookingFlow } from './booking-flow';
import { expect, test as appTest } from './fixtures';

export { expect };

export const NOW = '2027-06-01T09:00:00+05:30';
/** Three days from 10:00, as the calendar selects them and as the API takes them. */
export const RIDE_DATES = ['2027-06-10', '2027-06-13'] as const;
export const RIDE = { pickupAt: '2027-06-10T04:30:00.000Z', returnAt: '2027-06-13T04:30:00.000Z' };

interface FlowFixtures {
  flow: BookingFlow;
  /** ₹1,500 a day, ₹8,000 a week, ₹5,000 deposit. */
  vehicle: Vehicle;
  /** ₹150 a day. */
  jacket: GearItem;
}

/** Each test starts at `NOW`, with a catalogue that holds only what it creates. */
export const test = appTest.extend<FlowFixtures>({
  hub: async ({ hub, server }, use) => {
    await withClient(server.databaseUrl, (client) =>
      client.query(`
        UPDATE vehicle SET active = false;
        UPDATE gear_item SET active = false;
        UPDATE settings SET notice = NULL`),
    );
    await hub.setClock(NOW);
    await use(hub);
  },
  flow: ({ page }, use) => use(createBookingFlow(page)),
  vehicle: async ({ hub }, use) => use(await hub.createVehicle({ model: 'Classic 350' })),
  jacket: async ({ hub }, use) => use(await hub.createGear({ name: 'Riding jacket' })),
});
