import type { Markup } from '../svg';

export interface Paint {
  base: string;
  accent: string;
}

/**
 * A right-hand side view in millimetres. The origin is the rear tyre's contact point, x increases
 * towards the front and y increases upwards, so published dimensions can be used directly.
 */
export interface VehicleDrawing {
  wheelbase: number;
  /** Height of the mirror or windscreen, whichever is greater. */
  height: number;
  markup: Markup;
}
