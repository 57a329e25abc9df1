import {
  buildEllipsePath,
  buildLinePath,
  buildPolygonPath,
  buildRectanglePath,
  type Point,
} from '../geometry';
import { fillPath, mapRange, type Markup, strokeDashes, strokePath, transformGroup } from '../svg';
import {
  ALUMINIUM,
  AMBER,
  BLACK,
  BRONZE,
  CAVITY,
  CHROME,
  drawBolts,
  drawPanel,
  drawTube,
  GRAPHITE,
} from './materials';
import { getAxle, type Wheel } from './wheel';

interface Fork {
  style: 'gaitered' | 'inverted' | 'shrouded';
  rakeDegrees: number;
  length: number;
  color: string;
}

function drawForkLeg({ style, length, color }: Fork): Markup {
  switch (style) {
    case 'gaitered':
      return [
        drawTube('M0 0V350', color, 58),
        mapRange(8, (index) => drawTube(`M-22 ${378 + index * 22}H22`, BLACK, 23)),
      ];
    case 'inverted':
      return [
        drawTube('M0 0V90M14 90V250', BLACK, 54),
        drawTube(`M0 360V${length - 20}`, color, 62),
      ];
    case 'shrouded':
      return [
        drawTube('M0 0V330', ALUMINIUM, 56),
        drawTube(`M0 400V${length - 20}`, color, 70),
        drawTube('M-28 372H28', CHROME, 20),
      ];
  }
}

export function drawFork(wheel: Wheel, fork: Fork): Markup {
  const { rakeDegrees, length } = fork;
  return transformGroup(
    { origin: getAxle(wheel), degrees: rakeDegrees },
    drawTube(`M-58 ${length - 170}V${length - 30}`, BLACK, 54),
    drawTube(`M0 0V${length}`, CHROME, 42),
    drawForkLeg(fork),
    [length - 190, length - 24].map((y) =>
      drawPanel(buildRectanglePath([-88, y], 128, 32, 10), GRAPHITE),
    ),
    fillPath(buildRectanglePath([-10, 190], 24, 64, 8), AMBER),
    drawBolts(18, [0, 0]),
  );
}

export function drawShockAbsorber(lower: Point, upper: Point, springColor: string): Markup {
  const [deltaX, deltaY] = [upper[0] - lower[0], upper[1] - lower[1]];
  const length = Math.hypot(deltaX, deltaY);
  const coilsPath = mapRange(
    Math.floor((length - 130) / 25),
    (index) => `M${68 + index * 25} -28l11 56`,
  ).join('');
  return transformGroup(
    { origin: lower, degrees: (Math.atan2(deltaY, deltaX) * 180) / Math.PI },
    drawTube(`M0 0H${length}`, BLACK, 38),
    drawTube(coilsPath, springColor, 15),
    drawTube(`M52 -26V26M${length - 55} -26V26`, ALUMINIUM, 20),
    drawBolts(15, [0, 0], [length, 0]),
  );
}

/** The swingarm from `pivot` to the rear axle, with the chain and sprocket behind it. */
export function drawSwingarm(wheel: Wheel, [pivotX, pivotY]: Point, color: string): Markup {
  const [x, y] = getAxle(wheel);
  const chainPath = `${buildLinePath([pivotX + 60, pivotY + 48], [x, y + 98])}a98 98 0 0 1 0 -196L${pivotX + 60} ${pivotY - 62}`;
  return [
    strokePath(buildEllipsePath([x, y], 76), GRAPHITE, 22),
    strokePath(chainPath, CAVITY, 19),
    strokeDashes(chainPath, BRONZE, 10, '14 7'),
    drawPanel(
      buildPolygonPath(
        [x - 52, y - 28],
        [x - 56, y + 20],
        [pivotX, pivotY + 36],
        [pivotX, pivotY - 38],
      ),
      color,
    ),
    drawBolts(19, [x, y]),
  ];
}
