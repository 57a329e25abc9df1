import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName, Tone } from '@/constants/colors';
import { useTheme } from '@/context/theme-context';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

export const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-outline',
  warn: 'alert-outline',
  good: 'check-circle',
  bad: 'alert-circle-outline',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative, so hidden from screen readers. The box reserves space while the font loads. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={colors[color]}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
