import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { FontWeight, TextVariant } from '@/constants/typography';
import { useTheme } from '@/context/theme-context';
import { useTextStyle } from '@/hooks/use-text-style';

export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const font = useTextStyle(variant, weight);

  return (
    <NativeText
      // Unlike View, Text does not translate `aria-live` for Android.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[font, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
