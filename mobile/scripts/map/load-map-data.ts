import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import type { MapBounds } from '../../src/map-page/map-bounds';
import type { MapData, MapKind } from '../../src/map-page/map-data';
import { buildLabels } from './build-labels';
import { buildTiles } from './build-tiles';
import { getLabelRule, getLayerName } from './classify-feature';
import { computeBounds, listPositions } from './geometry';
import { MapBuildError } from './map-build-error';
import { parseSource, type SourceFeature } from './parse-source';
import { smoothGeometry } from './smooth-geometry';

const ORIENTATION_SOURCE_PATH = fileURLToPath(new URL('srinagar.geojson', import.meta.url));
/** The source's features extend past these bounds, so that none ends inside the visible map. */
const ORIENTATION_BOUNDS: MapBounds = { west: 74.74, south: 33.98, east: 74.93, north: 34.18 };

async function readSource(path: string): Promise<SourceFeature[]> {
  const text = await readFile(path, 'utf8').catch((error: Error) => {
    throw new MapBuildError(`Cannot read ${path}: ${error.message}`);
  });
  return parseSource(text, path);
}

function buildMapData(kind: MapKind, features: SourceFeature[], bounds: MapBounds): MapData {
  return {
    kind,
    bounds,
    tiles: buildTiles(features, bounds),
    labels: buildLabels(features, bounds),
  };
}

export async function loadOrientationMap(bounds = ORIENTATION_BOUNDS): Promise<MapData> {
  const features = (await readSource(ORIENTATION_SOURCE_PATH)).map((feature) => ({
    ...feature,
    geometry: smoothGeometry(feature.geometry),
  }));
  return buildMapData('orientation', features, bounds);
}

export interface StreetSource {
  path: string;
  /** Applied to features that lack these tags, for exports with one untagged file per layer. */
  defaultTags?: Record<string, string>;
}

async function readStreetSource({ path, defaultTags }: StreetSource): Promise<SourceFeature[]> {
  const features = (await readSource(path))
    .map((feature) => ({ ...feature, tags: { ...defaultTags, ...feature.tags } }))
    .filter((feature) => getLayerName(feature) ?? getLabelRule(feature));
  if (features.length === 0) {
    throw new MapBuildError(
      `${path} has no feature with a supported OpenStreetMap tag, such as highway or natural. Pass an untagged file with --roads, --rivers, --lakes or --parks.`,
    );
  }
  return features;
}

/** `bounds` defaults to the extent of all features in `sources`. */
export async function loadStreetMap(sources: StreetSource[], bounds?: MapBounds): Promise<MapData> {
  const features = (await Promise.all(sources.map(readStreetSource))).flat();
  const positions = features.flatMap((feature) => listPositions(feature.geometry));
  return buildMapData('street', features, bounds ?? computeBounds(positions));
}
