import { randomInt, randomUUID } from 'node:crypto';

import { toHubDate } from '@zoji/core';

import { drawItem } from '../random';
import { INITIAL_GEAR_STOCK, type RunState } from '../run-state';
import { drawTrip, type Outcome, toOutcome } from './requests';

export async function addBlock(run: RunState): Promise<Outcome> {
  const { vehicleId, pickupAt } = drawTrip(run);
  const date = toHubDate(Date.parse(pickupAt));
  // The reason is unique because the server answers an identical request with the existing block.
  const block = { vehicleId, from: date, to: date, reason: `Service ${randomUUID()}` };
  const { ok, body } = await run.cluster.request('POST /staff/blocks', run.staffToken, block);
  if (ok) run.blockIds.push(body.id);
  return toOutcome(ok);
}

export async function removeBlock(run: RunState): Promise<Outcome> {
  const blockId = run.blockIds.pop();
  if (!blockId) return 'skipped';
  const { ok } = await run.cluster.request(`DELETE /staff/blocks/${blockId}`, run.staffToken);
  return toOutcome(ok);
}

export async function editStock(run: RunState): Promise<Outcome> {
  const route = `PATCH /staff/gear/${drawItem(run.gearItemIds)}`;
  const stock = INITIAL_GEAR_STOCK + randomInt(-1, 2);
  const { ok } = await run.cluster.request(route, run.staffToken, { stock });
  return toOutcome(ok);
}
