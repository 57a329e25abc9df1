import type { LabelKind, LayerName } from '../../src/map-page/map-data';
import type { SourceFeature } from './parse-source';

/** Matches a feature whose OpenStreetMap `tag` has one of `values`, or any value if omitted. */
interface TagRule {
  tag: string;
  values?: string[];
}

type LayerRule = TagRule & { layer: LayerName };
type LabelRule = TagRule & { kind: LabelKind; minZoom: number };

const PRIMARY_ROADS = ['motorway', 'trunk', 'primary'].flatMap((road) => [road, `${road}_link`]);
const SECONDARY_ROADS = ['secondary', 'tertiary'].flatMap((road) => [road, `${road}_link`]);
const STREETS = ['residential', 'unclassified', 'living_street', 'pedestrian', 'service', 'road'];
const PARKS = ['park', 'garden', 'golf_course', 'pitch', 'stadium'];

const AREA_LAYER_RULES: LayerRule[] = [
  { layer: 'water', tag: 'natural', values: ['water'] },
  { layer: 'water', tag: 'waterway', values: ['riverbank'] },
  { layer: 'wetland', tag: 'natural', values: ['wetland'] },
  { layer: 'forest', tag: 'natural', values: ['wood', 'scrub'] },
  { layer: 'forest', tag: 'landuse', values: ['forest', 'orchard'] },
  { layer: 'contour', tag: 'contour' },
  { layer: 'park', tag: 'leisure', values: PARKS },
  { layer: 'urban', tag: 'landuse', values: ['residential', 'commercial', 'retail'] },
  { layer: 'building', tag: 'building' },
];

const LINE_LAYER_RULES: LayerRule[] = [
  { layer: 'river', tag: 'waterway', values: ['river'] },
  { layer: 'canal', tag: 'waterway', values: ['canal', 'stream'] },
  { layer: 'railway', tag: 'railway', values: ['rail'] },
  { layer: 'primary', tag: 'highway', values: PRIMARY_ROADS },
  { layer: 'secondary', tag: 'highway', values: SECONDARY_ROADS },
  { layer: 'street', tag: 'highway', values: STREETS },
];

const LINE_LABEL_RULES: LabelRule[] = [
  { kind: 'waterway', minZoom: 13, tag: 'waterway', values: ['river', 'canal'] },
  { kind: 'road', minZoom: 14, tag: 'highway', values: [...PRIMARY_ROADS, ...SECONDARY_ROADS] },
  { kind: 'road', minZoom: 16, tag: 'highway', values: STREETS },
];

const POINT_LABEL_RULES: LabelRule[] = [
  { kind: 'lake', minZoom: 12, tag: 'natural', values: ['water', 'wetland'] },
  { kind: 'peak', minZoom: 13, tag: 'natural', values: ['peak'] },
  { kind: 'district', minZoom: 13, tag: 'place' },
  { kind: 'garden', minZoom: 14, tag: 'leisure', values: PARKS },
  {
    kind: 'landmark',
    minZoom: 14,
    tag: 'tourism',
    values: ['attraction', 'information', 'museum'],
  },
  { kind: 'landmark', minZoom: 16, tag: 'name' },
];

function findRule<Rule extends TagRule>(rules: Rule[], { tags }: SourceFeature): Rule | undefined {
  return rules.find(({ tag, values }) => {
    const value = tags[tag];
    return typeof value === 'string' && (values?.includes(value) ?? true);
  });
}

export function getLayerName(feature: SourceFeature): LayerName | undefined {
  const { type } = feature.geometry;
  if (type.endsWith('Point')) return undefined;
  return findRule(type.endsWith('Polygon') ? AREA_LAYER_RULES : LINE_LAYER_RULES, feature)?.layer;
}

export function getLabelRule(feature: SourceFeature): LabelRule | undefined {
  const isLine = feature.geometry.type.endsWith('LineString');
  return findRule(isLine ? LINE_LABEL_RULES : POINT_LABEL_RULES, feature);
}
