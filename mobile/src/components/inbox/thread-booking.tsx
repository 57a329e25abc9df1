import type { Booking } from '@zoji/core/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PHASE_APPEARANCES } from '@/components/booking/phase-appearance';
import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { Text } from '@/components/common/text';
import { VehiclePhoto } from '@/components/vehicle/vehicle-photo';
import { tones } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useBookingPhase } from '@/hooks/use-booking-phase';
import { useFormat } from '@/hooks/use-format';

export function ThreadBooking({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const router = useRouter();
  const { tone, label } = PHASE_APPEARANCES[useBookingPhase(booking).phase];

  return (
    <Card style={styles.card} onPress={() => router.push(`/staff/booking/${booking.id}`)}>
      <VehiclePhoto vehicle={booking.vehicle} size="thumb" style={styles.photo} />
      <View style={styles.texts}>
        <Text variant="label" weight="medium" numberOfLines={1}>
          {booking.vehicle.model}
        </Text>
        <Text variant="caption" color="textSoft">
          {formatDateRange(booking.pickupAt, booking.returnAt)} ·{' '}
          <Text variant="caption" weight="medium" color={tones[tone].foreground}>
            {t(label)}
          </Text>
        </Text>
      </View>
      <Icon name="chevron-right" size={18} color="textSoft" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.lg,
  },
  photo: { width: 56, borderRadius: radius.sm },
  texts: { flex: 1 },
});
