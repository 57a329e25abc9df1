import type { MapBounds } from './map-bounds';

/** Coordinate units along one side of a tile. */
export const TILE_EXTENT = 4096;
/** Tiles are stored at these two zoom levels; other levels draw a crop of the level below. */
export const OVERVIEW_ZOOM = 12;
export const DETAIL_ZOOM = 14;

/** In paint order, bottom first. Each name is also a CSS class. */
export const LAYER_NAMES = [
  'urban',
  'forest',
  'contour',
  'park',
  'water',
  'wetland',
  'canal',
  'river',
  'building',
  'railway',
  'street',
  'secondary',
  'primary',
] as const;

export type LayerName = (typeof LAYER_NAMES)[number];

/** SVG path data per layer. */
export type Tile = Partial<Record<LayerName, string>>;

export type LabelKind = 'lake' | 'landmark' | 'garden' | 'peak' | 'district' | 'waterway' | 'road';

export interface MapLabel {
  kind: LabelKind;
  name: string;
  hindiName?: string;
  latitude: number;
  longitude: number;
  minZoom: number;
  /** The straight section that a line's label follows: clockwise degrees, pixels at zoom 0. */
  baseline?: { angle: number; length: number };
}

export type MapKind = 'orientation' | 'street';

export interface MapData {
  kind: MapKind;
  bounds: MapBounds;
  tiles: Record<string, Tile>;
  /** In descending priority. */
  labels: MapLabel[];
}

export function getTileKey(zoom: number, x: number, y: number): string {
  return `${zoom}/${x}/${y}`;
}
