import { darkenColor, lightenColor, SHADOW, WHITE } from '../color';
import type { Point } from '../geometry';
import {
  clipToPath,
  fillCircle,
  fillGradient,
  fillPath,
  type Markup,
  strokeDashes,
  strokePath,
  translateGroup,
} from '../svg';

export const CAVITY = '#0D1116';
export const RUBBER = '#191D23';
export const BLACK = '#242A32';
export const GRAPHITE = '#444D58';
export const STEEL = '#8B96A1';
export const ALUMINIUM = '#BAC3CB';
export const CHROME = '#D9E1E8';
export const GOLD = '#D9A23A';
export const BRONZE = '#B99B74';
export const AMBER = '#FF9F1C';
export const RED = '#DE2F26';
export const NUMBER_PLATE = '#F4C430';

/** A round tube along `path`, lit from the upper right. */
export function drawTube(path: string, color: string, width: number): Markup {
  return [
    strokePath(path, darkenColor(color, 0.58), width),
    translateGroup([width * 0.07, width * 0.1], strokePath(path, color, width * 0.64)),
    translateGroup(
      [width * 0.14, width * 0.21],
      strokePath(path, lightenColor(color, 0.5), width * 0.16, 0.8),
    ),
  ];
}

/**
 * A painted, convex panel. Offset copies of the outline, clipped to the panel, form the shading on
 * its lower edge and the highlight on its upper edge. `decals` are painted beneath that shading.
 */
export function drawPanel(path: string, color: string, ...decals: Markup[]): Markup {
  return [
    strokePath(path, darkenColor(color, 0.72), 6),
    fillPath(path, color),
    clipToPath(
      path,
      decals,
      fillGradient(path, [0, SHADOW, 0.34], [0.55, SHADOW, 0], [0.6, WHITE, 0], [1, WHITE, 0.14]),
      translateGroup([4, 10], strokePath(path, SHADOW, 20, 0.14)),
      translateGroup([-2, -7], strokePath(path, WHITE, 6, 0.3)),
    ),
  ];
}

/** Polished metal that reflects the sky above a dark horizon and the road below it. */
export function drawPolishedMetal(path: string, color: string): Markup {
  return [
    strokePath(path, darkenColor(color, 0.75), 6),
    fillGradient(
      path,
      [0, darkenColor(color, 0.55)],
      [0.2, darkenColor(color, 0.2)],
      [0.42, darkenColor(color, 0.62)],
      [0.52, color],
      [0.76, lightenColor(color, 0.45)],
      [1, darkenColor(color, 0.18)],
    ),
  ];
}

export function drawReflection(path: string): Markup {
  return fillGradient(path, [0, WHITE, 0.08], [1, WHITE, 0.62]);
}

export function drawSeat(path: string, seamPath: string, color = BLACK): Markup {
  return drawPanel(path, color, strokeDashes(seamPath, lightenColor(color, 0.35), 4, '13 9'));
}

export function drawBolts(radius: number, ...centers: Point[]): Markup {
  return centers.map((center) => [
    fillCircle(center, radius + 3, CAVITY),
    fillCircle(center, radius, ALUMINIUM),
    fillCircle(center, radius * 0.42, GRAPHITE),
  ]);
}
