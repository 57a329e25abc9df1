import { buildEllipsePath, buildRectanglePath, type Point } from '../geometry';
import { type Markup, strokeDashes, strokePath, transformGroup, translateGroup } from '../svg';
import {
  ALUMINIUM,
  BLACK,
  CAVITY,
  drawBolts,
  drawPanel,
  drawPolishedMetal,
  drawTube,
  GRAPHITE,
  STEEL,
} from './materials';

export function drawMirror(base: Point, color: string): Markup {
  return translateGroup(
    base,
    drawTube('M0 0L6 60L-22 120', color, 12),
    transformGroup(
      { origin: [-32, 150], degrees: 14 },
      drawPolishedMetal(buildEllipsePath([0, 0], 30, 44), color),
    ),
  );
}

export function drawGrip(origin: Point): Markup {
  return translateGroup(
    origin,
    drawTube('M0 0L-105 -6', BLACK, 38),
    strokeDashes('M-20 -1L-100 -6', CAVITY, 34, '4 10'),
    drawTube('M-120 -16V2', STEEL, 16),
  );
}

interface Handlebar {
  clamp: Point;
  rise: number;
  pullback: number;
  color: string;
  handguardColor?: string;
}

export function drawHandlebar({ clamp, rise, pullback, color, handguardColor }: Handlebar): Markup {
  return translateGroup(
    clamp,
    strokePath(`M${30 - pullback} ${rise}C90 ${rise - 10} 90 10 40 -30`, CAVITY, 7),
    drawTube(`M0 0L-12 ${rise * 0.6}Q-18 ${rise} ${-pullback} ${rise}`, color, 27),
    drawBolts(13, [-4, 22]),
    translateGroup(
      [-pullback, rise],
      drawMirror([14, 14], color),
      drawGrip([0, 0]),
      drawPanel(buildRectanglePath([-14, -24], 56, 60, 12), BLACK),
      drawTube('M40 -8Q20 -44 -84 -46', ALUMINIUM, 11),
      handguardColor
        ? drawPanel('M-26 20Q60 48 104 10Q114 -28 70 -42L-4 -26Z', handguardColor)
        : [],
    ),
  );
}

/** The rider's footrest on its hanger plate, with the brake pedal. */
export function drawFootrest(origin: Point): Markup {
  return translateGroup(
    origin,
    drawPanel('M-34 -24L-76 96Q-60 132 -16 122L34 70L30 -22Z', GRAPHITE),
    drawTube('M0 -8Q90 -42 170 -14h34', STEEL, 15),
    drawTube('M-26 0H44', BLACK, 32),
    drawBolts(13, [-22, 80]),
  );
}
