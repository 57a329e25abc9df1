import { WHITE } from '../color';
import { fillCircle, fillPath, mapRange, type Markup } from '../svg';
import { drawStupa, drawTent, drawTimberHut } from './buildings';
import { POSTER_HEIGHT, POSTER_WIDTH } from './canvas';
import {
  drawCampfire,
  drawGondola,
  drawMilestone,
  drawPrayerFlags,
  drawSheep,
  drawSnowWalls,
} from './landmarks';
import type { SceneContext } from './lighting';
import { drawMountains } from './mountains';
import { drawCornerPlants, drawDaisy, drawGrass } from './plants';
import { drawSky } from './sky';
import {
  drawBoulder,
  drawField,
  drawGravelTrack,
  drawHill,
  drawPavedRoad,
  drawWater,
} from './terrain';
import { drawPine } from './trees';

const FOREST = '#2A6260';
const MEADOW = '#8DBB55';

export function drawSonamarg(context: SceneContext): Markup {
  return [
    drawSky(context, [1400, 190]),
    drawMountains(context, 0.36, [170, 210], [1270, 240], [1590, 260], [620, 110]),
    drawHill(context, {
      leftY: 490,
      middleY: 630,
      rightY: 480,
      color: FOREST,
      distance: 0.5,
      treeHeight: 62,
    }),
    drawHill(context, { leftY: 640, middleY: 690, rightY: 620, color: MEADOW, distance: 0.35 }),
    drawHill(context, { leftY: 720, middleY: 750, rightY: 740, color: '#76A548', distance: 0.08 }),
    drawPine(context, [140, 740], 270, 0.2),
    drawPine(context, [40, 800], 440),
    drawPine(context, [1470, 740], 280, 0.2),
    drawPine(context, [1570, 800], 470),
    drawGravelTrack(context, '#CDA878'),
    drawBoulder(context, [1500, 836], 0.9),
    drawCornerPlants(context, drawDaisy),
  ];
}

export function drawZojiLa(context: SceneContext): Markup {
  const { applyLight, random } = context;
  return [
    drawSky(context, [1420, 150]),
    drawMountains(context, 0.62, [220, 170], [1260, 190], [660, 100]),
    drawField(context, '#DCECF8'),
    drawSnowWalls(context),
    drawPavedRoad(context),
    fillPath(
      'M0 786Q800 770 1600 786V850Q1480 856 1380 834Q1200 842 1000 828Q700 840 460 828Q200 856 0 844Z',
      applyLight('#F4FAFE'),
    ),
    drawMilestone(context, [1510, 846]),
    mapRange(90, () =>
      fillCircle([random(0, POSTER_WIDTH), random(0, POSTER_HEIGHT)], random(2, 5), WHITE, 0.75),
    ),
  ];
}

export function drawLadakh(context: SceneContext): Markup {
  return [
    drawSky(context, [1330, 270]),
    drawMountains(context, 0.2, [120, 240], [1560, 270], [560, 150]),
    drawHill(context, { leftY: 470, middleY: 560, rightY: 480, color: '#B9714F', distance: 0.42 }),
    drawWater(context, 590, '#12B4DC'),
    drawHill(context, { leftY: 750, middleY: 786, rightY: 720, color: '#E6B57C', distance: 0.12 }),
    drawStupa(context, [1500, 750], 1),
    drawBoulder(context, [60, 770], 1.3),
    drawPavedRoad(context),
    drawMilestone(context, [110, 836]),
    drawPrayerFlags(context, [1130, -20], [1640, 170]),
  ];
}

export function drawGulmarg(context: SceneContext): Markup {
  return [
    drawSky(context, [760, 130]),
    drawMountains(context, 0.5, [1500, 220], [1130, 200], [440, 140]),
    drawHill(context, {
      leftY: 570,
      middleY: 590,
      rightY: 520,
      color: FOREST,
      distance: 0.45,
      treeHeight: 58,
    }),
    drawHill(context, { leftY: 620, middleY: 660, rightY: 600, color: MEADOW, distance: 0.25 }),
    drawGondola(context),
    drawTimberHut(context, [100, 680], 0.85),
    drawHill(context, { leftY: 720, middleY: 730, rightY: 690, color: '#72B048', distance: 0.05 }),
    drawSheep(context, [70, 776], 1),
    drawSheep(context, [1470, 760], 1),
    drawSheep(context, [1550, 784], 1.15),
    drawGravelTrack(context, '#CDB68C'),
    drawCornerPlants(context, drawDaisy),
  ];
}

export function drawPahalgam(context: SceneContext): Markup {
  const { random } = context;
  return [
    drawSky(context, [1290, 160]),
    drawMountains(context, 0.38, [1180, 250], [560, 130]),
    drawHill(context, {
      leftY: 350,
      middleY: 600,
      rightY: 360,
      color: FOREST,
      distance: 0.58,
      treeHeight: 60,
    }),
    drawHill(context, {
      leftY: 520,
      middleY: 650,
      rightY: 540,
      color: FOREST,
      distance: 0.36,
      treeHeight: 96,
    }),
    drawWater(context, 664, '#2DB4BC'),
    mapRange(12, (index) =>
      drawBoulder(context, [index * 140 + random(0, 70), random(690, 790)], random(0.3, 0.7)),
    ),
    drawGravelTrack(context, '#BDB29C'),
    drawPine(context, [30, 840], 600),
    drawPine(context, [1490, 816], 400, 0.1),
    drawPine(context, [1590, 850], 660),
    drawCornerPlants(context, drawGrass),
  ];
}

export function drawCamp(context: SceneContext): Markup {
  return [
    drawSky(context, [1390, 150]),
    drawMountains(context, 0.42, [130, 260], [1500, 290], [1080, 190], [570, 170]),
    drawHill(context, {
      leftY: 540,
      middleY: 610,
      rightY: 540,
      color: FOREST,
      distance: 0.45,
      treeHeight: 56,
    }),
    drawWater(context, 630, '#8FD0EA'),
    drawPine(context, [50, 810], 460),
    drawPine(context, [1570, 800], 430),
    drawGravelTrack(context, '#C2B7A4'),
    drawTent([1500, 820], 1.05),
    drawCampfire([100, 880]),
    drawCornerPlants(context, drawGrass),
  ];
}
