import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PHASE_APPEARANCES } from '@/components/booking/phase-appearance';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { tones, type ColorName, type Tone } from '@/constants/colors';
import { radius, sizes, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useFormat } from '@/hooks/use-format';
import { formatBookingTiming, type BookingState } from '@/utils/booking-text';

const HEADER_COLORS: Record<Tone, { fill: ColorName; text: ColorName }> = {
  good: { fill: 'good', text: 'textInverse' },
  warn: { fill: 'accent', text: 'onAccent' },
  bad: { fill: 'bad', text: 'textInverse' },
  info: { fill: 'line', text: 'text' },
};

const FAR_RIDGE =
  'M0 24 22 17 44 23 78 13 108 23 140 16 170 22 206 10 226 17 256 2 284 16 312 0 338 13 360 7V36H0Z';
const NEAR_RIDGE =
  'M0 31 34 25 62 31 112 24 150 31 192 24 222 29 250 19 264 23 286 14 318 27 344 19 360 24V36H0Z';

/** The booking's phase, on a sky above a mountain ridge. */
export function TicketHeader(state: BookingState): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormat();
  const { tone, icon } = PHASE_APPEARANCES[state.phase];
  const { fill, text } = HEADER_COLORS[tone];
  const iconColor = tones[tone].foreground;

  return (
    <View style={{ backgroundColor: colors[fill] }}>
      <Row gap="md" style={styles.content}>
        <View style={[styles.iconDisc, { backgroundColor: colors.card }]}>
          {state.phase === 'confirming' ? (
            <ActivityIndicator aria-hidden color={colors[iconColor]} />
          ) : (
            <Icon name={icon} size={24} color={iconColor} />
          )}
        </View>
        <View style={styles.titles}>
          <Text variant="heading" role="heading" aria-level={2} aria-live="polite" color={text}>
            {t(`bookings.headline.${state.phase}`)}
          </Text>
          <Text variant="label" color={text}>
            {formatBookingTiming(state, t, formatters)}
          </Text>
        </View>
      </Row>
      <View aria-hidden style={styles.ridge}>
        <Svg width="100%" height="100%" viewBox="0 0 360 36" preserveAspectRatio="none">
          <Path d={FAR_RIDGE} fill={colors.card} opacity={0.35} />
          <Path d={NEAR_RIDGE} fill={colors.card} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  iconDisc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  titles: { flex: 1 },
  // The overlap hides a seam of the header's fill at fractional pixel densities.
  ridge: { height: 36, marginBottom: -1 },
});
