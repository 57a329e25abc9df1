import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/common/touchable';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

import { clipToPage, type PlacedEntry } from './timeline-layout';
import { Bar } from './timeline-marks';
import type { TimelineGrid } from './use-timeline-grid';

/** Leaves room for the icon of a ride that lasts a few hours. */
const MIN_BAR_WIDTH = 22;

interface EntryBarProps {
  placement: PlacedEntry;
  vehicleName: string;
  grid: TimelineGrid;
  onPress: () => void;
}

export function EntryBar({ placement, vehicleName, grid, onPress }: EntryBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const { entry, firstDayIndex, endDayIndex, laneIndex } = placement;
  const { period } = entry;
  const { page, dayWidth, laneHeight } = grid;

  const kind = 'ride' in entry ? entry.ride.state : 'block';
  const label =
    'ride' in entry ? (entry.ride.renterName ?? t('counter.deletedAccount')) : entry.block.reason;
  // A period excludes its end, which for a block is the next day's midnight.
  const dates = formatDateRange(period.start, period.end - 1);

  const { start, end } = clipToPage(period, page);
  const targetWidth = (endDayIndex - firstDayIndex) * dayWidth;
  const barWidth = Math.max(MIN_BAR_WIDTH, (end - start) * dayWidth);
  const barOffset = Math.min((start - firstDayIndex) * dayWidth, targetWidth - barWidth);

  return (
    <Touchable
      aria-label={[vehicleName, t(`timeline.kind.${kind}`), label, dates].join(', ')}
      onPress={onPress}
      style={[
        styles.target,
        {
          left: firstDayIndex * dayWidth,
          top: laneIndex * laneHeight,
          width: targetWidth,
          height: laneHeight,
        },
      ]}
    >
      <Bar
        kind={kind}
        label={label}
        width={barWidth}
        style={[
          { marginLeft: barOffset, height: laneHeight - spacing.md },
          period.start < page.start && styles.openStart,
          period.end > page.end && styles.openEnd,
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', justifyContent: 'center' },
  openStart: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  openEnd: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
