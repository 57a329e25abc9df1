export type Point = readonly [x: number, y: number];

export function getPolarPoint(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.cos(radians), radius * Math.sin(radians)];
}

export function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function buildLinePath(...points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function buildPolygonPath(...points: Point[]): string {
  return `${buildLinePath(...points)}Z`;
}

export function buildEllipsePath([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `A${formatPoint([radiusX, radiusY])} 0 0 0`;
  const left = formatPoint([x - radiusX, y]);
  return `M${left}${arc} ${formatPoint([x + radiusX, y])}${arc} ${left}Z`;
}

export function buildRectanglePath(
  [x, y]: Point,
  width: number,
  height: number,
  radius = 0,
): string {
  const [right, bottom] = [x + width, y + height];
  return (
    `M${x + radius} ${y}H${right - radius}Q${right} ${y} ${right} ${y + radius}` +
    `V${bottom - radius}Q${right} ${bottom} ${right - radius} ${bottom}` +
    `H${x + radius}Q${x} ${bottom} ${x} ${bottom - radius}` +
    `V${y + radius}Q${x} ${y} ${x + radius} ${y}Z`
  );
}

/** An open arc around the origin; `toDegrees` must exceed `fromDegrees` by less than 180. */
export function buildArcPath(radius: number, fromDegrees: number, toDegrees: number): string {
  const start = formatPoint(getPolarPoint(radius, fromDegrees));
  const end = formatPoint(getPolarPoint(radius, toDegrees));
  return `M${start}A${radius} ${radius} 0 0 1 ${end}`;
}
