import { addServiceBuffers, getDayStatus } from '@zoji/core';
import type { TimelineVehicle } from '@zoji/core/contract';
import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/common/banner';
import { BottomSheet } from '@/components/common/bottom-sheet';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { VehicleRow } from '@/components/vehicle/vehicle-row';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

import { getTimelineRidePeriod } from './timeline-layout';

interface GapSheetProps {
  vehicle: TimelineVehicle;
  date: string;
  onClose: () => void;
}

/** A day with no ride can always be blocked, but a service buffer may rule out booking it. */
export function GapSheet({ vehicle, date, onClose }: GapSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useFormat();
  const router = useRouter();
  const status = getDayStatus(
    date,
    vehicle.rides.map((ride) => ({
      kind: 'booking',
      ...addServiceBuffers(getTimelineRidePeriod(ride)),
    })),
  );

  function openRoute(href: Href): void {
    onClose();
    router.push(href);
  }

  const footer = (
    <>
      <Button
        icon="account-plus-outline"
        title={t('timeline.gap.book')}
        disabledReason={status === 'booked' ? t('timeline.gap.booked') : undefined}
        onPress={() => openRoute(`/staff/walk-in?vehicleId=${vehicle.id}&date=${date}`)}
      />
      <Button
        variant="outline"
        icon="wrench-outline"
        title={t('timeline.gap.block')}
        onPress={() => openRoute(`/staff/blocks/${vehicle.id}?from=${date}`)}
      />
    </>
  );

  return (
    <BottomSheet visible title={formatLongDate(date)} footer={footer} onClose={onClose}>
      <Card>
        <VehicleRow vehicle={vehicle} subtitle={vehicle.plate} />
      </Card>
      {status === 'partial' && <Banner tone="warn" message={t('timeline.gap.partial')} />}
    </BottomSheet>
  );
}
