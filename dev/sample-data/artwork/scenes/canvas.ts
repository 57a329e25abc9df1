import { buildRectanglePath } from '../geometry';

/** Scenes are drawn in pixels, with y increasing downwards. */
export const POSTER_WIDTH = 1600;
export const POSTER_HEIGHT = 1000;
export const HORIZON_Y = 600;
export const ROAD_Y = 810;

export function buildBandPath(top: number, bottom: number): string {
  return buildRectanglePath([0, top], POSTER_WIDTH, bottom - top);
}
