import type { DayStatus } from '@zoji/core';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { radius, sizes, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useFormat } from '@/hooks/use-format';

import { DayStatusMark } from './day-status-mark';

/** Seven fixed columns cannot grow with the system's text size. */
export const MAX_GRID_FONT_SCALE = 1.4;
const MARK_SIZE = 40;

/** Hub dates, both included. `to` is null while only the first date has been chosen. */
export interface DateRange {
  from: string;
  to: string | null;
}

interface CalendarDayProps {
  date: string;
  /** Undefined when availability is unknown. */
  status: DayStatus | undefined;
  /** Null unless the range contains `date`, so that other days do not render when it changes. */
  range: DateRange | null;
  isToday: boolean;
  isEnabled: boolean;
  onPress: (date: string) => void;
}

export const CalendarDay = memo(function CalendarDay({
  date,
  status,
  range,
  isToday,
  isEnabled,
  onPress,
}: CalendarDayProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLongDate } = useFormat();
  const dateLabel = useMemo(() => formatLongDate(date), [formatLongDate, date]);

  const isFirst = date === range?.from;
  const isLast = date === (range?.to ?? range?.from);
  const isEndpoint = isFirst || isLast;
  const isSelected = range !== null;
  const isTaken = status === 'booked' || status === 'blocked';
  const isOutOfRange = !isEnabled && !isTaken;
  const statusKey = isOutOfRange ? 'unavailable' : status;
  const labelParts = [
    dateLabel,
    statusKey && t(`vehicle.calendar.status.${statusKey}`),
    isToday && t('common.today'),
    isSelected && t('vehicle.calendar.selected'),
  ];
  const textColor = isEnabled && !isTaken ? 'text' : 'textSoft';

  return (
    <Touchable
      testID={`day-${date}`}
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={!isEnabled}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {isSelected && (
        <View
          style={[
            styles.band,
            { backgroundColor: colors.tint, left: isFirst ? '50%' : 0, right: isLast ? '50%' : 0 },
          ]}
        />
      )}
      {/* Android drops the corner radius of a flattened view when it gains a background. */}
      <View
        collapsable={false}
        style={[styles.mark, isEndpoint && { backgroundColor: colors.accent }]}
      >
        {status && status !== 'free' && !isEndpoint && !isOutOfRange && (
          <DayStatusMark status={status} size={MARK_SIZE} />
        )}
      </View>
      <Text
        weight={isEndpoint || isToday ? 'semibold' : 'regular'}
        color={isEndpoint ? 'onAccent' : textColor}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={[status === 'booked' && styles.struck, isOutOfRange && !isSelected && styles.faded]}
      >
        {Number(date.slice(-2))}
      </Text>
      {isToday && !isEndpoint && (
        <View style={[styles.todayDot, { backgroundColor: colors.accentText }]} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: { position: 'absolute', height: MARK_SIZE },
  mark: { position: 'absolute', width: MARK_SIZE, height: MARK_SIZE, borderRadius: radius.pill },
  todayDot: {
    position: 'absolute',
    bottom: 6,
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radius.pill,
  },
  struck: { textDecorationLine: 'line-through' },
  faded: { opacity: 0.45 },
});
