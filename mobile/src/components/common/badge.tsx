import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { tones, type Tone } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';
import { Row } from './row';
import { useFillColor } from './surface';
import { Text } from './text';

interface BadgeProps {
  label: string;
  /** Omit for a plain fact, such as an engine size. */
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, icon, style }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const fillColor = useFillColor();
  const color = tone ? tones[tone].foreground : 'text';
  const backgroundColor = tone ? colors[tones[tone].background] : fillColor;

  return (
    <View style={[styles.container, style]}>
      <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="caption" weight="medium" color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its label inside a column, without overriding a row's alignment.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    minHeight: 28,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1 },
});
