import { layerGroup, type Map as LeafletMap } from 'leaflet';

import { createElement } from './create-element';
import type { Coordinates } from './map-bounds';
import type { MapLabel } from './map-data';
import { createMarker } from './markers';

const LABEL_GAP_PIXELS = 2;
const EDGE_MARGIN_PIXELS = 6;
const REPEAT_DISTANCE_PIXELS = 200;
const UNDER_PIN_DISTANCE_PIXELS = 8;

interface LabelOptions {
  language: string;
  pin: Coordinates;
  obstacles: Element[];
}

function hasOverlap(first: DOMRect, second: DOMRect): boolean {
  return (
    first.left < second.right + LABEL_GAP_PIXELS &&
    second.left < first.right + LABEL_GAP_PIXELS &&
    first.top < second.bottom + LABEL_GAP_PIXELS &&
    second.top < first.bottom + LABEL_GAP_PIXELS
  );
}

function isTruncatedByViewport(box: DOMRect): boolean {
  const isInside =
    box.left >= 0 && box.top >= 0 && box.right <= innerWidth && box.bottom <= innerHeight;
  return !isInside && hasOverlap(box, new DOMRect(0, 0, innerWidth, innerHeight));
}

/** Sets `--shift`, which moves the name of a visible symbol sideways into the viewport. */
function shiftIntoViewport(element: HTMLElement): void {
  const { left, right } = element.getBoundingClientRect();
  const centre = (left + right) / 2;
  if (centre < EDGE_MARGIN_PIXELS || centre > innerWidth - EDGE_MARGIN_PIXELS) return;
  const leftOverflow = Math.max(0, EDGE_MARGIN_PIXELS - left);
  const rightOverflow = Math.max(0, right + EDGE_MARGIN_PIXELS - innerWidth);
  if (leftOverflow !== rightOverflow) {
    element.style.setProperty('--shift', `${leftOverflow - rightOverflow}px`);
  }
}

function getPixelDistance(map: LeafletMap, from: Coordinates, to: Coordinates): number {
  return map
    .project([from.latitude, from.longitude])
    .distanceTo(map.project([to.latitude, to.longitude]));
}

function createLabelElement(label: MapLabel, language: string): HTMLElement {
  const name = language === 'hi' ? (label.hindiName ?? label.name) : label.name;
  const element = createElement('span', `label label-${label.kind}`, name);
  element.style.setProperty('--angle', `${label.baseline?.angle ?? 0}deg`);
  return element;
}

/** Hides each candidate that does not fit; the earlier of two colliding candidates stays. */
function resolveCollisions(
  map: LeafletMap,
  candidates: { label: MapLabel; element: HTMLElement }[],
  obstacles: Element[],
): void {
  const occupiedBoxes = obstacles.map((element) => element.getBoundingClientRect());
  const visibleLabels: MapLabel[] = [];
  for (const { label, element } of candidates) {
    shiftIntoViewport(element);
    const box = element.getBoundingClientRect();
    const isTooLong =
      element.offsetWidth > (label.baseline?.length ?? Infinity) * 2 ** map.getZoom();
    const isRepeated = visibleLabels.some(
      (other) =>
        other.name === label.name && getPixelDistance(map, other, label) < REPEAT_DISTANCE_PIXELS,
    );
    const hasCollision = occupiedBoxes.some((occupiedBox) => hasOverlap(box, occupiedBox));
    if (isTooLong || isTruncatedByViewport(box) || isRepeated || hasCollision) {
      element.style.visibility = 'hidden';
    } else {
      occupiedBoxes.push(box);
      visibleLabels.push(label);
    }
  }
}

export function addLabels(
  map: LeafletMap,
  labels: MapLabel[],
  { language, pin, obstacles }: LabelOptions,
): void {
  const group = layerGroup().addTo(map);

  function drawLabels(): void {
    group.clearLayers();
    const nearbyBounds = map.getBounds().pad(1);
    const candidates = labels
      .filter((label) => label.minZoom <= map.getZoom())
      .filter((label) => nearbyBounds.contains([label.latitude, label.longitude]))
      .map((label) => {
        const element = createLabelElement(label, language);
        const isUnderPin =
          !label.baseline && getPixelDistance(map, label, pin) < UNDER_PIN_DISTANCE_PIXELS;
        element.classList.toggle('label-under-pin', isUnderPin);
        group.addLayer(createMarker(isUnderPin ? pin : label, element));
        return { label, element };
      });
    resolveCollisions(map, candidates, obstacles);
  }

  map.on('moveend', drawLabels);
  drawLabels();
}
