import { drawFuelCap, drawLeatherSaddlebag, drawTankBadge } from '../parts/accessories';
import { drawFootrest, drawHandlebar } from '../parts/controls';
import { drawEngine } from '../parts/engine';
import { drawTaperedSilencer } from '../parts/exhaust';
import { drawHeadlampShell, drawIndicator, drawInstrument } from '../parts/lights';
import {
  ALUMINIUM,
  BLACK,
  CHROME,
  drawBolts,
  drawPanel,
  drawPolishedMetal,
  drawReflection,
  drawSeat,
  drawTube,
  GOLD,
  STEEL,
} from '../parts/materials';
import { drawFork, drawShockAbsorber } from '../parts/suspension';
import { drawFender } from '../parts/wheel';
import { mapRange, type Markup, strokePath } from '../svg';
import {
  drawClassicChassis,
  drawFenderLamp,
  drawHeaderPipe,
  FRONT_WHEEL,
  REAR_WHEEL,
} from './classic-chassis';
import type { Paint, VehicleDrawing } from './vehicle-drawing';

const LEATHER = '#8A4F2A';

function drawHeritageBody({ base, accent }: Paint, seat: Markup): VehicleDrawing {
  const fenderPaint = { color: base, stripeColor: accent };
  const markup = [
    drawClassicChassis({ tread: 'road', spokes: 'wire', rimColor: CHROME }, [
      drawTube('M1640 580L1395 331L1050 300M-320 470L0 324', STEEL, 13),
      drawFender(REAR_WHEEL, { fromDegrees: 14, toDegrees: 170, depth: 104, ...fenderPaint }),
      drawFender(FRONT_WHEEL, { fromDegrees: 36, toDegrees: 194, depth: 80, ...fenderPaint }),
    ]),
    drawFenderLamp([-320, 668]),
    drawTube('M-230 620Q-60 700 160 690', BLACK, 24),
    drawShockAbsorber([56, 345], [160, 690], CHROME),
    drawEngine({ crankshaft: [760, 358], cooling: 'air', coverColor: ALUMINIUM }),
    drawPanel(
      'M290 690H520Q566 688 564 640L556 560Q550 506 490 506H420Q300 540 266 640Q258 686 290 690Z',
      base,
      strokePath(
        'M312 662H510Q538 660 536 630L530 570Q526 534 486 534H426Q330 562 298 640Q296 660 312 662Z',
        accent,
        6,
      ),
    ),
    drawBolts(11, [440, 604]),
    drawHeaderPipe(CHROME),
    drawTaperedSilencer({
      inlet: [430, 242],
      length: 720,
      radius: 50,
      upsweepDegrees: 4,
      color: CHROME,
    }),
    drawFootrest([560, 300]),
    drawFork(FRONT_WHEEL, { style: 'shrouded', rakeDegrees: 26, length: 730, color: base }),
    drawFuelCap([880, 986]),
    drawPanel(
      'M556 776C570 880 720 984 880 986C990 988 1046 940 1046 860C1046 780 1000 742 920 740L610 742Q554 744 556 776Z',
      base,
      strokePath(
        'M620 786C660 866 770 930 880 932C960 932 1002 904 1002 854S966 780 910 778Z',
        accent,
        8,
      ),
      drawReflection(
        'M640 866C710 934 800 968 884 968Q984 968 1016 912Q960 946 880 942Q760 936 640 866Z',
      ),
    ),
    drawPanel('M660 796Q690 858 764 876Q790 836 772 792Z', BLACK),
    drawTankBadge([890, 852], GOLD),
    seat,
    drawInstrument([1130, 1020], CHROME),
    drawPanel('M1050 1000Q1130 1040 1240 1030V880L1120 870Z', base),
    drawHeadlampShell([1240, 945], base),
    drawPolishedMetal('M1250 1036Q1310 1040 1346 1016L1272 1008Z', CHROME),
    drawIndicator([1216, 822]),
    drawHandlebar({ clamp: [1050, 990], rise: 100, pullback: 90, color: CHROME }),
  ];
  return { wheelbase: FRONT_WHEEL.axleX, height: 1300, markup };
}

/** Deep mudguards, a teardrop tank and a sprung saddle with a separate pillion pad. */
export function drawSaddleClassic(paint: Paint): VehicleDrawing {
  return drawHeritageBody(paint, [
    drawTube('M-130 690L-110 760M90 700L80 760', BLACK, 20),
    mapRange(4, (index) => drawTube(`M216 ${722 + index * 18}l50 6`, CHROME, 13)),
    drawSeat('M-170 756Q-190 836 -120 842H70Q126 838 120 756Z', 'M-160 800H112', LEATHER),
    drawSeat(
      'M166 812Q150 884 206 880Q290 826 400 822Q490 822 556 836Q590 800 560 768L400 752Q230 756 166 812Z',
      'M180 840Q290 780 400 786L560 802',
      LEATHER,
    ),
    drawTube('M-120 730L-214 790Q-236 850 -196 866', CHROME, 17),
  ]);
}

/** The same body with a stepped bench seat and a leather saddlebag. */
export function drawBenchClassic(paint: Paint): VehicleDrawing {
  return drawHeritageBody(paint, [
    drawTube('M-110 720L-224 790Q-250 880 -190 900', CHROME, 18),
    drawSeat(
      'M-180 750Q-204 866 -130 872H90Q150 870 200 840Q280 806 400 808L570 830Q600 790 580 742L200 726Z',
      'M-170 826H90Q260 764 400 770L576 790',
    ),
    drawLeatherSaddlebag([-220, 450], LEATHER),
  ]);
}
