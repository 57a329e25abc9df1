import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { calculatePrice, countRentalDays, type Period, type Price } from '@zoji/core';
import type { Vehicle } from '@zoji/core/contract';
import { memo, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSettings } from '@/api-client/settings';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { UncheckedBanner } from '@/components/draft/unchecked-banner';
import { useDraftRide } from '@/components/draft/use-draft-ride';
import { sizes, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { BrowseEmptyState } from './browse-empty-state';
import { BrowseHeader, type TypeFilter } from './browse-header';
import { BrowseSkeleton } from './browse-skeleton';
import { useVehicleSearch } from './use-vehicle-search';
import { VehicleCard } from './vehicle-card';

const MIN_COLUMN_WIDTH = 350;
const CELL_PADDING = spacing.md / 2;

const VehicleBrowser = memo(function VehicleBrowser({ ride }: { ride: Period | null }): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState<TypeFilter>('all');
  const search = useVehicleSearch(ride);
  const { data: settings, refetch: refetchSettings } = useSettings();
  const refreshControl = useRefreshControl(() =>
    Promise.all([search.refetch(), refetchSettings()]),
  );
  const listRef = useRef<FlashListRef<Vehicle>>(null);
  useScrollToTop(listRef);

  const listWidth = Math.min(useWindowDimensions().width, sizes.wideContentWidth);
  const columnCount = Math.max(1, Math.floor(listWidth / MIN_COLUMN_WIDTH));
  const vehicles = useMemo(
    () => search.data?.filter((vehicle) => type === 'all' || vehicle.type === type) ?? [],
    [search.data, type],
  );

  function getPrice(vehicle: Vehicle): Price | undefined {
    if (!ride || !settings) return undefined;
    const { gstRatePercent } = settings;
    return calculatePrice({ days: countRentalDays(ride), vehicle, gear: [], gstRatePercent });
  }

  return (
    <Screen wide scroll={false} padded={false}>
      <FlashList
        ref={listRef}
        data={vehicles}
        numColumns={columnCount}
        keyExtractor={(vehicle) => vehicle.id}
        // A filter replaces the list, so the scroll offset must not follow a surviving card.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <VehicleCard vehicle={item} dateCheck={search.dateCheck} price={getPrice(item)} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.section}>
            <BrowseHeader ride={ride} type={type} onTypeChange={setType} isWide={columnCount > 1} />
            {search.dateCheck === 'failed' && vehicles.length > 0 && (
              <UncheckedBanner message={t('browse.unchecked')} onRetry={search.refetch} />
            )}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.section}>
            <QueryView query={search} skeleton={<BrowseSkeleton columnCount={columnCount} />}>
              {(vehiclesOfAnyType) => (
                <BrowseEmptyState
                  checkedRide={search.dateCheck === 'passed' ? ride : null}
                  hasOtherTypes={vehiclesOfAnyType.length > 0}
                  onShowAllTypes={() => setType('all')}
                />
              )}
            </QueryView>
          </View>
        }
      />
    </Screen>
  );
});

/** Stays mounted under Vehicle detail, where a date tap must not render or search this list again. */
export function BrowseScreen(): ReactNode {
  const isFocused = useIsFocused();
  const draftRide = useDraftRide();
  const [searchedRide, setSearchedRide] = useState(draftRide);
  if (isFocused && draftRide !== searchedRide) setSearchedRide(draftRide);

  return <VehicleBrowser ride={searchedRide} />;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg - CELL_PADDING, paddingVertical: CELL_PADDING },
  section: { gap: spacing.md, padding: CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
