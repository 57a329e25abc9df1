import type { TripField } from '@zoji/core';

type ChangeKind = 'booking' | 'gear' | 'extension';

/** Classifies a non-empty list of changeable fields, for titles and captions. */
export function getChangeKind(changeableFields: readonly TripField[]): ChangeKind {
  if (changeableFields.includes('vehicleId')) return 'booking';
  return changeableFields.includes('gear') ? 'gear' : 'extension';
}
