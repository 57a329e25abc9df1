import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radius, sizes } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outline' | 'primary';
  /** `large` matches the height of a text field. */
  size?: 'regular' | 'large';
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Calls `onPress` for every tap, as steppers and month arrows require. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'regular',
  color = 'text',
  disabled = false,
  style,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const diameter = size === 'large' ? sizes.control : sizes.touchTarget;

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: diameter, height: diameter },
        variant === 'primary' && { backgroundColor: colors.accent },
        variant === 'outline' && {
          backgroundColor: colors.card,
          borderWidth: 1,
          borderColor: colors.line,
        },
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={24} color={variant === 'primary' ? 'onAccent' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  disabled: { opacity: 0.35 },
});
