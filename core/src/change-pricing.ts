import type { ChangeCause } from './enums';
import { PAISE_PER_RUPEE } from './money';
import { getRidePeriod } from './period';
import {
  addGst,
  calculatePrice,
  calculateRental,
  type GearRate,
  type Price,
  type PriceInput,
  type VehicleRates,
} from './pricing';
import { countRentalDays } from './ride-dates';
import { type GearSelection, isSameTrip, type Trip } from './trip';

type RateCard = PriceInput['vehicle'];
type Charges = Pick<Price, 'total' | 'deposit'>;

/** The fields of a booking that determine its price after a change. */
export interface PricedBooking extends Trip, Price, VehicleRates {
  gstRatePercent: number;
  /** Null before pickup. */
  counterRecord: { balanceCollected: number } | null;
}

export interface ChangedTrip extends Trip {
  /** Today's rates of the trip's vehicle. */
  vehicle: RateCard;
  /** An item that is already on the booking carries its booked rate. */
  gear: readonly (GearSelection & GearRate)[];
}

export interface ChangedPrice extends Price, VehicleRates {
  /** The part of the advance that exceeds the new total. */
  refund: number;
}

function selectRates(booking: PricedBooking, trip: ChangedTrip, cause: ChangeCause): VehicleRates {
  if (trip.vehicleId === booking.vehicleId) return booking;
  if (cause === 'renter') return trip.vehicle;
  const days = countRentalDays(getRidePeriod(trip));
  const isCheaper = calculateRental(days, trip.vehicle) < calculateRental(days, booking);
  return isCheaper ? trip.vehicle : booking;
}

function selectDeposit(booking: PricedBooking, trip: ChangedTrip, cause: ChangeCause): number {
  if (booking.counterRecord || trip.vehicleId === booking.vehicleId) return booking.deposit;
  return cause === 'hub' ? Math.min(booking.deposit, trip.vehicle.deposit) : trip.vehicle.deposit;
}

/** After pickup no rental is refunded, and an extension never lowers the total. */
function getMinimumTotal(booking: PricedBooking, trip: Trip): number {
  if (!booking.counterRecord) return 0;
  const isExtension = getRidePeriod(trip).end > getRidePeriod(booking).end;
  if (isExtension || isSameTrip(booking, trip)) return booking.total;
  return booking.advance + booking.counterRecord.balanceCollected;
}

/** The exact inverse of `addGst`: GST is a whole rupee, and the estimate is off by under half. */
export function removeGst(total: number, gstRatePercent: number): number {
  const estimatedGst = (total * gstRatePercent) / (100 + gstRatePercent);
  return total - Math.round(estimatedGst / PAISE_PER_RUPEE) * PAISE_PER_RUPEE;
}

/**
 * Prices the whole booking again as `trip`, at the booking's tax rate. Where a minimum total
 * applies, `rental` absorbs the difference, so that the lines still add up to the total.
 */
export function repriceBooking(
  booking: PricedBooking,
  trip: ChangedTrip,
  cause: ChangeCause,
): ChangedPrice {
  const { gstRatePercent } = booking;
  const { dayRate, weekRate } = selectRates(booking, trip, cause);
  const price = calculatePrice({
    days: countRentalDays(getRidePeriod(trip)),
    vehicle: { dayRate, weekRate, deposit: selectDeposit(booking, trip, cause) },
    gear: trip.gear,
    gstRatePercent,
  });

  const minimumSubtotal = removeGst(getMinimumTotal(booking, trip), gstRatePercent);
  const rental = Math.max(price.rental, minimumSubtotal - price.gearTotal);
  const { gst, total } = addGst(rental + price.gearTotal, gstRatePercent);
  const advance = Math.min(booking.advance, total);
  return {
    ...price,
    dayRate,
    weekRate,
    rental,
    gst,
    total,
    advance,
    balance: total - advance,
    refund: booking.advance - advance,
  };
}

export function isPriceIncrease(before: Charges, after: Charges): boolean {
  return after.total > before.total || after.deposit > before.deposit;
}
