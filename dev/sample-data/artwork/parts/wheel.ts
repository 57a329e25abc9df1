import { darkenColor, lightenColor, WHITE } from '../color';
import {
  buildArcPath,
  buildEllipsePath,
  buildLinePath,
  formatPoint,
  getPolarPoint,
  type Point,
} from '../geometry';
import {
  fillCircle,
  mapRange,
  type Markup,
  strokeDashes,
  strokePath,
  transformGroup,
  translateGroup,
} from '../svg';
import {
  ALUMINIUM,
  BLACK,
  CHROME,
  drawBolts,
  drawPanel,
  drawTube,
  GRAPHITE,
  RUBBER,
  STEEL,
} from './materials';

export interface Wheel {
  axleX: number;
  tyreRadius: number;
  rimRadius: number;
  discRadius: number;
}

export interface WheelStyle {
  tread: keyof typeof TREADS;
  spokes: 'wire' | 'alloy';
  rimColor: string;
  stripeColor?: string;
}

const TREADS = {
  road: { depth: 4, blockCount: 44, blockRatio: 0.84 },
  trail: { depth: 11, blockCount: 38, blockRatio: 0.7 },
  knobby: { depth: 18, blockCount: 34, blockRatio: 0.55 },
};

const WIRE_SPOKE_COUNT = 36;
const ALLOY_SPOKE_PAIR_COUNT = 5;

export function getAxle({ axleX, tyreRadius }: Wheel): Point {
  return [axleX, tyreRadius];
}

function buildRingPath(radius: number): string {
  return buildEllipsePath([0, 0], radius);
}

function drawTyre({ tyreRadius, rimRadius }: Wheel, { tread }: WheelStyle): Markup {
  const { depth, blockCount, blockRatio } = TREADS[tread];
  const wallHeight = tyreRadius - depth - rimRadius;
  const wallRadius = rimRadius + wallHeight / 2;
  const blockRadius = tyreRadius - 15;
  const pitch = (2 * Math.PI * blockRadius) / blockCount;
  const blockPattern = `${pitch * blockRatio} ${pitch * (1 - blockRatio)}`;
  return [
    strokePath(buildRingPath(wallRadius), RUBBER, wallHeight + 2),
    strokeDashes(buildRingPath(blockRadius), '#272C34', 30, blockPattern),
    strokePath(buildRingPath(wallRadius - 8), '#2D333C', wallHeight * 0.34),
    strokePath(buildArcPath(wallRadius - 4, 5, 100), WHITE, wallHeight * 0.26, 0.1),
    strokePath(buildArcPath(wallRadius - 2, 25, 70), WHITE, 6, 0.16),
    strokeDashes(buildArcPath(wallRadius - 8, 215, 250), GRAPHITE, 12, '15 6 9 6'),
  ];
}

function drawWireSpokes(rimRadius: number): Markup {
  const path = mapRange(WIRE_SPOKE_COUNT, (index) => {
    const degrees = (index * 360) / WIRE_SPOKE_COUNT;
    const lacingDegrees = index % 2 === 0 ? 62 : -62;
    return buildLinePath(
      getPolarPoint(56, degrees + lacingDegrees),
      getPolarPoint(rimRadius - 14, degrees),
    );
  }).join('');
  return [strokePath(path, BLACK, 6), strokePath(path, CHROME, 2.6)];
}

function drawAlloySpokes(rimRadius: number): Markup {
  const length = rimRadius - 16;
  return mapRange(ALLOY_SPOKE_PAIR_COUNT, (index) =>
    transformGroup(
      { origin: [0, 0], degrees: 14 + (index * 360) / ALLOY_SPOKE_PAIR_COUNT },
      strokePath(`M${length} 36L60 9H0V-9H60L${length} -36`, BLACK, 19),
      strokePath(`M${length} 40L60 13M60 -5L${length} -32`, STEEL, 4),
    ),
  );
}

function drawDiscBrake(radius: number): Markup {
  const holesPath = mapRange(24, (index) =>
    buildEllipsePath(getPolarPoint(radius - 12 - (index % 2) * 13, index * 15), 4.5),
  ).join('');
  const carrierPath = mapRange(6, (index) =>
    buildLinePath(getPolarPoint(40, index * 60), getPolarPoint(radius - 34, index * 60 + 22)),
  ).join('');
  return [
    strokePath(carrierPath, BLACK, 20),
    strokePath(buildRingPath(radius - 19), GRAPHITE, 44),
    strokePath(buildRingPath(radius - 19), ALUMINIUM, 36),
    strokePath(
      buildArcPath(radius - 19, 20, 60) + buildArcPath(radius - 19, 215, 245),
      WHITE,
      32,
      0.5,
    ),
    strokePath(holesPath, BLACK, 3),
    drawTube(buildArcPath(radius - 12, 142, 182), GRAPHITE, 56),
    drawBolts(8, getPolarPoint(radius - 10, 148), getPolarPoint(radius - 10, 176)),
  ];
}

export function drawWheel(wheel: Wheel, style: WheelStyle): Markup {
  const { rimRadius, discRadius } = wheel;
  const { spokes, rimColor, stripeColor = lightenColor(rimColor, 0.3) } = style;
  return translateGroup(
    getAxle(wheel),
    spokes === 'wire' ? drawWireSpokes(rimRadius) : drawAlloySpokes(rimRadius),
    drawTyre(wheel, style),
    strokePath(buildRingPath(rimRadius - 13), darkenColor(rimColor, 0.5), 28),
    strokePath(buildRingPath(rimRadius - 10), rimColor, 17),
    strokePath(buildRingPath(rimRadius - 4), stripeColor, 7),
    strokePath(buildArcPath(rimRadius - 13, 205, 262), WHITE, 6, 0.55),
    fillCircle([0, 0], 60, GRAPHITE),
    drawDiscBrake(discRadius),
    fillCircle([0, 0], 40, STEEL),
  );
}

interface Fender {
  fromDegrees: number;
  toDegrees: number;
  depth: number;
  color: string;
  stripeColor?: string;
}

/** A mudguard concentric with `wheel`, tapering at both ends. */
export function drawFender(wheel: Wheel, fender: Fender): Markup {
  const { fromDegrees, toDegrees, depth, color, stripeColor = color } = fender;
  const outerRadius = wheel.tyreRadius + 28 + depth * 0.4;
  const innerRadius = outerRadius - depth;
  const path =
    buildArcPath(outerRadius, fromDegrees, toDegrees) +
    `L${formatPoint(getPolarPoint(innerRadius, toDegrees - 5))}` +
    `A${innerRadius} ${innerRadius} 0 0 0 ${formatPoint(getPolarPoint(innerRadius, fromDegrees + 16))}` +
    `Q${formatPoint(getPolarPoint(innerRadius + 6, fromDegrees + 3))} ${formatPoint(getPolarPoint(outerRadius, fromDegrees))}Z`;
  return translateGroup(
    getAxle(wheel),
    drawPanel(
      path,
      color,
      strokePath(buildRingPath(innerRadius + 18), stripeColor, 6),
      strokePath(
        buildArcPath(outerRadius - 18, fromDegrees + 14, fromDegrees + 48),
        WHITE,
        9,
        0.35,
      ),
    ),
  );
}
