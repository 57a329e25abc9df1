import { SHADOW } from '../color';
import {
  drawFuelCap,
  drawPannier,
  drawRollBag,
  drawSideStand,
  drawSkidPlate,
} from '../parts/accessories';
import { drawFootrest, drawHandlebar } from '../parts/controls';
import { drawEngine } from '../parts/engine';
import { drawCanisterSilencer } from '../parts/exhaust';
import {
  drawIndicator,
  drawInstrument,
  drawRoundHeadlamp,
  drawTailLamp,
  drawWindscreen,
} from '../parts/lights';
import {
  ALUMINIUM,
  AMBER,
  BLACK,
  BRONZE,
  CAVITY,
  CHROME,
  drawBolts,
  drawPanel,
  drawReflection,
  drawSeat,
  drawTube,
  GOLD,
  GRAPHITE,
  STEEL,
} from '../parts/materials';
import { drawFork, drawShockAbsorber, drawSwingarm } from '../parts/suspension';
import { drawFender, drawWheel, type Wheel } from '../parts/wheel';
import { fillPath, type Markup, strokePath } from '../svg';
import type { Paint, VehicleDrawing } from './vehicle-drawing';

const REAR_WHEEL: Wheel = { axleX: 0, tyreRadius: 328, rimRadius: 226, discRadius: 122 };
const FRONT_WHEEL: Wheel = { axleX: 1475, tyreRadius: 354, rimRadius: 274, discRadius: 152 };

function drawChassis(rimColor: string): Markup {
  return [
    drawSideStand([590, 280]),
    [REAR_WHEEL, FRONT_WHEEL].map((wheel) =>
      drawWheel(wheel, { tread: 'trail', spokes: 'wire', rimColor }),
    ),
    fillPath(
      'M-200 830L400 780L1070 860L1010 720L720 690L640 470L520 420L450 600L300 620Q150 760 -200 780Z',
      CAVITY,
    ),
    drawShockAbsorber([392, 390], [470, 700], AMBER),
    drawSwingarm(REAR_WHEEL, [550, 405], GRAPHITE),
    drawTube('M-250 822L250 765L600 755M520 470L110 775', BLACK, 30),
    drawTube('M600 750Q500 560 535 340Q550 262 640 258H930Q1000 262 1012 360L1085 900', BLACK, 38),
    drawFender(FRONT_WHEEL, { fromDegrees: 66, toDegrees: 188, depth: 40, color: BLACK }),
  ];
}

function drawCockpit(handguardColor: string): Markup {
  return [
    drawInstrument([1205, 1110], GRAPHITE),
    drawWindscreen(
      'M1340 1070Q1320 1210 1226 1322Q1196 1328 1196 1298Q1244 1190 1246 1066Z',
      'M1306 1130Q1288 1210 1238 1280',
    ),
    drawRoundHeadlamp([1325, 985], BLACK),
    drawIndicator([1310, 872]),
    drawHandlebar({
      clamp: [1100, 1040],
      rise: 100,
      pullback: 70,
      color: GRAPHITE,
      handguardColor,
    }),
  ];
}

/** An upright, air-cooled single with tank rails and aluminium panniers. */
export function drawExpeditionAdventure({ base, accent }: Paint): VehicleDrawing {
  const markup = [
    drawChassis(ALUMINIUM),
    drawEngine({ crankshaft: [790, 400], cooling: 'air', coverColor: GRAPHITE }),
    drawTube(
      'M975 650C1075 640 1082 540 1058 430Q1030 280 900 280H540Q430 278 340 338',
      BRONZE,
      44,
    ),
    drawSkidPlate([850, 222]),
    drawCanisterSilencer({
      inlet: [345, 335],
      length: 480,
      radius: 56,
      upsweepDegrees: 23,
      color: CHROME,
    }),
    drawFootrest([560, 345]),
    drawPanel(
      'M215 770L610 765L596 645Q590 606 548 604L410 610Z',
      BLACK,
      strokePath('M350 706H560', base, 13),
      strokePath('M390 678H556', accent, 13),
    ),
    drawTailLamp([-310, 810]),
    drawTube('M-120 850L-190 925H-345M-290 925L-240 830', BLACK, 20),
    drawFork(FRONT_WHEEL, { style: 'gaitered', rakeDegrees: 26.5, length: 770, color: GRAPHITE }),
    drawPanel(
      'M1250 812Q1440 880 1660 782Q1520 786 1420 776Q1320 764 1262 736Z',
      accent,
      strokePath('M1330 812Q1450 836 1570 806', base, 9),
    ),
    drawFuelCap([905, 996]),
    drawPanel(
      'M596 772L606 868Q680 904 730 962Q758 994 820 996L960 994Q1056 984 1082 930L1076 812Q1066 760 1000 758Z',
      base,
      fillPath('M812 750L868 1000H1100V750Z', accent),
      strokePath('M792 750L848 1000', accent, 9),
      fillPath('M600 770L640 826L800 850H1090V750Z', SHADOW, 0.1),
      drawReflection('M716 912Q756 972 826 974L960 972Q1026 966 1052 930Q880 944 716 912Z'),
    ),
    drawTube(
      'M1250 1010L1000 906Q962 890 960 856V806Q962 768 1004 768L1096 776L1250 920ZM1096 776L1088 940',
      BLACK,
      23,
    ),
    drawBolts(8, [1092, 940], [1096, 778]),
    drawSeat(
      'M-170 832Q-186 906 -120 914L120 900Q172 897 218 866Q296 816 430 816Q540 818 612 872L644 768L280 752Q200 760 130 800Z',
      'M-150 874L120 862Q250 786 420 784T615 820',
    ),
    drawPannier([-270, 596], ALUMINIUM),
    drawRollBag([-262, 912], '#E8962A'),
    drawCockpit(base),
  ];
  return { wheelbase: FRONT_WHEEL.axleX, height: 1350, markup };
}

/** A liquid-cooled single with a large tank, inverted fork, split seat and short silencer. */
export function drawTouringAdventure({ base, accent }: Paint): VehicleDrawing {
  const markup = [
    drawChassis(GOLD),
    drawEngine({ crankshaft: [790, 405], cooling: 'liquid', coverColor: GRAPHITE }),
    drawTube(
      'M960 630C1040 590 1050 500 1036 420Q1010 284 900 284H520Q440 284 400 316',
      BRONZE,
      44,
    ),
    drawSkidPlate([840, 228]),
    drawCanisterSilencer({
      inlet: [410, 310],
      length: 330,
      radius: 58,
      upsweepDegrees: 29,
      color: ALUMINIUM,
    }),
    drawTube('M900 800Q600 720 548 480', GRAPHITE, 48),
    drawFootrest([560, 350]),
    drawTailLamp([-300, 850]),
    drawPanel(
      'M-300 872L150 862L590 800L560 700L420 660L200 760L-240 818Z',
      base,
      fillPath('M250 780L520 752L500 722L310 744Z', accent),
    ),
    drawTube('M60 840L-110 900L-170 955H-335M-280 955L-220 870', BLACK, 21),
    drawFork(FRONT_WHEEL, { style: 'inverted', rakeDegrees: 26.5, length: 770, color: GOLD }),
    drawPanel(
      'M1262 826Q1450 872 1650 796L1440 786Q1330 776 1280 750Z',
      base,
      strokePath('M1450 822L1620 796', accent, 14),
    ),
    drawFuelCap([880, 1042]),
    drawPanel(
      'M560 800Q570 880 630 920Q700 1030 810 1042H930Q1060 1026 1106 940Q1130 830 1060 750Q1020 716 940 730Q760 790 560 800Z',
      base,
      fillPath('M740 740L900 1050H1130V700Z', accent),
      strokePath('M708 740L868 1050', accent, 16),
      strokePath('M676 740L836 1050', accent, 7),
      drawReflection('M664 926Q724 1012 816 1020H926Q1030 1006 1070 946Q860 984 664 926Z'),
    ),
    drawTube(
      'M1255 1010L1060 930Q1020 912 1016 876L1012 800Q1016 760 1060 762L1130 780L1255 920M1130 780V956',
      STEEL,
      23,
    ),
    drawBolts(8, [1130, 956], [1130, 782]),
    drawSeat('M-150 872Q-160 940 -100 946L120 932Q180 926 196 890L170 846Z', 'M-130 906L170 888'),
    drawSeat(
      'M166 846L190 906Q290 838 420 838Q540 842 630 926L646 880Q610 800 540 786L300 790Z',
      'M210 860Q400 760 610 866',
    ),
    drawRollBag([-290, 958], '#C8452D'),
    drawCockpit(accent),
  ];
  return { wheelbase: FRONT_WHEEL.axleX, height: 1350, markup };
}
