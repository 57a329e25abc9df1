import { buildEllipsePath } from '../geometry';
import { fillPath, mapRange, type Markup, transformGroup } from '../svg';
import { drawHillFort, drawHouseboat, drawShikara, drawTimberHut } from './buildings';
import { HORIZON_Y, POSTER_HEIGHT, POSTER_WIDTH, ROAD_Y } from './canvas';
import type { SceneContext } from './lighting';
import { drawMountains } from './mountains';
import { drawChinarLeaf, drawCornerPlants, drawCrocus, drawFlowerBeds, drawTulip } from './plants';
import { drawSky } from './sky';
import { drawField, drawGravelTrack, drawHill, drawPavedRoad, drawWater } from './terrain';
import { drawBroadleafTree, drawPoplar, drawPoplarRow, type Foliage } from './trees';

const SUMMER_FOLIAGE: Foliage = ['#2C6648', '#4C8E4C', '#8DBD58'];
const GOLDEN_FOLIAGE: Foliage = ['#C9821C', '#EDB028', '#FBD95A'];
const CHINAR_FOLIAGE: Foliage = ['#A82E1E', '#DE5A22', '#F7A035'];
const ALMOND_BLOSSOM: Foliage = ['#D9779F', '#F5AAC4', '#FFE4EC'];

function drawFoothills(context: SceneContext): Markup {
  return drawHill(context, {
    leftY: 480,
    middleY: 560,
    rightY: 500,
    color: '#4A7A80',
    distance: 0.56,
  });
}

export function drawDalLake(context: SceneContext): Markup {
  return [
    drawSky(context, [1380, 190]),
    drawMountains(context, 0.3, [140, 210], [1090, 230], [560, 120]),
    drawHill(context, {
      leftY: 370,
      middleY: 410,
      rightY: 360,
      color: '#4A7A80',
      distance: 0.4,
      treeHeight: 40,
    }),
    drawWater(context, 420, '#3E9DB8'),
    drawHouseboat(context, [130, 440], 0.6),
    drawHouseboat(context, [1400, 446], 0.72),
    drawShikara(context, [120, 660], 0.5),
    drawShikara(context, [1490, 620], 0.66),
    drawPavedRoad(context),
  ];
}

export function drawChinarGrove(context: SceneContext): Markup {
  const { random } = context;
  return [
    drawSky(context, [800, 150]),
    drawMountains(context, 0.34, [1150, 290], [600, 170]),
    drawFoothills(context),
    drawField(context, '#E3A548'),
    [280, 560, 1040, 1320].map((x) =>
      drawBroadleafTree(context, [x, 630], random(0.26, 0.34), CHINAR_FOLIAGE, 0.5),
    ),
    drawBroadleafTree(context, [60, 780], 1.08, CHINAR_FOLIAGE),
    drawBroadleafTree(context, [1530, 790], 1.15, CHINAR_FOLIAGE),
    drawGravelTrack(context, '#D2B088'),
    mapRange(36, () =>
      transformGroup(
        { origin: [random(0, POSTER_WIDTH), random(360, POSTER_HEIGHT)], scale: random(0.4, 0.8) },
        drawChinarLeaf(context),
      ),
    ),
    drawCornerPlants(context, drawChinarLeaf),
  ];
}

export function drawSaffronFields(context: SceneContext): Markup {
  return [
    drawSky(context, [1360, 200]),
    drawMountains(context, 0.34, [1500, 300], [130, 260], [540, 170]),
    drawFoothills(context),
    drawField(context, '#B08C68'),
    drawPoplarRow(context, GOLDEN_FOLIAGE),
    drawFlowerBeds(context, ['#9A6CDA', '#B088E6']),
    drawBroadleafTree(context, [1490, 640], 0.44, CHINAR_FOLIAGE, 0.12),
    drawTimberHut(context, [90, 630], 0.65),
    drawGravelTrack(context, '#CFAE88'),
    drawCornerPlants(context, drawCrocus),
  ];
}

export function drawTulipGarden(context: SceneContext): Markup {
  return [
    drawSky(context, [1380, 160]),
    drawMountains(context, 0.3, [1330, 260], [160, 240], [600, 140]),
    drawFoothills(context),
    drawField(context, '#5C9E4A'),
    drawPoplarRow(context, SUMMER_FOLIAGE),
    drawFlowerBeds(context, ['#EA4650', '#FBC93A', '#F58FB8', '#FFF3E0', '#F7882F']),
    drawGravelTrack(context, '#DEC8A4'),
    drawCornerPlants(context, drawTulip),
  ];
}

export function drawPoplarAvenue(context: SceneContext): Markup {
  return [
    drawSky(context, [1180, 170]),
    drawMountains(context, 0.38, [1120, 290], [660, 180]),
    drawFoothills(context),
    drawField(context, '#C9C150'),
    fillPath(`M780 ${HORIZON_Y}h40L1300 ${ROAD_Y}H300Z`, context.applyLight('#9399A3', 0.45)),
    mapRange(9, (index) => {
      const nearness = 0.8 ** (8 - index);
      return [-1, 1].map((direction) =>
        drawPoplar(
          context,
          [POSTER_WIDTH / 2 + direction * 760 * nearness, HORIZON_Y + 200 * nearness],
          830 * nearness,
          GOLDEN_FOLIAGE,
          (1 - nearness) * 0.6,
        ),
      );
    }),
    drawPavedRoad(context),
  ];
}

export function drawAlmondOrchard(context: SceneContext): Markup {
  const { applyLight, random } = context;
  return [
    drawSky(context, [1200, 170]),
    drawMountains(context, 0.4, [1240, 260], [260, 200]),
    drawHillFort(context, [600, 330]),
    drawField(context, '#9CC765'),
    [250, 880, 1330].map((x) => drawBroadleafTree(context, [x, 640], 0.3, ALMOND_BLOSSOM, 0.3)),
    drawBroadleafTree(context, [70, 770], 0.86, ALMOND_BLOSSOM),
    drawBroadleafTree(context, [1520, 785], 1, ALMOND_BLOSSOM),
    drawGravelTrack(context, '#DCC6AC'),
    mapRange(90, () =>
      fillPath(
        buildEllipsePath([random(0, POSTER_WIDTH), random(380, POSTER_HEIGHT)], random(4, 9), 4),
        applyLight('#FFD6E4'),
      ),
    ),
  ];
}
