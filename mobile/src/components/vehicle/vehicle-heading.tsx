import { formatRupees } from '@zoji/core';
import type { Vehicle } from '@zoji/core/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/text';
import { WrapItem } from '@/components/common/wrap-item';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

const MIN_TEXT_WIDTH = 140;

interface VehicleHeadingProps {
  vehicle: Vehicle;
  isScreenTitle?: boolean;
}

/** The model, type, licence and rates. Each rate wraps below its neighbour when text is large. */
export const VehicleHeading = memo(function VehicleHeading({
  vehicle,
  isScreenTitle = false,
}: VehicleHeadingProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View>
      <View style={styles.line}>
        <WrapItem minWidth={MIN_TEXT_WIDTH}>
          <Text
            variant={isScreenTitle ? 'title' : 'subheading'}
            weight="semibold"
            role={isScreenTitle ? 'heading' : undefined}
          >
            {vehicle.model}
          </Text>
        </WrapItem>
        <Text variant="subheading" weight="semibold">
          {formatRupees(vehicle.dayRate)}
          <Text variant="caption" color="textSoft">
            {' '}
            {t('common.perDay')}
          </Text>
        </Text>
      </View>
      <View style={styles.line}>
        <WrapItem minWidth={MIN_TEXT_WIDTH}>
          <Text variant="caption" color="textSoft">
            {t(`common.vehicleType.${vehicle.type}`)} ·{' '}
            {t(`common.licence.${vehicle.licenceCategory}`)}
          </Text>
        </WrapItem>
        <Text variant="caption" color="textSoft">
          {formatRupees(vehicle.weekRate)} {t('common.perWeek')}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
