import { FlashList } from '@shopify/flash-list';
import { GEAR_GROUPS, type GearGroup } from '@zoji/core';
import type { AvailableGearItem } from '@zoji/core/contract';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { SectionTitle } from '@/components/common/section-title';
import { SurfaceContext } from '@/components/common/surface';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { setDraftGear, useDraft } from '@/services/draft-store';

import { GearRow } from './gear-row';
import { getQuantity, replaceQuantity } from './gear-selection';

/** Rows are cheap, and this keeps a typical catalogue rendered for screen readers. */
const DRAW_DISTANCE = 1000;

interface ItemEntry {
  kind: 'item';
  item: AvailableGearItem;
  isFirst: boolean;
  isLast: boolean;
}

type GearListEntry = ItemEntry | { kind: 'group'; group: GearGroup };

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

function setDraftQuantity(gearItemId: string, qty: number): void {
  setDraftGear(replaceQuantity(useDraft.getState().trip?.gear ?? [], gearItemId, qty));
}

interface RowOptions {
  days: number;
  isStockChecked: boolean;
}

/** Subscribes to its own quantity, so that a stepper tap renders one cell. */
function GearCell({ entry, ...rowOptions }: RowOptions & { entry: ItemEntry }): ReactNode {
  const { item, isFirst, isLast } = entry;
  const { colors } = useTheme();
  const qty = useDraft(({ trip }) => getQuantity(trip?.gear ?? [], item.id));
  const background = { backgroundColor: colors.card };

  return (
    <View style={[styles.cell, background, isFirst && styles.first, isLast && styles.last]}>
      <SurfaceContext value="card">
        <GearRow item={item} qty={qty} onChange={setDraftQuantity} {...rowOptions} />
      </SurfaceContext>
    </View>
  );
}

interface GearListProps extends RowOptions {
  items: readonly AvailableGearItem[];
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** Edits the gear of the draft trip. */
export function GearList({
  items,
  days,
  isStockChecked,
  header,
  onRefresh,
}: GearListProps): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(onRefresh);
  const entries = useMemo(() => buildEntries(items), [items]);
  const renderEntry = useCallback(
    ({ item: entry }: { item: GearListEntry }): ReactElement =>
      entry.kind === 'group' ? (
        <View style={styles.group}>
          <SectionTitle title={t(`common.gearGroup.${entry.group}`)} />
        </View>
      ) : (
        <GearCell entry={entry} days={days} isStockChecked={isStockChecked} />
      ),
    [t, days, isStockChecked],
  );

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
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
