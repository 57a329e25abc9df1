import { formatRupees, type Price } from '@zoji/core';
import type { Vehicle } from '@zoji/core/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/badge';
import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { VehicleHeading } from '@/components/vehicle/vehicle-heading';
import { VehiclePhoto } from '@/components/vehicle/vehicle-photo';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';

import type { DateCheck } from './use-vehicle-search';

interface VehicleCardProps {
  vehicle: Vehicle;
  dateCheck: DateCheck;
  /** The price of the chosen dates, without gear. */
  price: Price | undefined;
}

export function VehicleCard({ vehicle, dateCheck, price }: VehicleCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card
      padded={false}
      testID="vehicle-card"
      onPress={() => router.push({ pathname: '/vehicle/[id]', params: { id: vehicle.id } })}
      style={styles.fill}
    >
      <VehiclePhoto vehicle={vehicle} size="card" />
      <View style={styles.body}>
        <VehicleHeading vehicle={vehicle} />
      </View>
      {price && (
        <Row style={[styles.total, { backgroundColor: colors.tint }]}>
          <Text variant="label" color="accentText" style={styles.totalText}>
            <Text weight="semibold" color="accentText">
              {formatRupees(price.total)}
            </Text>{' '}
            {t('browse.tripTotal', { duration: t('common.days', { count: price.days }) })}
          </Text>
          <Icon name="arrow-right" size={20} color="accentText" />
        </Row>
      )}
      <View style={styles.badge}>
        {dateCheck === 'passed' && (
          <Badge tone="good" icon="check-circle" label={t('browse.free')} />
        )}
        {dateCheck === 'pending' && <Badge icon="timer-sand" label={t('browse.checking')} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  body: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md },
  total: {
    margin: spacing.sm,
    marginTop: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  totalText: { flex: 1 },
});
