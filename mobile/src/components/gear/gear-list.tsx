import { FlashList } from '@shopify/flash-list';
import { GEAR_GROUPS, type GearGroup } from '@zoji/core';
import type { AvailableGearItem } from '@zoji/core/contract';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { EmptyState } from '@/components/common/empty-state';
import { SectionTitle } from '@/components/common/section-title';
import { SurfaceContext } from '@/components/common/surface';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import type { GearPickerProps } from './gear-picker';
import { GearRow } from './gear-row';
import { getQuantity, replaceQuantity } from './gear-selection';

/** Rows are cheap, and this keeps a typical catalogue rendered for screen readers. */
const DRAW_DISTANCE = 1000;

type GearListEntry =
  | { kind: 'group'; group: GearGroup }
  | { kind: 'item'; item: AvailableGearItem; isFirst: boolean; isLast: boolean };

function buildEntries(items: readonly AvailableGearItem[]): GearListEntry[] {
  return GEAR_GROUPS.flatMap((group): GearListEntry[] => {
    const itemEntries = items
      .filter((item) => item.group === group)
      .map((item, index, { length }) => ({
        kind: 'item' as const,
        item,
        isFirst: index === 0,
        isLast: index === length - 1,
      }));
    return itemEntries.length > 0 ? [{ kind: 'group', group }, ...itemEntries] : [];
  });
}

interface GearListProps extends GearPickerProps {
  isStockChecked: boolean;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function GearList({
  items,
  value,
  onChange,
  days,
  isStockChecked,
  header,
  onRefresh,
}: GearListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(onRefresh);
  const entries = useMemo(() => buildEntries(items), [items]);
  const setQuantity = useLatestCallback((gearItemId: string, qty: number) =>
    onChange(replaceQuantity(value, gearItemId, qty)),
  );

  function renderEntry(entry: GearListEntry): ReactElement {
    if (entry.kind === 'group') {
      return (
        <View style={styles.group}>
          <SectionTitle title={t(`common.gearGroup.${entry.group}`)} />
        </View>
      );
    }

    const { item, isFirst, isLast } = entry;
    const background = { backgroundColor: colors.card };
    return (
      <View style={[styles.cell, background, isFirst && styles.first, isLast && styles.last]}>
        <SurfaceContext value="card">
          <GearRow
            item={item}
            qty={getQuantity(value, item.id)}
            days={days}
            isStockChecked={isStockChecked}
            onChange={setQuantity}
          />
        </SurfaceContext>
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={({ item }) => renderEntry(item)}
      keyExtractor={(entry) => (entry.kind === 'group' ? entry.group : entry.item.id)}
      getItemType={(entry) => entry.kind}
      drawDistance={DRAW_DISTANCE}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <EmptyState
          icon="bag-personal-outline"
          title={t('gear.empty.title')}
          message={t('gear.empty.message')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  header: { gap: spacing.md },
  group: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  // Cells overlap by a point, because fractional offsets would leave seams in the card.
  cell: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs + 1, marginBottom: -1 },
  first: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
