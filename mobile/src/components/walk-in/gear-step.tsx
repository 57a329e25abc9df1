import {
  calculatePrice,
  countRentalDays,
  formatRupees,
  type GearSelection,
  getRidePeriod,
} from '@zoji/core';
import type { Vehicle } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useGear } from '@/api-client/gear';
import { useSettings } from '@/api-client/settings';
import type { WalkInTrip } from '@/api-client/walk-ins';
import { Button } from '@/components/common/button';
import { EmptyState } from '@/components/common/empty-state';
import { Footer } from '@/components/common/footer';
import { QueryView } from '@/components/common/query-view';
import { RowsSkeleton } from '@/components/common/rows-skeleton';
import { Screen } from '@/components/common/screen';
import { GearPicker } from '@/components/gear/gear-picker';
import { getQuantity } from '@/components/gear/gear-selection';
import { useTranslation } from '@/context/language-context';

interface GearStepProps {
  header: ReactNode;
  trip: WalkInTrip;
  vehicle: Vehicle;
  onChange: (gear: GearSelection[]) => void;
  onContinue: () => void;
}

export function GearStep({
  header,
  trip,
  vehicle,
  onChange,
  onContinue,
}: GearStepProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings().data;
  const gearQuery = useGear({ from: trip.pickupAt, to: trip.returnAt, purpose: 'walk_in' });

  const days = countRentalDays(getRidePeriod(trip));
  const gear = (gearQuery.data ?? []).map((item) => ({
    ...item,
    qty: getQuantity(trip.gear, item.id),
  }));
  const price =
    settings && calculatePrice({ days, vehicle, gear, gstRatePercent: settings.gstRatePercent });
  const shortNames = gear.filter((item) => item.qty > item.available).map((item) => item.name);
  const hasShortage = shortNames.length > 0;

  return (
    <Screen
      header={header}
      footer={
        <Footer
          amount={price && formatRupees(price.total)}
          caption={t('walkIn.daysWithGst', { count: days })}
          note={
            hasShortage
              ? t('changes.errors.gear_unavailable', { names: shortNames.join(', ') })
              : undefined
          }
        >
          <Button title={t('common.continue')} disabled={hasShortage} onPress={onContinue} />
        </Footer>
      }
    >
      <QueryView query={gearQuery} skeleton={<RowsSkeleton />}>
        {(items) =>
          items.length > 0 ? (
            <GearPicker items={items} value={trip.gear} days={days} onChange={onChange} />
          ) : (
            <EmptyState
              icon="tent"
              title={t('walkIn.noGear.title')}
              message={t('walkIn.noGear.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
