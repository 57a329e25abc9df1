import { findNearestAvailableRide, formatRupees, MINUTE_MS, type Period } from '@zoji/core';
import type { Vehicle } from '@zoji/core/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useVehicleSearch } from '@/components/browse/use-vehicle-search';
import { Card } from '@/components/common/card';
import { ListRow } from '@/components/common/list-row';
import { SectionTitle } from '@/components/common/section-title';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-now';

import { listSimilarVehicles } from './similar-vehicles';
import { VehicleRow } from './vehicle-row';

interface RideAlternativesProps {
  vehicle: Vehicle;
  /** The dates for which `vehicle` is not available. */
  ride: Period;
  unavailable: readonly Period[];
  onRideChange: (ride: Period) => void;
}

export function RideAlternatives({
  vehicle,
  ride,
  unavailable,
  onRideChange,
}: RideAlternativesProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormat();
  const now = useServerNow(MINUTE_MS);
  const nearestRide = findNearestAvailableRide(ride, { unavailable, now });
  const { data: candidates = [], dateCheck } = useVehicleSearch(ride);
  const similarVehicles = dateCheck === 'passed' ? listSimilarVehicles(vehicle, candidates) : [];

  return (
    <>
      {nearestRide && (
        <>
          <SectionTitle title={t('vehicle.taken.nearest')} />
          <Card>
            <ListRow
              icon="calendar-check-outline"
              title={`${formatDate(nearestRide.start)} – ${formatDate(nearestRide.end)}`}
              subtitle={t('vehicle.taken.sameBike')}
              onPress={() => onRideChange(nearestRide)}
            />
          </Card>
        </>
      )}
      {similarVehicles.length > 0 && (
        <>
          <SectionTitle
            title={t('vehicle.taken.similar', { dates: formatDateRange(ride.start, ride.end) })}
          />
          <Card>
            {similarVehicles.map((similar) => (
              <VehicleRow
                key={similar.id}
                vehicle={similar}
                subtitle={`${t(`common.vehicleType.${similar.type}`)} · ${similar.plate}\n${formatRupees(similar.dayRate)} ${t('common.perDay')}`}
                onPress={() =>
                  router.replace({ pathname: '/vehicle/[id]', params: { id: similar.id } })
                }
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
