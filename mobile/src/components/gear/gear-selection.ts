import { normalizeGear, type GearSelection } from '@zoji/core';

export function getQuantity(gear: readonly GearSelection[], gearItemId: string): number {
  return gear.find((line) => line.gearItemId === gearItemId)?.qty ?? 0;
}

export function replaceQuantity(
  gear: readonly GearSelection[],
  gearItemId: string,
  qty: number,
): GearSelection[] {
  const otherLines = gear.filter((line) => line.gearItemId !== gearItemId);
  return normalizeGear([...otherLines, { gearItemId, qty }]);
}

/** Lowers each quantity to the limit that `getAvailable` returns for its item. */
export function limitQuantities(
  gear: readonly GearSelection[],
  getAvailable: (gearItemId: string) => number,
): GearSelection[] {
  return gear.map(({ gearItemId, qty }) => ({
    gearItemId,
    qty: Math.min(qty, getAvailable(gearItemId)),
  }));
}
