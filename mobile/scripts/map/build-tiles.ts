import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';

import type { MapBounds } from '../../src/map-page/map-bounds';
import {
  DETAIL_ZOOM,
  getTileKey,
  OVERVIEW_ZOOM,
  TILE_EXTENT,
  type LayerName,
  type Tile,
} from '../../src/map-page/map-data';
import { getLayerName } from './classify-feature';
import { projectPosition } from './geometry';
import { MapBuildError } from './map-build-error';
import type { SourceFeature } from './parse-source';

const MAX_SPAN_DEGREES = 1;
/** Geometry kept beyond a tile's edge, in tile units. It exceeds half of the widest stroke. */
const TILE_BUFFER = 160;
const POLYGON_FEATURE_TYPE = 3;

type TilePoint = [x: number, y: number];

/** Relative coordinates take about half the bytes of absolute ones. */
function encodePath(points: TilePoint[], isClosed: boolean): string {
  const offsets = points.map(([x, y], index) => {
    const previous = points[index - 1];
    return previous ? `${x - previous[0]} ${y - previous[1]}` : `${x} ${y}`;
  });
  const pathData = `M${offsets[0]}l${offsets.slice(1).join(' ')}${isClosed ? 'z' : ''}`;
  return pathData.replaceAll(' -', '-');
}

function* listTileCoordinates(bounds: MapBounds): Generator<[zoom: number, x: number, y: number]> {
  const northWest = projectPosition([bounds.west, bounds.north]);
  const southEast = projectPosition([bounds.east, bounds.south]);
  for (const zoom of [OVERVIEW_ZOOM, DETAIL_ZOOM]) {
    const tilesPerAxis = 2 ** zoom;
    for (let x = Math.floor(northWest.x * tilesPerAxis); x < southEast.x * tilesPerAxis; x++) {
      for (let y = Math.floor(northWest.y * tilesPerAxis); y < southEast.y * tilesPerAxis; y++) {
        yield [zoom, x, y];
      }
    }
  }
}

/** Clips and simplifies `features` into the non-empty tiles that intersect `bounds`. */
export function buildTiles(features: SourceFeature[], bounds: MapBounds): Record<string, Tile> {
  const span = Math.max(bounds.east - bounds.west, bounds.north - bounds.south);
  if (span > MAX_SPAN_DEGREES) {
    throw new MapBuildError(
      `The map spans ${span.toFixed(2)}°; the limit is ${MAX_SPAN_DEGREES}°. Crop it with --bounds.`,
    );
  }

  const drawableFeatures = features.flatMap((feature): Feature[] => {
    const layer = getLayerName(feature);
    return layer ? [{ type: 'Feature', properties: { layer }, geometry: feature.geometry }] : [];
  });
  const tileIndex = new GeoJSONVT(
    { type: 'FeatureCollection', features: drawableFeatures },
    // geojson-vt does not simplify at maxZoom, so maxZoom is one level past the last stored one.
    { extent: TILE_EXTENT, buffer: TILE_BUFFER, tolerance: 1.5, maxZoom: DETAIL_ZOOM + 1 },
  );

  const tiles: Record<string, Tile> = {};
  for (const coordinates of listTileCoordinates(bounds)) {
    for (const feature of tileIndex.getTile(...coordinates)?.features ?? []) {
      const tile = (tiles[getTileKey(...coordinates)] ??= {});
      const layer = feature.tags?.layer as LayerName;
      const paths = (feature.geometry as TilePoint[][]).map((points) =>
        encodePath(points, feature.type === POLYGON_FEATURE_TYPE),
      );
      tile[layer] = (tile[layer] ?? '') + paths.join('');
    }
  }
  if (Object.keys(tiles).length === 0) {
    throw new MapBuildError('No road, water or park lies within the bounds.');
  }
  return tiles;
}
