import { BRAND_COLORS, BRAND_MARK } from '@zoji/core';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

interface BrandMarkProps {
  size: number;
  /** Fill of the peaks, normally the theme's text colour. */
  color: string;
}

export function BrandMark({ size, color }: BrandMarkProps): ReactElement {
  const { gridSize, peaksPath, sun } = BRAND_MARK;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${gridSize} ${gridSize}`} aria-hidden>
      <Circle {...sun} fill={BRAND_COLORS.saffron} />
      <Path d={peaksPath} fill={color} />
    </Svg>
  );
}
