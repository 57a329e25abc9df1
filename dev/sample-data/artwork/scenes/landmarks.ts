import { SHADOW, WHITE } from '../color';
import { buildEllipsePath, buildLinePath, type Point } from '../geometry';
import {
  clipToPath,
  fillGlow,
  fillGradient,
  fillPath,
  mapRange,
  type Markup,
  strokePath,
  transformGroup,
  translateGroup,
} from '../svg';
import type { SceneContext } from './lighting';

const PRAYER_FLAG_COLORS = ['#2468C8', '#FFFFFF', '#DB3A2F', '#2C9A58', '#F8C52C'];

/** A string of flags that sags between `start` and `end`. */
export function drawPrayerFlags(
  { applyLight, random }: SceneContext,
  start: Point,
  end: Point,
): Markup {
  const flags = mapRange(3, () => PRAYER_FLAG_COLORS)
    .flat()
    .map((color, index, colors) => {
      const ratio = index / colors.length;
      const origin: Point = [
        start[0] + (end[0] - start[0]) * ratio,
        start[1] + (end[1] - start[1]) * ratio + Math.sin(ratio * Math.PI) * 50,
      ];
      const slope = end[1] - start[1] + Math.cos(ratio * Math.PI) * 50 * Math.PI;
      return { color, origin, degrees: (Math.atan2(slope, end[0] - start[0]) * 180) / Math.PI };
    });
  return [
    strokePath(
      buildLinePath(...flags.map(({ origin }) => origin), end),
      applyLight('#3B3340'),
      2.5,
    ),
    flags.map(({ color, ...transform }) =>
      transformGroup(
        transform,
        fillPath(`M0 0h31q0 22 ${random(6, 16)} 42l-31 3Q2 24 0 0Z`, applyLight(color)),
      ),
    ),
  ];
}

export function drawMilestone({ applyLight }: SceneContext, origin: Point): Markup {
  return translateGroup(
    origin,
    fillPath(buildEllipsePath([-10, 0], 62, 8), SHADOW, 0.2),
    fillPath('M-40 0V-76H40V0Z', applyLight('#FFFDF6')),
    fillPath('M-40 -74a40 44 0 0 1 80 0Z', applyLight('#F7BC2A')),
    fillPath('M-40 0V-74Q-38 -112 -4 -118Q-26 -104 -26 -74V0Z', SHADOW, 0.16),
    strokePath('M-12 -52H26M-4 -30H18', applyLight('#2A3038'), 8),
  );
}

export function drawGondola({ applyLight }: SceneContext): Markup {
  const steelColor = applyLight('#35414F');
  const drawCabin = (x: number, scale: number): Markup =>
    transformGroup(
      { origin: [x, 1000 - x * 0.6], scale },
      strokePath('M-14 3L14 -3M0 0q16 20 0 46', steelColor, 6),
      fillPath('M-32 44H32Q50 80 38 128H-38Q-50 80 -32 44Z', applyLight('#E23D2E')),
      fillPath('M-28 56H-3V92H-36ZM3 56H28L36 92H3Z', applyLight('#D8F0FA')),
    );
  return [
    strokePath('M640 616L1600 40', steelColor, 3),
    strokePath(
      'M1500 720L1526 70L1552 720M1492 108L1560 66M1504 620L1544 530L1512 440L1537 350L1519 260L1530 180',
      steelColor,
      6,
    ),
    drawCabin(1270, 0.62),
    drawCabin(1420, 1.1),
  ];
}

export function drawSheep({ applyLight }: SceneContext, origin: Point, scale: number): Markup {
  return transformGroup(
    { origin, scale },
    strokePath('M-16 0V-16M14 0V-16', applyLight('#3B3330'), 5),
    fillPath(
      'M-26 -16q-12 -14 2 -24q6 -12 20 -6q16 -8 24 4q16 10 4 26q-24 10 -50 0Z',
      applyLight('#FFFBF0'),
    ),
    strokePath('M28 -28L36 -14', applyLight('#3B3330'), 13),
  );
}

/** The banks that a snow cutter leaves on each side of the road, with the layers of each snowfall. */
export function drawSnowWalls({ applyLight, random }: SceneContext): Markup {
  const wallPaths = [
    'M-20 330Q60 300 150 344Q250 350 330 420Q470 460 560 530Q700 570 800 640L820 700L-20 830Z',
    'M1620 300Q1520 290 1450 350Q1350 370 1280 440Q1140 490 1060 560Q960 590 900 650L880 700L1620 830Z',
  ];
  return wallPaths.map((path) => [
    fillGradient(path, [0, applyLight('#EAF6FD')], [1, applyLight('#9CC7E8')]),
    clipToPath(
      path,
      mapRange(8, (index) =>
        strokePath(
          `M0 ${390 + index * 54}Q420 ${520 + index * 30} 850 690Q1240 ${510 + index * 30} 1600 ${370 + index * 56}`,
          applyLight('#6FA5D4'),
          random(3, 9),
          0.35,
        ),
      ),
      mapRange(26, (index) =>
        strokePath(
          `M${index * 64} ${random(380, 620)}v${random(90, 220)}`,
          WHITE,
          random(6, 22),
          0.2,
        ),
      ),
      translateGroup([0, 26], strokePath(path, applyLight('#6FA5D4'), 24, 0.35)),
    ),
    strokePath(path, applyLight(WHITE), 30),
  ]);
}

export function drawCampfire(origin: Point): Markup {
  return translateGroup(
    origin,
    fillGlow(buildEllipsePath([0, -30], 240, 170), '#FFA94A', 0.7),
    fillPath(
      'M-30 -8Q-52 -50 -20 -80Q-18 -60 -8 -58Q-16 -100 12 -130Q10 -90 34 -66Q52 -36 28 -8Z',
      '#F6752A',
    ),
    fillPath('M-14 -8Q-26 -40 4 -72Q6 -48 20 -36Q24 -20 14 -8Z', '#FFE08A'),
    strokePath('M-46 4L40 -14M-40 -14L46 4', '#4A2C1E', 14),
  );
}
