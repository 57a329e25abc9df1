import type { GearIconName } from '@zoji/core';
import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { GEAR_ICON_PATHS } from './gear-icon-paths';

interface GearIconProps {
  icon: GearIconName;
  size: number;
  color: string;
}

export function GearIcon({ icon, size, color }: GearIconProps): ReactElement {
  const { body, lines, solid } = GEAR_ICON_PATHS[icon];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <G stroke={color} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d={body} fill={color} fillOpacity={0.14} />
        <Path d={lines} fill="none" />
      </G>
      <Path d={solid} fill={color} />
    </Svg>
  );
}
