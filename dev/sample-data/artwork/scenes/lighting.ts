import { mixColors } from '../color';
import { createRandom, type Random } from '../random';

interface Lighting {
  zenith: string;
  midSky: string;
  haze: string;
  litRock: string;
  shadedRock: string;
  litSnow: string;
  /** Mixed into every surface colour in the proportion `ambientRatio`. */
  ambient: string;
  ambientRatio: number;
}

const LIGHTINGS = {
  dawn: {
    zenith: '#8E9BD6',
    midSky: '#F7BFC0',
    haze: '#FFE6CC',
    litRock: '#BE9DBF',
    shadedRock: '#62629F',
    litSnow: '#FFF3EE',
    ambient: '#F2A7A0',
    ambientRatio: 0.12,
  },
  noon: {
    zenith: '#2F8FD8',
    midSky: '#93D0F0',
    haze: '#E4F5F6',
    litRock: '#8FAFCE',
    shadedRock: '#39639C',
    litSnow: '#FFFFFF',
    ambient: '#FFFFFF',
    ambientRatio: 0,
  },
  morning: {
    zenith: '#4FB0B8',
    midSky: '#B5E2D3',
    haze: '#FCF3D2',
    litRock: '#9DB8B8',
    shadedRock: '#3D7088',
    litSnow: '#FFFDF2',
    ambient: '#FFE9A8',
    ambientRatio: 0.07,
  },
  golden: {
    zenith: '#F09A3E',
    midSky: '#FBCB7C',
    haze: '#FFEBC2',
    litRock: '#D39C8C',
    shadedRock: '#6C5B92',
    litSnow: '#FFF8EA',
    ambient: '#F7A844',
    ambientRatio: 0.14,
  },
  dusk: {
    zenith: '#4A4490',
    midSky: '#E7849A',
    haze: '#FFCF9E',
    litRock: '#CC7F86',
    shadedRock: '#54407F',
    litSnow: '#FFDDCF',
    ambient: '#A8507E',
    ambientRatio: 0.2,
  },
  night: {
    zenith: '#111D4A',
    midSky: '#2F5596',
    haze: '#8DB7DA',
    litRock: '#6588BE',
    shadedRock: '#253C78',
    litSnow: '#DDEBFB',
    ambient: '#34508F',
    ambientRatio: 0.5,
  },
} satisfies Record<string, Lighting>;

export type LightingName = keyof typeof LIGHTINGS;

export interface SceneContext {
  lighting: Lighting;
  isNight: boolean;
  random: Random;
  /** Lights a surface colour and fades it into the haze; `distance` runs from 0 (near) to 1. */
  applyLight: (color: string, distance?: number) => string;
}

export function createSceneContext(lightingName: LightingName, seed: number): SceneContext {
  const lighting = LIGHTINGS[lightingName];
  return {
    lighting,
    isNight: lightingName === 'night',
    random: createRandom(seed),
    applyLight: (color, distance = 0) =>
      mixColors(mixColors(color, lighting.ambient, lighting.ambientRatio), lighting.haze, distance),
  };
}
