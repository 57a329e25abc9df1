import { BRAND_COLORS } from '@zoji/core';
import type { VehicleType } from '@zoji/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { VEHICLE_SILHOUETTES } from './vehicle-silhouettes';

interface VehiclePlaceholderProps {
  type: VehicleType;
  isDark: boolean;
}

const LIGHT_PALETTE = {
  sky: '#FDF0D9',
  sun: '#F9D391',
  peaks: '#E6D9C6',
  snow: '#FFFFFF',
  hills: '#D5CDBF',
  road: '#BFB8AB',
  vehicle: '#3B4A56',
};
const DARK_PALETTE = {
  sky: '#182A39',
  sun: '#6F879A',
  peaks: '#263D50',
  snow: '#4A657B',
  hills: '#1F3343',
  road: '#101D28',
  vehicle: '#A3B1BC',
};

const WIDTH = 320;
const HEIGHT = 200;
const GROUND_Y = 174;
const VEHICLE_SCALE = 0.85;
const TYRE_WIDTH = 8;

const PEAKS_PATH = 'M0 96L26 72L46 88L100 30L170 104L236 52L278 92L298 78L320 98V200H0Z';
const SNOW_PATH =
  'M100 30L126 57.5L111 52L103 62L93 51L76 55.8ZM236 52L256 71L243 68L235 75L228 66L214 69.3Z';
const HILLS_PATH = 'M0 118Q70 112 150 138Q240 110 320 120V200H0Z';
const ROAD_PATH = 'M0 166Q160 158 320 166V200H0Z';

/** Fills its parent, cropping like a photo with `contentFit="cover"`. */
export const VehiclePlaceholder = memo(function VehiclePlaceholder({
  type,
  isDark,
}: VehiclePlaceholderProps): ReactElement {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const { wheelbase, wheelRadius, bodyPath, tubesPath, accentPath, detailPath } =
    VEHICLE_SILHOUETTES[type];
  const rearAxleX = (WIDTH - wheelbase * VEHICLE_SCALE) / 2;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Rect width={WIDTH} height={HEIGHT} fill={palette.sky} />
      <Circle cx={272} cy={48} r={19} fill={palette.sun} />
      <Path d={PEAKS_PATH} fill={palette.peaks} />
      <Path d={SNOW_PATH} fill={palette.snow} />
      <Path d={HILLS_PATH} fill={palette.hills} />
      <Path d={ROAD_PATH} fill={palette.road} />
      <G
        transform={`translate(${rearAxleX} ${GROUND_Y}) scale(${VEHICLE_SCALE} ${-VEHICLE_SCALE})`}
      >
        <G fill="none" stroke={palette.vehicle} strokeWidth={TYRE_WIDTH}>
          {[0, wheelbase].map((axleX) => (
            <G key={axleX}>
              <Circle cx={axleX} cy={wheelRadius} r={wheelRadius - TYRE_WIDTH / 2} />
              <Circle cx={axleX} cy={wheelRadius} r={TYRE_WIDTH / 2} />
            </G>
          ))}
          <Path d={tubesPath} strokeWidth={5.5} strokeLinecap="round" strokeLinejoin="round" />
        </G>
        <Path d={bodyPath} fill={palette.vehicle} />
        <Path
          d={detailPath}
          fill="none"
          stroke={palette.hills}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Path d={accentPath} fill={BRAND_COLORS.saffron} />
      </G>
    </Svg>
  );
});
