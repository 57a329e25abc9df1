import { hasOverlap, SERVICE_BUFFER_MS } from '@zoji/core';
import type { TimelineRide, TimelineVehicle } from '@zoji/core/contract';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { VehiclePhoto } from '@/components/vehicle/vehicle-photo';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';

import { EntryBar } from './entry-bar';
import {
  clipToPage,
  getTimelineRidePeriod,
  placeEntries,
  type TimelineEntry,
} from './timeline-layout';
import { BufferMark } from './timeline-marks';
import { MAX_TIMELINE_FONT_SCALE, type TimelineDay, type TimelineGrid } from './use-timeline-grid';

/** What was tapped: a ride or block, a day without either, or else the vehicle itself. */
export interface TimelineSelection {
  vehicle: TimelineVehicle;
  entry?: TimelineEntry;
  gapDate?: string;
}

interface TimelineRowProps {
  vehicle: TimelineVehicle;
  grid: TimelineGrid;
  onSelect: (selection: TimelineSelection) => void;
}

function VehicleCell({ vehicle, grid, onSelect }: TimelineRowProps): ReactNode {
  return (
    <Touchable
      onPress={() => onSelect({ vehicle })}
      style={[styles.vehicleCell, { width: grid.vehicleColumnWidth }]}
    >
      {grid.isWide && <VehiclePhoto vehicle={vehicle} size="thumb" style={styles.photo} />}
      <View style={styles.fill}>
        <Text
          variant={grid.isWide ? 'label' : 'caption'}
          weight="semibold"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}
        >
          {vehicle.model}
        </Text>
        {/* The last digits tell two vehicles of one model apart, so the plate wraps in full. */}
        <Text variant="caption" color="textSoft" maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}>
          {vehicle.plate}
        </Text>
      </View>
    </Touchable>
  );
}

function Track({ vehicle, grid, onSelect }: TimelineRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { page, dayWidth, laneHeight, nowOffset } = grid;
  const placements = placeEntries(vehicle, page);
  const laneCount = Math.max(1, ...placements.map(({ laneIndex }) => laneIndex + 1));

  function renderDay({ date, longLabel }: TimelineDay, index: number): ReactNode {
    const isPast = date < grid.today;
    const isTaken = placements.some(
      ({ firstDayIndex, endDayIndex }) => firstDayIndex <= index && index < endDayIndex,
    );
    const style = [styles.day, { width: dayWidth, borderColor: colors.line }];
    if (isPast || isTaken || !vehicle.active) return <View key={index} style={style} />;
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={t('timeline.gap.label', { vehicle: vehicle.model, date: longLabel })}
        onPress={() => onSelect({ vehicle, gapDate: date })}
        style={({ pressed }) => [style, pressed && { backgroundColor: colors.tint }]}
      />
    );
  }

  function renderBuffer(ride: TimelineRide, index: number): ReactNode {
    const returnedAt = getTimelineRidePeriod(ride).end;
    const buffer = { start: returnedAt, end: returnedAt + SERVICE_BUFFER_MS };
    if (!hasOverlap(buffer, page)) return null;
    const { start, end } = clipToPage(buffer, page);
    const laneIndex =
      placements.find(({ entry }) => 'ride' in entry && entry.ride === ride)?.laneIndex ?? 0;
    return (
      <View
        key={index}
        style={[
          styles.buffer,
          { left: start * dayWidth, top: laneIndex * laneHeight, height: laneHeight },
        ]}
      >
        <BufferMark width={(end - start) * dayWidth} />
      </View>
    );
  }

  // Children are keyed by index, so that the list reuses their views when it recycles this row.
  return (
    <View style={styles.track}>
      <View style={styles.days}>{grid.days.map(renderDay)}</View>
      {nowOffset !== null && (
        <View style={[styles.nowLine, { left: nowOffset, backgroundColor: colors.accentText }]} />
      )}
      <View style={[styles.lanes, { height: laneCount * laneHeight }]}>
        {vehicle.rides.map(renderBuffer)}
        {placements.map((placement, index) => (
          <EntryBar
            key={index}
            placement={placement}
            vehicleName={vehicle.model}
            grid={grid}
            onPress={() => onSelect({ vehicle, entry: placement.entry })}
          />
        ))}
      </View>
    </View>
  );
}

/** While `isLoading`, the vehicle's entries are those of other dates, so its days are not drawn. */
export const TimelineRow = memo(function TimelineRow({
  isLoading,
  ...props
}: TimelineRowProps & { isLoading: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { borderColor: colors.line }]}>
      <VehicleCell {...props} />
      {isLoading ? (
        <View style={[styles.loadingTrack, { backgroundColor: colors.line }]} />
      ) : (
        <Track {...props} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', minHeight: 56, borderBottomWidth: StyleSheet.hairlineWidth },
  vehicleCell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    paddingLeft: spacing.md,
  },
  photo: { width: 64, borderRadius: radius.sm },
  track: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  loadingTrack: { flex: 1, margin: spacing.md, borderRadius: radius.md },
  days: { ...StyleSheet.absoluteFillObject, flexDirection: 'row' },
  day: { borderLeftWidth: StyleSheet.hairlineWidth },
  lanes: { pointerEvents: 'box-none' },
  buffer: { position: 'absolute', justifyContent: 'center', pointerEvents: 'none' },
  nowLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    pointerEvents: 'none',
  },
});
