import { formatRupees } from '@zoji/core';
import type { MoneyReport } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useFormat } from '@/hooks/use-format';

const PLOT_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;

/** One bar for each day's takings. A day of net refunds hangs below the baseline. */
export function DailyChart({ days }: Pick<MoneyReport, 'days'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatShortDate } = useFormat();

  const highest = Math.max(0, ...days.map(({ takings }) => takings));
  const lowest = Math.min(0, ...days.map(({ takings }) => takings));
  const [firstDay] = days;
  const lastDay = days.at(-1);
  if (!firstDay || !lastDay || highest === lowest) return null;

  const scale = PLOT_HEIGHT / (highest - lowest);
  const baseline = MIN_BAR_HEIGHT + highest * scale;
  const activeDays = days.filter(({ takings }) => takings !== 0);
  const bestDay = activeDays.find(({ takings }) => takings === highest);
  const values = activeDays
    .map(({ date, takings }) => `${formatShortDate(date)} ${formatRupees(takings)}`)
    .join('; ');

  function getBarStyle(takings: number): ViewStyle {
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(takings) * scale);
    if (takings < 0) return { height, marginTop: baseline, backgroundColor: colors.bad };
    return {
      height,
      marginTop: baseline - height,
      backgroundColor: takings > 0 ? colors.accent : colors.line,
    };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('money.takings.chart', { values })}
      style={styles.chart}
    >
      {bestDay && (
        <Text variant="caption" weight="medium" color="accentText">
          {t('money.takings.bestDay', {
            date: formatShortDate(bestDay.date),
            amount: formatRupees(highest),
          })}
        </Text>
      )}
      <View style={styles.plot}>
        {days.map(({ date, takings }) => (
          <View key={date} style={[styles.bar, getBarStyle(takings)]} />
        ))}
      </View>
      <Row justify="space-between">
        <Text variant="caption" color="textSoft">
          {formatShortDate(firstDay.date)}
        </Text>
        <Text variant="caption" color="textSoft">
          {formatShortDate(lastDay.date)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs, paddingTop: spacing.xs },
  plot: { flexDirection: 'row', alignItems: 'flex-start', gap: 3 },
  bar: { flex: 1, borderRadius: 3 },
});
