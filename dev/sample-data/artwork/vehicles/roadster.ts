import { drawFuelCap, drawTankBadge } from '../parts/accessories';
import { drawFootrest, drawHandlebar } from '../parts/controls';
import { drawEngine } from '../parts/engine';
import { drawTaperedSilencer } from '../parts/exhaust';
import { drawIndicator, drawInstrument, drawRoundHeadlamp } from '../parts/lights';
import {
  ALUMINIUM,
  BLACK,
  CAVITY,
  CHROME,
  drawPanel,
  drawPolishedMetal,
  drawReflection,
  drawSeat,
  drawTube,
  GOLD,
  GRAPHITE,
  STEEL,
} from '../parts/materials';
import { drawFork, drawShockAbsorber } from '../parts/suspension';
import { drawFender } from '../parts/wheel';
import { clipToPath, fillPath, mapRange, strokePath } from '../svg';
import {
  drawClassicChassis,
  drawFenderLamp,
  drawHeaderPipe,
  FRONT_WHEEL,
  REAR_WHEEL,
} from './classic-chassis';
import type { Paint, VehicleDrawing } from './vehicle-drawing';

/** A parallel twin with two upswept silencers, short mudguards and a flat, quilted seat. */
export function drawTwinRoadster({ base, accent }: Paint): VehicleDrawing {
  const silencer = { length: 640, radius: 60, upsweepDegrees: 17 };
  const quiltingPath = mapRange(13, (index) => `M${-170 + index * 54} 850q-10 -34 0 -66`).join('');
  const markup = [
    drawTaperedSilencer({ ...silencer, inlet: [350, 300], color: STEEL }),
    drawTube('M960 640C1090 650 1092 520 1072 410Q1046 260 900 250', STEEL, 46),
    drawClassicChassis({ tread: 'road', spokes: 'wire', rimColor: ALUMINIUM }, [
      drawFender(REAR_WHEEL, { fromDegrees: 20, toDegrees: 110, depth: 50, color: BLACK }),
      drawFender(FRONT_WHEEL, { fromDegrees: 58, toDegrees: 160, depth: 44, color: CHROME }),
    ]),
    drawPolishedMetal('M100 750H-180Q-310 736 -390 640Q-270 694 -160 696H100Z', CHROME),
    drawFenderLamp([-330, 756]),
    drawShockAbsorber([40, 345], [150, 715], GRAPHITE),
    drawTube('M84 690L62 616', GOLD, 44),
    drawEngine({ crankshaft: [756, 352], cooling: 'air', coverColor: CHROME, scale: 1.1 }),
    drawPanel(
      'M220 730H540L520 580Q512 540 470 540H400Q370 542 350 570Z',
      BLACK,
      strokePath('M330 676H490M356 648H486', base, 10),
    ),
    drawHeaderPipe(CHROME),
    drawTaperedSilencer({ ...silencer, inlet: [410, 244], color: CHROME }),
    drawFootrest([486, 335]),
    drawFork(FRONT_WHEEL, { style: 'gaitered', rakeDegrees: 25, length: 730, color: ALUMINIUM }),
    drawFuelCap([890, 982]),
    drawPanel(
      'M510 764Q506 850 590 896Q720 976 880 982Q1030 982 1050 890Q1060 780 980 762Z',
      base,
      fillPath('M500 750V836Q640 850 720 826Q780 800 790 750Z', accent),
      strokePath('M520 856Q650 870 730 842Q800 812 810 750', BLACK, 6),
      drawReflection('M600 878Q730 958 880 962Q996 962 1024 902Q960 928 870 924Q730 920 600 878Z'),
    ),
    drawTankBadge([910, 856], CHROME),
    drawSeat(
      'M-220 752Q-236 836 -160 842L200 822L520 830Q548 790 536 744Z',
      'M-214 776L534 768',
      BLACK,
    ),
    clipToPath('M-220 780V836L200 818L530 826V780Z', strokePath(quiltingPath, CAVITY, 6)),
    drawTube('M20 730L-220 740Q-276 760 -266 820', CHROME, 18),
    drawInstrument([1160, 1056], CHROME),
    drawRoundHeadlamp([1260, 925], CHROME),
    drawIndicator([1236, 812]),
    drawHandlebar({ clamp: [1062, 992], rise: 76, pullback: 66, color: CHROME }),
  ];
  return { wheelbase: FRONT_WHEEL.axleX, height: 1290, markup };
}
