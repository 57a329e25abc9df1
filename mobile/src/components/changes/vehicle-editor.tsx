import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useMoveOptions } from '@/api-client/changes';
import { SectionTitle } from '@/components/common/section-title';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

import { formatPriceDifference } from './change-text';
import type { ChangeDraft } from './use-change-draft';
import { VehicleOptionCard } from './vehicle-option-card';
import { VehicleOptionList } from './vehicle-option-list';

interface VehicleEditorProps {
  booking: Booking;
  draft: ChangeDraft;
  /** Scrolls with the list, above the booked vehicle. */
  header: ReactNode;
}

export function VehicleEditor({ booking, draft, header }: VehicleEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const optionsQuery = useMoveOptions(booking, draft.changes);
  const { pickupAt = booking.pickupAt, returnAt = booking.returnAt } = draft.changes;

  return (
    <VehicleOptionList
      query={optionsQuery}
      selectedId={draft.vehicleId}
      getPriceNote={(option) => formatPriceDifference(option.total - booking.total, t)}
      onSelect={(vehicle) => draft.updateDraft({ vehicleId: vehicle.id })}
      header={
        <>
          {header}
          <VehicleOptionCard
            option={booking}
            priceNote={t('changes.booked')}
            isSelected={draft.vehicleId === booking.vehicleId}
            onSelect={() => draft.updateDraft({ vehicleId: booking.vehicleId })}
          />
          <SectionTitle
            title={t('changes.freeVehicles', { dates: formatDateRange(pickupAt, returnAt) })}
          />
        </>
      }
    />
  );
}
