import {
  calculateExtensionDue,
  findDepositRefusal,
  type GearSelection,
  SERVICE_BUFFER_MS,
  sumBy,
} from '@zoji/core';
import type { Booking, CounterRecord, Parsed, User } from '@zoji/core/contract';

import { assertStatus } from '../bookings/booking-guards';
import { loadBooking } from '../bookings/load-bookings';
import { withBookingLocks } from '../bookings/locking';
import type { ServerContext } from '../context';
import { BookingEntity } from '../db/entities/booking';
import type { BookingGearEntity } from '../db/entities/booking-gear';
import { CounterRecordEntity } from '../db/entities/counter-record';
import { createCounterError } from './counter-error';

type ReturnInput = Parsed<'POST /staff/bookings/:id/return', 'body'>;

function countGear(lines: readonly GearSelection[], gearItemId: string): number {
  return sumBy(lines, (line) => (line.gearItemId === gearItemId ? line.qty : 0));
}

function assertGearWasIssued(
  issued: readonly GearSelection[],
  returned: readonly GearSelection[],
): void {
  for (const { gearItemId } of returned) {
    const issuedQty = countGear(issued, gearItemId);
    const returnedQty = countGear(returned, gearItemId);
    if (returnedQty > issuedQty) {
      throw createCounterError(
        'wrong_gear',
        `gear returns ${returnedQty} of item ${gearItemId}; the booking has ${issuedQty}.`,
      );
    }
  }
}

function listMissingGear(
  issued: readonly BookingGearEntity[],
  returned: readonly GearSelection[],
): CounterRecord['missingGear'] {
  return issued
    .map(({ gearItemId, name, qty }) => ({
      gearItemId,
      name,
      qty: qty - countGear(returned, gearItemId),
    }))
    .filter((line) => line.qty > 0);
}

function assertReturnAmounts(
  input: ReturnInput,
  depositCollected: number,
  extensionDue: number,
): void {
  const depositRefusal = findDepositRefusal(input, depositCollected);
  if (depositRefusal === 'deposit_exceeded') {
    throw createCounterError(
      'deposit_exceeded',
      `depositReturned is ${input.depositReturned}; only ${depositCollected} paise was collected.`,
    );
  }
  if (depositRefusal === 'note_required') {
    throw createCounterError(
      'note_required',
      `notes is required, because ${depositCollected - input.depositReturned} paise of the deposit is kept.`,
    );
  }
  if (input.extensionCollected !== undefined && input.extensionCollected !== extensionDue) {
    throw createCounterError(
      'wrong_extension',
      `extensionCollected is ${input.extensionCollected}; expected ${extensionDue} paise.`,
    );
  }
}

/** Availability is not checked: a return is recorded even if it overlaps the next booking. */
export async function recordReturn(
  context: ServerContext,
  staff: User,
  bookingId: string,
  input: ReturnInput,
): Promise<Booking> {
  await withBookingLocks(context, bookingId, async ({ manager, booking, gearLines, now }) => {
    assertStatus(booking, ['picked_up']);
    const counterRecord = await manager.findOneByOrFail(CounterRecordEntity, { bookingId });
    const extensionDue = calculateExtensionDue({ ...booking, counterRecord });
    const { gear = gearLines, depositReturnMethod = counterRecord.depositMethod } = input;
    assertReturnAmounts(input, counterRecord.depositCollected, extensionDue);
    assertGearWasIssued(gearLines, gear);

    await manager.update(BookingEntity, bookingId, {
      status: 'returned',
      returnedAt: new Date(now),
      bufferEndsAt: new Date(now + SERVICE_BUFFER_MS),
    });
    await manager.update(CounterRecordEntity, bookingId, {
      returnedById: staff.id,
      returnedBy: staff.name,
      extensionCollected: extensionDue,
      extensionMethod: extensionDue > 0 ? input.extensionMethod : null,
      depositReturned: input.depositReturned,
      depositReturnMethod,
      returnOdometerKm: input.odometerKm,
      returnFuelPercent: input.fuelPercent,
      missingGear: listMissingGear(gearLines, gear),
      notes: input.notes,
    });
  });
  return loadBooking(context, staff, bookingId);
}
