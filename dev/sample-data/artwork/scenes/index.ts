import type { Markup } from '../svg';
import {
  drawCamp,
  drawGulmarg,
  drawLadakh,
  drawPahalgam,
  drawSonamarg,
  drawZojiLa,
} from './highland-scenes';
import { createSceneContext, type LightingName } from './lighting';
import {
  drawAlmondOrchard,
  drawChinarGrove,
  drawDalLake,
  drawPoplarAvenue,
  drawSaffronFields,
  drawTulipGarden,
} from './valley-scenes';

const SCENES = {
  sonamarg: drawSonamarg,
  zojiLa: drawZojiLa,
  ladakh: drawLadakh,
  gulmarg: drawGulmarg,
  pahalgam: drawPahalgam,
  camp: drawCamp,
  dalLake: drawDalLake,
  chinarGrove: drawChinarGrove,
  saffronFields: drawSaffronFields,
  tulipGarden: drawTulipGarden,
  poplarAvenue: drawPoplarAvenue,
  almondOrchard: drawAlmondOrchard,
};

export interface Backdrop {
  scene: keyof typeof SCENES;
  lighting: LightingName;
}

export function drawBackdrop({ scene, lighting }: Backdrop): Markup {
  const seed = Object.keys(SCENES).indexOf(scene) + 1;
  return SCENES[scene](createSceneContext(lighting, seed));
}
