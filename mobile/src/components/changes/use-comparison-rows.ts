import { formatRupees, listChangedFields, TRIP_FIELDS, type TripField } from '@zoji/core';
import type { BookingSnapshot } from '@zoji/core/contract';

import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

const AMOUNT_FIELDS = ['total', 'deposit'] as const;

export interface ComparisonRow {
  field: TripField | (typeof AMOUNT_FIELDS)[number];
  label: string;
  before: string;
  after: string;
  isChanged: boolean;
}

/** Describes each field of a booking before and after a change, in the user's language. */
export function useComparisonRows(
  before: BookingSnapshot,
  after: BookingSnapshot,
): ComparisonRow[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  function formatSnapshot(snapshot: BookingSnapshot): Record<ComparisonRow['field'], string> {
    const gearLines = snapshot.gear.map(({ name, qty }) => `${qty} × ${name}`);
    return {
      vehicleId: `${snapshot.vehicleModel}\n${snapshot.vehiclePlate}`,
      pickupAt: formatDateTime(snapshot.pickupAt),
      returnAt: formatDateTime(snapshot.returnAt),
      gear: gearLines.join('\n') || t('changes.noGear'),
      total: formatRupees(snapshot.total),
      deposit: formatRupees(snapshot.deposit),
    };
  }

  const beforeTexts = formatSnapshot(before);
  const afterTexts = formatSnapshot(after);
  const changedFields = [
    ...listChangedFields(before, after),
    ...AMOUNT_FIELDS.filter((field) => before[field] !== after[field]),
  ];

  return [...TRIP_FIELDS, ...AMOUNT_FIELDS].map((field) => ({
    field,
    label: t(`changes.fields.${field}`),
    before: beforeTexts[field],
    after: afterTexts[field],
    isChanged: changedFields.includes(field),
  }));
}
