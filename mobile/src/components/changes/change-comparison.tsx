import type { Booking, BookingSnapshot, ChangePreview } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { VehiclePhoto } from '@/components/vehicle/vehicle-photo';
import { VehicleRow } from '@/components/vehicle/vehicle-row';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';

import { type ComparisonRow, useComparisonRows } from './use-comparison-rows';

function toSnapshot(source: Booking | ChangePreview): BookingSnapshot {
  return { ...source, vehicleModel: source.vehicle.model, vehiclePlate: source.vehicle.plate };
}

interface ColumnHeaderProps {
  title: string;
  trip: Booking | ChangePreview;
  hasPhoto: boolean;
}

function ColumnHeader({ title, trip, hasPhoto }: ColumnHeaderProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.column}>
      <Row wrap align="baseline" style={styles.columnTitle}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="textSoft">
          {t('common.days', { count: trip.days })}
        </Text>
      </Row>
      {hasPhoto && <VehiclePhoto vehicle={trip.vehicle} size="card" style={styles.photo} />}
    </View>
  );
}

function FieldRow({ row }: { row: ComparisonRow }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, label, before, after, isChanged } = row;

  return (
    <Row
      accessible
      role="group"
      aria-label={
        isChanged ? t('changes.changedField', { label, before, after }) : `${label}: ${after}`
      }
      align="stretch"
      testID={`comparison-${field}`}
    >
      <View style={styles.cell}>
        <Text variant="caption" color="textSoft">
          {label}
        </Text>
        <Text variant="label">{before}</Text>
      </View>
      <View
        collapsable={false}
        style={[styles.cell, isChanged && { backgroundColor: colors.tint }]}
      >
        <Row gap="xs">
          {isChanged && <Icon name="arrow-right" size={14} color="accentText" />}
          <Text
            variant="caption"
            color={isChanged ? 'accentText' : 'textSoft'}
            style={styles.column}
          >
            {label}
          </Text>
        </Row>
        <Text variant="label" weight={isChanged ? 'semibold' : undefined}>
          {after}
        </Text>
      </View>
    </Row>
  );
}

export function ChangeComparison({
  booking,
  preview,
}: {
  booking: Booking;
  preview: ChangePreview;
}): ReactNode {
  const { t } = useTranslation();
  const rows = useComparisonRows(toSnapshot(booking), toSnapshot(preview));
  const isMove = preview.vehicleId !== booking.vehicleId;
  const visibleRows = isMove ? rows : rows.filter((row) => row.field !== 'vehicleId');

  return (
    <Card style={styles.card}>
      {!isMove && (
        <View style={styles.vehicle}>
          <VehicleRow vehicle={booking.vehicle} subtitle={booking.vehicle.plate} />
          <Divider />
        </View>
      )}
      <Row align="flex-end">
        <ColumnHeader title={t('changes.booked')} trip={booking} hasPhoto={isMove} />
        <ColumnHeader title={t('changes.new')} trip={preview} hasPhoto={isMove} />
      </Row>
      {visibleRows.map((row) => (
        <FieldRow key={row.field} row={row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingBottom: spacing.md, gap: spacing.xs },
  vehicle: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm, gap: spacing.md },
  column: { flex: 1 },
  columnTitle: { padding: spacing.sm, rowGap: 0 },
  photo: { borderRadius: radius.lg },
  cell: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
});
