import { isWithinBounds, type MapBounds } from '../../src/map-page/map-bounds';
import type { MapLabel } from '../../src/map-page/map-data';
import { getLabelRule } from './classify-feature';
import { computeBounds, listPositions, projectPosition } from './geometry';
import type { Geometry, Position, SourceFeature } from './parse-source';

const WORLD_PIXELS_AT_ZOOM_0 = 256;
/** A section of a line is straight while its chord is at least this fraction of its length. */
const MIN_STRAIGHTNESS = 0.994;
/** 50 pixels at zoom 17: no name fits on a shorter section. */
const MIN_BASELINE_LENGTH = 50 / 2 ** 17;
/** 100 pixels at zoom 14: a longer straight is split, to offer several label positions. */
const MAX_BASELINE_LENGTH = 100 / 2 ** 14;

type Anchor = Pick<MapLabel, 'latitude' | 'longitude' | 'baseline'>;

function measureChord(start: Position, end: Position): { angle: number; length: number } {
  const from = projectPosition(start);
  const to = projectPosition(end);
  return {
    // atan, unlike atan2, stays within ±90°, so that text is never upside down.
    angle: Math.round((Math.atan((to.y - from.y) / (to.x - from.x)) * 180) / Math.PI),
    length: Math.hypot(to.x - from.x, to.y - from.y) * WORLD_PIXELS_AT_ZOOM_0,
  };
}

function getCentre(positions: Position[]): Anchor {
  const { west, south, east, north } = computeBounds(positions);
  return {
    latitude: Number(((south + north) / 2).toFixed(5)),
    longitude: Number(((west + east) / 2).toFixed(5)),
  };
}

function listLineAnchors(line: Position[]): Anchor[] {
  const sections: { start: Position; end: Position; length: number }[] = [];
  for (const position of line) {
    const section = sections.at(-1);
    const start = section?.end ?? position;
    const { length } = measureChord(start, position);
    const chordLength = measureChord(section?.start ?? position, position).length;
    if (
      section &&
      section.length < MAX_BASELINE_LENGTH &&
      chordLength >= (section.length + length) * MIN_STRAIGHTNESS
    ) {
      section.end = position;
      section.length += length;
    } else {
      sections.push({ start, end: position, length });
    }
  }
  return sections
    .filter((section) => section.length >= MIN_BASELINE_LENGTH)
    .map(({ start, end, length }) => ({
      ...getCentre([start, end]),
      baseline: { angle: measureChord(start, end).angle, length: Number(length.toPrecision(3)) },
    }));
}

function listAnchors(geometry: Geometry): Anchor[] {
  if (geometry.type === 'LineString') return listLineAnchors(geometry.coordinates);
  if (geometry.type === 'MultiLineString') return geometry.coordinates.flatMap(listLineAnchors);
  return [getCentre(listPositions(geometry))];
}

function buildFeatureLabels(feature: SourceFeature): MapLabel[] {
  const rule = getLabelRule(feature);
  const name = feature.tags['name:en'] ?? feature.tags.name;
  if (!rule || typeof name !== 'string') return [];
  const { 'name:hi': hindiName, min_zoom: minZoom } = feature.tags;
  return listAnchors(feature.geometry).map((anchor) => ({
    kind: rule.kind,
    name,
    hindiName: typeof hindiName === 'string' ? hindiName : undefined,
    minZoom: typeof minZoom === 'number' ? minZoom : rule.minZoom,
    ...anchor,
  }));
}

/** Returns labels in descending priority: by `minZoom`, then points before lines. */
export function buildLabels(features: SourceFeature[], bounds: MapBounds): MapLabel[] {
  const getRank = (label: MapLabel): number => label.minZoom + (label.baseline ? 0.5 : 0);
  return features
    .flatMap(buildFeatureLabels)
    .filter((label) => isWithinBounds(label, bounds))
    .sort((first, second) => getRank(first) - getRank(second));
}
