import { darkenColor, lightenColor, mixColors, WHITE } from '../color';
import { buildPolygonPath, formatPoint, getPolarPoint, type Point } from '../geometry';
import {
  fillCircle,
  fillGradient,
  fillPath,
  mapRange,
  type Markup,
  strokePath,
  transformGroup,
  translateGroup,
} from '../svg';
import { HORIZON_Y, POSTER_HEIGHT, POSTER_WIDTH, ROAD_Y } from './canvas';
import type { SceneContext } from './lighting';

const CHINAR_LEAF_PATH =
  'M0 -22L6 -8L19 -13L14 0L22 7L6 10L1 9V20H-1V9L-6 10L-22 7L-14 0L-19 -13L-6 -8Z';

export function drawChinarLeaf({ applyLight, random }: SceneContext): Markup {
  return transformGroup(
    { origin: [0, random(-90, -10)], degrees: random(0, 360) },
    fillPath(CHINAR_LEAF_PATH, applyLight(mixColors('#C8321E', '#F8B133', random(0, 1)))),
  );
}

export function drawGrass({ applyLight, random }: SceneContext): Markup {
  return fillPath(
    'M-16 0Q-18 -40 -40 -66Q-12 -46 -6 -18Q-8 -64 2 -98Q6 -56 6 -20Q16 -56 40 -74Q20 -40 16 0Z',
    applyLight(mixColors('#1F5140', '#5C8F45', random(0, 1))),
  );
}

export function drawDaisy(context: SceneContext): Markup {
  const { applyLight, random } = context;
  return [
    drawGrass(context),
    translateGroup(
      [0, random(-96, -56)],
      mapRange(6, (index) => fillCircle(getPolarPoint(8, index * 60), 5, applyLight(WHITE))),
      fillCircle([0, 0], 4.5, applyLight('#F2A22C')),
    ),
  ];
}

export function drawTulip(context: SceneContext): Markup {
  const color = context.applyLight(context.random(0, 1) < 0.65 ? '#E2323F' : '#FBC02D');
  return [
    drawGrass(context),
    fillPath('M0 -78C-22 -80 -16 -112 0 -126C16 -112 22 -80 0 -78Z', darkenColor(color, 0.25)),
    fillPath(
      'M0 -76C-24 -76 -22 -104 -17 -122Q-4 -112 0 -100Q4 -112 17 -122C22 -104 24 -76 0 -76Z',
      color,
    ),
  ];
}

export function drawCrocus(context: SceneContext): Markup {
  const { applyLight } = context;
  return [
    drawGrass(context),
    [-52, 52, -20, 20].map((degrees, index) =>
      transformGroup(
        { origin: [0, -50], degrees },
        fillPath(
          'M0 0C-20 -18 -14 -42 0 -50C14 -42 20 -18 0 0Z',
          applyLight(index < 2 ? '#7447B8' : '#A67FE3'),
        ),
      ),
    ),
    strokePath('M0 -58L-11 -92M0 -58V-98M0 -58L12 -90', '#E8431F', 3),
  ];
}

/** Repeats a plant in both bottom corners, where it frames the vehicle without covering it. */
export function drawCornerPlants(
  context: SceneContext,
  drawPlant: (context: SceneContext) => Markup,
): Markup {
  const { random } = context;
  return mapRange(28, (index) => {
    const inset = index * 13 + random(-10, 10);
    const origin: Point = [
      index % 2 === 0 ? inset : POSTER_WIDTH - inset,
      POSTER_HEIGHT + random(0, 20),
    ];
    return transformGroup(
      { origin, scale: (1.5 - index * 0.034) * random(0.75, 1.1), degrees: random(-12, 12) },
      drawPlant(context),
    );
  });
}

/** Flower beds that converge on the centre of the horizon, cycling through `colors`. */
export function drawFlowerBeds({ applyLight, random }: SceneContext, colors: string[]): Markup {
  const cycleCount = Math.ceil(30 / colors.length);
  const projectPoint = (bedOffset: number, nearness: number): Point => [
    POSTER_WIDTH / 2 + bedOffset * (56 + nearness * 190),
    HORIZON_Y + 8 + nearness * (ROAD_Y - HORIZON_Y - 8),
  ];
  return mapRange(cycleCount, () => colors)
    .flat()
    .map((color, index, beds) => {
      const left = index - beds.length / 2;
      const right = left + 0.76;
      const buildBloomsPath = (): string =>
        mapRange(44, () => {
          const nearness = random(0, 1);
          const size = Math.round(5 + nearness * 13);
          const stem = formatPoint(projectPoint(random(left, right), nearness));
          return `M${stem}c${-size} ${-size} ${size} ${-size} 0 0`;
        }).join('');
      return [
        fillGradient(
          buildPolygonPath(
            projectPoint(left, 0),
            projectPoint(right, 0),
            projectPoint(right, 1),
            projectPoint(left, 1),
          ),
          [0, applyLight(color, 0.45)],
          [0.7, applyLight(color)],
        ),
        fillPath(buildBloomsPath(), applyLight(darkenColor(color, 0.16))),
        fillPath(buildBloomsPath(), applyLight(lightenColor(color, 0.4))),
      ];
    });
}
