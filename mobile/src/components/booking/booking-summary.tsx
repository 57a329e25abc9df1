import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GearIcon } from '@/components/art/gear-icon';
import { Row } from '@/components/common/row';
import { useFillColor } from '@/components/common/surface';
import { Text } from '@/components/common/text';
import { VehicleRow } from '@/components/vehicle/vehicle-row';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { formatGearQuantity } from '@/utils/booking-text';

import { RideDates } from './ride-dates';

/** The vehicle, dates and gear. It has no card of its own. */
export function BookingSummary({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor = useFillColor();
  const { vehicle, gear } = booking;

  return (
    <View style={styles.summary}>
      <VehicleRow
        vehicle={vehicle}
        subtitle={`${t(`common.vehicleType.${vehicle.type}`)} · ${vehicle.plate}`}
      />
      <RideDates booking={booking} />
      {gear.length > 0 && (
        <Row wrap>
          {gear.map((line) => (
            <Row key={line.gearItemId} style={[styles.gearLine, { backgroundColor }]}>
              <GearIcon icon={line.icon} size={22} color={colors.text} />
              <Text variant="label" style={styles.gearName}>
                {formatGearQuantity(line)}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  gearLine: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  gearName: { flexShrink: 1 },
});
