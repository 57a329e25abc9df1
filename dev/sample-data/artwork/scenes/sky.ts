import { WHITE } from '../color';
import { buildEllipsePath, type Point } from '../geometry';
import {
  fillCircle,
  fillGlow,
  fillGradient,
  fillPath,
  mapRange,
  type Markup,
  transformGroup,
  translateGroup,
} from '../svg';
import { buildBandPath, POSTER_HEIGHT, POSTER_WIDTH } from './canvas';
import type { SceneContext } from './lighting';

const CLOUD_PATH =
  'M-190 0q10 -22 56 -20q10 -34 54 -28q20 -44 70 -34q38 6 48 42q44 -12 62 18q70 -4 96 22Z';

function drawNightSky({ random }: SceneContext, moon: Point): Markup {
  return [
    transformGroup(
      { origin: [700, 170], degrees: -16 },
      fillGlow(buildEllipsePath([0, 0], 900, 130), '#B9A8F0', 0.45),
    ),
    mapRange(220, () =>
      fillCircle(
        [random(0, POSTER_WIDTH), random(0, 440)],
        random(1, 1.8) ** 2,
        WHITE,
        random(0.4, 1),
      ),
    ),
    translateGroup(
      moon,
      fillGlow(buildEllipsePath([0, 0], 170), '#CFE2FF', 0.4),
      fillPath('M8 -52A52 52 0 1 0 50 18A44 44 0 0 1 8 -52Z', '#FFF7DC'),
    ),
  ];
}

function drawDaySky({ lighting, random }: SceneContext, sun: Point): Markup {
  return [
    fillGlow(buildEllipsePath(sun, 460), '#FFF6D8', 0.7),
    fillCircle(sun, 128, WHITE, 0.12),
    fillCircle(sun, 96, WHITE, 0.2),
    fillCircle(sun, 68, '#FFFCEE'),
    [140, 700, 1180, 1560].map((x) =>
      transformGroup(
        { origin: [x + random(-70, 70), random(130, 280)], scale: random(0.65, 1.15) },
        fillGradient(CLOUD_PATH, [0, lighting.litSnow, 0.9], [1, lighting.litSnow, 0.25]),
      ),
    ),
    mapRange(4, (index) =>
      transformGroup(
        {
          origin: [sun[0] - 230 + index * 46, random(84, 150)],
          scale: random(0.6, 1),
          degrees: random(-16, 10),
        },
        fillPath('M-22 -6Q-8 -13 0 -2Q8 -13 22 -6Q8 -7 0 5Q-8 -7 -22 -6Z', lighting.shadedRock),
      ),
    ),
  ];
}

/** `lightSource` is the centre of the sun, or of the moon at night. */
export function drawSky(context: SceneContext, lightSource: Point): Markup {
  const { zenith, midSky, haze } = context.lighting;
  return [
    fillGradient(buildBandPath(0, POSTER_HEIGHT), [0, zenith], [0.27, midSky], [0.52, haze]),
    context.isNight ? drawNightSky(context, lightSource) : drawDaySky(context, lightSource),
  ];
}
