import { countRentalDays, formatRupees, type Period } from '@zoji/core';
import type { Vehicle } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useWalkInOptions } from '@/api-client/walk-ins';
import { VehicleOptionList } from '@/components/changes/vehicle-option-list';
import { Button } from '@/components/common/button';
import { Footer } from '@/components/common/footer';
import { Screen } from '@/components/common/screen';
import { useTranslation } from '@/context/language-context';

interface VehicleStepProps {
  header: ReactNode;
  ride: Period;
  selectedId: string | undefined;
  onSelect: (vehicle: Vehicle) => void;
  onContinue: (vehicle: Vehicle) => void;
  onChangeDates: () => void;
}

export function VehicleStep({
  header,
  ride,
  selectedId,
  onSelect,
  onContinue,
  onChangeDates,
}: VehicleStepProps): ReactNode {
  const { t } = useTranslation();
  const optionsQuery = useWalkInOptions(ride);
  const selected = optionsQuery.data?.find((option) => option.vehicle.id === selectedId);

  return (
    <Screen
      scroll={false}
      header={header}
      footer={
        optionsQuery.data?.length === 0 ? (
          <Button title={t('walkIn.changeDates')} onPress={onChangeDates} />
        ) : (
          <Footer
            amount={selected && formatRupees(selected.total)}
            caption={selected?.vehicle.model}
            note={selected ? undefined : t('walkIn.chooseVehicle')}
          >
            <Button
              title={t('common.continue')}
              disabled={!selected}
              onPress={() => selected && onContinue(selected.vehicle)}
            />
          </Footer>
        )
      }
    >
      <VehicleOptionList
        query={optionsQuery}
        selectedId={selectedId}
        getPriceNote={() => t('walkIn.daysWithGst', { count: countRentalDays(ride) })}
        onSelect={onSelect}
      />
    </Screen>
  );
}
