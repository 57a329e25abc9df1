import {
  type ChangeCause,
  type GearSelection,
  getRidePeriod,
  listChangedFields,
  normalizeGear,
  type Period,
  toIsoString,
} from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import { useState } from 'react';

import type { TripChanges } from '@/api-client/changes';

interface DraftValues {
  /** Null while a new pickup day has no return yet. */
  ride: Period | null;
  vehicleId: string;
  gear: GearSelection[];
  cause: ChangeCause;
}

export interface ChangeDraft extends DraftValues {
  /** Only the fields that differ from the booking. */
  changes: TripChanges;
  hasChanges: boolean;
  updateDraft: (values: Partial<DraftValues>) => void;
}

/** Stores only the edits, so a field that someone else changes meanwhile is not changed back. */
export function useChangeDraft(booking: Booking, initialCause: ChangeCause): ChangeDraft {
  const [edits, setEdits] = useState<Partial<DraftValues>>({});
  const values: DraftValues = {
    ride: getRidePeriod(booking),
    vehicleId: booking.vehicleId,
    gear: normalizeGear(booking.gear),
    cause: initialCause,
    ...edits,
  };

  const { vehicleId, gear, cause } = values;
  const { start, end } = values.ride ?? getRidePeriod(booking);
  const trip = { vehicleId, gear, pickupAt: toIsoString(start), returnAt: toIsoString(end) };
  const changedFields = listChangedFields(booking, trip);

  return {
    ...values,
    changes: { ...Object.fromEntries(changedFields.map((field) => [field, trip[field]])), cause },
    hasChanges: changedFields.length > 0,
    updateDraft: (nextValues) => setEdits((previous) => ({ ...previous, ...nextValues })),
  };
}
