import { buildRectanglePath, type Point } from '../geometry';
import { type Markup, strokePath, transformGroup } from '../svg';
import { BLACK, CAVITY, drawBolts, drawPanel, drawPolishedMetal } from './materials';

interface Silencer {
  inlet: Point;
  length: number;
  radius: number;
  upsweepDegrees: number;
  color: string;
}

export function drawCanisterSilencer({
  inlet,
  length,
  radius,
  upsweepDegrees,
  color,
}: Silencer): Markup {
  return transformGroup(
    { origin: inlet, degrees: -upsweepDegrees },
    drawPanel(
      `M${10 - length} ${radius}l-56 -10l14 ${-radius * 1.4}L${10 - length} ${-radius}Z`,
      BLACK,
    ),
    drawPolishedMetal(`M10 24L-80 ${radius}H${-length}V${-radius}H-80L10 -24Z`, color),
    drawPanel(buildRectanglePath([-length * 0.72, -radius - 3], 28, radius * 2 + 6), BLACK),
    drawPanel(`M20 18L-76 ${radius - 6}H${-length * 0.46}l26 ${-radius}H10Z`, BLACK),
    drawBolts(6, [-40, 12], [-length * 0.36, 20]),
  );
}

export function drawTaperedSilencer({
  inlet,
  length,
  radius,
  upsweepDegrees,
  color,
}: Silencer): Markup {
  const shoulderX = 90 - length;
  return transformGroup(
    { origin: inlet, degrees: -upsweepDegrees },
    strokePath(`M${-length} -22V22`, CAVITY, 18),
    drawPolishedMetal(
      `M0 27L-160 ${radius * 0.82}L${shoulderX} ${radius}L${-length} 31V-31L${shoulderX} ${-radius}L-160 ${-radius * 0.82}L0 -27Z`,
      color,
    ),
    strokePath(`M${shoulderX} ${-radius}V${radius}M-14 -28V28`, CAVITY, 4, 0.6),
  );
}
