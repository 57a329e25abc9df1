import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/text';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';

import { MAX_TIMELINE_FONT_SCALE, type TimelineGrid } from './use-timeline-grid';

const NOW_DOT_SIZE = 8;

interface TimelineDayHeaderProps {
  grid: TimelineGrid;
  vehicleCount: number | undefined;
}

export function TimelineDayHeader({ grid, vehicleCount }: TimelineDayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { vehicleColumnWidth, nowOffset } = grid;

  return (
    <View style={[styles.header, { borderColor: colors.line }]}>
      <Text
        variant="caption"
        color="textSoft"
        maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}
        style={[styles.count, { width: vehicleColumnWidth }]}
      >
        {vehicleCount ? t('timeline.vehicleCount', { count: vehicleCount }) : ''}
      </Text>
      {grid.days.map(({ date, weekday }) => {
        const isToday = date === grid.today;
        return (
          <View
            key={date}
            accessible
            style={[
              styles.day,
              { width: grid.dayWidth },
              isToday && { backgroundColor: colors.tint },
            ]}
          >
            <Text
              variant="caption"
              color={isToday ? 'accentText' : 'textSoft'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}
            >
              {weekday}
            </Text>
            <Text
              weight="semibold"
              color={isToday ? 'accentText' : 'text'}
              maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}
            >
              {Number(date.slice(-2))}
            </Text>
          </View>
        );
      })}
      {nowOffset !== null && (
        <View
          testID="timeline-now"
          style={[
            styles.nowDot,
            { left: vehicleColumnWidth + nowOffset, backgroundColor: colors.accentText },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  count: { paddingLeft: spacing.md },
  day: { alignItems: 'center', paddingVertical: 2, borderRadius: radius.md },
  nowDot: {
    position: 'absolute',
    bottom: -NOW_DOT_SIZE / 2,
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    marginLeft: -NOW_DOT_SIZE / 2,
    borderRadius: radius.pill,
  },
});
