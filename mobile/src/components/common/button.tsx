import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radius, sizes, spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';
import { useSinglePress, type PressHandler } from '@/hooks/use-single-press';

import { DisabledReason } from './disabled-reason';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'outline' | 'danger' | 'ghost';

interface Appearance {
  label: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const APPEARANCES: Record<ButtonVariant, Appearance> = {
  primary: { label: 'onAccent', fill: 'accent' },
  outline: { label: 'text', fill: 'card', border: 'line' },
  danger: { label: 'bad', fill: 'card', border: 'line' },
  ghost: { label: 'accentText' },
};

function getAppearance(variant: ButtonVariant, isDisabled: boolean): Appearance {
  if (!isDisabled) return APPEARANCES[variant];
  return { label: 'textSoft', fill: variant === 'ghost' ? undefined : 'line' };
}

export interface ButtonProps {
  title: string;
  /** A returned promise shows the spinner until it settles. */
  onPress: PressHandler;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button and is shown above it. */
  disabledReason?: string;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  disabledReason,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { handlePress, isLocked, isPending } = useSinglePress(onPress);
  const isBusy = loading || isPending;
  const isDisabled = disabled || Boolean(disabledReason);
  const isSmall = size === 'small';
  const { label, fill, border } = getAppearance(variant, isDisabled);

  return (
    <View style={[styles.container, style]}>
      <DisabledReason reason={disabledReason} />
      <Touchable
        aria-label={title}
        aria-busy={isBusy}
        accessibilityHint={disabledReason}
        disabled={isDisabled || isBusy || isLocked}
        onPress={handlePress}
        style={[
          styles.button,
          isSmall && styles.small,
          fill && { backgroundColor: colors[fill] },
          border && { borderWidth: 1, borderColor: colors[border] },
        ]}
        {...touchableProps}
      >
        <View style={[styles.content, isBusy && styles.hidden]}>
          {icon && <Icon name={icon} size={isSmall ? 18 : 20} color={label} />}
          <Text
            variant={isSmall ? 'label' : 'body'}
            weight="medium"
            color={label}
            align="center"
            style={styles.title}
          >
            {title}
          </Text>
        </View>
        {isBusy && (
          <ActivityIndicator aria-hidden color={colors[label]} style={StyleSheet.absoluteFill} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, maxWidth: '100%' },
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
