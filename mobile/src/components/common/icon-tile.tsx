import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radius, sizes } from '@/constants/spacing';

import { Icon, type IconName } from './icon';
import { useFillColor } from './surface';

interface IconTileProps {
  /** An icon name, or a drawing for what the icon set lacks. */
  icon: IconName | ReactElement;
  color?: ColorName;
}

export function IconTile({ icon, color }: IconTileProps): ReactNode {
  const backgroundColor = useFillColor();

  return (
    <View style={[styles.tile, { backgroundColor }]}>
      {typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
