import type { AttachedBooking } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/icon';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { radius, sizes, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useFormat } from '@/hooks/use-format';
import { useSinglePress } from '@/hooks/use-single-press';

interface BookingChipProps {
  booking: AttachedBooking;
  /** What a press does. */
  action?: 'open' | 'detach';
  onPress: () => void;
}

export function BookingChip({ booking, action = 'open', onPress }: BookingChipProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateRange } = useFormat();
  const { handlePress, isLocked } = useSinglePress(onPress);
  const label = `${booking.vehicleModel} · ${formatDateRange(booking.pickupAt, booking.returnAt)}`;

  return (
    <Touchable
      aria-label={t(`support.chat.booking.${action}`, { booking: label })}
      disabled={isLocked}
      onPress={handlePress}
      style={[styles.chip, { backgroundColor: colors.tint }]}
    >
      <Icon name="ticket-confirmation-outline" size={18} color="accentText" />
      <Text variant="label" weight="medium" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      <Icon name={action === 'open' ? 'chevron-right' : 'close'} size={18} color="textSoft" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
