import { mixColors } from '../color';
import { buildPolygonPath, type Point } from '../geometry';
import type { Random } from '../random';
import { clipToPath, fillGradient, fillPath, mapRange, type Markup } from '../svg';
import { buildBandPath, HORIZON_Y } from './canvas';
import type { SceneContext } from './lighting';

/** Midpoint displacement. Returns the points after `start`, up to and including `end`. */
function subdivideEdge(random: Random, start: Point, end: Point, depth: number): Point[] {
  if (depth === 0) return [end];
  const amplitude = Math.hypot(end[0] - start[0], end[1] - start[1]) * 0.11;
  const midpoint: Point = [
    (start[0] + end[0]) / 2 + random(-amplitude, amplitude),
    (start[1] + end[1]) / 2 + random(-amplitude, amplitude) * 0.7,
  ];
  return [
    ...subdivideEdge(random, start, midpoint, depth - 1),
    ...subdivideEdge(random, midpoint, end, depth - 1),
  ];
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
  const outlinePath = buildPolygonPath(
    ...subdivideEdge(random, summit, [x - halfWidth, baseY], 4).reverse(),
    summit,
    ...subdivideEdge(random, summit, [x + halfWidth, baseY], 4),
  );
  const snowLine = mapRange<Point>(37, (index) => {
    const offsetX = (index / 18 - 1) * halfWidth * 0.7;
    const reach = index % 2 === 0 ? random(1, 1.4) : random(0.62, 0.95);
    return [x + offsetX * (0.55 + reach * 0.45), y + height * snowRatio * reach];
  });
  const spine = mapRange<Point>(9, (index) => [
    x + index * 9 + Math.sqrt(index) * (index % 2 === 0 ? random(4, 24) : random(-22, -4)),
    y + (height * index) / 8,
  ]);
  const gulliesPath = mapRange(7, () => {
    const depth = random(0.14, 0.62);
    const [topX, topY] = [x + halfWidth * depth * random(0.2, 0.8), y + height * depth];
    const length = height * random(0.14, 0.28);
    return buildPolygonPath(
      [topX, topY],
      [topX + length * 0.3, topY + length * 0.4],
      [topX + length * 0.5, topY + length],
      [topX + length * 0.04, topY + length * 0.46],
    );
  }).join('');
  const shadeColor = mixColors(lighting.shadedRock, lighting.midSky, distance);
  return clipToPath(
    outlinePath,
    fillPath(outlinePath, mixColors(lighting.litRock, lighting.midSky, distance)),
    fillPath(
      buildPolygonPath([x - halfWidth, y - 40], ...snowLine, [x + halfWidth, y - 40]),
      lighting.litSnow,
      1 - distance * 0.6,
    ),
    fillPath(
      buildPolygonPath([x, y - 40], ...spine, [x - halfWidth, baseY], [x - halfWidth, y]),
      shadeColor,
      0.5,
    ),
    fillPath(gulliesPath, shadeColor, 0.3),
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
