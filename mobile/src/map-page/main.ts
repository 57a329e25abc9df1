// Entry point of the bundled map page. `npm run build:map` inlines it into the HTML asset.
import { control, latLng, latLngBounds, Map as LeafletMap } from 'leaflet';

import { addControls } from './controls';
import { createElement } from './create-element';
import { addLabels } from './labels';
import { OVERVIEW_ZOOM, type MapData } from './map-data';
import { addPin } from './markers';
import { decodePageOptions } from './page-options';
import { VectorTileLayer } from './vector-tile-layer';

/** Defined by esbuild when the page is built. */
declare const MAP_DATA: MapData;

/** The orientation map stops before the zoom at which it would be mistaken for a street map. */
const VIEW_SETTINGS = {
  orientation: { initialZoom: 14, maxZoom: 15, pinAreaMetres: 1400 },
  street: { initialZoom: 16, maxZoom: 17, pinAreaMetres: 350 },
};

const { kind, bounds, tiles, labels } = MAP_DATA;
const { pin, isDark, isInteractive, language, text } = decodePageOptions(location.hash);
const { initialZoom, maxZoom, pinAreaMetres } = VIEW_SETTINGS[kind];
const isAnimated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
const maxBounds = latLngBounds([bounds.south, bounds.west], [bounds.north, bounds.east]);
// A pin near the edge of the tiles would otherwise be clipped by the viewport.
maxBounds.extend(latLng(pin.latitude, pin.longitude).toBounds(pinAreaMetres));

document.documentElement.lang = language;
document.documentElement.classList.toggle('dark', isDark);
const container = createElement('div', 'map');
const attribution = createElement('p', 'attribution', text.attribution[kind]);
document.body.append(container, attribution);

const map = new LeafletMap(container, {
  minZoom: OVERVIEW_ZOOM,
  maxZoom,
  maxBounds,
  maxBoundsViscosity: 1,
  bounceAtZoomLimits: false,
  attributionControl: false,
  zoomControl: false,
  fadeAnimation: false,
  zoomAnimation: isAnimated,
  inertia: isAnimated,
  boxZoom: false,
  dragging: isInteractive,
  touchZoom: isInteractive,
  doubleClickZoom: isInteractive,
  scrollWheelZoom: isInteractive,
  keyboard: isInteractive,
});

function centreOnPin(): void {
  map.setView([pin.latitude, pin.longitude], initialZoom, { animate: isAnimated });
}

/** Keeps the viewport inside the tiles, whose edge would otherwise look like empty land. */
function updateMinZoom(): void {
  map.setMinZoom(OVERVIEW_ZOOM);
  map.setMinZoom(map.getBoundsZoom(maxBounds, true));
}

centreOnPin();
updateMinZoom();
map.on('resize', updateMinZoom);
new VectorTileLayer(tiles).addTo(map);
const obstacles = addPin(map, pin, text.pin);

if (isInteractive) {
  addControls(map, text, centreOnPin);
  control.scale({ imperial: false, position: 'topleft' }).addTo(map);
} else {
  obstacles.push(attribution);
  map.on('resize', centreOnPin);
}

// Collision detection measures the labels, so their fonts must be decoded first.
void Promise.allSettled([document.fonts.load('1em Outfit, Poppins')]).then(() =>
  addLabels(map, labels, { language, pin, obstacles }),
);
