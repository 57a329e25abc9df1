import { SHADOW } from '../color';
import { drawFuelCap, drawPannier, drawSideStand, drawSkidPlate } from '../parts/accessories';
import { drawFootrest, drawHandlebar } from '../parts/controls';
import { drawEngine } from '../parts/engine';
import { drawCanisterSilencer } from '../parts/exhaust';
import { drawIndicator, drawLens, drawTailLamp, drawWindscreen } from '../parts/lights';
import {
  ALUMINIUM,
  BLACK,
  BRONZE,
  CAVITY,
  CHROME,
  drawPanel,
  drawReflection,
  drawSeat,
  drawTube,
  GRAPHITE,
  STEEL,
} from '../parts/materials';
import { drawFork, drawShockAbsorber, drawSwingarm } from '../parts/suspension';
import { drawFender, drawWheel, type Wheel } from '../parts/wheel';
import { fillPath, type Markup, strokePath, transformGroup } from '../svg';
import type { Paint, VehicleDrawing } from './vehicle-drawing';

const REAR_WHEEL: Wheel = { axleX: 0, tyreRadius: 320, rimRadius: 226, discRadius: 118 };
const FRONT_WHEEL: Wheel = { axleX: 1435, tyreRadius: 334, rimRadius: 252, discRadius: 158 };

function drawChassis(stripeColor: string, engine: Markup): Markup {
  return [
    drawSideStand([590, 270]),
    [REAR_WHEEL, FRONT_WHEEL].map((wheel) =>
      drawWheel(wheel, { tread: 'trail', spokes: 'alloy', rimColor: BLACK, stripeColor }),
    ),
    fillPath(
      'M-200 890L400 810L1080 900L1010 700L720 660L640 470L520 420L480 640L300 700Z',
      CAVITY,
    ),
    drawShockAbsorber([370, 400], [520, 720], CHROME),
    drawSwingarm(REAR_WHEEL, [560, 410], STEEL),
    engine,
    drawTube('M950 620C1040 590 1040 500 1020 410Q996 270 890 270H520Q400 270 330 340', BRONZE, 42),
    drawCanisterSilencer({
      inlet: [340, 330],
      length: 420,
      radius: 62,
      upsweepDegrees: 30,
      color: ALUMINIUM,
    }),
    drawPanel('M520 690L610 670L572 480L600 300L520 290L490 470Z', BLACK),
    drawFootrest([555, 350]),
    drawTailLamp([-290, 900]),
    drawFender(FRONT_WHEEL, { fromDegrees: 52, toDegrees: 160, depth: 52, color: BLACK }),
  ];
}

/** An angular rally tourer with an exposed trellis frame and a tall headlamp mask. */
export function drawRallyAdventure({ base, accent }: Paint): VehicleDrawing {
  const markup = [
    drawChassis(
      base,
      drawEngine({ crankshaft: [790, 385], cooling: 'liquid', coverColor: '#6E6A62', scale: 0.95 }),
    ),
    drawSkidPlate([820, 208]),
    drawTube('M540 560L60 830M540 730L330 680L270 800', accent, 26),
    drawTube(
      'M1080 900L570 710L560 520L720 640L1010 720M570 710L720 640L770 780L890 690L940 840',
      base,
      29,
    ),
    drawFork(FRONT_WHEEL, { style: 'inverted', rakeDegrees: 26.5, length: 790, color: GRAPHITE }),
    drawPanel(
      'M-310 950L120 920L560 830L520 742L280 770L-40 832Z',
      accent,
      fillPath('M-310 950L110 915L10 872L-220 896Z', base),
    ),
    drawTube('M20 900L-130 985H-300L-250 940', BLACK, 22),
    drawFuelCap([860, 1046]),
    drawPanel(
      'M520 800L590 920L720 1026Q760 1050 830 1048L960 1036L1080 970L1040 800L720 750Z',
      BLACK,
      drawReflection('M650 944L734 1010Q770 1028 830 1026L950 1016L1010 984Z'),
    ),
    drawPanel(
      'M600 820L790 940L1090 984L1240 900L1130 790L1066 610L970 660L880 790Z',
      base,
      fillPath('M880 790L1240 900L1070 590L940 650Z', SHADOW, 0.22),
      fillPath('M740 858L1110 940L1170 906L900 838Z', accent),
      fillPath('M980 770L1100 812L1056 690Z', CAVITY),
      drawReflection('M700 868L796 926L1086 968L1110 954Z'),
    ),
    drawSeat(
      'M-190 944Q-190 990 -140 992L110 976Q160 970 200 930Q280 866 420 866Q530 872 640 966L660 926L560 812L300 822L120 904Z',
      'M-160 964L116 942Q260 836 420 838Q540 842 630 926',
    ),
    drawWindscreen(
      'M1330 1110Q1306 1230 1232 1330L1196 1312L1226 1110Z',
      'M1296 1160Q1276 1230 1236 1290',
    ),
    drawPanel(
      'M1130 1000L1196 1130L1326 1140L1400 1000L1420 900L1350 866L1230 930Z',
      BLACK,
      fillPath('M1196 1130L1326 1140L1344 1100L1290 980L1240 1060Z', base),
    ),
    drawLens('M1346 1104L1402 1000L1418 912L1366 926L1330 1010Z', [1420, 990]),
    drawIndicator([1270, 960]),
    drawHandlebar({
      clamp: [1056, 1040],
      rise: 105,
      pullback: 60,
      color: GRAPHITE,
      handguardColor: base,
    }),
  ];
  return { wheelbase: FRONT_WHEEL.axleX, height: 1355, markup };
}

/** A road tourer whose fairing runs from the tank into a long beak, with a top box. */
export function drawRoadAdventure({ base, accent }: Paint): VehicleDrawing {
  const markup = [
    drawChassis(
      STEEL,
      drawEngine({ crankshaft: [790, 385], cooling: 'liquid', coverColor: '#857058', scale: 0.92 }),
    ),
    drawPanel(
      'M620 280L660 212H960L1060 300L1076 420L1010 400L940 296Z',
      BLACK,
      strokePath('M760 246H946L1020 316', base, 12),
    ),
    drawTube('M530 520L130 800M1060 820L990 430', BLACK, 32),
    drawFork(FRONT_WHEEL, { style: 'gaitered', rakeDegrees: 27, length: 780, color: GRAPHITE }),
    drawPanel(
      'M200 800L640 850L1120 860L1150 740L1040 620L900 720L640 690L450 620Z',
      BLACK,
      fillPath('M960 760L1120 790L1120 740L1040 660Z', ALUMINIUM),
      strokePath('M470 690L600 730M490 670L610 706', CAVITY, 10),
    ),
    drawPanel(
      'M-300 930L130 910L400 810L330 750L60 800Z',
      base,
      strokePath('M-120 884L110 856L280 796', accent, 15),
    ),
    drawTube('M40 890L-110 966H-380M-300 966L-240 920', GRAPHITE, 24),
    transformGroup({ origin: [-420, 980], scale: 0.82 }, drawPannier([0, 0], GRAPHITE)),
    drawFuelCap([850, 1026]),
    drawPanel(
      'M550 810L600 910Q700 1020 800 1028H900L1070 980L1040 820Z',
      GRAPHITE,
      drawReflection('M650 930Q720 1000 804 1008H896L990 980Z'),
    ),
    drawWindscreen(
      'M1340 1060Q1296 1210 1196 1320L1160 1300Q1206 1180 1200 1060Z',
      'M1290 1120Q1260 1200 1204 1276',
    ),
    drawPanel('M1110 960L1180 1090L1330 1084L1396 1010L1410 900L1200 880Z', BLACK),
    drawLens('M1310 1040L1376 1030L1398 1004L1406 944L1326 956Z', [1410, 990]),
    drawPanel(
      'M690 830L830 950L1090 1004L1250 984L1400 916L1610 800L1570 782L1290 830L1130 816L960 756Z',
      base,
      fillPath('M690 830L1180 890L1600 790L960 740Z', SHADOW, 0.15),
      fillPath('M840 876L1100 950L1220 936L1330 884L1120 904Z', accent),
      drawReflection('M800 908L840 936L1090 988L1246 968L1300 944L1096 966Z'),
    ),
    drawIndicator([1240, 1030]),
    drawSeat(
      'M-110 922Q-116 972 -66 974L110 962Q170 956 210 916Q290 848 420 848Q530 852 616 934L640 890L560 792L330 800L130 886Z',
      'M-90 944L120 926Q270 820 420 820Q540 824 610 896',
    ),
    drawHandlebar({
      clamp: [1050, 1030],
      rise: 105,
      pullback: 66,
      color: GRAPHITE,
      handguardColor: BLACK,
    }),
  ];
  return { wheelbase: FRONT_WHEEL.axleX, height: 1350, markup };
}
