import { drawExpeditionAdventure, drawTouringAdventure } from './adventure';
import { drawBenchClassic, drawSaddleClassic } from './classic';
import { drawCruiser } from './cruiser';
import { drawDualSport } from './dual-sport';
import { drawTwinRoadster } from './roadster';
import { drawCommuterScooter, drawRetroScooter, drawSportScooter } from './scooter';
import { drawRallyAdventure, drawRoadAdventure } from './sport-adventure';

export const BODIES = {
  expeditionAdventure: drawExpeditionAdventure,
  touringAdventure: drawTouringAdventure,
  rallyAdventure: drawRallyAdventure,
  roadAdventure: drawRoadAdventure,
  saddleClassic: drawSaddleClassic,
  benchClassic: drawBenchClassic,
  cruiser: drawCruiser,
  twinRoadster: drawTwinRoadster,
  dualSport: drawDualSport,
  commuterScooter: drawCommuterScooter,
  sportScooter: drawSportScooter,
  retroScooter: drawRetroScooter,
};

export type BodyName = keyof typeof BODIES;
