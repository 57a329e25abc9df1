import type { AvailableGearItem } from '@zoji/core/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { isRecordMissing } from '@/api-client/api-error';
import { useGear } from '@/api-client/gear';
import { useSettings } from '@/api-client/settings';
import { useVehicle } from '@/api-client/vehicles';
import { Button } from '@/components/common/button';
import { EmptyState } from '@/components/common/empty-state';
import { QueryState } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { StackHeader } from '@/components/common/stack-header';
import { RetiredVehicleState } from '@/components/vehicle/retired-vehicle-state';
import { useTranslation } from '@/context/language-context';
import { useSession } from '@/context/session-context';
import { useDraft, type DraftTrip } from '@/services/draft-store';

import type { KnownRates } from './estimate-quote';

export interface LoadedDraft extends KnownRates {
  trip: DraftTrip;
  gearItems: readonly AvailableGearItem[];
}

/** Confirmation clears the draft while these screens are still animating out. */
function useLastDraftTrip(): DraftTrip | null {
  const trip = useDraft((draft) => draft.trip);
  const [lastTrip, setLastTrip] = useState(trip);
  if (trip && trip !== lastTrip) setLastTrip(trip);
  return trip ?? lastTrip;
}

interface DraftTripLoaderProps {
  title: string;
  skeleton: ReactNode;
  children: (draft: LoadedDraft) => ReactNode;
}

/** Renders `children` with the draft and its rates, or a screen that says what is missing. */
export function DraftTripLoader({ title, skeleton, children }: DraftTripLoaderProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const isHydrated = useDraft((draft) => draft.isHydrated);
  const trip = useLastDraftTrip();
  const queries = [useVehicle(trip?.vehicleId), useGear(), useSettings()] as const;
  const [{ data: vehicle, error: vehicleError }, { data: gearItems }, { data: settings }] = queries;
  const isRetired = isRecordMissing(vehicleError);

  if (trip && vehicle && gearItems && settings && !isRetired) {
    return children({ trip, vehicle, gearItems, settings });
  }

  function renderState(): ReactNode {
    if (isRetired) return <RetiredVehicleState />;
    if (isHydrated && !trip) {
      return (
        <EmptyState
          icon="receipt-text-outline"
          title={t('quote.empty.title')}
          message={t('quote.empty.message')}
        >
          <Button title={t('quote.empty.action')} onPress={() => router.dismissTo('/')} />
          {/* A browser's Back button reaches this state from the pass of a trip just paid for. */}
          {user && (
            <Button
              variant="ghost"
              title={t('common.tabs.bookings')}
              onPress={() => router.dismissTo('/bookings')}
            />
          )}
        </EmptyState>
      );
    }
    const query = {
      data: undefined,
      error: queries.find(({ error }) => error)?.error,
      refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
    };
    return <QueryState query={query} skeleton={skeleton} />;
  }

  return <Screen header={<StackHeader title={title} />}>{renderState()}</Screen>;
}
