import type { DayStatus } from '@zoji/core';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/context/theme-context';

interface DayStatusMarkProps {
  status: DayStatus;
  size: number;
}

/** Each status has its own shape, so that none depends on colour. */
export function DayStatusMark({ status, size }: DayStatusMarkProps): ReactNode {
  const { colors } = useTheme();
  const centre = size / 2;
  const radius = centre - 1;
  const circle = { cx: centre, cy: centre, r: radius };
  const outline = { ...circle, fill: 'none', stroke: colors.textSoft, strokeOpacity: 0.4 };
  const offset = radius * Math.SQRT1_2;
  const halfDisc = `M${centre - offset} ${centre + offset}A${radius} ${radius} 0 0 1 ${centre + offset} ${centre - offset}Z`;

  return (
    <Svg width={size} height={size}>
      {status === 'free' && <Circle {...outline} />}
      {status === 'partial' && (
        <>
          <Path d={halfDisc} fill={colors.line} />
          <Circle {...outline} />
        </>
      )}
      {status === 'booked' && <Circle {...circle} fill={colors.line} stroke={colors.line} />}
      {status === 'blocked' && (
        <Circle {...circle} fill="none" stroke={colors.textSoft} strokeDasharray="3 3" />
      )}
    </Svg>
  );
}
