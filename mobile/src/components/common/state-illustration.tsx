import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { radius } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';

const WIDTH = 220;
const HEIGHT = 128;
const DISC_DIAMETER = 64;

/** A pass between two peaks, with `icon` in place of the sun. */
export function StateIllustration({ icon }: { icon: IconName }): ReactNode {
  const { colors, scheme } = useTheme();
  const snowColor = scheme === 'dark' ? colors.textSoft : colors.card;

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={110} cy={50} r={48} fill={colors.tint} />
        <Path d="M4 126 52 54l58 62 56-76 50 86Z" fill={colors.line} />
        <Path
          d="M52 54l58 62-8 10H66l-8-40ZM166 40l50 86h-36l-8-48Z"
          fill={colors.textSoft}
          opacity={0.16}
        />
        <Path
          d="M52 54 38 75l10-4 6 8 6-8 12 4ZM166 40l-18 24 12-4 6 10 6-10 8 4Z"
          fill={snowColor}
        />
        <Path d="m22 126 8-24 8 24Zm14 0 6-17 6 17Zm146 0 8-26 8 26Z" fill={colors.textSoft} />
        <Path d="M2 126h216" stroke={colors.textSoft} strokeWidth={2} strokeLinecap="round" />
      </Svg>
      <View style={[styles.disc, { backgroundColor: colors.accent }]}>
        <Icon name={icon} size={32} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT },
  disc: {
    position: 'absolute',
    top: 18,
    left: (WIDTH - DISC_DIAMETER) / 2,
    width: DISC_DIAMETER,
    height: DISC_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
