import { priceTrip, type GearSelection, type Period } from '@zoji/core';
import type { GearItem, Quote, Settings, Vehicle } from '@zoji/core/contract';

export interface KnownRates {
  vehicle: Vehicle;
  gearItems: readonly GearItem[];
  settings: Settings;
}

/** Prices a trip from cached rates. Gear that is not in `gearItems` is left out. */
export function estimateQuote(
  { vehicle, gearItems, settings }: KnownRates,
  ride: Period,
  selection: readonly GearSelection[],
): Quote {
  const gear = selection.flatMap((line) => {
    const item = gearItems.find(({ id }) => id === line.gearItemId);
    return item ? [{ ...line, item }] : [];
  });
  return priceTrip({ vehicle, gear }, ride, settings.gstRatePercent);
}
