import { drawFuelCap, drawTankBadge } from '../parts/accessories';
import { drawHandlebar } from '../parts/controls';
import { drawEngine } from '../parts/engine';
import { drawTaperedSilencer } from '../parts/exhaust';
import { drawIndicator, drawInstrument, drawRoundHeadlamp, drawWindscreen } from '../parts/lights';
import {
  ALUMINIUM,
  BLACK,
  CHROME,
  drawPanel,
  drawReflection,
  drawSeat,
  drawTube,
  GRAPHITE,
} from '../parts/materials';
import { drawFork, drawShockAbsorber } from '../parts/suspension';
import { drawFender } from '../parts/wheel';
import { fillPath, strokePath } from '../svg';
import {
  drawClassicChassis,
  drawFenderLamp,
  drawHeaderPipe,
  FRONT_WHEEL,
  REAR_WHEEL,
} from './classic-chassis';
import type { Paint, VehicleDrawing } from './vehicle-drawing';

const LEATHER = '#6B4028';

/** A low, scooped seat, forward footrests, swept bars, a touring screen and a backrest. */
export function drawCruiser({ base, accent }: Paint): VehicleDrawing {
  const markup = [
    drawClassicChassis({ tread: 'road', spokes: 'alloy', rimColor: BLACK, stripeColor: base }, [
      drawFender(REAR_WHEEL, { fromDegrees: 20, toDegrees: 160, depth: 112, color: base }),
      drawFender(FRONT_WHEEL, { fromDegrees: 50, toDegrees: 176, depth: 70, color: base }),
    ]),
    drawFenderLamp([-330, 650]),
    drawShockAbsorber([40, 345], [180, 660], GRAPHITE),
    drawEngine({ crankshaft: [760, 352], cooling: 'air', coverColor: GRAPHITE }),
    drawPanel(
      'M250 680L570 690L560 560Q550 506 490 508L410 520Q300 570 250 680Z',
      base,
      strokePath('M350 620H520', accent, 12),
    ),
    drawHeaderPipe(CHROME),
    drawTaperedSilencer({
      inlet: [470, 236],
      length: 780,
      radius: 58,
      upsweepDegrees: 2,
      color: CHROME,
    }),
    drawTube('M880 250L960 300L1010 380h24', ALUMINIUM, 17),
    drawTube('M920 300h84', BLACK, 34),
    drawFork(FRONT_WHEEL, { style: 'shrouded', rakeDegrees: 28, length: 760, color: CHROME }),
    drawFuelCap([870, 990]),
    drawPanel(
      'M510 740C580 850 720 986 880 992C980 994 1030 950 1030 880C1030 800 980 756 900 746L580 706Q510 704 510 740Z',
      base,
      fillPath('M500 720Q760 860 1040 850V700Z', accent),
      strokePath('M520 752Q760 880 1040 870', accent, 6),
      drawReflection(
        'M630 846C710 926 800 972 884 972Q972 972 1002 920Q940 940 870 932Q750 914 630 846Z',
      ),
    ),
    drawTankBadge([880, 850], CHROME),
    drawTube('M170 670L-120 690Q-190 700 -210 780L-256 980', CHROME, 24),
    drawSeat(
      'M-246 890L-264 990Q-256 1030 -214 1022Q-180 1010 -176 970L-172 900Q-206 866 -246 890Z',
      'M-212 896L-224 1004',
      LEATHER,
    ),
    drawSeat(
      'M-170 730Q-190 830 -116 838L70 842Q130 836 136 790L120 716Z',
      'M-160 790L120 798',
      LEATHER,
    ),
    drawSeat(
      'M100 730Q96 850 150 852Q200 846 236 800Q280 760 380 762Q470 764 540 800Q574 760 550 704L300 680Q170 684 100 730Z',
      'M136 810Q220 722 370 724Q470 728 546 760',
      LEATHER,
    ),
    drawInstrument([1110, 1050], CHROME),
    drawWindscreen(
      'M1250 1020Q1214 1190 1110 1322Q1076 1326 1078 1296Q1146 1160 1160 1016Z',
      'M1206 1090Q1178 1190 1120 1276',
    ),
    drawRoundHeadlamp([1226, 930], CHROME),
    drawIndicator([1216, 808]),
    drawHandlebar({ clamp: [1014, 1000], rise: 120, pullback: 140, color: CHROME }),
  ];
  return { wheelbase: FRONT_WHEEL.axleX, height: 1330, markup };
}
