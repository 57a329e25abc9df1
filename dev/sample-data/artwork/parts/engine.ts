import { darkenColor } from '../color';
import { buildEllipsePath, buildRectanglePath, type Point } from '../geometry';
import {
  fillCircle,
  fillPath,
  mapRange,
  type Markup,
  strokeDashes,
  strokePath,
  transformGroup,
} from '../svg';
import {
  ALUMINIUM,
  BLACK,
  CAVITY,
  CHROME,
  drawBolts,
  drawPanel,
  drawPolishedMetal,
  drawReflection,
  drawTube,
  GRAPHITE,
  STEEL,
} from './materials';

interface Engine {
  crankshaft: Point;
  cooling: 'air' | 'liquid';
  coverColor: string;
  scale?: number;
}

const FIN_HALF_WIDTHS = [84, 92, 98, 102, 106, 120, 124, 122, 114];

function drawFinnedCylinder(coverColor: string): Markup {
  const fins = FIN_HALF_WIDTHS.map((halfWidth, index) => {
    const y = 16 + index * 21;
    return [
      strokePath(`M${-halfWidth} ${y}H${halfWidth}`, GRAPHITE, 12),
      strokePath(`M${-halfWidth} ${y + 3}H${halfWidth}`, STEEL, 5),
      strokePath(`M10 ${y + 3}H${halfWidth - 12}`, CHROME, 5),
    ];
  });
  return transformGroup(
    { origin: [50, 108], degrees: -7 },
    fillPath(buildRectanglePath([-82, -10], 168, 220), CAVITY),
    fins,
    strokePath('M-28 12V104', CAVITY, 12, 0.7),
    drawPolishedMetal(
      'M-100 196Q-104 250 -60 252H-30L-14 236H18L34 252H62Q104 250 102 196Z',
      coverColor,
    ),
    drawBolts(7, [-62, 222], [64, 222]),
    fillCircle([-6, 150], 24, CAVITY),
    strokePath('M-6 150L-22 178', CHROME, 13),
    strokePath('M-22 178Q-60 215 -130 250', CAVITY, 11),
  );
}

function drawJacketedCylinder(coverColor: string): Markup {
  return [
    transformGroup(
      { origin: [40, 104], degrees: -16 },
      drawPanel(buildRectanglePath([-80, -20], 165, 140, 12), GRAPHITE),
      mapRange(3, (index) => drawTube(`M${-46 + index * 48} 14V100`, GRAPHITE, 20)),
      drawPanel(
        buildRectanglePath([-100, 112], 205, 86, 16),
        STEEL,
        strokePath('M-60 140H10M-60 168H10', GRAPHITE, 9),
      ),
      drawPanel('M-104 196Q-100 250 -55 250H60Q106 250 108 196Z', coverColor),
      drawBolts(8, [-66, 218], [70, 218], [58, 154]),
    ),
    drawTube('M130 30Q235 50 240 170', BLACK, 26),
    drawPanel(
      'M212 150L275 140L312 400L246 410Z',
      BLACK,
      strokeDashes('M245 158L278 398', STEEL, 42, '4 10'),
    ),
  ];
}

export function drawEngine({ crankshaft, cooling, coverColor, scale = 1 }: Engine): Markup {
  return transformGroup(
    { origin: crankshaft, scale },
    drawTube('M-230 262L-20 250', BLACK, 58),
    drawPolishedMetal(buildRectanglePath([-160, 212], 72, 88, 14), ALUMINIUM),
    drawBolts(14, [-124, 256]),
    drawPolishedMetal(buildRectanglePath([-180, 108], 135, 62, 22), STEEL),
    cooling === 'air' ? drawFinnedCylinder(coverColor) : drawJacketedCylinder(coverColor),
    drawPanel(
      'M-240 -40Q-250 90 -160 112L-40 124L146 108Q198 60 192 -30Q180 -132 90 -136H-140Q-230 -130 -240 -40Z',
      darkenColor(coverColor, 0.55),
      strokePath('M-235 30H-180M-235 0H-185M-235 -30H-180M-120 -120H90', CAVITY, 8),
    ),
    drawPanel(
      'M-172 0C-172 76 -104 102 -40 92L90 62C178 40 176 -80 90 -94L-60 -102C-130 -102 -172 -60 -172 0Z',
      coverColor,
      drawReflection('M-146 26Q-120 84 -44 76L88 48Q126 36 138 6Q40 42 -44 54Q-110 60 -146 26Z'),
    ),
    fillCircle([-58, -6], 66, darkenColor(coverColor, 0.5)),
    drawPolishedMetal(buildEllipsePath([-56, -2], 54), ALUMINIUM),
    drawPanel(buildEllipsePath([-56, -2], 38), coverColor),
    drawPanel(buildEllipsePath([88, -20], 32), coverColor),
    drawBolts(6, [-152, -4], [-118, -74], [-10, -86], [84, -78], [142, -16], [30, 58], [88, -20]),
  );
}
