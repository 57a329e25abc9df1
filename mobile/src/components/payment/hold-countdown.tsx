import { SECOND_MS } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useServerNow } from '@/hooks/use-server-now';
import { formatCountdown } from '@/utils/format-duration';

interface HoldCountdownProps {
  booking: Pick<Booking, 'createdAt' | 'holdExpiresAt'>;
  trailing?: ReactNode;
}

/** Not a `Banner`, whose live region would make a screen reader announce every second. */
export function HoldCountdown({ booking, trailing }: HoldCountdownProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const now = useServerNow(SECOND_MS);
  const expiresAt = Date.parse(booking.holdExpiresAt);
  const durationMs = expiresAt - Date.parse(booking.createdAt);
  const remainingMs = Math.min(Math.max(expiresAt - now, 0), durationMs);

  return (
    <Row gap="md" style={[styles.container, { backgroundColor: colors.tint }]}>
      <View accessible role="timer" style={styles.timer}>
        <Row>
          <Icon name="timer-sand" size={20} color="accentText" />
          <Text variant="label" weight="medium" style={styles.label}>
            {t('payment.heldForYou')}
          </Text>
          <Text variant="subheading" weight="semibold" color="accentText" style={styles.time}>
            {formatCountdown(remainingMs)}
          </Text>
        </Row>
        <View style={[styles.track, { backgroundColor: colors.card }]}>
          <View style={{ flex: remainingMs / durationMs, backgroundColor: colors.accent }} />
        </View>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
  },
  timer: { flex: 1, gap: spacing.sm, paddingBottom: spacing.xs },
  label: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
  track: { flexDirection: 'row', height: 4, borderRadius: radius.pill, overflow: 'hidden' },
});
