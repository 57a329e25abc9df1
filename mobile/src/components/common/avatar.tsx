import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';

import { Icon } from './icon';
import { Text } from './text';

const DIAMETERS = { regular: sizes.touchTarget, large: 60 };

interface AvatarProps {
  /** Null shows a generic figure. */
  name: string | null;
  size?: keyof typeof DIAMETERS;
}

function getInitials(name: string): string {
  const [first, ...others] = name.split(' ').map((word) => [...word][0]);
  return [first, others.at(-1)].join('').toUpperCase();
}

export function Avatar({ name, size = 'regular' }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const diameter = DIAMETERS[size];

  return (
    <View
      aria-hidden
      style={[styles.disc, { width: diameter, height: diameter, backgroundColor: colors.tint }]}
    >
      {name ? (
        <Text
          variant={size === 'large' ? 'heading' : 'body'}
          weight="semibold"
          color="accentText"
          allowFontScaling={false}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="account-outline" size={diameter / 2} color="accentText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
