import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTimeline } from '@/api-client/timeline';
import { EmptyCatalogue, NoSearchMatch } from '@/components/catalogue/empty-catalogue';
import { Banner } from '@/components/common/banner';
import { Card } from '@/components/common/card';
import { QueryState } from '@/components/common/query-view';
import { Row } from '@/components/common/row';
import { Skeleton } from '@/components/common/skeleton';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { isSearchMatch } from '@/utils/catalogue-search';

import { TimelineDayHeader } from './timeline-day-header';
import { TimelineRow, type TimelineSelection } from './timeline-row';
import type { TimelineGrid } from './use-timeline-grid';

const SKELETON_BAR_WIDTHS = ['45%', '25%', '60%', '35%', '50%', '30%', '55%'] as const;
const SKELETON = SKELETON_BAR_WIDTHS.map((width) => (
  <Row key={width} gap="xl">
    <Skeleton width={76} height={32} />
    <Skeleton width={width} height={40} radius="md" />
  </Row>
));

interface TimelineBoardProps {
  grid: TimelineGrid;
  search: string;
  onClearSearch: () => void;
  onSelect: (selection: TimelineSelection) => void;
}

export function TimelineBoard({
  grid,
  search,
  onClearSearch,
  onSelect,
}: TimelineBoardProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useTimeline(grid.firstDate, grid.days.length, useIsFocused());
  const refreshControl = useRefreshControl(query.refetch);
  const timeline = query.data;
  const isPageLoaded =
    timeline !== undefined && timeline.from <= grid.firstDate && grid.lastDate <= timeline.to;
  const vehicles = useMemo(
    () => timeline?.items.filter(({ model, plate }) => isSearchMatch(search, [model, plate])),
    [timeline, search],
  );

  function renderEmptyState(): ReactNode {
    if (!timeline) return <QueryState query={query} skeleton={SKELETON} />;
    if (timeline.items.length === 0) return <EmptyCatalogue resource="vehicle" />;
    return <NoSearchMatch onClear={onClearSearch} />;
  }

  return (
    <>
      {timeline && (isOffline || query.error) && (
        <Banner
          tone="warn"
          icon="cloud-off-outline"
          message={t('timeline.outdated')}
          style={styles.banner}
        />
      )}
      <Card padded={false} style={styles.board}>
        <TimelineDayHeader grid={grid} vehicleCount={vehicles?.length} />
        {vehicles?.length ? (
          <FlashList
            data={vehicles}
            keyExtractor={(vehicle) => vehicle.id}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            // A desktop scroll bar would take its width from the last day's column.
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
            renderItem={({ item }) => (
              <TimelineRow
                vehicle={item}
                grid={grid}
                isLoading={!isPageLoaded}
                onSelect={onSelect}
              />
            )}
          />
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.emptyState}
          >
            {renderEmptyState()}
          </ScrollView>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  board: { flex: 1, marginBottom: spacing.sm },
  emptyState: { flexGrow: 1, padding: spacing.lg },
});
