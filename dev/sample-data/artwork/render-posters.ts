import sharp from 'sharp';

import { SHADOW } from './color';
import { buildEllipsePath } from './geometry';
import { type Backdrop, drawBackdrop } from './scenes';
import { POSTER_HEIGHT, POSTER_WIDTH } from './scenes/canvas';
import { fillGlow, invertYAxis, type Markup, serializeMarkup, transformGroup } from './svg';
import { BODIES, type BodyName } from './vehicles';
import type { Paint, VehicleDrawing } from './vehicles/vehicle-drawing';

export interface Artwork {
  body: BodyName;
  paint: Paint;
  cover: Backdrop;
  alternate: Backdrop;
}

const GROUND_Y = 885;
const COVER_VEHICLE_HEIGHT = 740;
const ALTERNATE_VEHICLE_HEIGHT = 570;
const FULL_VIEW_BOX = `0 0 ${POSTER_WIDTH} ${POSTER_HEIGHT}`;
/** Frames the handlebar, tank and engine of the cover poster. */
const CLOSE_UP_VIEW_BOX = '430 200 960 600';

/** Centres `vehicle` on the road, `pixelHeight` tall, above its shadow. */
function positionVehicle(
  { wheelbase, height, markup }: VehicleDrawing,
  pixelHeight: number,
): Markup {
  const scale = pixelHeight / height;
  return transformGroup(
    { origin: [(POSTER_WIDTH - wheelbase * scale) / 2, GROUND_Y], scale },
    fillGlow(buildEllipsePath([wheelbase / 2 - 40, 10], wheelbase * 0.95, 80), SHADOW, 0.6),
    [0, wheelbase].map((x) => fillGlow(buildEllipsePath([x - 20, 2], 300, 30), SHADOW, 0.85)),
    invertYAxis(markup),
  );
}

function renderJpeg(markup: Markup, viewBox: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${POSTER_WIDTH}"
    height="${POSTER_HEIGHT}" viewBox="${viewBox}">${serializeMarkup(markup)}</svg>`;
  // The photo pipeline re-encodes each poster, so encoding speed matters more than file size.
  return sharp(Buffer.from(svg))
    .jpeg({ quality: 94, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
}

/** Renders three 1600x1000 JPEGs: the cover, a wider view in another scene, and a close-up. */
export function renderPosters({ body, paint, cover, alternate }: Artwork): Promise<Buffer[]> {
  const vehicle = BODIES[body](paint);
  const coverMarkup = [drawBackdrop(cover), positionVehicle(vehicle, COVER_VEHICLE_HEIGHT)];
  const alternateMarkup = [
    drawBackdrop(alternate),
    positionVehicle(vehicle, ALTERNATE_VEHICLE_HEIGHT),
  ];
  return Promise.all([
    renderJpeg(coverMarkup, FULL_VIEW_BOX),
    renderJpeg(alternateMarkup, FULL_VIEW_BOX),
    renderJpeg(coverMarkup, CLOSE_UP_VIEW_BOX),
  ]);
}
