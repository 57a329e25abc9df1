import type { Geometry, Position } from './parse-source';

const SAMPLES_PER_SEGMENT = 12;
/** A turn sharper than 72° is an intended corner, such as that of a walled garden. */
const MIN_SMOOTH_TURN_COSINE = Math.cos((72 * Math.PI) / 180);

function getDirection(from: Position, to: Position): Position {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
}

function getTangent(direction: Position, adjacent: Position): Position {
  const turnCosine = direction[0] * adjacent[0] + direction[1] * adjacent[1];
  if (turnCosine < MIN_SMOOTH_TURN_COSINE) return direction;
  return getDirection([0, 0], [direction[0] + adjacent[0], direction[1] + adjacent[1]]);
}

function smoothLine(positions: Position[], isRing: boolean): Position[] {
  return positions.flatMap((start, index) => {
    const end = positions[index + 1];
    if (!end) return [start];
    const previous = positions[index - 1] ?? (isRing ? positions.at(-2) : undefined);
    const next = positions[index + 2] ?? (isRing ? positions[1] : undefined);
    const direction = getDirection(start, end);
    const startTangent = previous
      ? getTangent(direction, getDirection(previous, start))
      : direction;
    const endTangent = next ? getTangent(direction, getDirection(end, next)) : direction;
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]);

    return Array.from({ length: SAMPLES_PER_SEGMENT }, (_, sampleIndex): Position => {
      const t = sampleIndex / SAMPLES_PER_SEGMENT;
      const interpolateAxis = (axis: 0 | 1): number =>
        start[axis] +
        (end[axis] - start[axis]) * t * t * (3 - 2 * t) +
        length * t * (1 - t) * (startTangent[axis] * (1 - t) - endTangent[axis] * t);
      return [interpolateAxis(0), interpolateAxis(1)];
    });
  });
}

/**
 * Turns the orientation map's sparse control points into cubic Hermite curves.
 * The curves pass through every control point, so roads still meet at their junctions.
 */
export function smoothGeometry(geometry: Geometry): Geometry {
  if (geometry.type === 'LineString') {
    return { ...geometry, coordinates: smoothLine(geometry.coordinates, false) };
  }
  if (geometry.type === 'Polygon') {
    return { ...geometry, coordinates: geometry.coordinates.map((ring) => smoothLine(ring, true)) };
  }
  return geometry;
}
