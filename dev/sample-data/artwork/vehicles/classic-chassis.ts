import { buildEllipsePath, type Point } from '../geometry';
import { drawSideStand } from '../parts/accessories';
import { drawIndicator } from '../parts/lights';
import {
  BLACK,
  CAVITY,
  CHROME,
  drawPanel,
  drawPolishedMetal,
  drawTube,
  NUMBER_PLATE,
  RED,
} from '../parts/materials';
import { drawSwingarm } from '../parts/suspension';
import { drawWheel, type Wheel, type WheelStyle } from '../parts/wheel';
import { fillPath, type Markup, strokePath, translateGroup } from '../svg';

export const REAR_WHEEL: Wheel = { axleX: 0, tyreRadius: 324, rimRadius: 236, discRadius: 128 };
export const FRONT_WHEEL: Wheel = { axleX: 1395, tyreRadius: 331, rimRadius: 250, discRadius: 150 };

/** The wheels, swingarm and cradle frame that all twin-shock motorcycles share. */
export function drawClassicChassis(wheelStyle: WheelStyle, fenders: Markup): Markup {
  return [
    drawSideStand([580, 230]),
    [REAR_WHEEL, FRONT_WHEEL].map((wheel) => drawWheel(wheel, wheelStyle)),
    drawSwingarm(REAR_WHEEL, [500, 350], BLACK),
    fenders,
    fillPath('M250 720L1010 820L960 700L700 660L640 440L480 330L380 440Z', CAVITY),
    drawTube('M40 690Q200 716 330 712L1020 830M480 330Q400 520 180 700', BLACK, 32),
    drawTube('M560 720L484 380Q470 216 600 212H890Q970 216 980 320L1036 880', BLACK, 36),
  ];
}

export function drawFenderLamp(origin: Point): Markup {
  return translateGroup(
    origin,
    drawPanel('M60 -40L0 0L-50 -60L-84 -170L-58 -176L-10 -80Z', BLACK),
    strokePath('M-62 -74L-88 -160', NUMBER_PLATE, 11),
    drawPanel(buildEllipsePath([-26, 10], 26, 32), RED),
    drawPolishedMetal('M-22 46Q46 44 50 10T-22 -26Z', CHROME),
    drawIndicator([10, -58]),
  );
}

export function drawHeaderPipe(color: string): Markup {
  return drawTube('M940 610C1050 610 1060 500 1040 400Q1010 232 870 232H520L400 246', color, 50);
}
