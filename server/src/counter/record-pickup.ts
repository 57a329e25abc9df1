import { isLicenceSufficient } from '@zoji/core';
import type { Booking, ErrorBody, Parsed, User } from '@zoji/core/contract';

import { loadBooking } from '../bookings/load-bookings';
import { withBookingLocks } from '../bookings/locking';
import type { ServerContext } from '../context';
import { BookingEntity } from '../db/entities/booking';
import { CounterRecordEntity } from '../db/entities/counter-record';
import { ApiError } from '../http/api-error';
import { createCounterError } from './counter-error';
import { assertReadyForPickup } from './pickup-guards';

type PickupInput = Parsed<'POST /staff/bookings/:id/pickup', 'body'>;

function assertPickupInput(booking: BookingEntity, input: PickupInput): void {
  if (!isLicenceSufficient(input.licenceCategory, booking.licenceCategory)) {
    throw createCounterError(
      'wrong_licence',
      `licenceCategory is ${input.licenceCategory}; the vehicle requires ${booking.licenceCategory}.`,
    );
  }
  if (input.balanceCollected !== booking.balance) {
    throw createCounterError(
      'wrong_balance',
      `balanceCollected is ${input.balanceCollected}; expected ${booking.balance} paise.`,
    );
  }
  if (input.depositCollected !== booking.deposit) {
    throw createCounterError(
      'wrong_deposit',
      `depositCollected is ${input.depositCollected}; expected ${booking.deposit} paise.`,
    );
  }
}

export function previewPickup(
  context: ServerContext,
  staff: User,
  bookingId: string,
): Promise<{ refusal: ErrorBody | null }> {
  return withBookingLocks(context, bookingId, async (scope) => {
    try {
      await assertReadyForPickup(scope, staff);
      return { refusal: null };
    } catch (error) {
      if (error instanceof ApiError) return { refusal: error.body };
      throw error;
    }
  });
}

export async function recordPickup(
  context: ServerContext,
  staff: User,
  bookingId: string,
  input: PickupInput,
): Promise<Booking> {
  await withBookingLocks(context, bookingId, async (scope) => {
    const { manager, booking, now } = scope;
    await assertReadyForPickup(scope, staff);
    assertPickupInput(booking, input);

    const { odometerKm, fuelPercent, ...record } = input;
    await manager.update(BookingEntity, bookingId, {
      status: 'picked_up',
      pickedUpAt: new Date(now),
      occupiedFrom: new Date(Math.min(now, booking.occupiedFrom.getTime())),
    });
    await manager.insert(CounterRecordEntity, {
      ...record,
      bookingId,
      pickedUpById: staff.id,
      pickedUpBy: staff.name,
      licenceChecked: true,
      pickupOdometerKm: odometerKm,
      pickupFuelPercent: fuelPercent,
    });
  });
  return loadBooking(context, staff, bookingId);
}
