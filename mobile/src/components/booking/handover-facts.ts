import { formatRupees, type CounterMethod } from '@zoji/core';
import type { CounterRecord } from '@zoji/core/contract';

import type { Translate } from '@/locales';
import { formatGearQuantity } from '@/utils/booking-text';

/** `value` is null or empty when staff did not record it. */
export interface HandoverFact {
  label: string;
  value: string | null;
}

function formatCollection(
  amount: number,
  method: CounterMethod | null,
  t: Translate,
): string | null {
  if (amount === 0 || method === null) return null;
  return `${formatRupees(amount)} · ${t(`common.paymentMethod.${method}`)}`;
}

function listReadings(km: number | null, fuelPercent: number | null, t: Translate): HandoverFact[] {
  return [
    {
      label: t('bookings.handover.odometer'),
      value: km === null ? null : t('bookings.handover.km', { km: km.toLocaleString('en-IN') }),
    },
    { label: t('bookings.handover.fuel'), value: fuelPercent === null ? null : `${fuelPercent}%` },
  ];
}

export function listPickupFacts(record: CounterRecord, t: Translate): HandoverFact[] {
  return [
    { label: t('bookings.handover.licence'), value: t(`common.licence.${record.licenceCategory}`) },
    { label: t('bookings.handover.id'), value: t(`common.idType.${record.idType}`) },
    {
      label: t('bookings.handover.balance'),
      value: formatCollection(record.balanceCollected, record.balanceMethod, t),
    },
    {
      label: t('bookings.handover.deposit'),
      value: formatCollection(record.depositCollected, record.depositMethod, t),
    },
    ...listReadings(record.pickupOdometerKm, record.pickupFuelPercent, t),
    { label: t('bookings.handover.marks'), value: record.existingMarks },
  ];
}

export function listReturnFacts(record: CounterRecord, t: Translate): HandoverFact[] {
  const depositKept = record.depositCollected - (record.depositReturned ?? 0);
  return [
    ...listReadings(record.returnOdometerKm, record.returnFuelPercent, t),
    {
      label: t('bookings.handover.extension'),
      value: formatCollection(record.extensionCollected, record.extensionMethod, t),
    },
    {
      label: t('bookings.handover.missingGear'),
      value: record.missingGear.map(formatGearQuantity).join(', '),
    },
    {
      label: t('bookings.handover.depositKept'),
      value: depositKept > 0 ? formatRupees(depositKept) : null,
    },
    { label: t('bookings.handover.notes'), value: record.notes },
  ];
}
