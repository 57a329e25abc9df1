import { SHADOW } from '../color';
import {
  buildEllipsePath,
  buildPolygonPath,
  formatPoint,
  getPolarPoint,
  type Point,
} from '../geometry';
import { fillPath, mapRange, type Markup, strokePath, transformGroup } from '../svg';
import { HORIZON_Y } from './canvas';
import type { SceneContext } from './lighting';

/** Shaded, middle and sunlit leaf colours. */
export type Foliage = readonly [string, string, string];

const CONIFER_TIER_COUNT = 7;

function buildConiferSide([x, y]: Point, height: number, direction: number): Point[] {
  return mapRange<Point[]>(CONIFER_TIER_COUNT, (index) => {
    const ratio = (index + 1) / CONIFER_TIER_COUNT;
    const reach = direction * height * (0.025 + ratio * 0.18);
    const tierY = y - height * (1 - ratio * 0.92);
    return [
      [x + reach, tierY],
      [x + reach * 0.5, tierY - height * 0.018],
    ];
  }).flat();
}

export function buildConiferPath(base: Point, height: number): string {
  return buildPolygonPath(
    [base[0], base[1] - height],
    ...buildConiferSide(base, height, 1),
    ...buildConiferSide(base, height, -1).reverse(),
  );
}

export function drawPine(
  { applyLight }: SceneContext,
  base: Point,
  height: number,
  distance = 0,
): Markup {
  const [x, y] = base;
  return [
    strokePath(`M${x} ${y}v${-height * 0.2}`, applyLight('#4A3528', distance), height * 0.035),
    fillPath(buildConiferPath(base, height), applyLight('#12403F', distance)),
    fillPath(
      buildPolygonPath(
        [x, y - height],
        ...buildConiferSide(base, height, 1),
        ...buildConiferSide(base, height, -0.22).reverse(),
      ),
      applyLight('#286652', distance),
    ),
  ];
}

/** A pointed leaf whose tip is `length` from `stem` in the direction of `degrees`. */
function buildLeafPath(stem: Point, length: number, degrees: number): string {
  const buildEdge = (edgeDegrees: number): string =>
    `q${formatPoint(getPolarPoint(length * 0.65, edgeDegrees + 42))} ${formatPoint(getPolarPoint(length, edgeDegrees))}`;
  return `M${formatPoint(stem)}${buildEdge(degrees)}${buildEdge(degrees + 180)}Z`;
}

export function drawPoplar(
  { applyLight, random }: SceneContext,
  origin: Point,
  height: number,
  [shaded, middle, sunlit]: Foliage,
  distance = 0,
): Markup {
  const leafCount = Math.round(height / 8);
  const buildLeavesPath = (minimumX: number, maximumX: number): string =>
    mapRange(leafCount, (index) => {
      const ratio = index / leafCount;
      const x = random(minimumX, maximumX) * Math.sin((0.25 + ratio * 0.75) * Math.PI);
      return buildLeafPath([x, -84 - ratio * 390], random(30, 52), x * 0.6 - 90);
    }).join('');
  return transformGroup(
    { origin, scale: height / 500 },
    fillPath('M-8 0L-4 -200H4L8 0Z', applyLight('#EFE6D2', distance)),
    fillPath('M-8 0L-4 -200H0V0Z', applyLight('#9A8C7C', distance)),
    fillPath(
      'M0 -76C-70 -100 -40 -360 0 -500C40 -360 70 -100 0 -76Z',
      applyLight(middle, distance),
    ),
    fillPath(buildLeavesPath(-42, -8), applyLight(shaded, distance)),
    fillPath(buildLeavesPath(4, 42), applyLight(sunlit, distance)),
  );
}

export function drawPoplarRow(context: SceneContext, foliage: Foliage): Markup {
  const { random } = context;
  return mapRange(26, (index) =>
    drawPoplar(
      context,
      [index * 64 + random(-20, 20), HORIZON_Y + 10],
      random(80, 150),
      foliage,
      0.42,
    ),
  );
}

/** A spreading tree, such as a chinar or an almond, about 650 pixels tall at `scale` 1. */
export function drawBroadleafTree(
  { applyLight, random }: SceneContext,
  origin: Point,
  scale: number,
  foliage: Foliage,
  distance = 0,
): Markup {
  const [shadedLayer = [], ...litLayers] = foliage.map((color, layerIndex) => {
    const spread = 1 - layerIndex * 0.13;
    const clustersPath = mapRange(26 - layerIndex * 8, (clusterIndex) => {
      const [offsetX, offsetY] = getPolarPoint(
        Math.sqrt(random(0.02, 1)) * spread,
        clusterIndex * 137.5,
      );
      const [x, y] = [offsetX * 250 + layerIndex * 18, offsetY * 160 - 430 - layerIndex * 26];
      const radius = random(44, 66) - layerIndex * 15;
      const edgeLeaves = mapRange(12, (leafIndex) => {
        const [leafX, leafY] = getPolarPoint(radius * random(0.72, 1), leafIndex * 30);
        return buildLeafPath(
          [x + leafX * 1.2, y + leafY * 0.75],
          random(28, 40),
          leafIndex * 30 + random(-40, 40),
        );
      });
      return buildEllipsePath([x, y], radius * 1.2, radius * 0.75) + edgeLeaves.join('');
    }).join('');
    return fillPath(clustersPath, applyLight(color, distance));
  });
  return transformGroup(
    { origin, scale },
    fillPath(buildEllipsePath([-30, 0], 190, 14), SHADOW, 0.12),
    shadedLayer,
    fillPath(
      'M-48 0Q-20 -60 -26 -200Q-60 -290 -160 -370Q-50 -320 -8 -250L-6 -440L22 -260Q70 -330 160 -380Q60 -290 30 -200Q24 -60 52 0Z',
      applyLight('#5B4034', distance),
    ),
    fillPath('M22 0Q6 -110 16 -210L30 -200Q24 -60 52 0Z', applyLight('#94725A', distance)),
    litLayers,
  );
}
