import type { Vehicle } from '@zoji/core/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';
import { useIsCompact } from '@/hooks/use-is-compact';

const SPECS = [
  { field: 'engineCc', icon: 'engine-outline' },
  { field: 'seatHeightMm', icon: 'arrow-expand-vertical' },
  { field: 'tankLitres', icon: 'gas-station-outline' },
  { field: 'weightKg', icon: 'weight' },
] as const;

export const VehicleSpecs = memo(function VehicleSpecs({
  vehicle,
}: {
  vehicle: Vehicle;
}): ReactNode {
  const { t } = useTranslation();
  const hasTwoColumns = useIsCompact();
  const knownSpecs = SPECS.flatMap((spec) => {
    const value = vehicle[spec.field];
    return value === null ? [] : [{ ...spec, value }];
  });
  if (knownSpecs.length === 0) return null;

  return (
    <Row wrap>
      {knownSpecs.map(({ field, icon, value }) => (
        <Row key={field} accessible style={[styles.spec, hasTwoColumns && styles.half]}>
          <Icon name={icon} size={20} color="accentText" />
          <View style={styles.texts}>
            <Text variant="label" weight="medium">
              {t(`vehicle.specs.${field}.value`, { value })}
            </Text>
            <Text variant="caption" color="textSoft">
              {t(`vehicle.specs.${field}.label`)}
            </Text>
          </View>
        </Row>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  spec: { flexGrow: 1 },
  half: { flexBasis: '45%' },
  texts: { flexShrink: 1 },
});
