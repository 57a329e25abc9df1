import { formatRupees } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { VehiclePhoto } from '@/components/vehicle/vehicle-photo';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

interface VehicleOptionCardProps {
  option: Pick<Booking, 'vehicle' | 'total' | 'deposit'>;
  /** Shown beside the total, such as "₹531 less". */
  priceNote: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function VehicleOptionCard({
  option: { vehicle, total, deposit },
  priceNote,
  isSelected,
  onSelect,
}: VehicleOptionCardProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Card
        fill={isSelected ? 'tint' : 'card'}
        border={isSelected ? 'accent' : 'card'}
        style={styles.card}
      >
        <Row gap="md">
          <VehiclePhoto vehicle={vehicle} size="thumb" style={styles.photo} />
          <View style={styles.texts}>
            <Text weight="medium">{vehicle.model}</Text>
            <Text variant="caption" color="textSoft">
              {vehicle.plate}
            </Text>
            <Text variant="caption" color="textSoft">
              {t(`common.licence.${vehicle.licenceCategory}`)}
            </Text>
          </View>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'accentText' : 'textSoft'}
          />
        </Row>
        <Row wrap align="baseline" style={styles.prices}>
          <Text variant="subheading" weight="semibold">
            {formatRupees(total)}
          </Text>
          <Text variant="label" weight="medium" color="accentText" style={styles.priceNote}>
            {priceNote}
          </Text>
          <Text variant="caption" color="textSoft">
            {t('changes.depositAmount', { amount: formatRupees(deposit) })}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  photo: { width: 80, borderRadius: radius.md },
  texts: { flex: 1 },
  prices: { paddingHorizontal: spacing.xs, rowGap: 0 },
  priceNote: { flexGrow: 1 },
});
