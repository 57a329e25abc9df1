import { mixColors } from '../color';
import { buildPolygonPath, type Point } from '../geometry';
import type { Random } from '../random';
import { clipToPath, fillGradient, fillPath, mapRange, type Markup } from '../svg';
import { buildBandPath, HORIZON_Y } from './canvas';
import type { SceneContext } from './lighting';

/** Midpoint displacement. Returns the points after `start`, up to and including `end`. */
function subdivideEdge(random: Random, start: Point, end: Point, depth: number): Point[] {
  if (depth === 0) return [end];
  const amplitude = Math.hypot(end[0] - start[0], end[1] - start[1]) * 0.13;
  const midpoint: Point = [
    (start[0] + end[0]) / 2 + random(-amplitude, amplitude),
    (start[1] + end[1]) / 2 + random(-amplitude, amplitude) * 0.7,
  ];
  return [
    ...subdivideEdge(random, start, midpoint, depth - 1),
    ...subdivideEdge(random, midpoint, end, depth - 1),
  ];
}

function roughenLine(random: Random, points: Point[], depth: number): Point[] {
  return points.flatMap((point, index) => {
    const previous = points[index - 1];
    return previous ? subdivideEdge(random, previous, point, depth) : [point];
  });
}

function drawPeak(
  { lighting, random }: SceneContext,
  summit: Point,
  snowRatio: number,
  distance: number,
): Markup {
  const [x, y] = summit;
  const baseY = HORIZON_Y + 40;
  const height = baseY - y;
  const halfWidth = height * random(1.15, 1.4);
  // Each slope falls steeply from the summit, levels at a shoulder, then falls to the base.
  const buildSlope = (direction: number): Point[] => {
    const shoulderRatio = random(0.17, 0.3);
    const shoulderY = y + height * shoulderRatio;
    return [
      [x + direction * halfWidth * shoulderRatio * 0.8, shoulderY],
      [x + direction * halfWidth * (shoulderRatio + 0.05), shoulderY - random(0, 26)],
      [x + direction * halfWidth * 0.6, y + height * 0.56],
      [x + direction * halfWidth, baseY],
    ];
  };
  const outlinePath = buildPolygonPath(
    ...roughenLine(random, [...buildSlope(-1).reverse(), summit, ...buildSlope(1)], 3),
  );
  const snowLine = mapRange<Point>(21, (index) => {
    const offsetX = ((index + random(-0.3, 0.3)) / 10 - 1) * halfWidth * 0.7;
    const reach = index % 2 === 0 ? random(1.05, 1.45) : random(0.7, 1);
    return [x + offsetX * (0.55 + reach * 0.45), y + height * snowRatio * reach];
  });
  const spine = mapRange<Point>(9, (index) => [
    x + index * 9 + Math.sqrt(index) * (index % 2 === 0 ? random(4, 24) : random(-22, -4)),
    y + (height * index) / 8,
  ]);
  const buildFacetsPath = (direction: number): string =>
    mapRange(5, (index) => {
      const depth = 0.12 + index * 0.1;
      const [topX, topY] = [
        x + direction * halfWidth * depth * random(0.35, 0.9),
        y + height * depth,
      ];
      const length = height * random(0.16, 0.28);
      const run = direction * length;
      const corners: Point[] = [
        [topX, topY],
        [topX + run * 0.4, topY + length * 0.4],
        [topX + run * 0.6, topY + length],
        [topX + run * 0.08, topY + length * 0.46],
        [topX, topY],
      ];
      return buildPolygonPath(...roughenLine(random, corners, 2));
    }).join('');
  const shadeColor = mixColors(lighting.shadedRock, lighting.midSky, distance);
  return clipToPath(
    outlinePath,
    fillPath(outlinePath, mixColors(lighting.litRock, lighting.midSky, distance)),
    fillPath(
      buildPolygonPath([x - halfWidth, y - 40], ...roughenLine(random, snowLine, 2), [
        x + halfWidth,
        y - 40,
      ]),
      lighting.litSnow,
      1 - distance * 0.6,
    ),
    fillPath(
      buildPolygonPath(
        [x, y - 40],
        ...roughenLine(random, spine, 2),
        [x - halfWidth, baseY],
        [x - halfWidth, y],
      ),
      shadeColor,
      0.5,
    ),
    fillPath(buildFacetsPath(1), shadeColor, 0.3),
    fillPath(buildFacetsPath(-1), lighting.litSnow, 0.2),
  );
}

/** Peaks at `summits` before a fainter range; snow covers `snowRatio` of each peak's height. */
export function drawMountains(
  context: SceneContext,
  snowRatio: number,
  ...summits: Point[]
): Markup {
  const { lighting, random } = context;
  return [
    mapRange(6, (index) =>
      drawPeak(context, [index * 320 + random(-60, 60), random(260, 350)], snowRatio, 0.5),
    ),
    summits.map((summit) => drawPeak(context, summit, snowRatio, 0)),
    fillGradient(
      buildBandPath(330, HORIZON_Y + 60),
      [0, lighting.haze, 0],
      [0.85, lighting.haze, 0.85],
      [1, lighting.haze],
    ),
  ];
}
