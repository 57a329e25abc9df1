import { darkenColor, SHADOW } from '../color';
import { buildLinePath, buildRectanglePath, getPolarPoint } from '../geometry';
import { drawSideStand } from '../parts/accessories';
import { drawGrip, drawMirror } from '../parts/controls';
import { drawCanisterSilencer } from '../parts/exhaust';
import { drawHeadlampShell, drawIndicator, drawLens, drawWindscreen } from '../parts/lights';
import {
  ALUMINIUM,
  AMBER,
  BLACK,
  BRONZE,
  CAVITY,
  CHROME,
  drawBolts,
  drawPanel,
  drawPolishedMetal,
  drawReflection,
  drawSeat,
  drawTube,
  GRAPHITE,
  NUMBER_PLATE,
  RED,
  STEEL,
} from '../parts/materials';
import { drawShockAbsorber } from '../parts/suspension';
import { drawWheel, getAxle, type Wheel } from '../parts/wheel';
import {
  fillCircle,
  fillPath,
  mapRange,
  type Markup,
  strokeDashes,
  strokePath,
  transformGroup,
  translateGroup,
} from '../svg';
import type { Paint, VehicleDrawing } from './vehicle-drawing';

const REAR_WHEEL: Wheel = { axleX: 0, tyreRadius: 232, rimRadius: 150, discRadius: 70 };
const FRONT_WHEEL: Wheel = { axleX: 1270, tyreRadius: 238, rimRadius: 162, discRadius: 98 };

/** Adds the running gear that all scooters share beneath `bodywork`. */
function assembleScooter(rimColor: string, bodywork: Markup): VehicleDrawing {
  const fanPath = mapRange(12, (index) =>
    buildLinePath(getPolarPoint(22, index * 30), getPolarPoint(58, index * 30 + 24)),
  ).join('');
  const markup = [
    drawSideStand([480, 200]),
    [REAR_WHEEL, FRONT_WHEEL].map((wheel) =>
      drawWheel(wheel, { tread: 'road', spokes: 'alloy', rimColor }),
    ),
    fillPath('M-220 580L500 600V220L250 200L200 420Q60 520 -220 500Z', CAVITY),
    drawShockAbsorber([-40, 270], [30, 570], RED),
    drawPanel('M-170 560L-280 570L-350 440L-384 310L-352 304L-290 440Z', BLACK),
    strokePath('M-346 470L-378 370', NUMBER_PLATE, 12),
    drawPanel(buildRectanglePath([170, 170], 270, 210, 60), GRAPHITE),
    translateGroup(
      [300, 272],
      fillCircle([0, 0], 70, CAVITY),
      strokePath(fanPath, STEEL, 8),
      drawBolts(14, [0, 0]),
    ),
    drawTube('M400 180Q260 150 170 236', BRONZE, 32),
    drawCanisterSilencer({
      inlet: [190, 232],
      length: 410,
      radius: 62,
      upsweepDegrees: 13,
      color: ALUMINIUM,
    }),
    drawTube('M1270 238L1090 620', CHROME, 34),
    drawTube('M1270 238L1196 396', STEEL, 48),
    drawBolts(16, getAxle(FRONT_WHEEL)),
    drawTube('M1080 640L944 1010', BLACK, 70),
    bodywork,
  ];
  return { wheelbase: FRONT_WHEEL.axleX, height: 1270, markup };
}

function drawFloorboard(color: string): Markup {
  return [
    drawPanel('M380 290H900L1010 380L1000 250Q980 186 900 182H480Q400 190 380 290Z', color),
    drawTube('M560 296H860', BLACK, 22),
    strokeDashes('M580 308H850', GRAPHITE, 8, '20 12'),
  ];
}

/** A family scooter with smooth, tapering side panels and a chrome strip. */
export function drawCommuterScooter({ base, accent }: Paint): VehicleDrawing {
  return assembleScooter(GRAPHITE, [
    drawPanel(
      'M830 290Q920 330 930 470Q924 640 866 800Q850 900 910 950L1020 940L1100 560L1010 300Z',
      BLACK,
    ),
    drawPanel('M200 460L300 690H590Q610 600 570 480Q548 340 620 290H390Q350 410 200 460Z', BLACK),
    drawFloorboard(base),
    drawPanel(
      'M-330 700Q-200 750 0 730L500 680Q560 600 510 480Q470 380 390 370Q300 440 140 476Q-160 520 -300 610Z',
      base,
      fillPath('M-320 640Q100 640 520 500V340L-300 500Z', SHADOW, 0.16),
      drawReflection('M-200 700Q100 700 470 650Q500 610 496 570Q200 670 -200 700Z'),
      strokePath('M-220 642Q130 628 440 532', accent, 11),
    ),
    drawPanel('M-334 704L-220 700L-240 646L-306 612Z', RED),
    drawTube('M-20 730L-220 770Q-310 790 -330 830', ALUMINIUM, 26),
    drawSeat(
      'M-220 740Q-236 826 -150 834L80 826Q150 820 210 794Q300 768 420 776Q540 790 590 750Q620 710 596 672L300 676Q60 724 -220 740Z',
      'M-206 786L80 780Q280 720 590 724',
    ),
    drawPanel(
      'M1030 400Q1080 560 1270 556Q1430 546 1500 410Q1400 454 1290 440Q1180 420 1130 350Z',
      base,
      drawReflection('M1220 530Q1380 540 1456 450Q1360 500 1220 530Z'),
    ),
    drawPanel(
      'M930 950Q1010 976 1070 940Q1230 810 1306 640Q1320 580 1270 566Q1120 560 1060 450Q1020 370 1004 250L940 250Q1000 420 990 580Q976 760 930 950Z',
      base,
      fillPath('M930 950Q1100 720 1050 450L1000 240H900Z', SHADOW, 0.18),
      drawReflection('M1050 924Q1190 816 1256 680Q1160 790 1050 880Z'),
    ),
    drawPolishedMetal('M1120 740L1274 690L1296 640L1210 650Z', accent),
    drawPanel('M1170 704L1270 676L1280 652L1216 660Z', AMBER),
    drawMirror([930, 1060], GRAPHITE),
    drawPanel(
      'M880 990Q860 1070 930 1100Q1030 1120 1100 1060Q1116 1000 1070 976L960 966Z',
      base,
      drawReflection('M910 1066Q1000 1110 1070 1060Z'),
    ),
    drawLens('M1030 1050L1102 1056Q1116 1010 1080 986Q1040 1000 1030 1050Z', [1116, 1020]),
    drawGrip([900, 1036]),
  ]);
}

/** A sports scooter with creased panels, a raised tail and the headlamp in the apron. */
export function drawSportScooter({ base, accent }: Paint): VehicleDrawing {
  return assembleScooter(base, [
    drawPanel('M830 290L926 420L920 640L856 820L900 950L1020 940L1100 560L1010 300Z', BLACK),
    drawPanel(
      'M-160 580L200 700H596L600 600L556 420L620 290H390L300 420L100 480Z',
      BLACK,
      strokePath('M380 420L500 460M396 386L500 422', GRAPHITE, 13),
    ),
    drawFloorboard(GRAPHITE),
    strokePath('M520 226H900', base, 16),
    drawPanel(
      'M-380 800L-60 760L380 690L530 600L420 500L180 540L-200 630Z',
      base,
      fillPath('M-380 790L160 630L530 600L420 480L-220 600Z', SHADOW, 0.22),
      fillPath('M-120 724L250 666L380 612L190 634Z', accent),
      fillPath('M250 580L440 584L400 536Z', CAVITY),
    ),
    drawPanel('M-384 796L-280 752L-250 676Z', RED),
    drawTube('M-100 770L-260 836L-366 860', BLACK, 28),
    drawSeat(
      'M-240 790Q-240 856 -170 860L60 842Q140 830 200 796Q300 768 420 778Q530 790 584 750L604 676L340 684L-40 752Z',
      'M-216 820L60 800Q280 722 586 724',
    ),
    drawPanel(
      'M1070 420L1150 530L1340 540L1510 440L1320 456L1210 410L1160 330Z',
      base,
      fillPath('M1060 420L1150 530L1240 450L1170 320Z', BLACK),
    ),
    drawPanel(
      'M920 950L1060 956L1230 810L1390 630L1290 570L1110 560L1040 440L1004 250L944 250L1000 520L960 740Z',
      base,
      fillPath('M960 740L1150 680L1290 570L1100 540L1010 240H930Z', BLACK),
      fillPath('M1010 860L1180 770L1230 716L1060 780Z', accent),
      drawReflection('M1000 936L1054 938L1220 796L1280 726L1170 812Z'),
    ),
    drawLens('M1220 690L1340 680L1386 630L1300 600Z', [1380, 636]),
    drawMirror([926, 1060], GRAPHITE),
    drawWindscreen('M1090 1050L1010 1160L970 1150L980 1070Z', 'M1050 1080L1008 1136'),
    drawPanel(
      'M876 990L880 1076L980 1100L1110 1040L1070 980L960 966Z',
      BLACK,
      fillPath('M970 1100L1110 1040L1090 1006L990 1030Z', base),
    ),
    drawGrip([896, 1036]),
  ]);
}

/** A monocoque scooter with a rounded engine cowl, a curved leg shield and a round headlamp. */
export function drawRetroScooter({ base, accent }: Paint): VehicleDrawing {
  return assembleScooter(CHROME, [
    drawPanel('M-150 700H540Q580 620 548 500Q520 330 640 290L400 240L100 460Z', base),
    drawPanel(buildRectanglePath([-310, 570], 90, 90, 26), RED),
    drawPanel(
      'M-340 410C-300 580 -170 700 40 694C260 686 430 560 450 400Q456 320 380 322Q200 380 0 384Z',
      base,
      drawReflection(
        'M-230 550C-160 640 -70 672 40 668C180 662 300 606 366 516Q220 610 40 614Q-120 614 -230 550Z',
      ),
      strokePath('M250 470H350M262 442H362M274 414H372', darkenColor(base, 0.55), 10),
    ),
    drawTube('M-270 470Q-40 500 180 470', CHROME, 13),
    drawTube('M-120 706L-330 740Q-370 750 -376 850M-260 730L-220 630', CHROME, 17),
    drawSeat(
      'M-170 712Q-196 812 -110 822L100 818Q180 812 240 794Q340 780 440 796Q540 806 566 750Q574 710 550 690Z',
      'M-164 770L100 772Q300 740 560 750',
      accent,
    ),
    drawPanel(
      'M820 290Q930 310 950 480Q956 700 890 940Q950 976 1030 944Q1130 780 1170 560L1060 440Q1030 230 900 182H480Q400 190 380 290Z',
      base,
      drawReflection('M1010 920Q1096 770 1130 600Q1060 760 990 880Z'),
      strokePath('M1086 760h34M1096 730h34M1106 700h34', darkenColor(base, 0.6), 10),
    ),
    drawTube('M620 300H830', BLACK, 18),
    drawTube('M400 286H810Q930 306 950 480Q956 700 890 940', CHROME, 16),
    drawPanel(
      'M1010 320C1010 500 1130 590 1270 584C1400 578 1490 500 1506 410Q1400 440 1290 420Q1130 390 1010 320Z',
      base,
      drawReflection('M1110 500Q1180 564 1272 560Q1390 554 1452 474Q1290 540 1110 500Z'),
    ),
    drawTube('M1290 594Q1360 590 1410 556', CHROME, 15),
    drawIndicator([1030, 680]),
    drawMirror([930, 1056], CHROME),
    drawPanel('M890 970Q860 1050 920 1084L1030 1100V964Z', base),
    transformGroup({ origin: [1040, 1034], scale: 0.84 }, drawHeadlampShell([0, 0], base)),
    drawGrip([900, 1034]),
  ]);
}
