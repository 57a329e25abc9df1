import { drawFuelCap, drawSideStand, drawSkidPlate } from '../parts/accessories';
import { drawFootrest, drawHandlebar } from '../parts/controls';
import { drawEngine } from '../parts/engine';
import { drawCanisterSilencer } from '../parts/exhaust';
import { drawIndicator, drawRoundHeadlamp, drawTailLamp, drawWindscreen } from '../parts/lights';
import {
  ALUMINIUM,
  BLACK,
  BRONZE,
  CAVITY,
  drawPanel,
  drawReflection,
  drawSeat,
  drawTube,
  GRAPHITE,
  RED,
  STEEL,
} from '../parts/materials';
import { drawFork, drawShockAbsorber, drawSwingarm } from '../parts/suspension';
import { drawWheel, type Wheel } from '../parts/wheel';
import { fillPath, strokePath } from '../svg';
import type { Paint, VehicleDrawing } from './vehicle-drawing';

const REAR_WHEEL: Wheel = { axleX: 0, tyreRadius: 334, rimRadius: 238, discRadius: 112 };
const FRONT_WHEEL: Wheel = { axleX: 1420, tyreRadius: 358, rimRadius: 276, discRadius: 138 };

/** A slim trail bike with knobby tyres, a flat seat, a high mudguard and a high silencer. */
export function drawDualSport({ base, accent }: Paint): VehicleDrawing {
  const markup = [
    drawSideStand([560, 320]),
    [REAR_WHEEL, FRONT_WHEEL].map((wheel) =>
      drawWheel(wheel, { tread: 'knobby', spokes: 'wire', rimColor: GRAPHITE }),
    ),
    fillPath('M60 830H500L1020 900L960 740L690 700L620 500L520 460L470 660Z', CAVITY),
    drawShockAbsorber([390, 410], [480, 740], RED),
    drawSwingarm(REAR_WHEEL, [550, 430], ALUMINIUM),
    drawTube(
      'M520 500L110 810M590 780Q500 600 530 380Q545 305 630 300H870Q940 304 956 400L1030 920',
      BLACK,
      33,
    ),
    drawEngine({ crankshaft: [760, 430], cooling: 'air', coverColor: STEEL, scale: 0.86 }),
    drawTube(
      'M920 640C1020 630 1020 540 996 450Q966 322 860 322H600Q470 322 400 440L310 560',
      BRONZE,
      38,
    ),
    drawSkidPlate([790, 262]),
    drawCanisterSilencer({
      inlet: [316, 556],
      length: 500,
      radius: 56,
      upsweepDegrees: 24,
      color: ALUMINIUM,
    }),
    drawFootrest([550, 375]),
    drawTailLamp([-290, 880]),
    drawPanel('M-380 940L-120 925L300 830L260 760L40 800Z', accent),
    drawPanel(
      'M20 860L600 830L590 700L470 630L310 668Z',
      base,
      fillPath('M150 790L560 770L548 726L250 724Z', accent),
      strokePath('M300 696L520 694', RED, 12),
    ),
    drawFork(FRONT_WHEEL, { style: 'gaitered', rakeDegrees: 27, length: 800, color: ALUMINIUM }),
    drawPanel(
      'M1070 640Q1090 800 1200 862Q1430 930 1690 812Q1480 836 1330 812Q1160 790 1104 636Z',
      accent,
      strokePath('M1290 856Q1430 880 1570 846', base, 13),
    ),
    drawFuelCap([880, 1016]),
    drawPanel(
      'M560 810L600 890Q720 930 780 994Q810 1018 880 1016Q990 1010 1030 950L1020 810L800 770Z',
      base,
      drawReflection('M730 928L796 982Q830 1000 880 996Q966 992 1000 952Z'),
    ),
    drawPanel(
      'M620 800L820 894L1090 916L1110 880L990 730L900 716L800 776Z',
      accent,
      fillPath('M740 826L1060 886L1040 856L800 808Z', base),
      strokePath('M860 794L1010 822', RED, 13),
      fillPath('M900 760L990 780L966 746L916 738Z', CAVITY),
    ),
    drawSeat(
      'M-160 918Q-160 958 -110 958L100 932Q260 868 420 866Q580 872 740 962L752 934L610 826L300 816L80 866Z',
      'M-130 934L90 900Q270 838 420 840Q590 846 720 930',
    ),
    drawWindscreen(
      'M1262 1090Q1246 1190 1184 1262L1152 1250L1166 1086Z',
      'M1228 1130Q1214 1184 1184 1226',
    ),
    drawRoundHeadlamp([1240, 1010], base),
    drawIndicator([1180, 930]),
    drawHandlebar({
      clamp: [1030, 1068],
      rise: 92,
      pullback: 50,
      color: GRAPHITE,
      handguardColor: accent,
    }),
  ];
  return { wheelbase: FRONT_WHEEL.axleX, height: 1370, markup };
}
