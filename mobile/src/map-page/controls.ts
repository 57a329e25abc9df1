import type { Map as LeafletMap } from 'leaflet';

import { createElement, createIcon } from './create-element';
import type { PageOptions } from './page-options';

const PLUS_PATH = 'M12 5v14M5 12h14';
const MINUS_PATH = 'M5 12h14';
const PIN_PATH =
  'M12 21c-2-3-7-6.5-7-11a7 7 0 0 1 14 0c0 4.5-5 8-7 11zM10 10a2 2 0 1 0 4 0 2 2 0 1 0-4 0';

function createButton(label: string, iconPath: string, onClick: () => void): HTMLElement {
  const button = createElement('button', 'control');
  button.setAttribute('aria-label', label);
  button.append(createIcon('0 0 24 24', iconPath));
  button.addEventListener('click', onClick);
  return button;
}

export function addControls(
  map: LeafletMap,
  text: PageOptions['text'],
  onRecentre: () => void,
): void {
  const zoomInButton = createButton(text.zoomIn, PLUS_PATH, () => map.zoomIn());
  const zoomOutButton = createButton(text.zoomOut, MINUS_PATH, () => map.zoomOut());
  const recentreButton = createButton(text.recentre, PIN_PATH, onRecentre);
  recentreButton.classList.add('control-accent');

  function updateDisabledStates(): void {
    zoomInButton.setAttribute('aria-disabled', String(map.getZoom() >= map.getMaxZoom()));
    zoomOutButton.setAttribute('aria-disabled', String(map.getZoom() <= map.getMinZoom()));
  }
  map.on('zoomend zoomlevelschange', updateDisabledStates);
  updateDisabledStates();

  const controls = createElement('div', 'controls');
  controls.append(zoomInButton, zoomOutButton, recentreButton);
  document.body.append(controls);
}
