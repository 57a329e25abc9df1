import { addHubDays, formatRupees, listLapsedPapers, PAPER_WARNING_DAYS } from '@zoji/core';
import type { GearItem, StaffVehicle } from '@zoji/core/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GearIcon } from '@/components/art/gear-icon';
import { Badge } from '@/components/common/badge';
import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { ListRow } from '@/components/common/list-row';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { VehiclePhoto } from '@/components/vehicle/vehicle-photo';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useFormat } from '@/hooks/use-format';

interface StaffVehicleCardProps {
  vehicle: StaffVehicle;
  today: string;
}

export function StaffVehicleCard({ vehicle, today }: StaffVehicleCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const router = useRouter();
  const expiringPapers = listLapsedPapers(vehicle, addHubDays(today, PAPER_WARNING_DAYS + 1));

  return (
    <Card onPress={() => router.push(`/staff/vehicle/${vehicle.id}`)} style={styles.vehicleCard}>
      <Row gap="md">
        <VehiclePhoto
          vehicle={vehicle}
          size="thumb"
          style={[styles.photo, !vehicle.active && styles.faded]}
        />
        <View style={styles.texts}>
          <Text weight="semibold">{vehicle.model}</Text>
          <Text variant="caption" color="textSoft">
            {vehicle.plate}
          </Text>
          <View style={styles.rates}>
            <Text variant="caption" weight="medium">
              {formatRupees(vehicle.dayRate) + t('common.perDay')}
            </Text>
            <Text variant="caption" weight="medium">
              {formatRupees(vehicle.weekRate) + t('common.perWeek')}
            </Text>
          </View>
        </View>
        <Icon name="chevron-right" color="textSoft" />
      </Row>
      {vehicle.active &&
        expiringPapers.map(({ paper, expiresOn }) => (
          <Badge
            key={paper}
            tone={expiresOn < today ? 'bad' : 'warn'}
            icon="file-alert-outline"
            label={t(
              expiresOn < today ? 'counter.alerts.paperExpired' : 'counter.alerts.paperExpires',
              {
                paper: t(`counter.paper.${paper}`),
                date: formatShortDate(expiresOn),
              },
            )}
          />
        ))}
    </Card>
  );
}

export function StaffGearCard({ item }: { item: GearItem }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();

  return (
    <Card onPress={() => router.push(`/staff/gear/${item.id}`)} style={styles.gearCard}>
      <ListRow
        icon={
          <GearIcon
            icon={item.icon}
            size={28}
            color={item.active ? colors.text : colors.textSoft}
          />
        }
        title={item.name}
        subtitle={`${t(`common.gearGroup.${item.group}`)} · ${formatRupees(item.dayRate)}${t('common.perDay')}`}
        trailing={
          <Badge
            tone={item.stock === 0 ? 'warn' : undefined}
            label={t('catalogue.gear.inStock', { count: item.stock })}
            style={styles.stock}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  vehicleCard: { padding: spacing.sm },
  gearCard: { padding: spacing.md },
  photo: { width: '33%', maxWidth: 128, borderRadius: radius.lg },
  faded: { opacity: 0.45 },
  texts: { flex: 1 },
  rates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  stock: { maxWidth: '40%' },
});
