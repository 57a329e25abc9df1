import type { GearItem, Vehicle } from './contract/availability';
import type { Quote } from './contract/quotes';
import { toIsoString } from './hub-time';
import type { Period } from './period';
import { calculateLineTotal, calculatePrice } from './pricing';
import { CANCELLATION_TERMS } from './refund';
import { countRentalDays } from './ride-dates';
import type { GearSelection } from './trip';

/** The catalogue fields that determine the quote of one trip. */
interface TripRates {
  vehicle: Pick<Vehicle, 'id' | 'dayRate' | 'weekRate' | 'deposit'>;
  gear: readonly (GearSelection & { item: Pick<GearItem, 'name' | 'icon' | 'dayRate'> })[];
}

export function priceTrip(
  { vehicle, gear }: TripRates,
  ride: Period,
  gstRatePercent: number,
): Quote {
  const days = countRentalDays(ride);
  const lines = gear
    .map(({ gearItemId, qty, item: { name, icon, dayRate } }) => ({
      gearItemId,
      name,
      icon,
      dayRate,
      qty,
      lineTotal: calculateLineTotal({ dayRate, qty }, days),
    }))
    .sort((first, second) => first.name.localeCompare(second.name));
  return {
    vehicleId: vehicle.id,
    pickupAt: toIsoString(ride.start),
    returnAt: toIsoString(ride.end),
    gear: lines,
    dayRate: vehicle.dayRate,
    weekRate: vehicle.weekRate,
    gstRatePercent,
    ...CANCELLATION_TERMS,
    ...calculatePrice({ days, vehicle, gear: lines, gstRatePercent }),
  };
}
