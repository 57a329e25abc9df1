import type { ReactNode } from 'react';

import { isRecordMissing } from '@/api-client/api-error';
import { useVehicle } from '@/api-client/vehicles';
import { CalendarSkeleton } from '@/components/changes/calendar-skeleton';
import { QueryState } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Skeleton } from '@/components/common/skeleton';
import { StackHeader } from '@/components/common/stack-header';

import { RetiredVehicleState } from './retired-vehicle-state';
import { VehicleDetail } from './vehicle-detail';
import { PHOTO_ASPECT_RATIO } from './vehicle-photo';

function VehicleSkeleton(): ReactNode {
  return (
    <>
      <Skeleton aspectRatio={PHOTO_ASPECT_RATIO} radius="card" />
      <Skeleton width="55%" height={28} />
      <Skeleton width="80%" />
      <CalendarSkeleton />
    </>
  );
}

export function VehicleScreen({ vehicleId }: { vehicleId: string }): ReactNode {
  const vehicleQuery = useVehicle(vehicleId);
  const isRetired = isRecordMissing(vehicleQuery.error);

  if (vehicleQuery.data && !isRetired) {
    return <VehicleDetail vehicle={vehicleQuery.data} refetchVehicle={vehicleQuery.refetch} />;
  }

  return (
    <Screen header={<StackHeader />}>
      {isRetired ? (
        <RetiredVehicleState />
      ) : (
        <QueryState query={vehicleQuery} skeleton={<VehicleSkeleton />} />
      )}
    </Screen>
  );
}
