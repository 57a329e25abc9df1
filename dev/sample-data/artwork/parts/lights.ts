import { WHITE } from '../color';
import { buildEllipsePath, buildRectanglePath, type Point } from '../geometry';
import {
  fillCircle,
  fillGlow,
  fillGradient,
  type Markup,
  strokePath,
  transformGroup,
  translateGroup,
} from '../svg';
import {
  AMBER,
  BLACK,
  CHROME,
  drawBolts,
  drawPanel,
  drawPolishedMetal,
  drawTube,
  GRAPHITE,
  NUMBER_PLATE,
  RED,
} from './materials';

export function drawLens(path: string, center: Point): Markup {
  return [
    fillGlow(buildEllipsePath(center, 130), '#FFF4CE', 0.75),
    strokePath(path, GRAPHITE, 6),
    fillGradient(path, [0, '#FFD97A'], [0.6, '#FFFBEA'], [1, WHITE]),
  ];
}

export function drawHeadlampShell(center: Point, shellColor: string): Markup {
  return translateGroup(
    center,
    drawLens('M36 80Q74 50 74 0T36 -80Z', [86, 0]),
    drawPanel(
      'M36 86C-40 86 -88 50 -88 0S-40 -86 36 -86Z',
      shellColor,
      strokePath('M-50 36Q-26 62 16 64', WHITE, 11, 0.45),
    ),
    drawTube('M36 -82V82', CHROME, 18),
    drawBolts(9, [-22, 0]),
  );
}

/** A headlamp shell on a bracket that reaches back to the fork. */
export function drawRoundHeadlamp(center: Point, shellColor: string): Markup {
  return [
    translateGroup(center, drawTube('M-190 36L-40 0L-140 -60', BLACK, 22)),
    drawHeadlampShell(center, shellColor),
  ];
}

export function drawIndicator(center: Point): Markup {
  return translateGroup(
    center,
    drawTube('M-34 0H0', BLACK, 22),
    drawPanel(buildEllipsePath([8, 0], 24, 18), AMBER),
    fillCircle([13, 6], 5, WHITE, 0.8),
  );
}

/** The tail lamp, with the number plate hanger and rear indicator below it. */
export function drawTailLamp(origin: Point): Markup {
  return translateGroup(
    origin,
    drawPanel('M90 -10L0 -10L-62 -90L-104 -215L-78 -222L-22 -104Z', BLACK),
    strokePath('M-78 -112L-108 -200', NUMBER_PLATE, 11),
    drawPanel(buildRectanglePath([-32, -18], 76, 44, 16), RED),
    drawIndicator([-22, -66]),
  );
}

export function drawInstrument(origin: Point, color: string): Markup {
  return transformGroup(
    { origin, degrees: 30 },
    drawTube('M0 0V-70', BLACK, 22),
    drawPolishedMetal('M-50 34V0Q-46 -34 0 -34T50 0V34Z', color),
    drawTube('M-50 36H50', CHROME, 12),
  );
}

export function drawWindscreen(path: string, highlightPath: string): Markup {
  return [
    fillGradient(path, [0, '#2C4254', 0.85], [1, '#BFDCEC', 0.55]),
    strokePath(path, '#2C4254', 5, 0.75),
    strokePath(highlightPath, WHITE, 8, 0.8),
  ];
}
