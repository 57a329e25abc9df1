import { formatRupees } from '@zoji/core';
import type { MoneyReport } from '@zoji/core/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Row } from '@/components/common/row';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import type { ColorName } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';

const COLLAPSED_VEHICLE_COUNT = 5;
const VALUE_WIDTH = 80;

interface BarProps {
  /** The filled part of the track, from 0 to 1. */
  fraction: number;
  color: ColorName;
  value: string;
}

function Bar({ fraction, color, value }: BarProps): ReactNode {
  const { colors } = useTheme();
  const minWidth = VALUE_WIDTH * useWindowDimensions().fontScale;

  return (
    <Row>
      <View style={[styles.track, { backgroundColor: colors.ground }]}>
        <View
          style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
        />
      </View>
      <Text variant="label" weight="medium" align="right" style={{ minWidth }}>
        {value}
      </Text>
    </Row>
  );
}

function LegendItem({ color, label }: { color: ColorName; label: string }): ReactNode {
  const { colors } = useTheme();

  return (
    <Row>
      <View style={[styles.bar, styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

/** Earnings are scaled to the best vehicle's, and days on the road to the length of the period. */
export function VehicleChart({ report: { vehicles, days } }: { report: MoneyReport }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  const usedVehicles = vehicles.filter(
    ({ earnings, daysOnRoad }) => earnings !== 0 || daysOnRoad > 0,
  );
  const visibleVehicles = isExpanded ? vehicles : usedVehicles.slice(0, COLLAPSED_VEHICLE_COUNT);
  const highestEarnings = Math.max(1, ...vehicles.map(({ earnings }) => earnings));

  if (usedVehicles.length === 0) return null;
  return (
    <Card testID="money-vehicles">
      <SectionTitle title={t('money.vehicles.title')} />
      <Text variant="caption" color="textSoft">
        {t('money.vehicles.definition')}
      </Text>
      <Row wrap gap="lg" aria-hidden>
        <LegendItem color="accent" label={t('money.vehicles.earnings')} />
        <LegendItem color="textSoft" label={t('money.vehicles.daysOnRoad')} />
      </Row>
      {visibleVehicles.map(({ id, model, plate, earnings, daysOnRoad }) => {
        const amount = formatRupees(earnings);
        const duration = t('common.days', { count: daysOnRoad });
        return (
          <View
            key={id}
            accessible
            role="img"
            aria-label={t('money.vehicles.row', { model, plate, amount, duration })}
            style={styles.vehicle}
          >
            <Row wrap align="baseline" style={styles.names}>
              <Text weight="medium" style={styles.model}>
                {model}
              </Text>
              <Text variant="caption" color="textSoft">
                {plate}
              </Text>
            </Row>
            <Bar fraction={Math.max(0, earnings) / highestEarnings} color="accent" value={amount} />
            <Bar fraction={daysOnRoad / days.length} color="textSoft" value={duration} />
          </View>
        );
      })}
      {visibleVehicles.length < vehicles.length && (
        <Button
          variant="ghost"
          size="small"
          title={t('money.vehicles.showAll', { total: vehicles.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  vehicle: { paddingTop: spacing.sm },
  names: { rowGap: 0 },
  model: { flexShrink: 1 },
  track: { flex: 1, borderRadius: radius.pill, overflow: 'hidden' },
  bar: { height: 10, borderRadius: radius.pill },
  swatch: { width: 10 },
});
