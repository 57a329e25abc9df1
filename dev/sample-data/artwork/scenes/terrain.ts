import { darkenColor, SHADOW, WHITE } from '../color';
import { buildEllipsePath, buildPolygonPath, formatPoint, type Point } from '../geometry';
import {
  fillGradient,
  fillPath,
  mapRange,
  type Markup,
  strokeDashes,
  strokePath,
  transformGroup,
} from '../svg';
import { buildBandPath, HORIZON_Y, POSTER_HEIGHT, POSTER_WIDTH, ROAD_Y } from './canvas';
import type { SceneContext } from './lighting';
import { buildConiferPath } from './trees';

interface Hill {
  leftY: number;
  middleY: number;
  rightY: number;
  color: string;
  distance: number;
  /** Height of the conifers along the crest; omit for a bare hill. */
  treeHeight?: number;
}

const CREST_SEGMENT_COUNT = 100;

export function drawHill({ applyLight, random }: SceneContext, hill: Hill): Markup {
  const { leftY, middleY, rightY, color, distance, treeHeight } = hill;
  const phase = random(0, Math.PI * 2);
  const crest = mapRange<Point>(CREST_SEGMENT_COUNT + 1, (index) => {
    const ratio = index / CREST_SEGMENT_COUNT;
    const edgeY = ratio < 0.5 ? leftY : rightY;
    const y = middleY + (edgeY - middleY) * Math.cos(ratio * Math.PI) ** 2;
    return [ratio * POSTER_WIDTH, y + Math.sin(ratio * 15 + phase) * 7];
  });
  const treesPath = treeHeight
    ? crest
        .map(([x, y]) =>
          buildConiferPath([x + random(-7, 7), y + 14], treeHeight * random(0.55, 1.2)),
        )
        .join('')
    : '';
  return [
    fillPath(treesPath, applyLight(color, distance)),
    fillGradient(
      buildPolygonPath(...crest, [POSTER_WIDTH, ROAD_Y + 10], [0, ROAD_Y + 10]),
      [0.35, applyLight(color, distance)],
      [1, applyLight(color, Math.min(1, distance * 2))],
    ),
  ];
}

export function drawField({ applyLight }: SceneContext, color: string): Markup {
  return fillGradient(
    buildBandPath(HORIZON_Y, ROAD_Y + 10),
    [0, applyLight(color, 0.55)],
    [1, applyLight(color)],
  );
}

export function drawWater(
  { applyLight, lighting, random }: SceneContext,
  top: number,
  color: string,
): Markup {
  return [
    fillGradient(
      buildBandPath(top, ROAD_Y + 10),
      [0, applyLight(color, 0.8)],
      [1, applyLight(color, 0.08)],
    ),
    mapRange(70, () => {
      const nearness = random(0.04, 1);
      const start = formatPoint([random(-60, POSTER_WIDTH), top + (ROAD_Y - top) * nearness]);
      return strokePath(`M${start}h${random(30, 130)}`, lighting.litSnow, 1.5 + nearness * 3, 0.5);
    }),
  ];
}

export function drawBoulder({ applyLight }: SceneContext, origin: Point, scale: number): Markup {
  return transformGroup(
    { origin, scale },
    fillPath(buildEllipsePath([-14, 0], 80, 9), SHADOW, 0.18),
    fillPath('M-62 0L-48 -38L-8 -62L36 -50L64 0Z', applyLight('#77757F')),
    fillPath('M-8 -62L36 -50L64 0H22L4 -30L-30 -42Z', applyLight('#B2ABA6')),
  );
}

export function drawGravelTrack({ applyLight, random }: SceneContext, color: string): Markup {
  const surfaceColor = applyLight(color);
  return [
    fillGradient(
      `M0 ${ROAD_Y}q400 -22 800 -6t800 -4V${POSTER_HEIGHT}H0Z`,
      [0, applyLight(color, 0.3)],
      [1, darkenColor(surfaceColor, 0.2)],
    ),
    fillPath(
      'M0 850Q800 826 1600 846Q800 838 0 862ZM0 950Q800 916 1600 936V950Q800 930 0 956Z',
      SHADOW,
      0.08,
    ),
    mapRange(110, (index) => {
      const nearness = random(0.1, 1);
      const radius = random(2, 4 + nearness * 8);
      return fillPath(
        buildEllipsePath([random(0, POSTER_WIDTH), ROAD_Y + nearness * 190], radius, radius * 0.42),
        index % 2 === 0 ? SHADOW : WHITE,
        0.2,
      );
    }),
  ];
}

export function drawPavedRoad({ applyLight }: SceneContext): Markup {
  const kerbPath = `M0 ${ROAD_Y}H${POSTER_WIDTH}`;
  return [
    fillGradient(
      buildBandPath(ROAD_Y, POSTER_HEIGHT),
      [0, applyLight('#9399A3', 0.2)],
      [1, applyLight('#555D6B')],
    ),
    fillPath(buildBandPath(ROAD_Y, ROAD_Y + 17), SHADOW, 0.16),
    strokePath(kerbPath, applyLight('#A8A49C'), 18),
    strokeDashes(kerbPath, applyLight('#EAE4D6'), 18, '116 4'),
    mapRange(6, (index) =>
      fillPath(
        `M${index * 310 - 50} 944h170l${index * 4 - 8} 14h-174Z`,
        applyLight('#F6F1E2'),
        0.8,
      ),
    ),
  ];
}
