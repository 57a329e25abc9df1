import { countRentalDays, findDaySavingReturn, toHubTime, type Period } from '@zoji/core';
import { useState, type ReactNode } from 'react';

import { RidePicker } from '@/components/calendar/ride-picker';
import { BottomSheet } from '@/components/common/bottom-sheet';
import { Button } from '@/components/common/button';
import { Footer } from '@/components/common/footer';
import { useDateError } from '@/components/draft/use-draft-ride';
import { SavingOffer } from '@/components/vehicle/saving-offer';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { getDateErrorMessage } from '@/utils/error-message';

interface DatesSheetProps {
  initialRide: Period | null;
  onApply: (ride: Period | null) => void;
  onClose: () => void;
}

export function DatesSheet({ initialRide, onApply, onClose }: DatesSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const [ride, setRide] = useState(initialRide);
  const dateError = useDateError(ride);
  const savingReturn = ride && findDaySavingReturn(ride);

  function getDisabledReason(): string | undefined {
    if (!ride) return t('vehicle.picker.incomplete');
    return dateError ? getDateErrorMessage(dateError, t) : undefined;
  }

  function applyRide(): void {
    onClose();
    onApply(ride);
  }

  const disabledReason = getDisabledReason();
  const footer = (
    <>
      {ride && savingReturn !== null && (
        <SavingOffer
          title={t('vehicle.savings.earlierTitle', { time: toHubTime(savingReturn) })}
          onAccept={() => setRide({ start: ride.start, end: savingReturn })}
        />
      )}
      <Footer
        amount={ride ? t('common.days', { count: countRentalDays(ride) }) : undefined}
        caption={ride ? formatDateRange(ride.start, ride.end) : undefined}
        note={disabledReason}
      >
        <Button
          title={t('browse.dates.apply')}
          disabled={disabledReason !== undefined}
          onPress={applyRide}
        />
      </Footer>
    </>
  );

  return (
    <BottomSheet visible title={t('browse.dates.sheetTitle')} onClose={onClose} footer={footer}>
      <RidePicker ride={ride} onChange={setRide} />
    </BottomSheet>
  );
}
