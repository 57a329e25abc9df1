// There is no seed, because the interleaving of the processes could not be replayed with one.
import { randomInt } from 'node:crypto';

export function drawBoolean(probability: number) {
  return Math.random() < probability;
}

/** Returns undefined for an empty list. */
export function drawItem<Item>(items: readonly Item[]): Item | undefined {
  return items.length > 0 ? items[randomInt(items.length)] : undefined;
}
