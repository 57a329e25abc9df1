import { addHubDays, toInstant } from '@zoji/core';

import { SAMPLE_FLEET } from '../../../dev/sample-data/fleet';
import { SAMPLE_BLOCKS } from '../../../dev/sample-data/schedule';
import type { ScreenFixtures } from './define-screen';

/** Opens `route` as staff on the day of seeding, also in a run that passes the hub's midnight. */
export async function openOnSampleDay({ hub, openApp }: ScreenFixtures, route: string) {
  const staff = await hub.createStaff();
  const [{ vehicleIndex, firstDayOffset }] = SAMPLE_BLOCKS;
  const vehicles = await staff.api.request('GET /staff/vehicles');
  const { id } = vehicles.items.find(({ plate }) => plate === SAMPLE_FLEET[vehicleIndex].plate)!;
  const blocks = await staff.api.request('GET /staff/blocks', { query: { vehicleId: id } });
  const seedDate = addHubDays(blocks.items[0].from, -firstDayOffset);

  await hub.setClock(Math.min(Date.now(), toInstant(seedDate, '23:00')));
  await openApp(route, { session: staff });
}
