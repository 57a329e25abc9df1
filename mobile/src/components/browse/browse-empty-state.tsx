import type { Period } from '@zoji/core';
import { useState, type ReactNode } from 'react';

import { useVehicles } from '@/api-client/vehicles';
import { Button } from '@/components/common/button';
import { EmptyState } from '@/components/common/empty-state';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { setDraftRide } from '@/services/draft-store';

import { DatesSheet } from './dates-sheet';

interface BrowseEmptyStateProps {
  /** The dates that the list was filtered by, if any. */
  checkedRide: Period | null;
  /** True when only the type filter makes the list empty. */
  hasOtherTypes: boolean;
  onShowAllTypes: () => void;
}

export function BrowseEmptyState({
  checkedRide,
  hasOtherTypes,
  onShowAllTypes,
}: BrowseEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const catalogueQuery = useVehicles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (hasOtherTypes) {
    return (
      <EmptyState
        icon="motorbike"
        title={t(checkedRide ? 'browse.emptyType.freeTitle' : 'browse.emptyType.title')}
        message={t('browse.emptyType.message')}
      >
        <Button title={t('browse.emptyType.action')} onPress={onShowAllTypes} />
      </EmptyState>
    );
  }

  if (!checkedRide || catalogueQuery.data?.length === 0) {
    return (
      <EmptyState
        icon="motorbike"
        title={t('browse.emptyFleet.title')}
        message={t('browse.emptyFleet.message')}
      >
        <Button
          variant="outline"
          title={t('browse.emptyFleet.action')}
          onPress={() => catalogueQuery.refetch()}
        />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="calendar-remove-outline"
      title={t('browse.nothingFree.title', {
        dates: formatDateRange(checkedRide.start, checkedRide.end),
      })}
      message={t('browse.nothingFree.message')}
    >
      <Button title={t('browse.nothingFree.changeDates')} onPress={() => setIsSheetOpen(true)} />
      <Button
        variant="ghost"
        title={t('browse.nothingFree.showAll')}
        onPress={() => setDraftRide(null)}
      />
      {isSheetOpen && (
        <DatesSheet
          initialRide={checkedRide}
          onApply={setDraftRide}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </EmptyState>
  );
}
