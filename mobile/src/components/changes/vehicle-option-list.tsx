import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Vehicle, VehicleOption } from '@zoji/core/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { QueryState } from '@/components/common/query-view';
import { RowsSkeleton } from '@/components/common/rows-skeleton';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

import { getChangeErrorMessage } from './change-text';
import { VehicleOptionCard } from './vehicle-option-card';

function EmptyList({ query }: { query: UseQueryResult<VehicleOption[]> }): ReactNode {
  const { t } = useTranslation();
  const hasDateError = query.error?.code === 'invalid_dates';

  if (!query.data && !hasDateError) return <QueryState query={query} skeleton={<RowsSkeleton />} />;
  return (
    <EmptyState
      icon="motorbike-off"
      title={t('changes.noVehicles.title')}
      message={
        hasDateError ? getChangeErrorMessage(query.error, t) : t('changes.noVehicles.message')
      }
    />
  );
}

interface VehicleOptionListProps {
  query: UseQueryResult<VehicleOption[]>;
  selectedId: string | undefined;
  getPriceNote: (option: VehicleOption) => string;
  onSelect: (vehicle: Vehicle) => void;
  header?: ReactNode;
}

/** A list that scrolls itself, for a `Screen` with `scroll={false}`. */
export function VehicleOptionList({
  query,
  selectedId,
  getPriceNote,
  onSelect,
  header,
}: VehicleOptionListProps): ReactNode {
  // The vehicle that was selected when the list opened comes first, so that it is in view.
  const [firstId] = useState(selectedId);
  const options = query.data ?? [];

  return (
    <FlashList
      data={[
        ...options.filter((option) => option.vehicle.id === firstId),
        ...options.filter((option) => option.vehicle.id !== firstId),
      ]}
      keyExtractor={(option) => option.vehicle.id}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={<EmptyList query={query} />}
      renderItem={({ item: option }) => (
        <View style={styles.item}>
          <VehicleOptionCard
            option={option}
            priceNote={getPriceNote(option)}
            isSelected={option.vehicle.id === selectedId}
            onSelect={() => onSelect(option.vehicle)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  item: { paddingBottom: spacing.sm },
});
