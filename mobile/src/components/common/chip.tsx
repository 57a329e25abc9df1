import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';
import { useFillColor } from './surface';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  icon,
  selected = false,
  disabled = false,
  role = 'button',
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const fillColor = useFillColor();
  const color = selected ? 'textInverse' : 'text';

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        { backgroundColor: selected ? colors.text : fillColor },
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" weight="medium" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
