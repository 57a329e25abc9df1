import { darkenColor, SHADOW, WHITE } from '../color';
import { buildEllipsePath, buildRectanglePath, type Point } from '../geometry';
import { fillPath, type Markup, strokeDashes, strokePath, translateGroup } from '../svg';
import {
  ALUMINIUM,
  BLACK,
  CAVITY,
  CHROME,
  drawBolts,
  drawPanel,
  drawPolishedMetal,
  drawSeat,
  drawTube,
  GOLD,
  STEEL,
} from './materials';

export function drawPannier(origin: Point, color: string): Markup {
  const recessPath = buildRectanglePath([52, 44], 296, 126, 18);
  return translateGroup(
    origin,
    drawTube('M130 280V298H270V280', BLACK, 13),
    drawPanel(
      'M0 258Q0 280 22 280H378Q400 280 400 258V70L340 0H22Q0 0 0 22Z',
      color,
      fillPath('M150 0L270 280H350L230 0Z', WHITE, 0.2),
      fillPath(recessPath, SHADOW, 0.1),
      strokePath(recessPath, darkenColor(color, 0.35), 5),
      strokePath('M0 212H400', CAVITY, 10),
      strokePath('M0 244V280H36M364 280H400V244M0 36V0H36M340 0L400 70', BLACK, 40),
      fillPath('M146 76L184 138L204 108L220 128L254 76Z', darkenColor(color, 0.55)),
    ),
    [80, 292].map((x) => drawPanel(buildRectanglePath([x, 184], 30, 54, 6), BLACK)),
  );
}

export function drawRollBag(origin: Point, color: string): Markup {
  return translateGroup(
    origin,
    drawPanel(
      'M50 0H290Q345 4 342 80T286 164Q170 174 54 164Q-2 156 -2 80T50 0Z',
      color,
      strokePath(
        'M36 10Q10 80 36 156M304 10Q330 80 304 156M120 112Q170 100 220 114',
        darkenColor(color, 0.3),
        6,
      ),
      strokePath('M88 -10Q76 80 88 180M252 -10Q264 80 252 180', BLACK, 24),
    ),
    [66, 242].map((x) => drawPolishedMetal(buildRectanglePath([x, 66], 32, 34, 6), STEEL)),
  );
}

export function drawLeatherSaddlebag(origin: Point, color: string): Markup {
  return translateGroup(
    origin,
    drawPanel('M0 240H350L326 60Q316 0 250 0H90Q16 0 8 70Z', darkenColor(color, 0.15)),
    drawSeat(
      'M-8 236Q-8 262 24 262H330Q360 262 358 236L346 150Q170 96 0 150Z',
      'M16 240L20 166Q170 118 328 166L336 240',
      color,
    ),
    strokePath('M92 250V56M252 250V56', darkenColor(color, 0.55), 24),
    [76, 236].map((x) => strokePath(buildRectanglePath([x, 92], 32, 34, 6), GOLD, 7)),
  );
}

export function drawSkidPlate(origin: Point): Markup {
  return translateGroup(
    origin,
    drawPanel(
      'M-190 34L-170 0H130Q190 4 220 60L250 150L206 160L150 66Q136 48 100 46Z',
      ALUMINIUM,
      strokeDashes('M-60 22H120Q170 28 196 84', CAVITY, 13, '34 20'),
    ),
    drawBolts(6, [220, 132], [-150, 18]),
  );
}

export function drawSideStand([x, y]: Point): Markup {
  return drawTube(`M${x} ${y}L${x + 70} 22h38`, BLACK, 22);
}

export function drawFuelCap([x, y]: Point): Markup {
  return drawPolishedMetal(buildRectanglePath([x - 42, y - 10], 84, 30, 10), CHROME);
}

export function drawTankBadge(center: Point, color: string): Markup {
  return translateGroup(
    center,
    drawPolishedMetal(buildEllipsePath([0, 0], 54, 34), color),
    fillPath(buildEllipsePath([0, 0], 43, 24), BLACK),
    fillPath('M-28 -11L-10 16L2 -1L11 10L28 -11Z', color),
  );
}
