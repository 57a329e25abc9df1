import type { MapBounds } from '../../src/map-page/map-bounds';
import type { Geometry, Position } from './parse-source';

export function listPositions(geometry: Geometry): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'MultiPoint':
    case 'LineString':
      return geometry.coordinates;
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates.flat();
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
  }
}

export function computeBounds(positions: Position[]): MapBounds {
  return positions.reduce(
    (bounds, [longitude, latitude]) => ({
      west: Math.min(bounds.west, longitude),
      south: Math.min(bounds.south, latitude),
      east: Math.max(bounds.east, longitude),
      north: Math.max(bounds.north, latitude),
    }),
    { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity },
  );
}

/** Projects to Web Mercator, where the world spans 0 to 1 and y grows southwards. */
export function projectPosition([longitude, latitude]: Position): { x: number; y: number } {
  return {
    x: longitude / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin((latitude * Math.PI) / 180)) / (2 * Math.PI),
  };
}
