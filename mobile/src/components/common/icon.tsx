import glyphMap from '@assets/fonts/icons.json';
import iconFont from '@assets/fonts/icons.ttf';
import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName, Tone } from '@/constants/colors';
import { useTheme } from '@/context/theme-context';

/** A subset of MaterialCommunityIcons. After using a new name, run `npm run build:icon-font`. */
export type IconName = keyof typeof glyphMap;

const Glyph = createIconSet(glyphMap, 'icons', iconFont);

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
      <Glyph name={name} size={size} color={colors[color]} style={{ lineHeight: size }} />
    </View>
  );
}
