import { divIcon, marker, type Map as LeafletMap, type Marker } from 'leaflet';

import { createElement, createIcon, createSvgElement } from './create-element';
import type { Coordinates } from './map-bounds';

const PIN_PATH = 'M18 44C14 37 3 29 3 18a15 15 0 0 1 30 0c0 11-11 19-15 26z';

export function createMarker({ latitude, longitude }: Coordinates, content: HTMLElement): Marker {
  const icon = divIcon({ html: content, className: '', iconSize: [0, 0] });
  return marker([latitude, longitude], { icon, interactive: false, keyboard: false });
}

/** Returns the pin's elements, which labels must not overlap. */
export function addPin(map: LeafletMap, pin: Coordinates, caption: string): Element[] {
  const icon = createIcon('0 0 36 46', PIN_PATH);
  icon.append(createSvgElement('circle', { cx: '18', cy: '18', r: '5.5' }));
  const element = createElement('div', 'pin');
  element.append(createElement('span', 'pin-caption', caption), icon);
  createMarker(pin, element).setZIndexOffset(1000).addTo(map);
  return Array.from(element.children);
}
