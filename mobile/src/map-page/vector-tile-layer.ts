import { GridLayer, type Coords } from 'leaflet';

import { createElement, createSvgElement } from './create-element';
import {
  DETAIL_ZOOM,
  getTileKey,
  LAYER_NAMES,
  OVERVIEW_ZOOM,
  TILE_EXTENT,
  type LayerName,
  type MapData,
  type Tile,
} from './map-data';

const TILE_PIXELS = 256;
const ROAD_LAYERS: LayerName[] = ['street', 'secondary', 'primary'];
const GROUND_LAYERS = LAYER_NAMES.filter((layer) => !ROAD_LAYERS.includes(layer));

function createPaths(tile: Tile, layers: LayerName[], modifierClass = ''): SVGElement[] {
  return layers.flatMap((layer) => {
    const pathData = tile[layer];
    if (!pathData) return [];
    return createSvgElement('path', { d: pathData, class: `${layer} ${modifierClass}` });
  });
}

export class VectorTileLayer extends GridLayer {
  constructor(private readonly storedTiles: MapData['tiles']) {
    super();
  }

  protected override createTile({ x, y, z }: Coords): HTMLElement {
    const storedZoom = z < DETAIL_ZOOM ? OVERVIEW_ZOOM : DETAIL_ZOOM;
    const scale = 2 ** (z - storedZoom);
    const key = getTileKey(storedZoom, Math.floor(x / scale), Math.floor(y / scale));
    const tile = this.storedTiles[key] ?? {};

    // Tiles overlap by one pixel, which hides seams at fractional device pixel ratios.
    const cropSize = TILE_EXTENT / scale;
    const overlap = cropSize / TILE_PIXELS;
    const left = (x % scale) * cropSize - overlap;
    const top = (y % scale) * cropSize - overlap;
    const size = cropSize + 2 * overlap;

    const drawing = createSvgElement('svg', {
      viewBox: `${left} ${top} ${size} ${size}`,
      'aria-hidden': 'true',
    });
    drawing.append(
      ...createPaths(tile, GROUND_LAYERS),
      ...createPaths(tile, ROAD_LAYERS, 'casing'),
      ...createPaths(tile, ROAD_LAYERS),
    );
    const element = createElement('div', `tile zoom-${z}`);
    element.append(drawing);
    return element;
  }
}
